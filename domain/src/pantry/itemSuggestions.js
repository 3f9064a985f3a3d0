import { partition, sortBy, uniqBy, upperFirst } from 'es-toolkit';
import { getPopularityRank } from '../foods/commonFoods.js';
import {
  findFood,
  getFoodById,
  listCommonFoods,
  listSatisfiedFoodIds,
  normalizeFoodName,
  suggestFoods,
} from '../foods/index.js';
import { getItemKey } from './itemFood.js';

const MAX_SUGGESTIONS = 6;
const CANDIDATE_COUNT = 60;

/** A food with a lower purchaseCount is not listed as frequent. */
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

  return [...ownFoods, ...suggestCatalogFoods(text).map(toDraft)]
    .filter(({ name }) => name.toLowerCase() !== typedName)
    .slice(0, MAX_SUGGESTIONS);
}

/** Once text names a food, its varieties come first: "milk" suggests oat milk before milk chocolate. */
function suggestCatalogFoods(text) {
  const foods = suggestFoods(text, { limit: CANDIDATE_COUNT });
  const typedFood = findFood(text);
  if (!typedFood) {
    return foods;
  }
  const isVariety = (food) =>
    listSatisfiedFoodIds(food).includes(typedFood.id) ||
    (food.category === typedFood.category && food.name.split(' ').includes(typedFood.name));
  const [varieties, otherFoods] = partition(foods, isVariety);
  return [...sortBy(varieties, [getPopularityRank]), ...otherFoods];
}

/**
 * Returns drafts for the quick-add grid: what the household buys most, then what most households buy.
 * purchaseCounts is [{ foodKey, name, purchaseCount }], highest count first.
 */
export function listQuickAddItems(purchaseCounts = []) {
  const frequentItems = purchaseCounts
    .filter(({ purchaseCount }) => purchaseCount >= MIN_PURCHASE_COUNT)
    .map(({ foodKey, name }) => {
      const food = getFoodById(foodKey);
      return food ? toDraft(food) : { name, foodId: null };
    });
  return uniqBy([...frequentItems, ...listCommonFoods().map(toDraft)], getItemKey);
}

function toDraft(food) {
  return { name: upperFirst(food.pluralName), foodId: food.id };
}
