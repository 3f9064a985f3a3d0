export { analyzeRecipe } from './analyzeRecipe.js';
export { BUILT_IN_RECIPES } from './builtInRecipes.js';
export {
  CUISINES,
  DISH_TYPES,
  MACROS,
  MAX_CALORIES,
  MAX_INGREDIENT_COUNT,
  MAX_INGREDIENT_LENGTH,
  MAX_MACRO_GRAMS,
  MAX_MINUTES,
  MAX_SERVINGS,
  MAX_STEP_COUNT,
  MAX_STEP_LENGTH,
  MAX_TITLE_LENGTH,
  MAX_TOTAL_STEP_LENGTH,
  MEALS,
  PROFILE_DIETS,
} from './constants.js';
export { DIETARY_FILTERS, DIETARY_FILTER_IDS, HIGH_PROTEIN_GRAMS } from './dietaryFilters.js';
export { NO_RECIPE_FILTERS, countActiveFilters, filterRecipes, fitsMeal } from './filterRecipes.js';
export { getRecipePictures } from './getRecipePictures.js';
export { EMPTY_INGREDIENT_ROW, mergeIngredientRows, parseIngredientRows } from './ingredientRows.js';
export { createMatchContext, isRescuable, matchRecipe } from './matchRecipe.js';
export { rankRecipes } from './rankRecipes.js';
export { getRecipeConflicts, isRecipeAllowed } from './recipeConflicts.js';
export { analyzeFormValues, createRecipeFormSchema } from './recipeFormSchema.js';
export { RECIPE_RECORD_SCHEMAS, photoDataUriSchema } from './recordSchemas.js';
export { prepareRecipeSearch, searchRecipes } from './searchRecipes.js';
export { splitPastedSteps } from './splitPastedSteps.js';
export { toNutritionFormValues, toRecipeFormValues } from './toRecipeFormValues.js';
export { applyRecipeEdit, toRecipeRecord } from './toRecipeRecord.js';
