import { waitFor } from '@testing-library/react-native';
import { createTestServices, startTestRuntime } from '../support/testRuntime';
import { waitForReminders } from '../support/waitForReminders';
import { RUN_CONTENT } from './nativeFixtures';

const RICE_TIMER = { id: 'rice', kind: 'cooking', label: 'Rice', durationSeconds: 600, recipeId: 'paella' };

const readDisplay = ({ services }) => services.liveDisplay.store.getState();

async function startRunWithTimer(services) {
  const runtime = await startTestRuntime({ services });
  const foods = [{ name: 'milk' }, { name: 'black beans', qty: 2, unit: 'can' }, { name: 'paper towels' }];
  await runtime.actions.shopping.addFoods(foods);
  await runtime.actions.shopping.startRun('main');
  await runtime.actions.timers.startTimer(RICE_TIMER);
  return runtime;
}

async function showRunWithTimer() {
  const runtime = await startRunWithTimer();
  await waitFor(() => expect(readDisplay(runtime)).toMatchObject({ runContent: { lineCount: 3 } }));
  await waitFor(() => expect(readDisplay(runtime).timerContent.timers).toHaveLength(1));
  return runtime;
}

test('checking a line updates the count and the next items', async () => {
  const runtime = await showRunWithTimer();

  await runtime.actions.shopping.setChecked('main:milk', true);

  await waitFor(() => expect(readDisplay(runtime).runContent).toEqual(RUN_CONTENT));
});

test('the display ends with the run', async () => {
  const runtime = await showRunWithTimer();

  await runtime.actions.shopping.finishRun({ listId: 'main' });

  await waitFor(() => expect(readDisplay(runtime).runContent).toBeNull());
});

test('a paused timer moves behind the running ones', async () => {
  const runtime = await showRunWithTimer();
  await runtime.actions.timers.startTimer({ ...RICE_TIMER, id: 'stew', durationSeconds: 3600 });

  await runtime.actions.timers.pauseTimer('rice');

  await waitFor(() =>
    expect(readDisplay(runtime).timerContent.timers).toMatchObject([{ id: 'stew' }, { id: 'rice', isPaused: true }]),
  );
});

test('the display ends with the last cooking timer although a rest timer is running', async () => {
  const runtime = await showRunWithTimer();
  await runtime.actions.timers.startTimer({ kind: 'rest', label: 'Rest', durationSeconds: 900 });

  runtime.services.clock.advance({ minutes: 10 });

  await waitFor(() => expect(readDisplay(runtime).timerContent).toBeNull());
});

test('a timer that ends in the open app leaves the display', async () => {
  const runtime = await showRunWithTimer();
  await runtime.actions.timers.startTimer({ ...RICE_TIMER, id: 'eggs', durationSeconds: 1 });
  await waitFor(() => expect(readDisplay(runtime).timerContent.timers).toHaveLength(2));

  // clock.advance would also report a return to the foreground.
  const endInstant = new Date(readDisplay(runtime).timerContent.timers[0].endsAtMs);
  jest.spyOn(runtime.services.clock, 'now').mockReturnValue(endInstant);

  await waitFor(() => expect(readDisplay(runtime).timerContent.timers).toMatchObject([{ id: 'rice' }]));
});

test('a relaunch shows the run and the timers again', async () => {
  const runtime = await showRunWithTimer();
  const expectedDisplay = readDisplay(runtime);
  runtime.stop();
  runtime.services.liveDisplay.store.setState({ runContent: null, timerContent: null });

  await startTestRuntime({ services: runtime.services });

  await waitFor(() => expect(readDisplay(runtime)).toEqual(expectedDisplay));
});

test('erasing all data clears the lock screen', async () => {
  const runtime = await showRunWithTimer();

  await runtime.actions.privacy.eraseAllData();

  await waitFor(() => expect(readDisplay(runtime)).toMatchObject({ runContent: null, timerContent: null }));
});

test('the run and the timer work when the display fails', async () => {
  const services = createTestServices();
  const rejectContent = () => Promise.reject(new Error('Failed to start live activity'));
  Object.assign(services.liveDisplay, { showGroceryRun: rejectContent, showTimers: rejectContent });

  const runtime = await startRunWithTimer(services);

  expect(await waitForReminders(runtime)).toContainEqual(expect.objectContaining({ body: 'Rice' }));
  expect(runtime.stores.device.getState().groceryRun).toMatchObject({ listId: 'main' });
});

test('the first run requests the notification permission', async () => {
  const { actions, services } = await startTestRuntime();
  await waitForReminders({ services });

  await actions.shopping.startRun('main');

  await waitFor(() => expect(services.permissions.store.getState().notifications).toBe('granted'));
});
