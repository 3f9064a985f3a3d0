import { uniq } from 'es-toolkit';
import { groupToMap } from '../collections/groupToMap.js';
import { getItemKey, resolveItemFood } from '../pantry/itemFood.js';
import { allocateStock, listStockUses } from '../planner/allocateStock.js';
import { mergeAmounts } from './mergeAmounts.js';
import { listSlotIds } from './purchaseStorage.js';

/**
 * Returns { batches, amounts, slotIds } for each pantry food that the shopping list of input.plan assumes is still
 * there. amounts are its totals, and empty where a required amount cannot be converted to the unit of its batch.
 */
export function listRequiredStock(input) {
  const usesByFoodKey = groupToMap(listStockUses(allocateStock(input)), (use) => getItemKey(use.item));
  return [...usesByFoodKey.values()].map((uses) => ({
    batches: uniq(uses.map((use) => use.item)),
    amounts: uses.some((use) => use.qty === null) ? [] : sumUses(uses),
    slotIds: listSlotIds(uses),
  }));
}

function sumUses(uses) {
  const quantities = uses.map(({ item, qty }) => ({ amount: qty, unit: item.unit }));
  return mergeAmounts(quantities, { food: resolveItemFood(uses[0].item) });
}
