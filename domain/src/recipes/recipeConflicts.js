import { isExclusionDiet } from '../foods/exclusionDiets.js';
import { findProfileConflicts, hasConflicts, hasRestrictions } from '../foods/foodConflicts.js';
import { analyzeRecipe, getRecipeAnalysis } from './analyzeRecipe.js';
import { getIngredientText } from './findRecipeMentions.js';

/** Returns the text in which a food outside the catalog can appear. Built-in recipes use catalog foods only. */
function listFreeTexts({ source, title, ingredients, steps }) {
  return source === 'builtin' ? [] : [title ?? '', ...ingredients.map(getIngredientText), ...(steps ?? [])];
}

/**
 * Returns { allergens, diets, avoidedFoods, uncheckedIngredients }. `diets` has only diets that are known to be
 * violated. `uncheckedIngredients` has the unrecognized names, when profile has an allergy or an exclusion diet.
 */
export function getRecipeConflicts(recipe, profile) {
  const { analyzedRecipe, contents } = getRecipeAnalysis(recipe);
  const conflicts = findProfileConflicts(contents, listFreeTexts(analyzedRecipe), profile);
  const profileDiets = profile.diets ?? [];
  const exceedsNutrientLimit = (dietId) =>
    !isExclusionDiet(dietId) && analyzedRecipe.nutritionPerServing !== null && !analyzedRecipe.diets.includes(dietId);
  const requiresKnownIngredients = profile.allergies?.length > 0 || profileDiets.some(isExclusionDiet);

  return {
    ...conflicts,
    diets: [...conflicts.diets, ...profileDiets.filter(exceedsNutrientLimit)],
    uncheckedIngredients: requiresKnownIngredients ? analyzedRecipe.unrecognizedIngredients : [],
  };
}

/** Returns true when recipe may be suggested automatically: it has no conflict and is known to meet every diet. */
export function isRecipeAllowed(recipe, profile) {
  if (!hasRestrictions(profile)) {
    return true;
  }

  const { diets } = analyzeRecipe(recipe);
  return (
    (profile.diets ?? []).every((dietId) => diets.includes(dietId)) &&
    !hasConflicts(getRecipeConflicts(recipe, profile))
  );
}
