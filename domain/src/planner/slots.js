import { sumBy } from 'es-toolkit';
import { addDays, getDaysBetween } from '../dates/calendarDate.js';
import { MEALS } from '../recipes/constants.js';

const SLOT_DEFAULTS = {
  kind: 'recipe',
  recipeId: null,
  sourceSlotId: null,
  rotationId: null,
  isLocked: false,
  status: 'planned',
  feedback: 'none',
};

export function getSlotId(date, meal) {
  return `${date}:${meal}`;
}

/** Returns a slot with every stored column, given at least its date, meal and servings. */
export function createSlot(fields) {
  return { ...SLOT_DEFAULTS, ...fields, id: getSlotId(fields.date, fields.meal) };
}

export function compareSlots(first, second) {
  if (first.date !== second.date) {
    return first.date < second.date ? -1 : 1;
  }
  return MEALS.indexOf(first.meal) - MEALS.indexOf(second.meal);
}

/** Returns the slots of a plan in chronological order, each with every column and with both date and day. */
export function normalizeSlots({ weekStart, slots = [] }, defaultServings) {
  return slots
    .map((slot) => {
      const date = slot.date ?? addDays(weekStart, slot.day);
      const day = getDaysBetween(weekStart, date);
      return createSlot({ ...slot, date, day, servings: slot.servings ?? defaultServings });
    })
    .sort(compareSlots);
}

/** Returns true for a slot from today on that is neither cooked nor skipped. */
export function isPendingSlot(slot, today) {
  return slot.status === 'planned' && slot.date >= today;
}

/** Returns the slots, other than skipped ones, that are served from the leftovers of sourceSlot. */
export function listLeftoverSlots(sourceSlot, slots) {
  return slots.filter(
    (slot) => slot.kind === 'leftovers' && slot.sourceSlotId === sourceSlot.id && slot.status !== 'skipped',
  );
}

/** Returns the servings that are eaten from one cook: those of slot and of its leftovers slots. */
export function getEatenServings(slot, slots) {
  return slot.servings + sumBy(listLeftoverSlots(slot, slots), (leftoverSlot) => leftoverSlot.servings);
}

export function applyMinimumServings(servings, recipe) {
  return Math.max(servings, recipe?.minimumServings ?? 0);
}

/** Returns the servings to cook, buy and deduct for slot. Leftovers and eating out have 0. */
export function getCookedServings(slot, slots, recipe) {
  const isCooked = (slot.kind ?? 'recipe') === 'recipe';
  return isCooked ? applyMinimumServings(getEatenServings(slot, slots), recipe) : 0;
}

/** Returns true if recipe is good as next-day leftovers. Only built-in recipes are reliably tagged. */
export function isSuitableForLeftovers(recipe) {
  return recipe.source !== 'builtin' || recipe.tags.includes('keeps_well');
}
