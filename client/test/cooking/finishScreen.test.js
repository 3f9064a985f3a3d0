import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../support/renderApp';
import { RICE_RECIPE, findItem, renderCooking, seedRice } from './cookingFixtures';

const UNCONVERTIBLE_FIELDS = {
  ingredients: [...RICE_RECIPE.ingredients, { amount: 2, unit: 'tbsp', name: 'zorblax' }],
};
const UNKNOWN_FOOD_JAR = { name: 'Zorblax', qty: 1, unit: 'jar' };

async function openFinishScreen(options) {
  const app = await renderCooking(options);
  await pressControl('Next step');
  await pressControl('Finish');
  return app;
}

test('shows what will leave the pantry before anything does', async () => {
  const app = await openFinishScreen();

  expect(screen.getByText('Uses 400 g · leaves 100 g')).toBeOnTheScreen();
  expect(findItem(app, 'Rice').qty).toBe(500);
});

test('deducts an adjusted amount', async () => {
  const app = await openFinishScreen();

  await pressControl('Change the amount of Rice');
  await pressControl(/^Half/);
  await pressControl('Finish and update pantry');

  expect(findItem(app, 'Rice').qty).toBe(250);
});

test('does not deduct an unchecked item', async () => {
  const app = await openFinishScreen();

  await pressControl(/^Rice/, 'checkbox');
  await pressControl('Finish and update pantry');

  expect(findItem(app, 'Rice').qty).toBe(500);
});

test('stores the chosen leftovers in the chosen location', async () => {
  const app = await openFinishScreen();

  await pressControl('Increase leftover servings');
  await pressControl('Freezer', 'radio');
  await pressControl('Finish and update pantry');

  expect(findItem(app, 'Rice bowl')).toMatchObject({ qty: 3, location: 'freezer' });
});

test('Undo restores the pantry and the cook in progress', async () => {
  const app = await openFinishScreen();
  await pressControl('Finish and update pantry');

  await pressControl('Undo');

  expect(findItem(app, 'Rice').qty).toBe(500);
  expect(screen.getByText('Resume at step 2')).toBeOnTheScreen();
});

test('"Made it" asks how much was used where the units cannot be converted', async () => {
  async function seedData(runtime) {
    await seedRice(runtime, UNCONVERTIBLE_FIELDS);
    await runtime.actions.pantry.addItems([UNKNOWN_FOOD_JAR]);
  }
  const app = await renderApp({ seedData, route: 'RecipeView', params: { recipeId: RICE_RECIPE.id } });
  await pressControl('Made it');
  await pressControl('Finish and update pantry');
  expect(findItem(app, 'Rice').qty).toBe(500);

  await pressControl(/^Half/);
  await pressControl('Finish and update pantry');

  expect(findItem(app, 'Zorblax').qty).toBe(0.5);
  expect(findItem(app, 'Rice').qty).toBe(300);
});

test('an item whose amount is unknown can be left in the pantry', async () => {
  const app = await openFinishScreen({ recipeFields: UNCONVERTIBLE_FIELDS, pantryDrafts: [UNKNOWN_FOOD_JAR] });

  await pressControl(/^Zorblax/, 'checkbox');
  await pressControl("Don't take any out");
  await pressControl('Finish and update pantry');

  expect(findItem(app, 'Zorblax').qty).toBe(1);
  expect(findItem(app, 'Rice').qty).toBe(100);
});

test('warns that finishing stops a running timer', async () => {
  await renderCooking();
  await pressControl('Next step');
  await pressControl('Start 5:00');

  await pressControl('Finish');

  expect(screen.getByText('A timer is still running. Finishing now stops it.')).toBeOnTheScreen();
});

test('labels the opened batch when a food is deducted from two', async () => {
  await openFinishScreen({ pantryDrafts: [{ name: 'Rice', qty: 100, unit: 'g', openedOn: '2027-01-01' }] });

  expect(screen.getByText('Rice (opened)')).toBeOnTheScreen();
});
