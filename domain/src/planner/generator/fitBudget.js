import { buildListItems, sumEstimatedPrices } from '../../shopping/buildShoppingList.js';
import { allocatePlan } from '../allocateStock.js';
import { replaceContextSlots } from '../planContext.js';
import { scaleSpendWeight } from './foodLedger.js';
import { fillCells, improveCells } from './search.js';
import { linkSurplusLeftovers } from './surplusLeftovers.js';
import { listPlannedSlots } from './weekModel.js';
import { SEARCH } from './weights.js';

/**
 * Raises the weight of spending and searches again until the shopping list of week is within context.budget.
 * Returns an overBudget notice if it still is not, and otherwise no notice.
 */
export function fitBudget(week, context) {
  const { budget } = context;
  if (budget === null) {
    return [];
  }
  let cost = estimateCost(week, context);
  for (let passIndex = 0; passIndex < SEARCH.maxBudgetPassCount && cost > budget; passIndex += 1) {
    week.ledgers.forEach((ledger) => scaleSpendWeight(ledger, SEARCH.budgetSpendFactor));
    fillCells(week);
    improveCells(week);
    linkSurplusLeftovers(week);
    cost = estimateCost(week, context);
  }
  return cost > budget ? [{ type: 'overBudget', cost, budget }] : [];
}

function estimateCost(week, context) {
  const weekContext = replaceContextSlots(context, listPlannedSlots(week));
  return sumEstimatedPrices(buildListItems(allocatePlan(weekContext), weekContext));
}
