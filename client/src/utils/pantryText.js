import { MONTHS_PER_YEAR } from '@thyme-left/domain/dates';
import { getExpiryStatus } from '@thyme-left/domain/pantry';

const DAYS_PER_MONTH = 30.4;
const MAX_DAYS_SHOWN = 59;
const MAX_MONTHS_SHOWN = 23;
const TONE_BY_STATUS = { expired: 'danger', today: 'danger', soon: 'warning', fresh: 'success', undated: 'neutral' };

/** Returns "7 days", "9 months" or "2 years". */
export function formatShelfLife(dayCount, t) {
  if (dayCount <= MAX_DAYS_SHOWN) {
    return t('pantry.duration.days', { count: dayCount });
  }
  const monthCount = Math.round(dayCount / DAYS_PER_MONTH);
  return monthCount <= MAX_MONTHS_SHOWN
    ? t('pantry.duration.months', { count: monthCount })
    : t('pantry.duration.years', { count: Math.floor(monthCount / MONTHS_PER_YEAR) });
}

/** Returns "Today", "1 day left", "Expired 2 days ago" or "No date". */
export function formatDaysLeft(daysLeft, t) {
  const count = Math.abs(daysLeft);
  return t(`pantry.expiry.${getExpiryStatus(daysLeft)}`, { count, duration: formatShelfLife(count, t) });
}

export function getExpiryTone(daysLeft) {
  return TONE_BY_STATUS[getExpiryStatus(daysLeft)];
}

/** Returns qty of item in its own unit: "2 cans", "180 g" or, for leftovers, "2 servings". */
export function formatItemQuantity(item, { t, format }, qty = item.qty) {
  const quantity = format.formatExactQuantity(qty, item.unit);
  return item.recipeId && item.unit === 'item' ? t('pantry.servings', { quantity, count: Math.ceil(qty) }) : quantity;
}

/** Returns "Fridge", "Fridge · Opened" or "Fridge · Thawed". */
export function formatItemState(item, t) {
  const location = t(`foods.locations.${item.location}`);
  if (item.thawedOn) {
    return `${location} · ${t('pantry.thawed')}`;
  }
  return item.openedOn ? `${location} · ${t('pantry.opened')}` : location;
}

export function formatItemSummary(item, { t, format }) {
  return item.qty === 0
    ? t('pantry.noneLeft')
    : `${formatItemQuantity(item, { t, format })} · ${formatItemState(item, t)}`;
}

/** Formats date in style, or with its year when that is not the current one. */
export function formatItemDate(date, { today, format, style = 'weekdayMonthDay' }) {
  return format.formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? style : 'full');
}
