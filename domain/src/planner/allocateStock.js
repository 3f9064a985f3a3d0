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

  /** Returns the unallocated batches of item: opening one of several packs splits it. */
  function listRemainders(item) {
    return remaindersByItem.get(item) ?? [item];
  }

  function listUsableStock({ slot: { date, meal }, ingredient, amount }) {
    const itemByBatch = new Map(
      findItems(ingredient, date).flatMap((item) => listRemainders(item).map((batch) => [batch, item])),
    );
    const usableBatches = [...itemByBatch.keys()].filter((batch) => isUsableOn(batch, date));
    const sortedBatches = sortBatchesForDemand(usableBatches, { ingredient, amount, date, meal }, reservations);
    return sortedBatches.map((batch) => ({ item: itemByBatch.get(batch), batch }));
  }

  function consumeStock({ item, batch }, qty, date) {
    const remainders = consumeBatch(batch, qty, { today: date, createId: () => item.id });
    remaindersByItem.set(item, [...listRemainders(item).filter((other) => other !== batch), ...remainders]);
  }

  function allocateDemand(demand) {
    const stocks = listUsableStock(demand);
    const batches = stocks.map(({ batch }) => batch);
    const coverage = coverAmount(demand, batches);
    const stockUses = coverage.stockUses.map(({ qty }, index) => ({ item: stocks[index].item, qty }));
    stockUses.forEach(({ qty }, index) => consumeStock(stocks[index], qty ?? 0, demand.slot.date));
    return { ...demand, ...coverage, stockUses };
  }

  return { allocateDemand, listRemainders };
}
