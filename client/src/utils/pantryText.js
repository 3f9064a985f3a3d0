import { getExpiryStatus } from '@thyme-left/domain/pantry';
import { compact } from 'es-toolkit';

const DAYS_PER_MONTH = 30.4;
const MAX_DAYS_SHOWN = 60;
const MAX_MONTHS_SHOWN = 23;
const MONTHS_PER_YEAR = 12;

/** Returns "Today", "1 day left", "Expired 2 days ago" or, for a distant date, "9 months left". */
export function formatDaysLeft(daysLeft, t) {
  if (daysLeft <= MAX_DAYS_SHOWN) {
    return t(`pantry.expiry.${getExpiryStatus(daysLeft)}`, { count: Math.abs(daysLeft) });
  }
  const monthCount = Math.round(daysLeft / DAYS_PER_MONTH);
  return monthCount <= MAX_MONTHS_SHOWN
    ? t('pantry.expiry.months', { count: monthCount })
    : t('pantry.expiry.years', { count: Math.floor(monthCount / MONTHS_PER_YEAR) });
}

/** Returns qty of item in its own unit: "2 cans", "180 g" or, for leftovers, "2 servings". */
export function formatItemQuantity(item, { t, format }, qty = item.qty) {
  const quantity = format.formatExactQuantity(qty, item.unit);
  return item.recipeId && item.unit === 'item' ? t('pantry.servings', { quantity, count: Math.ceil(qty) }) : quantity;
}

/** Returns "1 carton · Fridge · Opened". */
export function formatItemSummary(item, { t, format }) {
  if (item.qty === 0) {
    return t('pantry.noneLeft');
  }
  const stateKey = (item.thawedOn && 'pantry.thawed') || (item.openedOn && 'pantry.opened');
  return compact([
    formatItemQuantity(item, { t, format }),
    t(`foods.locations.${item.location}`),
    stateKey && t(stateKey),
  ]).join(' · ');
}

/** Returns "Mon, Jan 18", or "Jan 18, 2028" for a date in another year. */
export function formatItemDate(date, { today, format }) {
  return format.formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'weekdayMonthDay' : 'full');
}
