import { captureState } from '../support/captureState.js';
import { pressControl, typeText } from '../support/preview.js';

const LONG_PRESS_MS = 700;
const BUILT_IN_ID = 'chicken_and_avocado_salad';
const BUILT_IN_TAB = { route: 'Recipes' };
const MY_RECIPES_TAB = { route: 'Recipes', params: { tab: 'mine' } };
const NEW_RECIPE_EDITOR = { scenario: 'empty', route: 'RecipeEditor' };
const ONLINE_RECIPE = {
  id: 'online_1',
  source: 'online',
  title: 'Peanut noodles',
  minutes: null,
  servings: 4,
  meals: [],
  tags: ['unknown_yield'],
  ingredients: [
    { amount: 8, unit: 'oz', name: 'rice noodles' },
    { amount: 0.25, unit: 'cup', name: 'peanut butter' },
  ],
  steps: ['Boil the noodles for 5 minutes and toss them with the peanut butter.'],
  sourceUrl: 'https://example.com/recipes/peanut-noodles',
  creditText: 'Example Cookbook contributors',
  license: 'https://creativecommons.org/licenses/by-sa/4.0/',
};

function openCardMenu(page, title) {
  return page.getByRole('button', { name: title }).last().click({ delay: LONG_PRESS_MS });
}

function hideRecipe(page) {
  return page.evaluate(async (recipeId) => {
    await window.previewControls.getRuntime().actions.recipes.setHidden(recipeId, true);
  }, BUILT_IN_ID);
}

captureState('list', BUILT_IN_TAB);
captureState('list-what-can-i-make', { ...BUILT_IN_TAB, profile: { diets: ['vegetarian'] } }, (page) =>
  pressControl(page, 'What can I make?', 'checkbox'),
);
captureState('list-no-results', { ...BUILT_IN_TAB, scenario: 'empty' }, (page) =>
  typeText(page, 'Recipe or ingredient', 'xylophone'),
);
captureState('list-no-favorites', { ...BUILT_IN_TAB, scenario: 'empty' }, (page) =>
  pressControl(page, 'Favorites', 'checkbox'),
);
captureState('list-hidden', { ...BUILT_IN_TAB, scenario: 'empty' }, async (page) => {
  await hideRecipe(page);
  await pressControl(page, 'Hidden (1)');
});
captureState('mine', { ...MY_RECIPES_TAB, height: 1200 });
captureState('mine-empty', { ...MY_RECIPES_TAB, scenario: 'empty' });
captureState('mine-menu', MY_RECIPES_TAB, (page) => openCardMenu(page, 'Sunday tomato soup'));
captureState('mine-delete', MY_RECIPES_TAB, async (page) => {
  await openCardMenu(page, 'Sunday tomato soup');
  await pressControl(page, 'Delete');
});

captureState('filters-free', { ...BUILT_IN_TAB, scenario: 'empty', height: 1150 }, async (page) => {
  await pressControl(page, 'Filters');
  await pressControl(page, 'Dinner', 'checkbox');
  await pressControl(page, '30 min', 'checkbox');
});
captureState('filters-plus', { ...BUILT_IN_TAB, scenario: 'empty', hasPlus: true, height: 2700 }, async (page) => {
  await pressControl(page, 'Filters');
  await pressControl(page, 'No nightshades', 'checkbox');
});

captureState('picker-no-results', { scenario: 'empty', route: 'Rotations' }, async (page) => {
  await pressControl(page, 'Add a rotation');
  await typeText(page, 'Recipe or ingredient', 'xylophone');
});
captureState('picker', { route: 'Rotations' }, async (page) => {
  await pressControl(page, 'Add a rotation');
  await typeText(page, 'Recipe or ingredient', 'chicken');
});

captureState('page', { route: 'RecipeView', params: { recipeId: BUILT_IN_ID } });
captureState('page-scaled', { route: 'RecipeView', params: { recipeId: BUILT_IN_ID }, height: 1100 }, async (page) => {
  await page.getByRole('button', { name: 'Increase servings' }).click({ clickCount: 5, delay: 50 });
});
captureState('page-photo', { route: 'RecipeView', params: { recipeId: 'sample_tomato_soup' } });
captureState('page-unknown-facts', {
  route: 'RecipeView',
  params: { recipeId: 'sample_long_title' },
  profile: { allergies: ['sesame'] },
  height: 1400,
});
captureState('page-online', {
  scenario: 'empty',
  route: 'RecipeView',
  params: { recipeId: ONLINE_RECIPE.id, recipe: ONLINE_RECIPE },
  profile: { allergies: ['peanuts'] },
  height: 1450,
});
captureState('page-menu', { scenario: 'empty', route: 'RecipeView', params: { recipeId: BUILT_IN_ID } }, (page) =>
  pressControl(page, 'More options'),
);
captureState('page-not-found', { scenario: 'empty', route: 'RecipeView', params: { recipeId: 'deleted' } });

captureState('editor-new', { ...NEW_RECIPE_EDITOR, height: 1600 });
captureState('editor-errors', { ...NEW_RECIPE_EDITOR, height: 1600 }, async (page) => {
  await typeText(page, 'Servings', '0');
  await typeText(page, 'Amount of ingredient 1', 'lots');
  await pressControl(page, 'Enter my own figures', 'switch');
  await pressControl(page, 'Save recipe');
});
captureState('editor-paste', NEW_RECIPE_EDITOR, async (page) => {
  await pressControl(page, 'Paste a list');
  await typeText(page, 'One ingredient a line', '2 cups flour\n3 eggs\n1 1/2 cups milk');
});
captureState('editor-photo-menu', NEW_RECIPE_EDITOR, (page) => pressControl(page, 'Add a photo'));
captureState('editor-camera-denied', NEW_RECIPE_EDITOR, async (page) => {
  await page.evaluate(() => window.previewControls.getServices().permissions.setStatus('camera', 'denied'));
  await pressControl(page, 'Add a photo');
  await pressControl(page, 'Take a photo');
});
captureState('editor-existing', { route: 'RecipeEditor', params: { recipeId: 'sample_lentil_dal' }, height: 2200 });
