import { createServingLog } from '../cooking/cookRecords.js';
import { getSlotId } from '../planner/slots.js';

/** Returns the id of the slot that log confirmed, or else that of the slot at its date and meal. */
export function getLogSlotId(log) {
  return log.slotId ?? getSlotId(log.date, log.meal);
}

/** Returns true if one of foodLogs counts the planned serving already. */
export function isServingLogged({ slotId, recipeId }, foodLogs) {
  return foodLogs.some((log) => log.recipeId === recipeId && getLogSlotId(log) === slotId);
}

/** Returns the slotOverrides row that stores the user's own meal and servings for a planned serving. */
export function createSlotOverride({ slotId, date, recipeId, meal, servings }) {
  return { id: slotId, date, recipeId, meal, servings };
}

/** override may be absent. It applies only while the slot has the recipe that the user edited. */
export function applySlotOverride(serving, override) {
  const isApplicable = override?.recipeId === serving.recipeId;
  return isApplicable ? { ...serving, meal: override.meal, servings: override.servings } : serving;
}

/**
 * Returns an entry for each slot that no log counts yet. Its planStatus is 'planned', or 'cooked' when another
 * household member confirmed the slot. It has 0 servings when the user excluded it.
 */
export function listPlannedServings({ planSlots, slotOverrides, foodLogs }, findRecipe) {
  const overrideBySlotId = new Map(slotOverrides.map((override) => [override.id, override]));

  function createPlannedServing(slot) {
    const log = createServingLog({ id: slot.id, recipe: findRecipe(slot.recipeId), slot, meal: slot.meal });
    const serving = { ...log, foodId: null, servingUnit: null, planStatus: slot.status };
    return applySlotOverride(serving, overrideBySlotId.get(slot.id));
  }

  return planSlots
    .filter((slot) => slot.status !== 'skipped' && findRecipe(slot.recipeId))
    .map(createPlannedServing)
    .filter((serving) => !isServingLogged(serving, foodLogs));
}
