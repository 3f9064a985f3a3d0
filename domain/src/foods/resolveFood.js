import { getFoodById } from './catalog.js';
import { findFood } from './findFood.js';
import { normalizeFoodName } from './normalizeFoodName.js';

/** Returns the catalog food of a pantry item, list item or ingredient, or null. */
export function resolveFood(record) {
  return getFoodById(record.foodId) ?? findFood(record.name);
}

/** Returns the identity of a record's food: the catalog id, or the normalized name of an unknown food. */
export function getFoodKey(record) {
  return resolveFood(record)?.id ?? normalizeFoodName(record.name);
}
