import * as Notifications from 'expo-notifications';
import { createNotifier } from '../../src/services/notifier';

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const REMINDER_ID = 'expiry:2027-01-12';
const RESPONSE = { notification: { date: 1799744400000, request: { identifier: REMINDER_ID } } };

afterEach(() => jest.clearAllMocks());

test('creates a channel for each kind, with a banner for urgent ones', async () => {
  await createNotifier().configure({ cookingTimer: 'Cooking timers', recap: 'Sunday recap' });

  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual([
    ['cookingTimer', { name: 'Cooking timers', importance: Notifications.AndroidImportance.HIGH }],
    ['recap', { name: 'Sunday recap', importance: Notifications.AndroidImportance.DEFAULT }],
  ]);
});

test('shows notifications while the app is in the foreground', async () => {
  await createNotifier().configure({});

  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.calls[0];

  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
});

test('schedules with a date trigger on the channel of the id', async () => {
  jest.spyOn(Date, 'now').mockReturnValueOnce(Date.parse('2027-01-11T12:00'));
  const date = new Date('2027-01-12T09:00');

  await createNotifier().schedule(REMINDER_ID, date, { title: 'Use today: Milk', body: 'Freeze it.' });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: REMINDER_ID,
    content: { title: 'Use today: Milk', body: 'Freeze it.', sound: true },
    trigger: { type: 'date', date, channelId: 'expiry' },
  });
});

test('schedules a notification that is almost due 2 seconds ahead', async () => {
  jest.spyOn(Date, 'now').mockReturnValueOnce(Date.parse('2027-01-12T08:59:59.500'));

  await createNotifier().schedule(REMINDER_ID, new Date('2027-01-12T09:00'), { title: 'Use today: Milk' });

  const [{ trigger }] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(trigger.date).toEqual(new Date('2027-01-12T09:00:01.500'));
});

test('cancels one notification', async () => {
  await createNotifier().cancel(REMINDER_ID);

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(REMINDER_ID);
});

test('cancels all notifications', async () => {
  await createNotifier().cancelAll();

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
});

test('reports the tap that launched the app and clears it', () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce(RESPONSE);

  createNotifier().subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith(REMINDER_ID);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('reports a response that is delivered twice once', () => {
  const listener = jest.fn();
  createNotifier().subscribeToTaps(listener);
  const [deliverResponse] = Notifications.addNotificationResponseReceivedListener.mock.calls[0];

  deliverResponse(RESPONSE);
  deliverResponse(RESPONSE);

  expect(listener).toHaveBeenCalledTimes(1);
});
