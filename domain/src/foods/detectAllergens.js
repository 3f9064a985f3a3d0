import { findFood } from './findFood.js';
import { findFoodMentions } from './findFoodMentions.js';
import { getFoodContents } from './getFoodContents.js';

/** Returns the allergen ids that text implies. Any known term counts, even when the name as a whole is unknown. */
export function detectAllergens(text) {
  const food = findFood(text);
  return getFoodContents(food ? [food] : [], findFoodMentions(text)).allergens;
}
