import { ALLERGENS } from './constants.js';

/** Returns what foods and mentions contain together. `traits` is the Set of their attributes and allergen ids. */
export function getFoodContents(foods, mentions) {
  const allFoods = new Set(foods);
  const traits = new Set();
  for (const source of [...foods, ...mentions]) {
    for (const allergen of source.allergens) {
      traits.add(allergen);
    }
    if (source.food) {
      allFoods.add(source.food);
    }
  }
  const allergens = ALLERGENS.filter((allergen) => traits.has(allergen));
  for (const food of allFoods) {
    for (const attribute of food.attributes) {
      traits.add(attribute);
    }
  }
  return { foods: [...allFoods], allergens, traits };
}
