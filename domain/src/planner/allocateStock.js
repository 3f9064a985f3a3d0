import { resolveFood } from '../foods/resolveFood.js';
import { consumeBatch } from '../pantry/batchTransitions.js';
import { createConsumptionComparator } from '../pantry/consumptionOrder.js';
import { isUsableOn } from '../pantry/expiry.js';
import { SHORTAGE_TOLERANCE } from '../recipes/matchIngredient.js';
import { convertAmount } from '../units/convertAmount.js';
import { roundQuantity } from '../units/roundQuantity.js';
import { listDemands } from './demands.js';
import { createPlanContext } from './planContext.js';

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
  const allocator = createAllocator(context.stockIndex.findBatches);
  listDemands(context.earlierSlots, context).forEach(allocator.allocateDemand);
  return allocator;
}

/** Returns an allocator over the items of findItems(ingredient). It expects demands in chronological order. */
export function createAllocator(findItems) {
  const remaindersByItem = new Map();

  /** Returns the unallocated batches of item: opening one of several packs splits it. */
  function listRemainders(item) {
    return remaindersByItem.get(item) ?? [item];
  }

  function listUsableStock({ slot, ingredient }) {
    const compareBatches = createConsumptionComparator(ingredient, slot.date);
    return findItems(ingredient)
      .flatMap((item) => listRemainders(item).map((batch) => ({ item, batch })))
      .filter(({ batch }) => isUsableOn(batch, slot.date))
      .sort((first, second) => compareBatches(first.batch, second.batch));
  }

  function consumeStock({ item, batch }, qty, date) {
    const remainders = consumeBatch(batch, qty, { today: date, createId: () => item.id });
    remaindersByItem.set(item, [...listRemainders(item).filter((other) => other !== batch), ...remainders]);
  }

  function allocateDemand(demand) {
    const stockUses = [];
    let missingAmount = demand.amount;
    for (const stock of listUsableStock(demand)) {
      const requiredQty = convertAmount(missingAmount, demand.unit, stock.item.unit, resolveFood(stock.item));
      if (requiredQty === null) {
        // The amounts cannot be compared, so the batch is assumed to suffice and qty null reports the assumption.
        stockUses.push({ item: stock.item, qty: null });
        missingAmount = 0;
      } else {
        const qty = Math.min(requiredQty, stock.batch.qty);
        consumeStock(stock, qty, demand.slot.date);
        stockUses.push({ item: stock.item, qty });
        missingAmount = roundQuantity(missingAmount * (1 - qty / requiredQty));
      }
      if (missingAmount <= demand.amount * SHORTAGE_TOLERANCE) {
        return { ...demand, stockUses, isMissing: false, missingAmount: 0 };
      }
    }
    return { ...demand, stockUses, isMissing: true, missingAmount };
  }

  return { allocateDemand, listRemainders };
}
