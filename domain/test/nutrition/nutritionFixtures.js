import { buildNutritionDays, createPlainDraft } from '../../src/nutrition/index.js';
import { createSlot } from '../../src/planner/slots.js';

export const TODAY = '2027-01-11';
export const LOCALE = { decimalSeparator: '.' };

export const CURRY = {
  id: 'curry',
  title: 'Curry',
  nutritionPerServing: { kcal: 600, protein: 30, carbs: 70, fat: 20 },
};
export const STEW = { id: 'stew', title: 'Stew', nutritionPerServing: null };

export function createLog(fields) {
  return { ...createPlainDraft('Toast'), id: 'log', date: TODAY, meal: 'dinner', slotId: null, ...fields };
}

export function createDinnerSlot(fields) {
  return createSlot({ date: TODAY, meal: 'dinner', recipeId: CURRY.id, servings: 4, ...fields });
}

/** Returns the days from startDate to TODAY. */
export function buildDays(records, startDate = TODAY) {
  return buildNutritionDays({
    startDate,
    endDate: TODAY,
    records: { foodLogs: [], planSlots: [], slotOverrides: [], ...records },
    findRecipe: (recipeId) => [CURRY, STEW].find((recipe) => recipe.id === recipeId) ?? null,
  });
}
