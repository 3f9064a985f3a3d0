import { consumeBatch } from '../pantry/batchTransitions.js';
import { coverAmount } from '../pantry/coverAmount.js';
import { isUsableOn } from '../pantry/expiry.js';
import { listDemands } from './demands.js';
import { createPlanContext } from './planContext.js';
import { listReservations, sortBatchesForDemand } from './reservations.js';

/**
 * Allocates the pantry to the pending slots of input.plan, after those of earlier weeks.
 * Returns { slot, ingredient, amount, unit, stockUses, isMissing, missingAmount } for each required ingredient.
 */
export function allocateStock(input) {
  return allocatePlan(createPlanContext(input));
}

export function allocatePlan(context) {
  const allocator = createPlanAllocator(context);
  return listDemands(context.slots, context).map(allocator.allocateDemand);
}

/** Returns { slot, item, qty } for each use of a pantry item in allocations. */
export function listStockUses(allocations) {
  return allocations.flatMap(({ slot, stockUses }) => stockUses.map(({ item, qty }) => ({ slot, item, qty })));
}

/** Returns an allocator from which the pending slots of earlier weeks have already taken their stock. */
export function createPlanAllocator(context) {
  const reservations = listReservations([...context.earlierSlots, ...context.slots], context.getRecipe);
  const allocator = createAllocator(context.stockIndex.findBatches, reservations);
  listDemands(context.earlierSlots, context).forEach(allocator.allocateDemand);
  return allocator;
}

/** Returns an allocator over the items of findItems(ingredient, date). It expects demands in chronological order. */
export function createAllocator(findItems, reservations) {
  const remaindersByItem = new Map();
  const itemByRemainder = new Map();

  /** Returns the unallocated batches of item: opening one of several packs splits it. */
  function listRemainders(item) {
    return remaindersByItem.get(item) ?? [item];
  }

  function listUsableBatches({ slot: { date, meal }, ingredient, amount }) {
    const usableBatches = findItems(ingredient, date)
      .flatMap(listRemainders)
      .filter((batch) => isUsableOn(batch, date));
    return sortBatchesForDemand(usableBatches, { ingredient, amount, date, meal }, reservations);
  }

  /** Subtracts qty from batch and returns { item, qty } for the pantry item that batch is a part of. */
  function consumeStock(batch, qty, date) {
    const item = itemByRemainder.get(batch) ?? batch;
    const remainders = consumeBatch(batch, qty ?? 0, { today: date, createId: () => item.id });
    remainders.forEach((remainder) => itemByRemainder.set(remainder, item));
    remaindersByItem.set(item, [...listRemainders(item).filter((other) => other !== batch), ...remainders]);
    return { item, qty };
  }

  function allocateDemand(demand) {
    const { stockUses: batchUses, isMissing, missingAmount } = coverAmount(demand, listUsableBatches(demand));
    const stockUses = batchUses.map(({ item, qty }) => consumeStock(item, qty, demand.slot.date));
    return { ...demand, stockUses, isMissing, missingAmount };
  }

  return { allocateDemand, listRemainders };
}
