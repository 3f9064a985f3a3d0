import { resolveFood } from '../foods/resolveFood.js';
import { convertAmount } from '../units/convertAmount.js';
import { roundQuantity } from '../units/roundQuantity.js';

/** A shortage below this fraction of an amount is a conversion artifact: 340 g covers 12 oz, which is 340.2 g. */
export const SHORTAGE_TOLERANCE = 0.02;

/**
 * Covers amount of ingredient from batches, in their order. usedQtyByBatch holds what the recipe's other
 * ingredients have taken, and is updated.
 */
export function matchIngredient({ ingredient, amount }, batches, usedQtyByBatch) {
  const stockUses = [];
  let missingAmount = amount;

  for (const item of batches) {
    const usedQty = usedQtyByBatch.get(item) ?? 0;
    const requiredQty = convertAmount(missingAmount, ingredient.unit, item.unit, resolveFood(item));
    if (requiredQty === null) {
      // The amounts cannot be compared, so the batch is assumed to suffice and qty null reports the assumption.
      stockUses.push({ item, qty: null });
      missingAmount = 0;
    } else if (usedQty < item.qty) {
      const qty = Math.min(requiredQty, roundQuantity(item.qty - usedQty));
      usedQtyByBatch.set(item, roundQuantity(usedQty + qty));
      stockUses.push({ item, qty });
      missingAmount = roundQuantity(missingAmount * (1 - qty / requiredQty));
    }
    if (missingAmount <= amount * SHORTAGE_TOLERANCE) {
      return { ingredient, amount, status: 'have', missingAmount: 0, stockUses };
    }
  }
  return { ingredient, amount, status: batches.length > 0 ? 'not_enough' : 'missing', missingAmount, stockUses };
}
