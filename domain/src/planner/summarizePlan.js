import { meanBy, uniqBy } from 'es-toolkit';
import { compareByExpiry, getUrgency } from '../pantry/expiry.js';
import { getItemKey } from '../pantry/itemFood.js';
import { buildListItems, sumEstimatedPrices } from '../shopping/buildShoppingList.js';
import { allocatePlan, listStockUses } from './allocateStock.js';
import { createPlanContext } from './planContext.js';

/**
 * Returns the figures of the pending slots of input.plan. expiringItems has one pantry item for each food that
 * expires during the week, and rescuedItems those that the plan uses. pantryShare is from 0 to 1.
 */
export function summarizePlan(input) {
  const context = createPlanContext(input);
  const allocations = allocatePlan(context);
  const listItems = buildListItems(allocations, context);

  return {
    expiringItems: selectExpiringItems(context.pantryItems, context),
    rescuedItems: listRescuedItems(allocations, context),
    pantryShare: allocations.length > 0 ? meanBy(allocations, getStockShare) : 0,
    cost: sumEstimatedPrices(listItems),
    unpricedCount: listItems.filter((item) => item.estPrice === null).length,
    listItems,
  };
}

export function listRescuedItems(allocations, context) {
  const usedItems = listStockUses(allocations).map((use) => use.item);
  return selectExpiringItems(usedItems, context);
}

/** Cooked leftovers are excluded, since no recipe can use them. */
function selectExpiringItems(items, { weekStart, weekEnd, today }) {
  const firstDate = today > weekStart ? today : weekStart;
  const isExpiring = (item) => !item.recipeId && item.expiresOn <= weekEnd && getUrgency(item, firstDate) > 0;
  return uniqBy(items.filter(isExpiring).sort(compareByExpiry), getItemKey);
}

function getStockShare({ isMissing, amount, missingAmount }) {
  if (!isMissing) {
    return 1;
  }
  return amount === null ? 0 : 1 - missingAmount / amount;
}
