import { clamp } from 'es-toolkit';
import { DAYS_PER_WEEK, getDaysBetween } from '../../dates/calendarDate.js';
import { PACK_SIZE_TOLERANCE } from '../../foods/constants.js';
import { resolveFood } from '../../foods/resolveFood.js';
import { canOpenBatch, openBatch } from '../../pantry/batchTransitions.js';
import { getLastUsableDate } from '../../pantry/expiry.js';
import { getPack } from '../../shopping/packs.js';
import { createPurchasedBatch, shouldFreezePurchase } from '../../shopping/purchaseStorage.js';
import { convertToGrams } from '../../units/convertAmount.js';
import { ASSUMED } from './weights.js';

/*
 * A projected pack is a batch reduced to the numbers that calculateFoodCost reads. Its days count from weekStart,
 * and lastDay, graceDays after expiryDay, is the last one on which it is usable once open. Opening limits the expiry
 * to openedExpiryDays later.
 */

/** Returns the projected packs of a pantry batch. More packs than days are grouped, which bounds the projection. */
export function createStockPacks(batch, weekStart) {
  const batchGrams = convertToGrams(batch.qty, batch.unit, resolveFood(batch)) ?? ASSUMED.packGrams;
  const openedBatch = openUndatedPack(batch, weekStart);
  const packCount = openedBatch.qty < batch.qty ? clamp(Math.ceil(batch.qty), DAYS_PER_WEEK) : 1;
  const pack = createPack({ batch, openedBatch, grams: batchGrams / packCount }, weekStart);
  return Array(packCount).fill(pack);
}

/** Returns the projected pack of ingredient when it is bought on shoppingDate, and frozen if the list says so. */
export function createPurchasePack(ingredient, context) {
  const { weekStart, shoppingDate, packSizes } = context;
  const food = resolveFood(ingredient);
  const retailPack = getPack(food ?? { id: ingredient.foodKey }, packSizes);
  const grams = convertToGrams(retailPack?.size, retailPack?.unit, food) ?? ASSUMED.packGrams;
  const freshBatch = createPurchasedBatch(ingredient, context);
  const shouldFreeze = shouldFreezePurchase(freshBatch, context);
  const batch = shouldFreeze ? { ...freshBatch, location: 'freezer', expiresOn: null } : freshBatch;

  return {
    ...createPack({ batch, openedBatch: openUndatedPack(batch, weekStart), grams }, weekStart),
    price: retailPack?.price ?? ASSUMED.packPrice,
    firstDay: toDay(shoppingDate, weekStart),
    isFrozenOnArrival: shouldFreeze,
    lastUnfrozenDay: toDay(freshBatch.expiresOn, weekStart),
  };
}

function createPack({ batch, openedBatch, grams }, weekStart) {
  const expiryDay = toDay(batch.expiresOn, weekStart);
  const graceDays = getGraceDays(openedBatch.expiresOn ? openedBatch : batch);
  return {
    grams: grams * (1 + PACK_SIZE_TOLERANCE),
    price: 0,
    isFrozen: batch.location === 'freezer',
    firstDay: 0,
    isFrozenOnArrival: false,
    lastUnfrozenDay: Infinity,
    expiryDay,
    graceDays,
    lastDay: expiryDay + graceDays,
    openedExpiryDays: toDay(openedBatch.expiresOn, weekStart),
  };
}

/** Returns one pack of batch as if opened on date, with only the expiry that opening gives it. */
function openUndatedPack(batch, date) {
  const undatedBatch = { ...batch, expiresOn: null };
  return canOpenBatch(batch) ? openBatch(undatedBatch, { today: date, createId: () => batch.id }).at(-1) : undatedBatch;
}

function getGraceDays(batch) {
  return toDay(getLastUsableDate(batch), batch.expiresOn);
}

function toDay(date, firstDate) {
  return date ? getDaysBetween(firstDate, date) : Infinity;
}
