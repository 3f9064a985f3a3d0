import { isFoodAllowed } from '../foods/foodConflicts.js';
import { compareByExpiry } from '../pantry/expiry.js';
import { hasKnownConflict } from '../planner/recipeExclusion.js';
import { isRescuable } from '../recipes/matchRecipe.js';

/** Returns { item, recipe (or null) } for the usable leftovers near their date that profile allows, by expiry. */
export function listLeftoverOffers({ pantryItems, recipes, today, profile }) {
  return pantryItems
    .filter((item) => item.category === 'leftovers' && isRescuable(item, today))
    .sort(compareByExpiry)
    .map((item) => ({ item, recipe: recipes.find(({ id }) => id === item.recipeId) ?? null }))
    .filter(({ item, recipe }) => (recipe ? !hasKnownConflict(recipe, profile) : isFoodAllowed(item, profile)));
}
