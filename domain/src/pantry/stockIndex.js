import { indexByKeys } from '../collections/groupToMap.js';
import { getFoodKey, isAssumedOnHand, isFoodAllowed, listSatisfiedFoodIds, resolveFood } from '../foods/index.js';
import { compareByExpiry, isUsableOn } from './expiry.js';
import { getItemKey, resolveItemFood } from './itemFood.js';

const NO_BATCHES = Object.freeze([]);

/** The profile fields on which a cached result of listSatisfiedFoodKeys depends. */
const RESTRICTION_FIELDS = ['allergies', 'diets', 'avoidedFoods'];
const cacheEntryByItem = new WeakMap();

/**
 * Indexes the batches that are usable on today by the ingredients that they satisfy.
 * Without a profile, no batch is treated as conflicting with an allergy or diet.
 */
export function createStockIndex({ pantryItems, today, profile = null }) {
  const usableBatches = pantryItems.filter((item) => isUsableOn(item, today));
  const batchesByFoodKey = indexByKeys(usableBatches, (batch) => listSatisfiedFoodKeys(batch, profile));
  batchesByFoodKey.forEach((batches) => batches.sort(compareByExpiry));
  const emptyFoodKeys = new Set(pantryItems.filter((item) => item.qty === 0).map(getItemKey));

  return {
    /** Returns the usable batches that satisfy ingredient, earliest expiry first. The caller must not mutate them. */
    findBatches(ingredient) {
      return batchesByFoodKey.get(ingredient.foodKey ?? getFoodKey(ingredient)) ?? NO_BATCHES;
    },

    /** Returns true for water, salt and black pepper, unless the pantry flags that food as out. */
    isOnHandByDefault(ingredient) {
      const food = resolveFood(ingredient);
      if (!food || !isAssumedOnHand(food)) {
        return false;
      }
      return batchesByFoodKey.has(food.id) || !emptyFoodKeys.has(food.id);
    },
  };
}

/** Returns the food keys of the ingredients that item can be used for. A conflicting item satisfies no general one. */
export function listSatisfiedFoodKeys(item, profile) {
  const entry = cacheEntryByItem.get(item);
  if (entry && RESTRICTION_FIELDS.every((field) => entry.profile?.[field] === profile?.[field])) {
    return entry.foodKeys;
  }
  const foodKeys = resolveSatisfiedFoodKeys(item, profile);
  cacheEntryByItem.set(item, { profile, foodKeys });
  return foodKeys;
}

function resolveSatisfiedFoodKeys(item, profile) {
  if (profile && item.labelAllergens?.some((allergen) => profile.allergies.includes(allergen))) {
    return [];
  }
  const food = resolveItemFood(item);
  const satisfiesAncestors = food?.parentId && (!profile || isFoodAllowed(item, profile));
  return satisfiesAncestors ? listSatisfiedFoodIds(food) : [getItemKey(item)];
}
