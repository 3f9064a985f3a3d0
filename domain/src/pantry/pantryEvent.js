import { getDaysBetween, toCalendarDate } from '../dates/calendarDate.js';
import { fromCents, toCents } from '../money/cents.js';
import { getPack } from '../shopping/packs.js';
import { convertAmount } from '../units/index.js';
import { getDaysLeft } from './expiry.js';
import { getItemKey, resolveItemFood } from './itemFood.js';

export const PANTRY_EVENT_TYPES = ['added', 'used', 'discarded'];

/** Returns the pantryEvents row which records that qty of item (by default all of it) was added, used or discarded. */
export function createPantryEvent({ type, item, qty = item.qty }, { today, createId, packSizes }) {
  return {
    id: createId(),
    date: today,
    type,
    itemId: item.id,
    name: item.name,
    foodKey: getItemKey(item),
    category: item.category,
    qty,
    unit: item.unit,
    value: estimateValue(item, qty, packSizes),
    daysLeft: getDaysLeft(item.expiresOn, today),
    daysHeld: Math.max(0, getDaysBetween(toCalendarDate(item.addedAt), today)),
  };
}

/** Returns the price of qty, at the user's corrected pack price where there is one, or null if it is unknown. */
function estimateValue(item, qty, packSizes) {
  const food = resolveItemFood(item);
  const pack = getPack(food ?? { id: getItemKey(item) }, packSizes);
  if (!pack || pack.price === null) {
    return null;
  }
  const amount = item.unit === pack.name ? qty * pack.size : convertAmount(qty, item.unit, pack.unit, food);
  return amount === null ? null : fromCents(toCents((amount / pack.size) * pack.price));
}
