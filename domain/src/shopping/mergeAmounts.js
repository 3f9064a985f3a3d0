import { convertAmount } from '../units/convertAmount.js';
import { roundQuantity } from '../units/roundQuantity.js';

/**
 * Sums quantities { amount, unit } of one food into as few totals as their units allow: 200 g + 1 cup stay apart
 * when the density is unknown. The total in preferredUnit is first. Quantities without an amount are dropped.
 */
export function mergeAmounts(quantities, { food, preferredUnit = null }) {
  const totals = preferredUnit ? [{ amount: 0, unit: preferredUnit }] : [];
  for (const { amount, unit } of quantities.filter((quantity) => quantity.amount > 0)) {
    const convertToUnit = (targetUnit) =>
      targetUnit === unit ? amount : convertAmount(amount, unit, targetUnit, food);
    const total = totals.find((candidate) => convertToUnit(candidate.unit) !== null);
    if (total) {
      total.amount = roundQuantity(total.amount + convertToUnit(total.unit));
    } else {
      totals.push({ amount, unit });
    }
  }
  return totals.filter((total) => total.amount > 0);
}
