export { parsePastedRecipe } from './parsePastedRecipe.js';
export { findMinutes, findServings, parseDurationText } from './recipeFacts.js';
export { hasLeadingAmount, isInstructionLine, parseIngredientLines, parseStepLines } from './recipeText.js';
export { getSectionType } from './sectionHeadings.js';
export {
  importRequestSchema,
  MAX_PASTED_TEXT_LENGTH,
  MAX_QUERY_LENGTH,
  MAX_URL_LENGTH,
  recipeSearchSchema,
} from './requestSchemas.js';
