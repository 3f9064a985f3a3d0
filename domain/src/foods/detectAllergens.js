import { findFood } from './findFood.js';
import { findFoodMentions } from './findFoodMentions.js';
import { findMisspelledMentions } from './findMisspelledMentions.js';
import { getFoodContents } from './getFoodContents.js';

/** Returns the allergen ids that text implies. Any known term counts, even misspelled or in an unknown name. */
export function detectAllergens(text) {
  const food = findFood(text);
  return getFoodContents(food ? [food] : [], [...findFoodMentions(text), ...findMisspelledMentions(text)]).allergens;
}
