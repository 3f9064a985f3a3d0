import { differenceBy, partition, uniqBy } from 'es-toolkit';
import { getWeekday, listWeekDates } from '../dates/calendarDate.js';
import { createExclusionLookup } from './recipeExclusion.js';
import { listMissingRotationSlots } from './rotationSlots.js';
import { findSlot, isCellEditable } from './slotEdits.js';
import { compareSlots, createSlot, getSlotId } from './slots.js';

/** Returns the slots of one week without their dates, servings and history. weekday is 0 for Sunday. */
export function toSavedSlots(slots) {
  return [...slots].sort(compareSlots).map(({ date, meal, kind, recipeId, sourceSlotId }) => {
    const sourceSlot = slots.find((slot) => slot.id === sourceSlotId);
    const source = sourceSlot ? { weekday: getWeekday(sourceSlot.date), meal: sourceSlot.meal } : null;
    return { weekday: getWeekday(date), meal, kind, recipeId, source };
  });
}

/**
 * Returns { slots, exclusions, keptCount } for using savedSlots in the week of input.plan. slots are the new slots.
 * exclusions has { recipeId, reason } for each recipe that is left out. keptCount counts the saved slots whose cell
 * is past, cooked, locked or filled by a rotation. Due rotations that savedSlots lack are among the new slots.
 */
export function resolveSavedPlan({ savedSlots, ...input }) {
  const { plan, profile, today } = input;
  const getExclusion = createExclusionLookup(input);
  const datedSlots = savedSlots.map((savedSlot) => toDatedSlot(savedSlot, plan.weekStart, profile.householdSize));
  const rotationSlots = differenceBy(listMissingRotationSlots(input), savedSlots, (slot) => slot.recipeId);
  const fittingSlots = datedSlots.filter((slot) => isReplaceable(slot, [...plan.slots, ...rotationSlots], today));
  const [excludedSlots, slots] = partition(fittingSlots, ({ recipeId }) => recipeId && getExclusion(recipeId));
  const exclusions = excludedSlots.map(({ recipeId }) => ({ recipeId, reason: getExclusion(recipeId) }));

  return {
    slots: [...slots.map((slot) => detachFromAbsentSource(slot, slots)), ...rotationSlots],
    exclusions: uniqBy(exclusions, (exclusion) => exclusion.recipeId),
    keptCount: datedSlots.length - fittingSlots.length,
  };
}

function toDatedSlot({ weekday, meal, kind, recipeId, source }, weekStart, servings) {
  const findDate = (savedWeekday) => listWeekDates(weekStart).find((date) => getWeekday(date) === savedWeekday);
  const sourceSlotId = source ? getSlotId(findDate(source.weekday), source.meal) : null;
  return createSlot({ date: findDate(weekday), meal, kind, recipeId, servings, sourceSlotId });
}

function isReplaceable(cell, slots, today) {
  const currentSlot = findSlot(slots, cell);
  return isCellEditable(cell, slots, today) && !currentSlot?.isLocked && !currentSlot?.rotationId;
}

/** The source's cell may hold another meal that was kept, whose leftovers the saved plan does not mean. */
function detachFromAbsentSource(slot, slots) {
  const isDetached = slot.kind === 'leftovers' && !slots.some((other) => other.id === slot.sourceSlotId);
  return isDetached ? { ...slot, kind: 'recipe', sourceSlotId: null } : slot;
}
