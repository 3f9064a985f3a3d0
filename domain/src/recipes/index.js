export { analyzeRecipe } from './analyzeRecipe.js';
export { BUILT_IN_RECIPES } from './builtInRecipes.js';
export { CUISINES, DISH_TYPES, MEALS, PROFILE_DIETS } from './constants.js';
export { DIETARY_FILTERS, DIETARY_FILTER_IDS, HIGH_PROTEIN_GRAMS } from './dietaryFilters.js';
export { getRecipePictures } from './getRecipePictures.js';
export { getRecipeConflicts, isRecipeAllowed } from './recipeConflicts.js';
