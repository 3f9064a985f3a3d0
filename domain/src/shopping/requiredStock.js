import { uniq } from 'es-toolkit';
import { groupToMap } from '../collections/groupToMap.js';
import { getItemKey, resolveItemFood } from '../pantry/itemFood.js';
import { allocateStock } from '../planner/allocateStock.js';
import { convertAmount } from '../units/convertAmount.js';
import { mergeAmounts } from './mergeAmounts.js';
import { listSlotIds } from './purchaseStorage.js';

/**
 * Returns { batches, amounts, slotIds } for each pantry food that the shopping list of input.plan assumes is still
 * there. amounts are its totals in the recipes' units, and empty where a need cannot be compared with its batch.
 */
export function listRequiredStock(input) {
  const allUses = allocateStock(input).flatMap(({ slot, unit, stockUses }) =>
    stockUses.map(({ item, qty }) => ({
      slot,
      item,
      unit,
      amount: convertAmount(qty, item.unit, unit, resolveItemFood(item)),
    })),
  );
  return [...groupToMap(allUses, (use) => getItemKey(use.item)).values()].map((uses) => ({
    batches: uniq(uses.map((use) => use.item)),
    amounts: uses.some((use) => use.amount === null) ? [] : mergeAmounts(uses, { food: resolveItemFood(uses[0].item) }),
    slotIds: listSlotIds(uses),
  }));
}
