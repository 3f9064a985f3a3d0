import { addDays } from '@thyme-left/domain/dates';
import { getLeftoverDays, reconcileLeftovers } from '@thyme-left/domain/planner';
import { differenceBy } from 'es-toolkit';

/**
 * Stores the result of edit(slots), with its leftovers reconciled. slots has every slot from fromDate on,
 * and those of the days before whose leftovers can still be served.
 */
export async function editSlots({ planSlots }, { today, fromDate = today }, edit) {
  const slots = await planSlots.listFrom(addDays(fromDate < today ? fromDate : today, -getLeftoverDays()));
  const editedSlots = reconcileLeftovers(edit(slots), today);
  await planSlots.saveAll(editedSlots);
  await planSlots.removeAll(differenceBy(slots, editedSlots, (slot) => slot.id).map((slot) => slot.id));
}

/** Merges fields into the mealPlans row of a week's plan, which exists only after the first such write. */
export function saveWeekFields({ mealPlans }, { id, weekStart }, fields) {
  return mealPlans.save({ id, status: 'active', weekStart, ...fields });
}
