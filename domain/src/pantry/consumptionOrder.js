import { getFoodKey } from '../foods/resolveFood.js';
import { compareByExpiry, EXPIRING_DAYS, getDaysLeft, isExpired } from './expiry.js';
import { getItemKey } from './itemFood.js';

/**
 * Returns a comparator for the batches that satisfy ingredient on date: earliest expiry first, except that a
 * substitute comes last if it is not expiring and lasts through requiredDates, the other dates that need ingredient.
 * Plain rice does not take the brown rice bought for another meal. Of two batches with one date, the exact food is first.
 */
export function createConsumptionComparator(ingredient, date, requiredDates = []) {
  const isSubstitute = (batch) => getItemKey(batch) !== getFoodKey(ingredient);
  const isDeferred = (batch) =>
    isSubstitute(batch) &&
    (getDaysLeft(batch.expiresOn, date) ?? Infinity) > EXPIRING_DAYS &&
    !requiredDates.some((requiredDate) => isExpired(batch, requiredDate));
  return (first, second) =>
    Number(isDeferred(first)) - Number(isDeferred(second)) ||
    compareByExpiry(first, second) ||
    Number(isSubstitute(first)) - Number(isSubstitute(second));
}
