import { notificationState, resetNotificationState, runHeadlessTask } from './androidModuleMocks';
import { NativeModules } from 'react-native';
import { AndroidImportance, AndroidVisibility, EventType } from 'react-native-notify-kit';
import { createLiveDisplay } from '../../src/services/liveDisplay';
import nativeTexts from '../../src/locales/en/native.json';
import { NOW, RUN_CONTENT, createTimerContent } from './nativeFixtures';

const RICE = { label: 'Rice', minutes: 10 };

const createAdapter = () => createLiveDisplay({ clock: { now: () => NOW } });
const listDisplayed = () => Object.values(notificationState.displayedById);

function tapNotification(notification) {
  notificationState.lastTap = { notification };
  return runHeadlessTask('app.notifee.notification-event', { type: EventType.PRESS, detail: { notification } });
}

beforeEach(resetNotificationState);

test('a grocery run is an ongoing notification that the lock screen shows in full', async () => {
  await createAdapter().showGroceryRun(RUN_CONTENT);

  expect(listDisplayed()).toMatchObject([
    {
      title: '2 left to get',
      body: '2 cans black beans · Paper towels',
      android: {
        ongoing: true,
        autoCancel: false,
        onlyAlertOnce: true,
        visibility: AndroidVisibility.PUBLIC,
        progress: { max: 3, current: 1 },
      },
    },
  ]);
});

test('a grocery run whose list was emptied is still valid', async () => {
  await createAdapter().showGroceryRun({ ...RUN_CONTENT, checkedCount: 0, lineCount: 0 });

  expect(listDisplayed()).toHaveLength(1);
});

test('a running timer counts down and times out at its end', async () => {
  await createAdapter().showTimers(createTimerContent(RICE));

  expect(listDisplayed()[0].android).toMatchObject({
    ongoing: true,
    showChronometer: true,
    chronometerDirection: 'down',
    timestamp: NOW.getTime() + 600_000,
    timeoutAfter: 600_000,
  });
});

test('a paused timer shows its remaining time without a chronometer', async () => {
  await createAdapter().showTimers(createTimerContent({ ...RICE, isPaused: true }));

  expect(listDisplayed()).toMatchObject([{ subtitle: '10:00', body: 'Paused', android: { showChronometer: false } }]);
});

test("the user's text is escaped", async () => {
  await createAdapter().showGroceryRun({ ...RUN_CONTENT, body: 'M&M <b>' });
  await createAdapter().showTimers(createTimerContent({ ...RICE, label: '<i>' }));

  expect(listDisplayed()).toMatchObject([{ body: 'M&amp;M &lt;b&gt;' }, { title: '&lt;i&gt;' }]);
});

test('each notification uses a configured channel without sound or vibration', async () => {
  const liveDisplay = createAdapter();
  await liveDisplay.configure(nativeTexts.channels);

  await liveDisplay.showGroceryRun(RUN_CONTENT);
  await liveDisplay.showTimers(createTimerContent(RICE));

  const { DEFAULT } = AndroidImportance;
  expect(notificationState.channels).toMatchObject(
    listDisplayed().map(({ android }) => ({ id: android.channelId, importance: DEFAULT, vibration: false })),
  );
  expect(notificationState.channels.filter(({ sound }) => sound)).toEqual([]);
});

test('removes the timers of an earlier process and keeps other notifications', async () => {
  await createAdapter().showGroceryRun(RUN_CONTENT);
  await createAdapter().showTimers(createTimerContent(RICE, RICE));

  await createAdapter().showTimers(null);

  expect(listDisplayed()).toMatchObject([{ title: '2 left to get' }]);
});

test('displays nothing while notifications are denied', async () => {
  notificationState.authorizationStatus = 0;

  await createAdapter().showGroceryRun(RUN_CONTENT);

  expect(listDisplayed()).toEqual([]);
});

test('a tap is reported once, and not again at the next launch', async () => {
  const liveDisplay = createAdapter();
  const listener = jest.fn();
  liveDisplay.subscribeToTaps(listener);
  await liveDisplay.showGroceryRun(RUN_CONTENT);

  await tapNotification(listDisplayed()[0]);

  expect(listener.mock.calls).toEqual([['thymeleft://run']]);
  expect(await liveDisplay.getLaunchUrl()).toBeNull();
});

test('a tap before the app has rendered becomes the launch URL', async () => {
  const liveDisplay = createAdapter();
  await liveDisplay.showTimers(createTimerContent(RICE));

  await tapNotification(listDisplayed()[0]);

  expect(await liveDisplay.getLaunchUrl()).toBe('thymeleft://cooking?recipeId=paella');
});

test.each([
  [0, false],
  [1, true],
])('an alarm setting of %d makes canScheduleExactAlarms %s', async (alarm, expected) => {
  notificationState.alarm = alarm;

  expect(await createAdapter().canScheduleExactAlarms()).toBe(expected);
});

test('opens the system page for exact alarms', async () => {
  await createAdapter().openExactAlarmSettings();

  expect(NativeModules.NotifeeApiModule.openAlarmPermissionSettings).toHaveBeenCalled();
});
