import { screen } from '@testing-library/react-native';
import { openAppDaily } from '../progress/progressFixtures';
import { renderApp, runInAct } from '../support/renderApp';
import { startTestRuntime } from '../support/testRuntime';
import { waitForReminders } from '../support/waitForReminders';

test('earns a freeze on day 7 and uses it to continue the streak after a missed day', async () => {
  const { clock } = (await renderApp({ seedData: (runtime) => openAppDaily(runtime, 5) })).services;
  expect(screen.getByLabelText('6-day streak, 0 freezes')).toBeOnTheScreen();

  await runInAct(() => clock.advance({ days: 1 }));
  expect(await screen.findByLabelText('7-day streak, 1 freeze')).toBeOnTheScreen();

  await runInAct(() => clock.advance({ days: 2 }));
  expect(await screen.findByLabelText('8-day streak, 0 freezes')).toBeOnTheScreen();
  expect(screen.getByText('A freeze saved your streak')).toBeOnTheScreen();
});

describe('with a streak of 3 on January 13 and the reminder on', () => {
  async function startRemindedStreak() {
    const runtime = await startTestRuntime({ now: '2027-01-11T12:00', profile: { reminder7pm: true } });
    await openAppDaily(runtime, 2);
    await waitForReminders(runtime);
    return runtime;
  }

  test('delivers one notification at 19:00 on a day without opening the app', async () => {
    const { services, stop } = await startRemindedStreak();
    stop();

    services.clock.setNow('2027-01-14T18:59');
    expect(services.notifier.listDelivered()).toEqual([]);

    services.clock.setNow('2027-01-14T19:00');
    expect(services.notifier.listDelivered()).toMatchObject([{ title: 'Keep your 3-day streak' }]);
  });

  test('delivers none on a day on which the app was opened', async () => {
    const runtime = await startRemindedStreak();
    await openAppDaily(runtime, 1);
    await waitForReminders(runtime);
    runtime.stop();

    runtime.services.clock.setNow('2027-01-14T19:00');

    expect(runtime.services.notifier.listDelivered()).toEqual([]);
  });
});
