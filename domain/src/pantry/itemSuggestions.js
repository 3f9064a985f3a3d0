import { uniqBy, upperFirst } from 'es-toolkit';
import { getFoodById, listCommonFoods, normalizeFoodName, suggestFoods } from '../foods/index.js';
import { getItemKey } from './itemFood.js';

const MAX_SUGGESTIONS = 6;

/** A food bought fewer times than this is not yet a habit of the household. */
const MIN_PURCHASE_COUNT = 2;

/** Returns drafts ({ name, foodId }) that complete text: the user's own foods first, then the catalog's. */
export function suggestItems(text, foodDefaults = {}) {
  const query = normalizeFoodName(text);
  if (query === '') {
    return [];
  }
  const ownFoods = Object.values(foodDefaults)
    .filter(({ id }) => ` ${id}`.includes(` ${query}`) && !getFoodById(id))
    .map(({ name }) => ({ name, foodId: null }));
  const typedName = text.trim().toLowerCase();

  return [...ownFoods, ...suggestFoods(text).map(toDraft)]
    .filter(({ name }) => name.toLowerCase() !== typedName)
    .slice(0, MAX_SUGGESTIONS);
}

/**
 * Returns drafts for the quick-add grid: what the household buys most, then what most households buy.
 * purchaseCounts is [{ foodKey, name, purchaseCount }], highest count first.
 */
export function listQuickAddItems(purchaseCounts = []) {
  const habitualItems = purchaseCounts
    .filter(({ purchaseCount }) => purchaseCount >= MIN_PURCHASE_COUNT)
    .map(({ foodKey, name }) => {
      const food = getFoodById(foodKey);
      return food ? toDraft(food) : { name, foodId: null };
    });
  return uniqBy([...habitualItems, ...listCommonFoods().map(toDraft)], getItemKey);
}

function toDraft(food) {
  return { name: upperFirst(food.pluralName), foodId: food.id };
}
