import { addDays } from '../../src/dates/index.js';
import { createMatchContext } from '../../src/recipes/index.js';

const TODAY = '2027-01-11';

/** ingredients are lines of text. */
export function createRecipe(title, ingredients, fields) {
  return { id: title, source: 'user', title, servings: 2, steps: [], ingredients, ...fields };
}

export function createItem(name, qty, unit, daysLeft = null) {
  const expiresOn = daysLeft === null ? null : addDays(TODAY, daysLeft);
  return { id: `${name}:${daysLeft}`, name, qty, unit, location: 'fridge', expiresOn };
}

export function createContext(pantryItems, profile) {
  return createMatchContext({ pantryItems, today: TODAY, profile });
}

export function listTitles(recipes) {
  return recipes.map((recipe) => recipe.title);
}
