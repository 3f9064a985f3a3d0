export { classifyMeals } from './classifyMeals.js';
export { importRequestSchema, MAX_URL_LENGTH, pastedRecipeSchema } from './importSchemas.js';
export { listExpiringFoodNames } from './listExpiringFoodNames.js';
export { parsePastedRecipe } from './parsePastedRecipe.js';
export { parseStepLines } from './parseStepLines.js';
export { expandDozens, findMinutes, findServings, parseDurationText } from './recipeFacts.js';
export { hasLeadingAmount, isInstructionLine, parseIngredientLines } from './recipeText.js';
export { getSectionType } from './sectionHeadings.js';
export { MAX_QUERY_LENGTH, recipeSearchSchema } from './recipeSearchSchema.js';
