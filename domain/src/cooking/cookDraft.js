import { sumBy } from 'es-toolkit';
import { getDaysBetween, toCalendarDate, toLocalInstant } from '../dates/calendarDate.js';
import { listReservations } from '../planner/reservations.js';
import { getLeftoverDays } from '../planner/slotEdits.js';
import { compareSlots, getCookedServings, listLeftoverSlots } from '../planner/slots.js';
import { getMealAt } from '../suggestions/mealClock.js';
import { listDeductions } from './deductions.js';

/**
 * Returns what finishing a cook records unless the user adjusts it:
 * { recipe, slot, servings, cookedAt, date, meal, deductions, leftoverServings }.
 * Without slotId, a slot that plans recipe on the day of the cook is confirmed. session is null outside cooking mode.
 */
export function createCookDraft(
  { recipe, servings, slotId, session },
  { now, slots, recipes = [], pantryItems, profile },
) {
  const recipeSlots = slots.filter((slot) => slot.kind === 'recipe' && slot.recipeId === recipe.id);
  const requestedSlot = recipeSlots.find((slot) => slot.id === slotId);
  const cookedAt = session ? new Date(session.activeAt) : getMealInstant(requestedSlot, { now, profile });
  const date = toCalendarDate(cookedAt);
  const slot = requestedSlot ?? findPlannedSlot(recipeSlots, cookedAt);
  const cookedServings = servings ?? (slot ? getCookedServings(slot, slots, recipe) : recipe.servings);
  const servedServings = slot ? countServedServings(slot, slots) : profile.householdSize;
  const reservations = listReservations(slots, (recipeId) => recipes.find(({ id }) => id === recipeId));
  const areLeftoversUsable = getDaysBetween(date, toCalendarDate(now)) <= getLeftoverDays();

  return {
    recipe,
    slot,
    servings: cookedServings,
    cookedAt,
    date,
    meal: slot?.meal ?? session?.meal ?? getMealAt(cookedAt),
    deductions: listDeductions({
      recipe,
      servings: cookedServings,
      date,
      meal: slot?.meal,
      pantryItems,
      profile,
      reservations,
    }),
    leftoverServings: areLeftoversUsable ? Math.max(0, cookedServings - servedServings) : 0,
  };
}

/** Returns the meal time of a slot of an earlier day, and now otherwise. */
export function getMealInstant(slot, { now, profile }) {
  const isPast = Boolean(slot) && slot.date < toCalendarDate(now);
  return isPast ? toLocalInstant(slot.date, profile.mealTimes[slot.meal]) : now;
}

/** Returns the unconfirmed slot for the meal of instant, else the first one of that day, else null. */
export function findPlannedSlot(slots, instant) {
  const date = toCalendarDate(instant);
  const plannedSlots = slots.filter((slot) => slot.date === date && slot.status === 'planned').sort(compareSlots);
  return plannedSlots.find((slot) => slot.meal === getMealAt(instant)) ?? plannedSlots[0] ?? null;
}

function countServedServings(slot, slots) {
  const eatenSlots = listLeftoverSlots(slot, slots).filter(({ status }) => status === 'cooked');
  return sumBy([slot, ...eatenSlots], ({ servings }) => servings);
}
