import { screen } from '@testing-library/react-native';
import { BUILT_IN_RECIPES } from '@thyme-left/domain/recipes';
import { pressControl, renderApp } from '../support/renderApp';
import { TODAY, saveRows } from '../support/testRuntime';
import { listRows } from './cookingFixtures';
import { getShownRecipe } from './surpriseFixtures';

async function openSurprise(options) {
  const app = await renderApp(options);
  await pressControl('Surprise me for lunch');
  return app;
}

test('Another shows a different recipe and records no feedback', async () => {
  const app = await openSurprise();
  const firstId = getShownRecipe().id;

  await pressControl('Another');

  expect(getShownRecipe().id).not.toBe(firstId);
  expect(await listRows(app, 'recipeFeedback')).toEqual([]);
});

test('Skip shows a different recipe and records the skip', async () => {
  const app = await openSurprise();
  const { id } = getShownRecipe();

  await pressControl('Skip');

  expect(getShownRecipe().id).not.toBe(id);
  expect(await listRows(app, 'recipeFeedback')).toMatchObject([{ id, skipped: 1, lastSkippedOn: TODAY }]);
});

test('Cook opens cooking mode for the whole household', async () => {
  const app = await openSurprise({ profile: { householdSize: 7 } });
  const { id } = getShownRecipe();

  await pressControl('Cook');

  expect(await screen.findByText(/^Step 1 of/)).toBeOnTheScreen();
  expect(app.stores.device.getState().cookSessions).toMatchObject([{ recipeId: id, servings: 7 }]);
});

test('the meal and the quick steer narrow the pick', async () => {
  await openSurprise();

  await pressControl('Dinner', 'radio');
  await pressControl('Under 20 minutes', 'checkbox');

  expect(getShownRecipe().meals).toContain('dinner');
  expect(getShownRecipe().minutes).toBeLessThan(20);
});

test('a diet chosen from the sheet gives a new pick on return', async () => {
  await openSurprise();
  const firstId = getShownRecipe().id;

  await pressControl('Diet and allergies');
  await pressControl(/^Vegan/, 'checkbox');
  await pressControl('Back');

  expect(getShownRecipe().id).not.toBe(firstId);
  expect(getShownRecipe().diets).toContain('vegan');
});

test('offers the skipped recipes once skips have exhausted the candidates', async () => {
  const recipeFeedback = BUILT_IN_RECIPES.map(({ id }) => ({ id, skipped: 1, lastSkippedOn: TODAY }));
  await openSurprise({ seedData: (runtime) => saveRows(runtime, { recipeFeedback }) });

  await pressControl('Show skipped');

  expect(getShownRecipe().meals).toContain('lunch');
});

test('says that a pick from frozen stock needs thawing', async () => {
  await openSurprise({ seedData: ({ actions }) => actions.pantry.addItems([{ name: 'Shrimp', location: 'freezer' }]) });

  expect(screen.getByText('Needs thawing: shrimp')).toBeOnTheScreen();
});

test('claims nothing about an empty pantry', async () => {
  await openSurprise();

  expect(screen.queryByText(/Rescues|pantry item|what you have at home/)).toBeNull();
});
