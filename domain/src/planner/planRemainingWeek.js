import { omit } from 'es-toolkit';
import { listWeekDates, toCalendarDate, toLocalInstant } from '../dates/calendarDate.js';
import { MEALS } from '../recipes/constants.js';
import { generateWeekPlan } from './generateWeekPlan.js';
import { findSlot } from './slotEdits.js';
import { createSlot } from './slots.js';

const MEAL_GRACE_PERIOD_MS = 2 * 60 * 60 * 1000;

/** Returns the meals of the date of now whose time in mealTimes is more than 2 hours ago. */
function listElapsedMeals(now, mealTimes) {
  return MEALS.filter((meal) => now - toLocalInstant(toCalendarDate(now), mealTimes[meal]) > MEAL_GRACE_PERIOD_MS);
}

/**
 * Runs generateWeekPlan for the meals that are still to come at now, so that no food is assigned to this morning's
 * breakfast in the evening. With keepsPlannedMeals, only empty cells are filled.
 */
export function planRemainingWeek({ now, keepsPlannedMeals = false, ...input }) {
  const { plan, profile, today } = input;
  const isCurrentWeek = listWeekDates(plan.weekStart).includes(today);
  const elapsedMeals = isCurrentWeek ? listElapsedMeals(now, profile.mealTimes) : [];
  const isKept = (slot) => keepsPlannedMeals || (slot.date === today && elapsedMeals.includes(slot.meal));

  // The generator preserves locked and eating-out slots, so temporary ones reserve the cells to keep.
  const lockedSlots = plan.slots.map((slot) => (isKept(slot) ? { ...slot, isLocked: true } : slot));
  const reservedSlots = elapsedMeals
    .map((meal) => createSlot({ date: today, meal, kind: 'eating_out', servings: 0 }))
    .filter((slot) => !findSlot(plan.slots, slot));
  const generatedPlan = generateWeekPlan({ ...input, plan: { ...plan, slots: [...lockedSlots, ...reservedSlots] } });

  const restoreLock = (slot) => ({ ...slot, isLocked: slot.isLocked && findSlot(plan.slots, slot).isLocked });
  const slots = generatedPlan.slots.filter((slot) => !findSlot(reservedSlots, slot));
  return { ...generatedPlan, slots: slots.map((slot) => restoreLock(omit(slot, ['day']))) };
}
