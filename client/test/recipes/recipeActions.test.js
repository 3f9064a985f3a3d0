import { RECIPE_RECORD_SCHEMAS, analyzeRecipe } from '@thyme-left/domain/recipes';
import { storeRecipe } from '../../src/actions/recipeWrites';
import { findRecipe, listSuggestibleRecipes } from '../../src/store/recipeSelectors';
import { TODAY, saveRows, startTestRuntime } from '../support/testRuntime';
import { BUILT_IN_ID, ONLINE_RECIPE, RICE_RECIPE, listStoredRecipes } from './recipeFixtures';

const PHOTO = { id: 'rice', dataUri: 'data:image/jpeg;base64,AAAA' };
const ROTATION = { id: 'rotation', recipeId: 'rice', meal: 'dinner', every: 'week', nextDate: TODAY };

async function startWithRecipe(rowsByTable) {
  const runtime = await startTestRuntime();
  await saveRows(runtime, { recipes: [RICE_RECIPE], ...rowsByTable });
  return runtime;
}

function listSuggestibleIds({ stores }) {
  return listSuggestibleRecipes(stores.recipes.getState(), stores.profile.getState().profile).map(({ id }) => id);
}

const listRows = (runtime, tableName) => runtime.database.runQuery((repositories) => repositories[tableName].listAll());
const runStoreRecipe = (runtime, recipe) =>
  runtime.database.runTransaction((repositories) => storeRecipe(repositories, recipe));

describe('deleteRecipe', () => {
  test.each(['recipes', 'recipePhotos', 'rotations'])('removes its row of %s until undone', async (tableName) => {
    const runtime = await startWithRecipe({ recipePhotos: [PHOTO], rotations: [ROTATION] });

    const { undo } = await runtime.actions.recipes.deleteRecipe('rice');
    expect(await listRows(runtime, tableName)).toHaveLength(0);

    await undo();
    expect(await listRows(runtime, tableName)).toHaveLength(1);
  });

  test.each([
    [
      'a planned meal',
      { planSlots: [{ id: `${TODAY}:dinner`, date: TODAY, meal: 'dinner', recipeId: 'rice', servings: 2 }] },
    ],
    ['a saved plan', { mealPlans: [{ id: 'plan', status: 'saved', savedSlots: [{ day: 0, recipeId: 'rice' }] }] }],
    ['a cook in progress', { deviceState: [{ id: 'cookSessions', value: [{ recipeId: 'rice' }] }] }],
  ])('keeps the recipe of %s readable but never suggests it', async (_, rowsByTable) => {
    const runtime = await startWithRecipe(rowsByTable);

    await runtime.actions.recipes.deleteRecipe('rice');

    expect(findRecipe(runtime.stores.recipes.getState(), 'rice').title).toBe(RICE_RECIPE.title);
    expect(listSuggestibleIds(runtime)).not.toContain('rice');
  });
});

describe('storeRecipe', () => {
  test('stores a valid record outside My Recipes, without the estimated nutrition', async () => {
    const runtime = await startTestRuntime();

    await runStoreRecipe(runtime, analyzeRecipe(ONLINE_RECIPE));

    const record = RECIPE_RECORD_SCHEMAS.recipes.parse(listStoredRecipes(runtime)[0]);
    expect(record).toMatchObject({ id: 'online_1', isInMyRecipes: false, nutritionPerServing: null });
  });

  test('leaves a saved recipe in My Recipes', async () => {
    const runtime = await startTestRuntime();
    await runtime.actions.recipes.saveToMyRecipes(ONLINE_RECIPE);

    await runStoreRecipe(runtime, ONLINE_RECIPE);

    expect(listStoredRecipes(runtime)).toMatchObject([{ isInMyRecipes: true }]);
  });

  test('does not store a built-in recipe', async () => {
    const runtime = await startTestRuntime();

    await runStoreRecipe(runtime, findRecipe(runtime.stores.recipes.getState(), BUILT_IN_ID));

    expect(listStoredRecipes(runtime)).toEqual([]);
  });
});

test('a favorite online recipe is saved to My Recipes', async () => {
  const runtime = await startTestRuntime();

  await runtime.actions.recipes.setFavorite(ONLINE_RECIPE, true);

  expect(listSuggestibleIds(runtime)).toContain('online_1');
});

test('a hidden built-in recipe is not suggested', async () => {
  const runtime = await startTestRuntime();

  await runtime.actions.recipes.setHidden(BUILT_IN_ID, true);

  expect(listSuggestibleIds(runtime)).not.toContain(BUILT_IN_ID);
});
