import { PACK_SIZE_TOLERANCE } from '../foods/constants.js';
import { convertAmount } from '../units/convertAmount.js';
import { roundQuantity } from '../units/roundQuantity.js';

/**
 * Subtracts deductions from the quantities { amount, unit } of one food, first quantity first, and returns the
 * remainders with their other fields. A deduction applies only where its unit converts.
 */
export function subtractAmounts(quantities, deductions, food) {
  return deductions.reduce((remainders, deduction) => subtractAmount(remainders, deduction, food), quantities);
}

function subtractAmount(quantities, deduction, food) {
  const remainders = [];
  let unusedShare = 1;
  for (const quantity of quantities.filter(({ amount }) => amount > 0)) {
    const deductibleAmount = convertAmount(deduction.amount, deduction.unit, quantity.unit, food) ?? 0;
    const deductedAmount = Math.min(quantity.amount, deductibleAmount * unusedShare);
    const amount = roundQuantity(quantity.amount - deductedAmount);
    if (deductedAmount > 0) {
      unusedShare -= deductedAmount / deductibleAmount;
    }
    if (amount > deductedAmount * PACK_SIZE_TOLERANCE) {
      remainders.push({ ...quantity, amount });
    }
  }
  return remainders;
}
