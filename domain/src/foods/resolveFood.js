import { getFoodById } from './catalog.js';
import { findFood } from './findFood.js';
import { normalizeFoodName } from './normalizeFoodName.js';

/** Returns the form of a food that its unit implies: "2 cans tomatoes" are not fresh, "1 stick cinnamon" is not ground. */
function findFoodByUnit({ name, unit }) {
  if (unit === 'stick') {
    return findFood(`${name} stick`);
  }
  return unit === 'can' ? findFood(`canned ${name}`) : null;
}

/** Returns the catalog food of a pantry item, list item or ingredient, or null. */
export function resolveFood(record) {
  const identifiedFood = getFoodById(record.foodId);
  if (identifiedFood) {
    return identifiedFood;
  }

  const namedFood = findFood(record.name);
  return namedFood?.pack.name === 'can' ? namedFood : (findFoodByUnit(record) ?? namedFood);
}

/** Returns the identity of a record's food: the catalog id, or the normalized name of an unknown food. */
export function getFoodKey(record) {
  return resolveFood(record)?.id ?? normalizeFoodName(record.name);
}
