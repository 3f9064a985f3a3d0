import { createSlot, parseSlotId } from '@thyme-left/domain/planner';
import { BUILT_IN_RECIPES } from '@thyme-left/domain/recipes';
import { renderApp } from '../support/renderApp';
import { saveRows } from '../support/testRuntime';

const findBuiltInRecipe = (recipeId) => BUILT_IN_RECIPES.find((recipe) => recipe.id === recipeId);

export const LAST_WEEK = '2027-01-04';
export const NEXT_WEEK = '2027-01-18';
export const PIZZA = findBuiltInRecipe('pizza_margherita_with_arugula_salad');
export const PANCAKES = findBuiltInRecipe('flourless_banana_and_egg_pancakes');

export const PLAIN_RICE = {
  id: 'plain_rice',
  source: 'user',
  title: 'Plain rice',
  minutes: 20,
  servings: 2,
  meals: ['lunch', 'dinner'],
  ingredients: [{ name: 'rice', amount: 200, unit: 'g', optional: false }],
  steps: ['Simmer the rice.'],
};

export function createMealSlot(slotId, recipe, fields) {
  return createSlot({ ...parseSlotId(slotId), recipeId: recipe.id, servings: 2, ...fields });
}

export function getSlot({ stores }, slotId) {
  return stores.planner.getState().planSlots.find((slot) => slot.id === slotId);
}

export function getRiceGrams({ stores }) {
  return stores.pantry.getState().pantryItems.reduce((grams, item) => grams + item.qty, 0);
}

/** Opens the planner with rows, PLAIN_RICE in My Recipes and 500 g of rice in the pantry. */
export function renderPlanner(rows, options) {
  async function seedData(runtime) {
    await runtime.actions.pantry.addItems([{ name: 'Rice', qty: 500, unit: 'g', purchasedOn: '2027-01-01' }]);
    await saveRows(runtime, { recipes: [PLAIN_RICE], ...rows });
  }
  return renderApp({ route: 'Planner', seedData, ...options });
}
