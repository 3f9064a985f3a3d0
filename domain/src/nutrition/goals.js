import { findKey, isEqual, mapValues, sumBy } from 'es-toolkit';
import { z } from 'zod';
import { MACROS, MAX_CALORIES, MAX_MACRO_GRAMS } from '../recipes/constants.js';
import { formatNumberInput } from '../units/formatNumberInput.js';
import { createNutrientTextSchema, createRangeSchema } from '../units/numberTextSchema.js';
import { mapNutrients } from './totals.js';

const KCAL_PER_GRAM = { protein: 4, carbs: 4, fat: 9 };
const KCAL_GOAL_RANGE = { min: 800, max: MAX_CALORIES, message: 'nutrition.errors.kcalGoalInvalid' };
const MACRO_GOAL_RANGE = { min: 1, max: MAX_MACRO_GRAMS, message: 'nutrition.errors.macroGoalInvalid' };

/** The share of the calorie goal that each macro supplies. */
export const MACRO_SPLITS = {
  balanced: { protein: 0.2, carbs: 0.5, fat: 0.3 },
  highProtein: { protein: 0.3, carbs: 0.4, fat: 0.3 },
  lowerCarb: { protein: 0.3, carbs: 0.25, fat: 0.45 },
};

/** Returns the daily goals of profile as { kcal, protein, carbs, fat }. */
export function getGoals({ kcalGoal, macroGoals }) {
  return { kcal: kcalGoal, ...macroGoals };
}

/** splitId is a key of MACRO_SPLITS. Returns whole grams. */
export function calculateMacroGoals(kcalGoal, splitId) {
  return mapValues(MACRO_SPLITS[splitId], (share, macro) => Math.round((kcalGoal * share) / KCAL_PER_GRAM[macro]));
}

/** Returns the key of the split that yields goals, or null when the user typed other grams. */
export function findSplitId({ kcal, ...macroGoals }) {
  return findKey(MACRO_SPLITS, (_, splitId) => isEqual(calculateMacroGoals(kcal, splitId), macroGoals)) ?? null;
}

export function calculateMacroKcal(macroGrams) {
  return sumBy(MACROS, (macro) => macroGrams[macro] * KCAL_PER_GRAM[macro]);
}

/** Returns the schema that converts the texts of { kcal, protein, carbs, fat } to whole numbers. */
export function createGoalFormSchema(locale) {
  const createGoalSchema = (goalRange) =>
    createNutrientTextSchema(createRangeSchema(z.number, goalRange), locale).transform(Math.round);
  return z.object({
    ...mapNutrients(() => createGoalSchema(MACRO_GOAL_RANGE)),
    kcal: createGoalSchema(KCAL_GOAL_RANGE),
  });
}

export function toGoalFormValues(goals, locale) {
  return mapValues(goals, (goal) => formatNumberInput(goal, locale));
}
