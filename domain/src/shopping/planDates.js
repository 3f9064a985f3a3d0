import { union } from 'es-toolkit';
import { addDays, DAYS_PER_WEEK, getDaysBetween, getWeekStart, listWeekDates } from '../dates/calendarDate.js';
import { isPendingSlot } from '../planner/slots.js';
import { isPlanNeed } from './needs.js';

/** The coming week is offered when it starts in at most this many days. */
const COMING_WEEK_LEAD_DAYS = 3;

/** Returns the dates from today on that a list covers after the weeks of weekStarts are added to it. */
export function addPlanDates(planDates, { weekStarts, today }) {
  return union(planDates, weekStarts.flatMap(listWeekDates))
    .filter((date) => date >= today)
    .sort();
}

/**
 * Returns { weekStart, isCurrent, mealCount } for this week and, near its end, the coming one, where the week has
 * meals to cook that planDates does not cover.
 */
export function listUnshoppedWeeks({ planDates, planSlots, today, weekStartsOn }) {
  const currentWeekStart = getWeekStart(today, weekStartsOn);
  const unshoppedSlots = planSlots.filter(
    (slot) => slot.kind === 'recipe' && isPendingSlot(slot, today) && !planDates.includes(slot.date),
  );
  return [currentWeekStart, addDays(currentWeekStart, DAYS_PER_WEEK)]
    .filter((weekStart) => getDaysBetween(today, weekStart) <= COMING_WEEK_LEAD_DAYS)
    .map((weekStart) => ({
      weekStart,
      isCurrent: weekStart === currentWeekStart,
      mealCount: unshoppedSlots.filter((slot) => getWeekStart(slot.date, weekStartsOn) === weekStart).length,
    }))
    .filter((week) => week.mealCount > 0);
}

/**
 * Returns the shopping date of the first week whose meals need one of lines, or today if it has none or it has passed.
 */
export function getShoppingDate({ lines, mealPlans, today, weekStartsOn }) {
  const mealDates = lines.flatMap((line) => line.item.needs.filter(isPlanNeed)).map((need) => need.date);
  const [firstDate = today] = mealDates.filter((date) => date >= today).sort();
  const { shoppingDate } = mealPlans.find((plan) => plan.weekStart === getWeekStart(firstDate, weekStartsOn)) ?? {};
  return shoppingDate > today ? shoppingDate : today;
}
