import { addDays, getDaysBetween } from '../dates/calendarDate.js';
import { resolveItemFood } from './itemFood.js';
import { requiresFridgeWhenOpened } from './shelfLife.js';

/** An item with this many days left, or fewer, is expiring. */
export const EXPIRING_DAYS = 3;

/** Days after its expiry for which a perishable stays usable, and any usable food stays urgent. */
const GRACE_DAYS = 2;

/** Sorts after every real date. */
const MAX_DATE = '9999-12-31';

/** Returns the whole calendar days from today to expiresOn, negative once expired, or null without expiresOn. */
export function getDaysLeft(expiresOn, today) {
  return expiresOn ? getDaysBetween(today, expiresOn) : null;
}

/** Returns 'undated', 'expired', 'today', 'soon' or 'fresh'. */
export function getExpiryStatus(daysLeft) {
  if (daysLeft === null) {
    return 'undated';
  }
  if (daysLeft < 0) {
    return 'expired';
  }
  if (daysLeft === 0) {
    return 'today';
  }
  return daysLeft <= EXPIRING_DAYS ? 'soon' : 'fresh';
}

export function isExpired(item, date) {
  return Boolean(item.expiresOn) && item.expiresOn < date;
}

/** Returns 'high', 'perishable' or 'stable', which decides how long an item is usable after its expiry. */
export function getItemRisk(item) {
  const food = resolveItemFood(item);
  const isHighRisk = !food || item.category === 'leftovers' || (item.openedOn && requiresFridgeWhenOpened(food));
  if (isHighRisk) {
    return 'high';
  }
  return item.thawedOn && food.location === 'freezer' ? 'high' : food.risk;
}

/** Returns the last date on which item may be suggested, counted as owned or deducted, or null for no limit. */
export function getLastUsableDate(item) {
  if (!item.expiresOn) {
    return null;
  }
  const risk = getItemRisk(item);
  if (risk === 'stable') {
    return null;
  }
  return risk === 'high' ? item.expiresOn : addDays(item.expiresOn, GRACE_DAYS);
}

export function isUsableOn(item, date) {
  return item.qty > 0 && (!isExpired(item, date) || date <= (getLastUsableDate(item) ?? MAX_DATE));
}

/** Returns an item's term in the use-it-up score: 0 when it is undated, unusable or past the grace period. */
export function getUrgency(item, today) {
  if (!item.expiresOn || !isUsableOn(item, today)) {
    return 0;
  }
  const daysLeft = getDaysLeft(item.expiresOn, today);
  return daysLeft < -GRACE_DAYS ? 0 : 1 / (Math.max(daysLeft, 0) + 1);
}

/** Orders batches by expiry, undated last. Of two with the same date, an opened one comes first. */
export function compareByExpiry(first, second) {
  const firstDate = first.expiresOn ?? MAX_DATE;
  const secondDate = second.expiresOn ?? MAX_DATE;
  if (firstDate !== secondDate) {
    return firstDate < secondDate ? -1 : 1;
  }
  return Number(!first.openedOn) - Number(!second.openedOn);
}

/** Orders items by expiry, then by name and id, so that the order does not depend on how they were loaded. */
export function compareForDisplay(first, second) {
  return compareByExpiry(first, second) || (`${first.name} ${first.id}` < `${second.name} ${second.id}` ? -1 : 1);
}
