import { getFoodKey } from '../foods/resolveFood.js';
import { compareByExpiry, EXPIRING_DAYS, getDaysLeft } from './expiry.js';
import { getItemKey } from './itemFood.js';

/**
 * Returns a comparator for the batches that satisfy ingredient on date: earliest expiry first, except that a
 * substitute that is not expiring comes last. Plain rice does not take the brown rice bought for another meal.
 */
export function createConsumptionComparator(ingredient, date) {
  const isDeferred = (batch) =>
    getItemKey(batch) !== getFoodKey(ingredient) && (getDaysLeft(batch.expiresOn, date) ?? Infinity) > EXPIRING_DAYS;
  return (first, second) => Number(isDeferred(first)) - Number(isDeferred(second)) || compareByExpiry(first, second);
}
