import { minBy } from 'es-toolkit';
import { addDays, getDaysBetween, listWeekDates } from '../../dates/calendarDate.js';
import { MEALS } from '../../recipes/constants.js';
import { hasKnownConflict } from '../recipeExclusion.js';
import { listDueRotations } from '../rotations.js';
import { compareSlots, createSlot, getSlotId, isPendingSlot, isSuitableForLeftovers } from '../slots.js';

/**
 * Returns { slots, notices }: the week before the search, with its kept slots, rotations and leftover lunches.
 * The remaining slots are open.
 */
export function createWeekLayout(context, history) {
  const { keptSlots, rejectedSlots } = selectKeptSlots(context, history);
  const slotsById = new Map([...listOpenSlots(context), ...keptSlots].map((slot) => [slot.id, slot]));
  const notices = rejectedSlots.map(({ id, recipeId }) => ({ type: 'lockedSlotReplaced', slotId: id, recipeId }));

  for (const { rotation, date } of listDueRotations(context.rotations, context.weekStart)) {
    const recipe = context.getRecipe(rotation.recipeId);
    const slot = recipe && isAcceptable(recipe, context, history) && findRotationSlot(rotation, date, slotsById);
    if (slot) {
      slotsById.set(slot.id, { ...slot, recipeId: recipe.id, rotationId: rotation.id ?? null });
    } else if (recipe && date >= context.today) {
      notices.push({ type: 'rotationSkipped', recipeId: recipe.id });
    }
  }
  const slots = [...slotsById.values()].map((slot) => linkLeftoverLunch(slot, slotsById, context));
  return { slots: slots.sort(compareSlots), notices };
}

export function isOpenSlot(slot) {
  return slot.kind === 'recipe' && slot.recipeId === null;
}

/** The user chose a locked or rotated recipe, so only a pass or a known conflict rejects it. */
function isAcceptable(recipe, { profile }, history) {
  return history.getWeight(recipe) > 0 && !hasKnownConflict(recipe, profile);
}

function selectKeptSlots(context, history) {
  const { slots, leftoverSlots, today, profile, weekEnd } = context;
  const isFixed = (slot) => slot.isLocked || slot.kind === 'eating_out' || !profile.plannedMeals.includes(slot.meal);
  const suppliesFixedSlot = (slot) =>
    leftoverSlots.some((other) => other.sourceSlotId === slot.id && (isFixed(other) || other.date > weekEnd));
  const isRejected = (slot) => {
    const recipe = context.getRecipe(slot.recipeId);
    return isPendingSlot(slot, today) && recipe !== null && !isAcceptable(recipe, context, history);
  };
  const isProtected = (slot) => !isPendingSlot(slot, today) || isFixed(slot) || suppliesFixedSlot(slot);
  const hasProtectedSource = (slot) => {
    const source = slots.find((other) => other.id === slot.sourceSlotId);
    return slot.kind === 'leftovers' && (!source || (isProtected(source) && source.status !== 'skipped'));
  };

  const protectedSlots = slots.filter((slot) => isProtected(slot) || hasProtectedSource(slot));
  return {
    keptSlots: protectedSlots.filter((slot) => !isRejected(slot)),
    rejectedSlots: protectedSlots.filter((slot) => slot.kind === 'recipe' && isRejected(slot)),
  };
}

function listOpenSlots({ weekStart, today, profile }) {
  const meals = MEALS.filter((meal) => profile.plannedMeals.includes(meal));
  return listWeekDates(weekStart)
    .flatMap((date, day) => meals.map((meal) => createSlot({ date, day, meal, servings: profile.householdSize })))
    .filter((slot) => slot.date >= today);
}

/** Returns the slot that already has the recipe of rotation, or else the open slot of its meal nearest to date. */
function findRotationSlot(rotation, date, slotsById) {
  const mealSlots = [...slotsById.values()].filter((slot) => slot.meal === rotation.meal);
  const isSameOccurrence = (slot) =>
    slot.recipeId === rotation.recipeId && (slot.rotationId === null || slot.rotationId === rotation.id);
  return (
    mealSlots.find(isSameOccurrence) ??
    minBy(mealSlots.filter(isOpenSlot), (slot) => Math.abs(getDaysBetween(date, slot.date)))
  );
}

function linkLeftoverLunch(slot, slotsById, { profile, today, getRecipe }) {
  if (!profile.hasLeftoverLunches || slot.meal !== 'lunch' || !isOpenSlot(slot)) {
    return slot;
  }
  const dinner = slotsById.get(getSlotId(addDays(slot.date, -1), 'dinner'));
  if (dinner?.kind !== 'recipe' || !isPendingSlot(dinner, today)) {
    return slot;
  }
  const recipe = getRecipe(dinner.recipeId);
  const isSuitable = isOpenSlot(dinner) || (recipe !== null && isSuitableForLeftovers(recipe));
  return isSuitable ? { ...slot, kind: 'leftovers', sourceSlotId: dinner.id } : slot;
}
