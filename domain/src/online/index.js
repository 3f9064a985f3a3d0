export { parsePastedRecipe } from './parsePastedRecipe.js';
export { findMinutes, findServings, parseDurationText } from './recipeFacts.js';
export { hasLeadingAmount, isInstructionLine, parseIngredientLines, parseStepLines } from './recipeText.js';
export { getSectionType } from './sectionHeadings.js';
