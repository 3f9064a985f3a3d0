import { coverAmount } from '../pantry/coverAmount.js';
import { roundQuantity } from '../units/roundQuantity.js';

/**
 * Covers amount of ingredient from batches, in their order. remainingQtyByBatch holds what the recipe's other
 * ingredients have left of the batches that they use, and is updated.
 */
export function matchIngredient({ ingredient, amount }, batches, remainingQtyByBatch) {
  if (batches.length === 0) {
    return { ingredient, amount, status: 'missing', missingAmount: amount, stockUses: [] };
  }
  const getRemainingQty = (batch) => remainingQtyByBatch.get(batch) ?? batch.qty;
  // An ingredient without an amount, such as oil for the pan, also accepts a batch that the recipe depletes.
  const availableBatches = amount === null ? batches : batches.filter((batch) => getRemainingQty(batch) > 0);
  const quantity = { amount, unit: ingredient.unit };
  const { stockUses, isMissing, missingAmount } = coverAmount(quantity, availableBatches, getRemainingQty);

  for (const { item, qty } of stockUses) {
    remainingQtyByBatch.set(item, roundQuantity(getRemainingQty(item) - (qty ?? 0)));
  }
  return { ingredient, amount, status: isMissing ? 'not_enough' : 'have', missingAmount, stockUses };
}
