import { resolveFood } from '../foods/resolveFood.js';
import { convertAmount } from '../units/convertAmount.js';
import { roundQuantity } from '../units/roundQuantity.js';

/** A shortage below this fraction of an amount is a conversion artifact: 340 g covers 12 oz, which is 340.2 g. */
export const SHORTAGE_TOLERANCE = 0.02;

/**
 * Covers amount, in unit, from batches in their order. Returns { stockUses, isMissing, missingAmount }.
 * stockUses has one { item, qty } for each batch up to the last one needed, with qty in item.unit.
 * getAvailableQty(batch) must be greater than 0 for every batch.
 */
export function coverAmount({ amount, unit }, batches, getAvailableQty = (batch) => batch.qty) {
  const stockUses = [];
  let missingAmount = amount;

  for (const item of batches) {
    const requiredQty = convertAmount(missingAmount, unit, item.unit, resolveFood(item));
    // Where the amounts cannot be compared, the batch is assumed to suffice and qty null reports the assumption.
    const qty = requiredQty === null ? null : Math.min(requiredQty, getAvailableQty(item));
    stockUses.push({ item, qty });
    missingAmount = qty === requiredQty ? 0 : roundQuantity(missingAmount * (1 - qty / requiredQty));
    if (missingAmount <= amount * SHORTAGE_TOLERANCE) {
      return { stockUses, isMissing: false, missingAmount: 0 };
    }
  }
  return { stockUses, isMissing: true, missingAmount };
}
