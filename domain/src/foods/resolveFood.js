import { getFoodById } from './catalog.js';
import { findFood } from './findFood.js';
import { normalizeFoodName } from './normalizeFoodName.js';

/** Units that imply a form of the food: "2 cans tomatoes" are not fresh tomatoes. */
export const FORM_BY_UNIT = new Map([
  ['can', 'canned'],
  ['jar', 'jarred'],
  ['ear', 'ear'],
  ['stick', 'stick'],
]);
/** Names with two meanings, often one US and one UK, that the unit distinguishes. */
const AMBIGUOUS_NAMES = [
  { name: 'coffee', units: ['ml', 'l', 'fl_oz', 'cup'], foodId: 'brewed_coffee' },
  { name: 'coriander', units: ['tsp', 'pinch'], foodId: 'ground_coriander' },
  { name: 'red pepper', units: ['tsp', 'pinch', 'dash'], foodId: 'cayenne' },
  { name: 'fennel', units: ['tsp', 'pinch'], foodId: 'fennel_seeds' },
  { name: 'soda', units: ['tsp', 'pinch'], foodId: 'baking_soda' },
  { name: 'tomato puree', units: ['tsp', 'tbsp', 'tube'], foodId: 'tomato_paste' },
  { name: 'cider', units: ['ml', 'l', 'pint', 'can'], foodId: 'hard_cider' },
  { name: 'curry', units: ['tsp', 'tbsp', 'pinch'], foodId: 'curry_powder' },
  { name: 'oregano', units: ['sprig', 'bunch', 'handful'], foodId: 'fresh_oregano' },
  { name: 'marjoram', units: ['sprig', 'bunch', 'handful'], foodId: 'fresh_marjoram' },
  { name: 'coconut', units: ['item'], foodId: 'fresh_coconut' },
  { name: 'tuna', units: ['lb', 'kg'], foodId: 'tuna_steak' },
  { name: 'turkey', units: ['slice'], foodId: 'sliced_turkey' },
  { name: 'lasagne', units: ['sheet', 'box'], foodId: 'lasagna_noodle' },
];

function findFoodByUnit({ name, unit }, namedFood) {
  const meaning = AMBIGUOUS_NAMES.find(
    (entry) =>
      entry.units.includes(unit) && findFood(entry.name) === namedFood && entry.name === normalizeFoodName(name),
  );
  if (meaning) {
    return getFoodById(meaning.foodId);
  }

  const form = FORM_BY_UNIT.get(unit);
  if (!form || namedFood?.pack.name === unit) {
    return null;
  }
  const food = findFood(`${form} ${name}`);
  // A brand in name hides the form that precedes it, so the catalog name is the fallback.
  return food && food !== namedFood ? food : namedFood && findFood(`${form} ${namedFood.name}`);
}

/** Returns the catalog food of a pantry item, list item or ingredient, or null. */
export function resolveFood(record) {
  const identifiedFood = getFoodById(record.foodId);
  if (identifiedFood) {
    return identifiedFood;
  }

  const namedFood = findFood(record.name);
  return findFoodByUnit(record, namedFood) ?? namedFood;
}

/** Returns the identity of a record's food: the catalog id, or the normalized name of an unknown food. */
export function getFoodKey(record) {
  return resolveFood(record)?.id ?? normalizeFoodName(record.name);
}
