import { screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { pressControl, renderApp } from '../support/renderApp';
import { findItem, renderCooking } from './cookingFixtures';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

test("shows only the current step's ingredients, at the chosen servings", async () => {
  await renderCooking();
  expect(screen.getByText('400 g rice')).toBeOnTheScreen();

  await pressControl('Next step');

  expect(screen.getByText('Step 2 of 2')).toBeOnTheScreen();
  expect(screen.queryByText('400 g rice')).toBeNull();
});

test('keeps the screen awake', async () => {
  await renderCooking();

  expect(useKeepAwake).toHaveBeenCalled();
});

test('rescales the step when the servings change during the cook', async () => {
  await renderCooking();

  await pressControl('Ingredients and steps');
  await pressControl('Decrease servings');
  await pressControl('Close');

  expect(screen.getByText('300 g rice')).toBeOnTheScreen();
});

test('resumes at the same step from Today after a restart', async () => {
  const { services } = await renderCooking();
  await pressControl('Next step');
  screen.unmount();
  await renderApp({ services });

  await pressControl(/Resume at step 2/);

  expect(screen.getByText('Step 2 of 2')).toBeOnTheScreen();
});

test('stopping removes the cook and its timers and deducts nothing', async () => {
  const app = await renderCooking();
  await pressControl('Start 10:00');

  await pressControl('Leave cooking mode');
  await pressControl(/^Stop cooking/);

  expect(app.stores.device.getState()).toMatchObject({ cookSessions: [], timers: [] });
  expect(findItem(app, 'Rice').qty).toBe(500);
});

test('a recipe without steps shows its ingredients and can be finished', async () => {
  await renderCooking({ recipeFields: { steps: [] } });

  expect(screen.getByText('400 g rice')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Finish' })).toBeOnTheScreen();
});

test('shows an empty state when there is no cook to resume', async () => {
  await renderApp({ route: 'Cooking' });

  expect(screen.getByText('Nothing on the stove')).toBeOnTheScreen();
});
