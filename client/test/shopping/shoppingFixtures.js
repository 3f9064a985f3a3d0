import { addDays } from '@thyme-left/domain/dates';
import { createSlot } from '@thyme-left/domain/planner';
import { MAIN_LIST_ID, groupLinesByAisle, listLines } from '@thyme-left/domain/shopping';
import { createFormat } from '../../src/utils/createFormat';
import { formatLineTitle } from '../../src/utils/shoppingText';
import { TODAY, saveRows } from '../support/testRuntime';

/** Returns a recipe for 2 whose id is its title. ingredients is [[amount, unit, name]]. */
export function createRecipe(title, ingredients) {
  return {
    id: title,
    source: 'user',
    title,
    servings: 2,
    ingredients: ingredients.map(([amount, unit, name]) => ({ amount, unit, name })),
    steps: ['Cook it.'],
  };
}

/** Stores recipe as the dinner dayIndex days after TODAY. */
export function planDinner(runtime, recipe, { dayIndex = 0, servings = 2 } = {}) {
  const slot = createSlot({ date: addDays(TODAY, dayIndex), meal: 'dinner', recipeId: recipe.id, servings });
  return saveRows(runtime, { recipes: [recipe], planSlots: [slot] });
}

export async function shopDinner(runtime, recipe, options) {
  await planDinner(runtime, recipe, options);
  return runtime.actions.shopping.shopWeeks([TODAY]);
}

export function readLines({ stores }, listId = MAIN_LIST_ID) {
  const lines = listLines(stores.shopping.getState().listItems, listId);
  return groupLinesByAisle(lines).flatMap((section) => section.lines);
}

/** Returns the title of each line, prefixed with [x] where it is checked. */
export function readTitles(runtime, listId) {
  const format = createFormat({ t: runtime.t, locale: runtime.services.locale, measurementSystem: 'metric' });
  return readLines(runtime, listId).map((line) => `${line.checked ? '[x] ' : ''}${formatLineTitle(line, format)}`);
}

export function readPantry({ stores }) {
  return stores.pantry.getState().pantryItems;
}

export function readPurchases({ database }) {
  return database.runQuery((repositories) => repositories.purchases.listAll());
}
