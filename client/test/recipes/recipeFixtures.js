import { screen } from '@testing-library/react-native';
import { parseIngredientLines } from '@thyme-left/domain/online';
import { saveRows } from '../support/testRuntime';

export const BUILT_IN_ID = 'chicken_and_avocado_salad';

export function createRecipeRow(id, title, ingredientLines, fields) {
  const ingredients = parseIngredientLines(ingredientLines);
  return { id, title, ingredients, source: 'user', servings: 2, meals: ['dinner'], steps: ['Cook it.'], ...fields };
}

export const RICE_RECIPE = createRecipeRow('rice', 'Lemon rice bowl', ['200 g rice', '1 lemon', '1/2 cup milk']);

export const ONLINE_RECIPE = createRecipeRow(
  'online_1',
  'Peanut noodles',
  ['8 oz rice noodles', '2 tbsp peanut butter'],
  {
    source: 'online',
    externalId: '1',
    sourceUrl: 'https://example.com/noodles',
    creditText: 'Example Cookbook',
    license: 'CC BY-SA 4.0',
  },
);

/** Returns a seedData callback that stores rowsByTable and adds pantryDrafts to the pantry. */
export function createDataSeeder({ pantryDrafts = [], ...rowsByTable }) {
  return async (runtime) => {
    await saveRows(runtime, rowsByTable);
    await runtime.actions.pantry.addItems(pantryDrafts);
  };
}

export function listStoredRecipes(runtime) {
  return runtime.stores.recipes.getState().recipes;
}

export function listTexts(pattern) {
  return screen.getAllByText(pattern).map((element) => element.props.children);
}
