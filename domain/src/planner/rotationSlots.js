import { createExclusionLookup } from './recipeExclusion.js';
import { listDueRotations } from './rotations.js';
import { findSlot } from './slotEdits.js';
import { createSlot } from './slots.js';

/** Returns a new slot for each rotation that is due in an empty cell of input.plan and is not planned yet. */
export function listMissingRotationSlots(input) {
  const { plan, rotations, profile, today } = input;
  const getExclusion = createExclusionLookup(input);
  const newSlots = [];

  for (const { rotation, date } of listDueRotations(rotations, plan.weekStart)) {
    const { id: rotationId, recipeId, meal } = rotation;
    const isPlanned = plan.slots.some((slot) => slot.recipeId === recipeId);
    const isCellFree = date >= today && !findSlot([...plan.slots, ...newSlots], { date, meal });
    if (isCellFree && !isPlanned && !getExclusion(recipeId)) {
      newSlots.push(createSlot({ date, meal, recipeId, rotationId, servings: profile.householdSize }));
    }
  }
  return newSlots;
}
