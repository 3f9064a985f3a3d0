import { getDaysBetween } from '../dates/calendarDate.js';
import { getFoodById } from '../foods/catalog.js';
import { compareSlots, createSlot, getSlotId, isPendingSlot } from './slots.js';

/** Returns the number of days for which a cooked meal can be served as leftovers. */
export function getLeftoverDays() {
  return getFoodById('leftovers').shelfDays.fridge;
}

/** Returns true if the meal cooked in sourceSlot can be served again at cell, which is { date, meal }. */
export function canSupplyLeftovers(sourceSlot, cell) {
  return (
    sourceSlot.kind === 'recipe' &&
    sourceSlot.status !== 'skipped' &&
    compareSlots(sourceSlot, cell) < 0 &&
    getDaysBetween(sourceSlot.date, cell.date) <= getLeftoverDays()
  );
}

/** Returns true if cell is from today on, and empty or pending. Other cells are history, which holds the feedback. */
export function isCellEditable(cell, slots, today) {
  const slot = findSlot(slots, cell);
  return slot ? isPendingSlot(slot, today) : cell.date >= today;
}

export function isSameCell(firstCell, secondCell) {
  return firstCell.date === secondCell.date && firstCell.meal === secondCell.meal;
}

export function findSlot(slots, cell) {
  return slots.find((slot) => isSameCell(slot, cell)) ?? null;
}

/** Returns slots with a new slot, built from fields, in place of the one at its date and meal. */
export function putSlot(slots, fields) {
  return [...removeSlot(slots, fields), createSlot(fields)];
}

export function removeSlot(slots, cell) {
  return slots.filter((slot) => !isSameCell(slot, cell));
}

export function updateSlot(slots, cell, fields) {
  return slots.map((slot) => (isSameCell(slot, cell) ? { ...slot, ...fields } : slot));
}

/** Exchanges the contents of two cells, either of which may be empty. Leftovers stay linked to their source. */
export function exchangeSlots(slots, firstCell, secondCell) {
  const destinationById = new Map([
    [getSlotId(firstCell.date, firstCell.meal), secondCell],
    [getSlotId(secondCell.date, secondCell.meal), firstCell],
  ]);
  return slots.map((slot) => {
    const { date, meal } = destinationById.get(slot.id) ?? slot;
    const sourceCell = destinationById.get(slot.sourceSlotId);
    const sourceSlotId = sourceCell ? getSlotId(sourceCell.date, sourceCell.meal) : slot.sourceSlotId;
    return createSlot({ ...slot, date, meal, sourceSlotId });
  });
}

/** Marks a past slot as skipped, with the past slots that were to be served from its leftovers. */
export function skipSlot(slots, pastSlot, today) {
  const isUnserved = (slot) => slot.sourceSlotId === pastSlot.id && slot.status === 'planned' && slot.date < today;
  return slots.map((slot) => (slot.id === pastSlot.id || isUnserved(slot) ? { ...slot, status: 'skipped' } : slot));
}

/**
 * Gives each pending leftovers slot the recipe of its source. One whose source is absent, skipped, later or too old
 * becomes a meal that is cooked in its own slot, so that an edit of one cell never empties another. A leftovers
 * slot without a source is served from the pantry, and is unchanged.
 */
export function reconcileLeftovers(slots, today) {
  return slots.map((slot) => {
    if (slot.sourceSlotId === null || !isPendingSlot(slot, today)) {
      return slot;
    }
    const sourceSlot = slots.find((other) => other.id === slot.sourceSlotId);
    if (sourceSlot && canSupplyLeftovers(sourceSlot, slot)) {
      return { ...slot, recipeId: sourceSlot.recipeId };
    }
    return { ...slot, kind: 'recipe', sourceSlotId: null };
  });
}
