import { getFoodById } from './catalog.js';
import { findFood } from './findFood.js';
import { normalizeFoodName } from './normalizeFoodName.js';

/** Returns the canned form of a food that is measured in cans: "2 cans tomatoes" are not fresh tomatoes. */
function findCannedFood({ name, unit }) {
  return unit === 'can' ? findFood(`canned ${name}`) : null;
}

/** Returns the catalog food of a pantry item, list item or ingredient, or null. */
export function resolveFood(record) {
  const identifiedFood = getFoodById(record.foodId);
  if (identifiedFood) {
    return identifiedFood;
  }

  const namedFood = findFood(record.name);
  return namedFood?.pack.name === 'can' ? namedFood : (findCannedFood(record) ?? namedFood);
}

/** Returns the identity of a record's food: the catalog id, or the normalized name of an unknown food. */
export function getFoodKey(record) {
  return resolveFood(record)?.id ?? normalizeFoodName(record.name);
}
