import { createSlot } from '@thyme-left/domain/planner';
import { findRecipe } from '../../src/store/recipeSelectors';
import { renderApp } from '../support/renderApp';
import { TODAY, saveRows, startTestRuntime } from '../support/testRuntime';

export const RICE_RECIPE = {
  id: 'rice_bowl',
  source: 'user',
  title: 'Rice bowl',
  servings: 2,
  meals: ['lunch', 'dinner'],
  ingredients: [{ amount: 200, unit: 'g', name: 'rice' }],
  steps: ['Boil the rice for 10–12 minutes.', 'Rest for 5 minutes, then serve.'],
  nutritionPerServing: { kcal: 360, protein: 7, carbs: 80, fat: 1 },
};

/** Stores 500 g of rice, bought before any test's meal, and RICE_RECIPE with recipeFields. Resolves to that recipe. */
export async function seedRice(runtime, recipeFields) {
  await saveRows(runtime, { recipes: [{ ...RICE_RECIPE, ...recipeFields }] });
  await runtime.actions.pantry.addItems([{ name: 'Rice', qty: 500, unit: 'g', purchasedOn: '2027-01-01' }]);
  return findRecipe(runtime.stores.recipes.getState(), RICE_RECIPE.id);
}

/** slots are the fields of the planned meals of RICE_RECIPE, by default today's dinner for 2. */
export async function startRiceRuntime(slots = []) {
  const runtime = await startTestRuntime();
  const recipe = await seedRice(runtime);
  const defaults = { date: TODAY, meal: 'dinner', recipeId: recipe.id, servings: 2 };
  await saveRows(runtime, { planSlots: slots.map((fields) => createSlot({ ...defaults, ...fields })) });
  return { runtime, recipe, cooking: runtime.actions.cooking };
}

/** Opens cooking mode for 4 servings of RICE_RECIPE with recipeFields. */
export function renderCooking({ recipeFields, pantryDrafts = [], ...options } = {}) {
  async function seedData(runtime) {
    const recipe = await seedRice(runtime, recipeFields);
    await runtime.actions.pantry.addItems(pantryDrafts);
    await runtime.actions.cooking.startCook({ recipe, servings: 4 });
  }
  return renderApp({ seedData, route: 'Cooking', ...options });
}

export function findItem(runtime, name) {
  return runtime.stores.pantry.getState().pantryItems.find((item) => item.name === name);
}

export function listRows(runtime, tableName) {
  return runtime.database.runQuery((repositories) => repositories[tableName].listAll());
}
