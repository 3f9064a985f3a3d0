import { sumBy, uniqBy } from 'es-toolkit';
import { addDays } from '../dates/calendarDate.js';
import { resolveItemFood } from '../pantry/itemFood.js';
import { roundQuantity } from '../units/roundQuantity.js';
import { allocatePlan, listStockUses } from './allocateStock.js';
import { allocatePantryLeftovers } from './pantryLeftovers.js';
import { createPlanContext } from './planContext.js';

/** A batch of which meals need a larger share is thawed whole. */
const MAX_PARTIAL_THAW_SHARE = 0.95;

/**
 * Returns { date, meal, slotId, recipeId, name, itemId } for each frozen pantry item that a pending slot uses.
 * slots may span any number of weeks.
 */
export function listThawNeeds(input) {
  const thawUses = listPlannedUses(input).filter(({ item }) => requiresThawing(item));

  return uniqBy(thawUses, ({ slot, item }) => `${slot.id}:${item.name}`).map(({ slot, item }) => ({
    date: slot.date,
    meal: slot.meal,
    slotId: slot.id,
    recipeId: slot.recipeId,
    name: item.name,
    itemId: item.id,
  }));
}

/**
 * Returns the qty of a frozen item that the meals of today and tomorrow use, or null unless that is only a part of it.
 * input is that of listThawNeeds.
 */
export function getPartialThawQty(item, input) {
  if (!requiresThawing(item)) {
    return null;
  }
  const tomorrow = addDays(input.today, 1);
  const uses = listPlannedUses(input).filter((use) => use.item.id === item.id && use.slot.date <= tomorrow);
  const qty = roundQuantity(sumBy(uses, (use) => use.qty ?? item.qty));
  return qty > 0 && qty <= item.qty * MAX_PARTIAL_THAW_SHARE ? qty : null;
}

function listPlannedUses({ slots, today, ...input }) {
  const context = createPlanContext({ ...input, today, plan: { weekStart: today, slots } });
  return listStockUses([...allocatePlan(context), ...allocatePantryLeftovers(context)]);
}

/** Food that is sold frozen, such as peas, is cooked without thawing. */
export function requiresThawing(item) {
  return item.location === 'freezer' && resolveItemFood(item)?.category !== 'frozen';
}
