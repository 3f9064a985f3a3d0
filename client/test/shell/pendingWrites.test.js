import { screen } from '@testing-library/react-native';
import { renderCooking } from '../cooking/cookingFixtures';
import { PLAIN_RICE, createMealSlot, getSlot, renderPlanner } from '../planner/plannerFixtures';
import { pressControl, renderApp } from '../support/renderApp';
import { suspendWrites } from '../support/suspendWrites';

const getProfile = ({ stores }) => stores.profile.getState().profile;

async function pressBeforeFirstCommit(app, names, role) {
  const resumeWrites = suspendWrites(app);
  for (const name of names) {
    await pressControl(name, role);
  }
  await resumeWrites();
}

test('two allergies that are checked before the first commit are both stored', async () => {
  const app = await renderApp({ route: 'DietSettings' });

  await pressBeforeFirstCommit(app, ['Peanuts', 'Milk'], 'checkbox');

  expect(getProfile(app).allergies).toEqual(['peanuts', 'milk']);
});

test('two steps of the household size before the first commit add two people', async () => {
  const app = await renderApp({ route: 'MealSettings', profile: { householdSize: 2 } });

  await pressBeforeFirstCommit(app, ['Increase household size', 'Increase household size']);

  expect(getProfile(app).householdSize).toBe(4);
});

test('two steps of a planned meal before the first commit add two servings', async () => {
  const slot = createMealSlot('2027-01-11:dinner', PLAIN_RICE, { servings: 2 });
  const app = await renderPlanner({ planSlots: [slot] });
  await pressControl(/^Monday's dinner/);

  await pressBeforeFirstCommit(app, ['Increase servings', 'Increase servings']);

  expect(getSlot(app, slot.id).servings).toBe(4);
});

test('two steps of a shopping line before the first commit add two to its amount', async () => {
  const app = await renderApp({
    route: 'Shopping',
    seedData: ({ actions }) => actions.shopping.addFoods([{ name: 'lemon', qty: 2 }]),
  });
  await pressControl(/^2 lemons/);

  await pressBeforeFirstCommit(app, ['Increase amount', 'Increase amount']);
  await pressControl('Close');

  expect(await screen.findByRole('checkbox', { name: '4 lemons' })).toBeOnTheScreen();
});

test('two aisles that are moved before the first commit both keep their new index', async () => {
  const app = await renderApp({ route: 'AisleOrder' });

  await pressBeforeFirstCommit(app, ['Move Bakery up', 'Move Meat and seafood up']);

  expect(getProfile(app).aisleOrder.slice(0, 4)).toEqual(['bakery', 'produce', 'meat_seafood', 'deli']);
});

test('two presses of Next step before the first commit advance two steps', async () => {
  const app = await renderCooking({ recipeFields: { steps: ['Rinse the rice.', 'Boil it.', 'Serve.'] } });

  await pressBeforeFirstCommit(app, ['Next step', 'Next step']);

  expect(screen.getByText('Step 3 of 3')).toBeOnTheScreen();
});

test('a workout set is checked while its write is pending', async () => {
  const targets = [{ exerciseId: 'push_up', setCount: 1, targetCount: 10 }];
  const app = await renderApp({
    route: 'WorkoutSession',
    seedData: ({ actions }) => actions.workouts.startWorkout({ name: 'Push', targets }),
  });
  const resumeWrites = suspendWrites(app);

  await pressControl(/set 1$/, 'checkbox');

  expect(screen.getByRole('checkbox', { name: /set 1$/ })).toBeChecked();
  await resumeWrites();
});

test('an allergy is unchecked again when its write fails', async () => {
  const { actions } = await renderApp({ route: 'DietSettings' });
  jest.spyOn(actions.settings, 'updateProfile').mockRejectedValue(new Error('database or disk is full'));

  await pressControl('Peanuts', 'checkbox');

  expect(screen.getByRole('checkbox', { name: 'Peanuts' })).not.toBeChecked();
});
