import { collectAllergens } from './detectAllergens.js';

/** Returns what foods and mentions contain together. `traits` is the Set of their attributes and allergen ids. */
export function getFoodContents(foods, mentions) {
  const allFoods = [...foods, ...mentions.map((mention) => mention.food)].filter(Boolean);
  const allergens = collectAllergens([...foods, ...mentions]);
  return {
    foods: allFoods,
    allergens,
    traits: new Set([...allergens, ...allFoods.flatMap((food) => food.attributes)]),
  };
}
