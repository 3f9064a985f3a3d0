import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { renderCooking } from '../cooking/cookingFixtures';
import { pressControl, renderApp, runInAct } from '../support/renderApp';
import { createTestServices } from '../support/testRuntime';
import { waitForReminders } from '../support/waitForReminders';
import { RUN_CONTENT, createTimeline, createTimerContent } from './nativeFixtures';

async function startTimerWithoutExactAlarms() {
  const services = createTestServices();
  services.liveDisplay.setExactAlarmPermission(false);
  await renderCooking({ services });
  await pressControl('Start 10:00');
  await runInAct(() => waitForReminders({ services }));
  return services;
}

test('a tap on a timer opens the cook of its recipe', async () => {
  const { navigation, services } = await renderApp();
  const { timers } = createTimerContent({ label: 'Rice', minutes: 10 });

  await runInAct(() => services.liveDisplay.tap(timers[0].url));

  expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Cooking', params: { recipeId: 'paella' } });
});

test('a tap that launches the app opens the grocery run above the tabs', async () => {
  const services = createTestServices();
  services.liveDisplay.tap(RUN_CONTENT.url);

  const { navigation } = await renderApp({ services });

  expect(navigation.getRootState().routes.map(({ name }) => name)).toEqual(['Main', 'GroceryRun']);
});

test.each([
  ['streakUrl', 'Streak'],
  ['pantryUrl', 'Pantry'],
])("the widget's %s opens %s", async (urlName, routeName) => {
  Linking.getInitialURL.mockResolvedValueOnce(createTimeline()[0][urlName]);

  const { navigation } = await renderApp();

  expect(navigation.getCurrentRoute().name).toBe(routeName);
});

test('a cooking timer asks for exact alarms while they are denied', async () => {
  await startTimerWithoutExactAlarms();

  expect(await screen.findByText('Allow alarms, or this timer may ring late.')).toBeOnTheScreen();
});

test('granting exact alarms schedules the running timer again and removes the notice', async () => {
  const { notifier } = await startTimerWithoutExactAlarms();
  const schedule = jest.spyOn(notifier, 'schedule');

  await pressControl('Allow alarms');

  await waitFor(() => expect(screen.queryByText('Allow alarms')).not.toBeOnTheScreen());
  expect(schedule).toHaveBeenCalledWith(expect.stringMatching(/^cookingTimer/), expect.any(Date), expect.anything());
});
