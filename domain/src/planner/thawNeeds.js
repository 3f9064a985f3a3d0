import { uniqBy } from 'es-toolkit';
import { resolveFood } from '../foods/resolveFood.js';
import { createAllocator, listStockUses } from './allocateStock.js';
import { listDemands } from './demands.js';
import { createPlanContext } from './planContext.js';

/**
 * Returns { date, meal, slotId, recipeId, name, itemId } for each frozen pantry item that a pending slot uses.
 * slots may span any number of weeks.
 */
export function listThawNeeds({ slots, today, ...input }) {
  const context = createPlanContext({ ...input, today, plan: { weekStart: today, slots } });
  const { allocateDemand } = createAllocator(context.stockIndex.findBatches);
  const uses = listStockUses(listDemands(context.slots, context).map(allocateDemand));
  const thawUses = uses.filter(({ item }) => requiresThawing(item));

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
  return item.location === 'freezer' && resolveFood(item)?.category !== 'frozen';
}
