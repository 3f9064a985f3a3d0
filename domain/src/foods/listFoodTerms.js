import { once } from 'es-toolkit';
import { ALLERGEN_FREE_TERMS, TERMS_BY_ALLERGENS } from './allergenTerms.js';
import { listFoodNames } from './catalog.js';
import { FOODS } from './data/index.js';
import { tokenizeFoodText } from './normalizeFoodName.js';

function createTerms(names, allergens, food = null) {
  return names.map((name) => ({ words: tokenizeFoodText(name), allergens, food }));
}

/** Returns { words, allergens, food } for every catalog name and allergen term. `food` is null for the latter. */
export const listFoodTerms = once(() => [
  ...FOODS.flatMap((food) => createTerms(listFoodNames(food), food.allergens, food)),
  ...Object.entries(TERMS_BY_ALLERGENS).flatMap(([allergenIds, names]) =>
    createTerms(names.split(','), allergenIds.split(' ')),
  ),
  ...createTerms(ALLERGEN_FREE_TERMS.split(','), []),
]);
