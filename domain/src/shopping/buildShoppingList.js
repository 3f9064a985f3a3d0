import { sumPrices } from '../money/cents.js';
import { allocatePlan } from '../planner/allocateStock.js';
import { createPlanContext } from '../planner/planContext.js';
import { listPurchaseShortages } from './purchaseShortages.js';
import { mergeShortages } from './shortageItems.js';

/** Returns one list item for each food that the pending slots of input.plan need and the pantry lacks. */
export function buildShoppingList(input) {
  const context = createPlanContext(input);
  return buildListItems(allocatePlan(context), context);
}

export function buildListItems(allocations, context) {
  return mergeShortages(listPurchaseShortages(allocations, context), context);
}

/** Returns the total of the items that have a price. */
export function sumEstimatedPrices(listItems) {
  return sumPrices(listItems.map((item) => item.estPrice ?? 0));
}
