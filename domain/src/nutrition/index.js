export { LOG_MEALS, TRACKED_NUTRIENTS } from './constants.js';
export { createFoodDraft, createPlainDraft, createRecipeDraft, getDraftKey } from './entryDrafts.js';
export { createEntryFormSchema, isPlainEntry, toEntryFormValues } from './entryFormSchema.js';
export {
  MACRO_SPLITS,
  calculateMacroGoals,
  calculateMacroKcal,
  createGoalFormSchema,
  findSplitId,
  getGoals,
  toGoalFormValues,
} from './goals.js';
export { buildNutritionDays } from './nutritionDays.js';
export { applySlotOverride, createSlotOverride, getLogSlotId, isServingLogged } from './plannedServings.js';
export { RECIPE_PORTIONS, getPortionGrams, isMeasuredUncooked, listFoodPortions } from './portions.js';
export { NUTRITION_RECORD_SCHEMAS } from './recordSchemas.js';
export { DRAFT_SOURCES, searchDrafts } from './searchDrafts.js';
export { calculateEntryNutrients, calculateTotals, mapNutrients } from './totals.js';
export { TREND_PERIODS, summarizeTrend } from './trends.js';
