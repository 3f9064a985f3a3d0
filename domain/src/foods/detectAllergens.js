import { ALLERGENS } from './constants.js';
import { findFood } from './findFood.js';
import { findFoodMentions } from './findFoodMentions.js';

/** Returns the distinct allergen ids of sources (foods or mentions), in display order. */
export function collectAllergens(sources) {
  const allergens = new Set(sources.flatMap((source) => source.allergens));
  return ALLERGENS.filter((allergen) => allergens.has(allergen));
}

/** Returns the allergen ids that text implies. Any known term counts, even when the name as a whole is unknown. */
export function detectAllergens(text) {
  return collectAllergens([findFood(text), ...findFoodMentions(text)].filter(Boolean));
}
