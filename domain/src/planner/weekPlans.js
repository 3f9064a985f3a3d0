import { groupBy, sortBy, union } from 'es-toolkit';
import { addDays, getWeekStart } from '../dates/calendarDate.js';

const MIDDLE_DAY_INDEX = 3;

/** Returns a week without slots. The id is the same on every phone of a household. */
export function createWeekPlan(weekStart) {
  return { id: `week:${weekStart}`, weekStart, rating: null, shoppingDate: null, generatedAt: null, slots: [] };
}

/**
 * Joins stored rows into one plan for each week that has any.
 * After weekStartsOn changes, a mealPlans row belongs to the week that has most of its days.
 */
export function listWeekPlans({ mealPlans, planSlots, weekStartsOn }) {
  const weekRows = mealPlans.filter((row) => row.status !== 'saved');
  const rowsByWeek = groupBy(weekRows, (row) => getWeekStart(addDays(row.weekStart, MIDDLE_DAY_INDEX), weekStartsOn));
  const slotsByWeek = groupBy(planSlots, (slot) => getWeekStart(slot.date, weekStartsOn));

  return union(Object.keys(rowsByWeek), Object.keys(slotsByWeek)).map((weekStart) => ({
    ...createWeekPlan(weekStart),
    ...sortBy(rowsByWeek[weekStart] ?? [], ['updatedAt']).at(-1),
    weekStart,
    slots: slotsByWeek[weekStart] ?? [],
  }));
}

export function getWeekPlan(weekPlans, weekStart) {
  return weekPlans.find((plan) => plan.weekStart === weekStart) ?? createWeekPlan(weekStart);
}
