import { uniq } from 'es-toolkit';
import { compareByExpiry, EXPIRING_DAYS, getDaysLeft, isUsableOn } from '../pantry/expiry.js';
import { resolveItemFood } from '../pantry/itemFood.js';

const MAX_FOOD_COUNT = 3;

/** Returns the catalog names of the usable foods that expire soonest. Text that the user typed is never included. */
export function listExpiringFoodNames(pantryItems, today) {
  const foodNames = pantryItems
    .filter((item) => item.expiresOn && getDaysLeft(item.expiresOn, today) <= EXPIRING_DAYS && isUsableOn(item, today))
    .sort(compareByExpiry)
    .flatMap((item) => resolveItemFood(item)?.name ?? []);
  return uniq(foodNames).slice(0, MAX_FOOD_COUNT);
}
