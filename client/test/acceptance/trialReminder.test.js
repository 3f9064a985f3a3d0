import { waitFor } from '@testing-library/react-native';
import { pressControl, renderApp, runInAct } from '../support/renderApp';

const TRIAL_REMINDER = expect.objectContaining({ title: 'Your free trial ends in 2 days' });

test('notifies a subscriber 2 days before their trial ends', async () => {
  const { clock, notifier } = (await renderApp({ now: '2027-01-11T12:00', route: 'Paywall' })).services;
  await pressControl('Start 7-day free trial');
  await waitFor(() => expect(notifier.listPending()).toContainEqual(TRIAL_REMINDER));

  await runInAct(() => clock.setNow('2027-01-16T11:59'));
  expect(notifier.listDelivered()).not.toContainEqual(TRIAL_REMINDER);

  await runInAct(() => clock.setNow('2027-01-16T12:00'));
  expect(notifier.listDelivered()).toContainEqual(TRIAL_REMINDER);
});
