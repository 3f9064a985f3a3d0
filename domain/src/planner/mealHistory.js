import { uniqBy } from 'es-toolkit';
import { addDays, DAYS_PER_WEEK } from '../dates/calendarDate.js';
import { compareSlots, isPendingSlot } from './slots.js';

/** Returns the meals of the 7 days before today that are neither cooked nor skipped, earliest first. */
export function listUnconfirmedSlots(slots, today) {
  const firstDate = addDays(today, -DAYS_PER_WEEK);
  return slots
    .filter(
      (slot) => slot.recipeId !== null && slot.status === 'planned' && slot.date >= firstDate && slot.date < today,
    )
    .sort(compareSlots);
}

/** Returns true for a meal that was cooked, or is past and was not skipped. No edit replaces such a slot. */
export function isRatableSlot(slot, today) {
  return slot.recipeId !== null && slot.status !== 'skipped' && !isPendingSlot(slot, today);
}

/** Returns the first ratable slot of each recipe in slots, earliest first. */
export function listRatableSlots(slots, today) {
  const ratableSlots = slots.filter((slot) => isRatableSlot(slot, today)).sort(compareSlots);
  return uniqBy(ratableSlots, (slot) => slot.recipeId);
}
