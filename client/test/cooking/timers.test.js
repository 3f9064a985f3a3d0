import { screen, waitFor } from '@testing-library/react-native';
import { Vibration } from 'react-native';
import { pressControl, renderApp, runInAct } from '../support/renderApp';
import { createTestServices, startTestRuntime } from '../support/testRuntime';
import { waitForReminders } from '../support/waitForReminders';
import { renderCooking } from './cookingFixtures';

const listTimerBodies = (notifications) =>
  notifications.filter(({ id }) => id.startsWith('cookingTimer')).map(({ body }) => body);

async function advanceMinutes({ services }, minutes) {
  await runInAct(() => waitForReminders({ services }));
  await runInAct(() => services.clock.advance({ minutes }));
}

test('a timer ends with a notification', async () => {
  const app = await renderCooking();
  await pressControl('Start 10:00');

  await advanceMinutes(app, 10);

  expect(screen.getByText("Time's up")).toBeOnTheScreen();
  expect(listTimerBodies(app.services.notifier.listDelivered())).toEqual(['Rice']);
});

test('a paused timer keeps its time and sends no notification', async () => {
  const app = await renderCooking();
  await pressControl('Start 10:00');
  await pressControl('+1 min');
  await pressControl('Pause');

  await advanceMinutes(app, 30);
  await pressControl('Resume');

  expect(screen.getByText('11:00')).toBeOnTheScreen();
  expect(listTimerBodies(app.services.notifier.listDelivered())).toEqual([]);
});

test('timers of several steps keep running across a restart', async () => {
  const { services } = await renderCooking();
  await pressControl('Start 10:00');
  await pressControl('Next step');
  await pressControl('Start 5:00');
  screen.unmount();
  services.clock.advance({ minutes: 2 });

  await renderApp({ services, route: 'Cooking' });

  expect(screen.getByLabelText('Rice timer: 8:00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Step 2 timer: 3:00')).toBeOnTheScreen();
  await waitFor(() => expect(listTimerBodies(services.notifier.listPending())).toHaveLength(2));
});

test('starts a timer that the step does not state', async () => {
  await renderCooking();

  await pressControl('Add a timer');
  await pressControl('3 min', 'checkbox');
  await pressControl('Start 3:00');

  expect(screen.getByLabelText('Step 1 timer: 3:00')).toBeOnTheScreen();
});

test('vibrates and shows a toast at the end when notifications are denied', async () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate');
  const services = createTestServices();
  services.permissions.setStatus('notifications', 'denied');
  const { actions, stores } = await startTestRuntime({ services });
  await actions.timers.startTimer({ kind: 'cooking', label: 'Rice', durationSeconds: 60 });

  services.clock.advance({ seconds: 59.99 });

  await waitFor(() => expect(vibrate).toHaveBeenCalledTimes(1));
  expect(stores.toast.getState().toast.message).toBe("Time's up: Rice");
});

test("an earlier step's timer can be canceled from the current step", async () => {
  const app = await renderCooking();
  await pressControl('Start 10:00');
  await pressControl('Next step');

  await pressControl('Rice timer: 10:00');
  await pressControl('Cancel timer');
  await advanceMinutes(app, 10);

  expect(listTimerBodies(app.services.notifier.listDelivered())).toEqual([]);
});
