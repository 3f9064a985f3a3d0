import { getFoodById } from './catalog.js';
import { findFood } from './findFood.js';
import { normalizeFoodName } from './normalizeFoodName.js';

/**
 * Units that imply a form of the food: "2 cans tomatoes" are canned, and "1 cup coffee" is brewed.
 * A rule with namePattern applies only to the names that match it.
 */
const FORM_RULES = [
  { form: 'canned', units: ['can'] },
  { form: 'stick', units: ['stick'] },
  { form: 'brewed', units: ['ml', 'l', 'fl_oz', 'cup'], namePattern: /^(?:cold |warm )?coffee$/i },
  { form: 'ground', units: ['tsp'], namePattern: /^coriander$/i },
];

function findFoodByUnit({ name, unit }, namedFood) {
  const rule = FORM_RULES.find(({ units, namePattern }) => units.includes(unit) && (namePattern?.test(name) ?? true));
  if (!rule) {
    return null;
  }
  return (namedFood && findFood(`${rule.form} ${namedFood.name}`)) ?? findFood(`${rule.form} ${name}`);
}

/** Returns the catalog food of a pantry item, list item or ingredient, or null. */
export function resolveFood(record) {
  const identifiedFood = getFoodById(record.foodId);
  if (identifiedFood) {
    return identifiedFood;
  }

  const namedFood = findFood(record.name);
  return namedFood?.pack.name === 'can' ? namedFood : (findFoodByUnit(record, namedFood) ?? namedFood);
}

/** Returns the identity of a record's food: the catalog id, or the normalized name of an unknown food. */
export function getFoodKey(record) {
  return resolveFood(record)?.id ?? normalizeFoodName(record.name);
}
