import { getRecipeConflicts } from '../recipes/recipeConflicts.js';
import { learnPreferences } from './preferences.js';

/** Returns true if recipe is known to break an allergy, a diet or an avoided food of profile. */
export function hasKnownConflict(recipe, profile) {
  const { allergens, diets, avoidedFoods } = getRecipeConflicts(recipe, profile);
  return [...allergens, ...diets, ...avoidedFoods].length > 0;
}

/**
 * Returns getExclusion(recipeId), which says why a recipe that the user chose earlier cannot be planned now:
 * 'deleted', 'conflict' or 'passed'. It returns null for a recipe that can be planned.
 */
export function createExclusionLookup({ plan, recentPlans, recipes, profile }) {
  const preferences = learnPreferences([plan, ...recentPlans]);
  const recipeById = new Map(recipes.map((recipe) => [recipe.id, recipe]));

  return function getExclusion(recipeId) {
    if (!recipeById.has(recipeId)) {
      return 'deleted';
    }
    if (hasKnownConflict(recipeById.get(recipeId), profile)) {
      return 'conflict';
    }
    return preferences.get(recipeId)?.feedback === 'pass' ? 'passed' : null;
  };
}
