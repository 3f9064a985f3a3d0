import { screen } from '@testing-library/react-native';
import { pressControl, renderApp, runInAct } from '../support/renderApp';
import { TODAY } from '../support/testRuntime';
import { ONLINE_RECIPE, RICE_RECIPE, createRecipeRow, createDataSeeder, listStoredRecipes } from './recipeFixtures';

const UNKNOWN_RECIPE = createRecipeRow('unknown', 'Secret stew', ['2 tbsp secret mix']);

async function openRecipe(recipe, { params, planSlots = [], ...options } = {}) {
  const seedData = createDataSeeder({
    recipes: [recipe],
    planSlots,
    pantryDrafts: [{ name: 'rice', qty: 250, unit: 'g' }],
  });
  const app = await renderApp({
    seedData,
    route: 'RecipeView',
    params: { recipeId: recipe.id, ...params },
    ...options,
  });
  await runInAct(app.database.waitUntilIdle);
  return app;
}

function openOnlineRecipe(options) {
  return renderApp({ route: 'RecipeView', params: { recipeId: ONLINE_RECIPE.id, recipe: ONLINE_RECIPE }, ...options });
}

test('scales amounts as fractions while the nutrition of a serving stays fixed', async () => {
  await openRecipe({ ...RICE_RECIPE, nutritionPerServing: { kcal: 410 } });

  await pressControl('Increase servings');

  expect(screen.getByText('¾ cup milk')).toBeOnTheScreen();
  expect(screen.getByText('1½ lemons')).toBeOnTheScreen();
  expect(screen.getByText('410')).toBeOnTheScreen();
});

test('an owned ingredient becomes not enough at more servings', async () => {
  await openRecipe(RICE_RECIPE);
  expect(screen.getByLabelText('In your pantry')).toBeOnTheScreen();

  await pressControl('Increase servings');

  expect(screen.getByText('You need 50 g more')).toBeOnTheScreen();
});

test('adds only the missing ingredients to the list in one tap', async () => {
  const app = await openRecipe(RICE_RECIPE);

  await pressControl('Add missing to list');

  expect(
    app.stores.shopping
      .getState()
      .listItems.map((item) => item.foodId)
      .sort(),
  ).toEqual(['lemon', 'milk']);
});

test('opens a planned meal at its servings', async () => {
  const slot = { id: `${TODAY}:dinner`, date: TODAY, meal: 'dinner', recipeId: 'rice', servings: 5 };

  await openRecipe(RICE_RECIPE, { planSlots: [slot], params: { slotId: slot.id } });

  expect(screen.getByText('5 servings')).toBeOnTheScreen();
});

test('Cook starts cooking mode with the chosen servings', async () => {
  const app = await openRecipe(RICE_RECIPE);

  await pressControl('Increase servings');
  await pressControl('Cook');

  expect(app.navigation.getCurrentRoute().name).toBe('Cooking');
  expect(app.stores.device.getState().cookSessions).toMatchObject([{ recipeId: 'rice', servings: 3 }]);
});

test('"Made it" deducts the ingredients', async () => {
  const app = await openRecipe(RICE_RECIPE);

  await pressControl('Made it');

  expect(app.stores.pantry.getState().pantryItems).toMatchObject([{ qty: 50 }]);
});

test('says that the recipe was made today', async () => {
  await openRecipe(RICE_RECIPE);

  await pressControl('Made it');

  expect(screen.getByText(/^You made this today/)).toBeOnTheScreen();
});

test('resumes a cook in progress with its servings and planned meal', async () => {
  const app = await openRecipe(RICE_RECIPE);
  await runInAct(() => app.actions.cooking.startCook({ recipe: RICE_RECIPE, servings: 5, slotId: 'slot' }));

  await pressControl('Resume');

  expect(app.stores.device.getState().cookSessions).toMatchObject([{ servings: 5, slotId: 'slot' }]);
});

test('adds the recipe to the tapped meal of the plan', async () => {
  const app = await openRecipe(RICE_RECIPE);

  await pressControl('Add to plan');
  await pressControl(/^Tuesday.*dinner/i);

  expect(app.stores.planner.getState().planSlots).toMatchObject([
    { recipeId: 'rice', date: '2027-01-12', meal: 'dinner' },
  ]);
});

test('puts the recipe on rotation', async () => {
  const app = await openRecipe(RICE_RECIPE);

  await pressControl('Rotation');
  await pressControl('Save');

  expect(app.stores.planner.getState().rotations).toMatchObject([{ recipeId: 'rice' }]);
});

test('says that nutrition is unknown instead of showing 0', async () => {
  await openRecipe(UNKNOWN_RECIPE);

  expect(screen.getByText("We can't work out the nutrition of this recipe.")).toBeOnTheScreen();
  expect(screen.queryByText(/^0( |$)/)).not.toBeOnTheScreen();
});

test('names an ingredient that could not be checked for an allergy', async () => {
  await openRecipe(UNKNOWN_RECIPE, { profile: { allergies: ['peanuts'] } });

  expect(screen.getByText(/couldn't check secret mix for your diet and allergies/)).toBeOnTheScreen();
});

test('warns about an allergen of the profile', async () => {
  await openOnlineRecipe({ profile: { allergies: ['peanuts'] } });

  expect(screen.getByText('Contains peanuts.')).toBeOnTheScreen();
});

test('credits an online recipe and links to its source', async () => {
  const app = await openOnlineRecipe();

  await pressControl('Example Cookbook', 'link');

  expect(screen.getByText('CC BY-SA 4.0')).toBeOnTheScreen();
  expect(app.services.sharing.getLastCall()).toEqual({ method: 'openUrl', url: ONLINE_RECIPE.sourceUrl });
});

test('saves an online recipe to My Recipes', async () => {
  const app = await openOnlineRecipe();

  await pressControl('Save to My Recipes');
  await runInAct(app.database.waitUntilIdle);

  expect(listStoredRecipes(app)).toMatchObject([{ id: 'online_1', isInMyRecipes: true, license: 'CC BY-SA 4.0' }]);
});

test('deleting from the menu leaves the page', async () => {
  const app = await openRecipe(RICE_RECIPE);

  await pressControl('More options');
  await pressControl('Delete');
  await pressControl('Delete');

  expect(app.navigation.getCurrentRoute().name).toBe('Today');
});
