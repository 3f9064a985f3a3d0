import { sumBy } from 'es-toolkit';
import { groupToMap } from '../collections/groupToMap.js';
import { allocateStock, listStockUses } from '../planner/allocateStock.js';
import { roundQuantity } from '../units/roundQuantity.js';
import { listSlotIds } from './purchaseStorage.js';

/**
 * Returns { item, qty, slotIds } for each pantry item that the shopping list of input.plan assumes is still there.
 * qty is in item.unit, or null where a required amount cannot be converted to that unit.
 */
export function listRequiredStock(input) {
  const usesByItem = groupToMap(listStockUses(allocateStock(input)), (use) => use.item);
  return [...usesByItem].map(([item, uses]) => ({
    item,
    qty: uses.some((use) => use.qty === null) ? null : roundQuantity(sumBy(uses, (use) => use.qty)),
    slotIds: listSlotIds(uses),
  }));
}
