import { uniqBy } from 'es-toolkit';
import { resolveItemFood } from '../pantry/itemFood.js';
import { allocatePlan, listStockUses } from './allocateStock.js';
import { allocatePantryLeftovers } from './pantryLeftovers.js';
import { createPlanContext } from './planContext.js';

/**
 * Returns { date, meal, slotId, recipeId, name, itemId } for each frozen pantry item that a pending slot uses.
 * slots may span any number of weeks.
 */
export function listThawNeeds({ slots, today, ...input }) {
  const context = createPlanContext({ ...input, today, plan: { weekStart: today, slots } });
  const allocations = [...allocatePlan(context), ...allocatePantryLeftovers(context)];
  const thawUses = listStockUses(allocations).filter(({ item }) => requiresThawing(item));

  return uniqBy(thawUses, ({ slot, item }) => `${slot.id}:${item.name}`).map(({ slot, item }) => ({
    date: slot.date,
    meal: slot.meal,
    slotId: slot.id,
    recipeId: slot.recipeId,
    name: item.name,
    itemId: item.id,
  }));
}

/** Food that is sold frozen, such as peas, is cooked without thawing. */
export function requiresThawing(item) {
  return item.location === 'freezer' && resolveItemFood(item)?.category !== 'frozen';
}
