import { getDaysBetween, toCalendarDate } from '../dates/calendarDate.js';
import { fromCents, toCents } from '../money/cents.js';
import { convertAmount } from '../units/index.js';
import { getDaysLeft } from './expiry.js';
import { getItemKey, resolveItemFood } from './itemFood.js';

export const PANTRY_EVENT_TYPES = ['added', 'used', 'discarded'];

/** Returns the pantryEvents row which records that qty of item (by default all of it) was added, used or discarded. */
export function createPantryEvent({ type, item, qty = item.qty }, { today, createId }) {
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
    value: estimateValue(item, qty),
    daysLeft: getDaysLeft(item.expiresOn, today),
    daysHeld: Math.max(0, getDaysBetween(toCalendarDate(item.addedAt), today)),
  };
}

function estimateValue(item, qty) {
  const food = resolveItemFood(item);
  const amount = food && convertAmount(qty, item.unit, food.pack.unit, food);
  return amount === null ? null : fromCents(toCents((amount / food.pack.size) * food.pack.price));
}
