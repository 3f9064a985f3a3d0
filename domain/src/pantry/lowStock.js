import { maxBy, sumBy } from 'es-toolkit';
import { toCalendarDate } from '../dates/calendarDate.js';
import { convertAmount, roundQuantity } from '../units/index.js';
import { isUsableOn } from './expiry.js';
import { getItemKey, groupBatchesByKey, resolveItemFood } from './itemFood.js';

/** The delay lets Undo cancel the alert. */
const LOW_STOCK_ALERT_DELAY_MS = 60_000;

/** Returns the batch whose lowThreshold and unit apply to all batches of one food, or null. */
export function findThresholdBatch(batches) {
  const candidates = batches.filter((batch) => Number.isFinite(batch.lowThreshold));
  return maxBy(candidates, (batch) => batch.lowThreshold) ?? null;
}

/** Returns batch with the lowThreshold of source, in its own unit. Where the units do not convert, it is 0. */
export function copyLowThreshold(batch, source) {
  if (source.lowThreshold === null) {
    return { ...batch, lowThreshold: null };
  }
  const lowThreshold = convertAmount(source.lowThreshold, source.unit, batch.unit, resolveItemFood(batch));
  return { ...batch, lowThreshold: lowThreshold ?? 0 };
}

/** Returns the usable quantity of batches in unit, or null if a batch does not convert to it. */
function sumUsableQuantity(batches, unit, today) {
  const totalQty = sumBy(
    batches.filter((batch) => isUsableOn(batch, today)),
    (batch) => convertAmount(batch.qty, batch.unit, unit, resolveItemFood(batch)) ?? NaN,
  );
  return Number.isNaN(totalQty) ? null : roundQuantity(totalQty);
}

/** Returns a Map from item key to batches for each food whose usable stock is at or below its threshold. */
export function findLowStockBatches(pantryItems, today) {
  return new Map([...groupBatchesByKey(pantryItems)].filter(([, batches]) => isLowStock(batches, today)));
}

/** Returns the ISO instant of the low-stock alert that was sent or scheduled for one food, or null. */
export function getLowStockAlertInstant(batches) {
  return batches.find((batch) => batch.lowStockNotifiedAt)?.lowStockNotifiedAt ?? null;
}

/**
 * Returns the items whose lowStockNotifiedAt must change: it is set when a food becomes low and cleared when
 * the food is restocked above its threshold, so that each shortage has one alert.
 */
export function listLowStockUpdates(pantryItems, now) {
  const lowStockBatches = findLowStockBatches(pantryItems, toCalendarDate(now));
  const nextAlertInstant = new Date(now.getTime() + LOW_STOCK_ALERT_DELAY_MS).toISOString();

  return pantryItems.flatMap((item) => {
    const batches = lowStockBatches.get(getItemKey(item));
    const lowStockNotifiedAt = batches ? (getLowStockAlertInstant(batches) ?? nextAlertInstant) : null;
    return lowStockNotifiedAt === item.lowStockNotifiedAt ? [] : [{ ...item, lowStockNotifiedAt }];
  });
}

function isLowStock(batches, today) {
  const thresholdBatch = findThresholdBatch(batches);
  const usableQty = thresholdBatch && sumUsableQuantity(batches, thresholdBatch.unit, today);
  return usableQty !== null && usableQty <= thresholdBatch.lowThreshold;
}
