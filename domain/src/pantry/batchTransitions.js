import { addDays } from '../dates/calendarDate.js';
import { PACK_SIZE_TOLERANCE } from '../foods/constants.js';
import { convertAmount, getUnitKind, roundQuantity } from '../units/index.js';
import { getDaysLeft, getItemRisk, isExpired } from './expiry.js';
import { resolveItemFood } from './itemFood.js';
import {
  estimateShelfDays,
  estimateThawedDays,
  getStorageRules,
  hasOpenedShelfLife,
  requiresFridgeWhenOpened,
} from './shelfLife.js';

const EXTENSION_DAYS_BY_RISK = { perishable: 3, stable: 30 };
const UNKNOWN_FOOD_FREEZER_DAYS = 60;

/** Cutting one head or ear leaves the others whole. */
const VEGETABLE_UNITS = ['head', 'ear'];

/** Thawing takes a night. */
const MIN_THAWED_DAYS = 1;

/**
 * Subtracts qty (in item.unit) from item, not below 0, and returns the one or two rows to save.
 * What remains of a partly used sealed pack becomes an opened batch.
 */
export function consumeBatch(item, qty, { today, createId }) {
  if (!(qty >= 0)) {
    throw new RangeError(`qty must be at least 0, received ${qty}`);
  }
  const remainder = { ...item, qty: subtractQty(item, qty) };
  const sealedQty = isCountedInPacks(item) ? Math.floor(remainder.qty) : 0;
  if (qty === 0 || sealedQty === remainder.qty || !canOpenBatch(item) || hasUncountedPieces(remainder)) {
    return [remainder];
  }
  const batches = splitOpenedBatch(remainder, sealedQty, today);
  return batches.map((batch, index) => (index === 0 ? batch : { ...batch, id: createId() }));
}

/** Returns true for a sealed, unfrozen batch of a food whose shelf life changes once it is open. */
export function canOpenBatch(item) {
  return item.qty > 0 && !item.openedOn && item.location !== 'freezer' && hasOpenedShelfLife(getStorageRules(item));
}

/** Returns true for less than one pack or piece that is not yet marked as opened: half a can, half a lemon. */
export function isPartialPack(item) {
  return item.qty < 1 && isCountedInPacks(item) && canOpenBatch(item) && !hasUncountedPieces(item);
}

/** Opens one pack of item and returns the one or two rows to save. The opened batch is last and keeps item.id. */
export function openBatch(item, { today, createId }) {
  const sealedQty = isCountedInPacks(item) ? Math.ceil(item.qty) - 1 : 0;
  const batches = splitOpenedBatch(item, sealedQty, today);
  return batches.map((batch) => (batch.openedOn ? batch : { ...batch, id: createId() }));
}

/** Returns item with the location and the date that it has once it is open. */
export function toOpenedBatch(item, today) {
  const storageRules = getStorageRules(item);
  const location = requiresFridgeWhenOpened(storageRules) ? 'fridge' : item.location;
  const openedDays = estimateShelfDays(storageRules, { location, isOpened: true });
  return limitExpiry({ ...item, location, openedOn: today }, openedDays, today);
}

/** Returns item at location, with the date that freezing, thawing or the new temperature gives it. */
export function moveBatch(item, location, today) {
  if (location === item.location) {
    return item;
  }
  if (location === 'freezer') {
    return freezeBatch(item, today);
  }
  if (item.location === 'freezer') {
    return thawBatch(item, location, today);
  }
  const storageRules = getStorageRules(item);
  const isOpened = Boolean(item.openedOn);
  const previousDays = estimateShelfDays(storageRules, { location: item.location, isOpened });
  const shelfDays = estimateShelfDays(storageRules, { location, isOpened });
  if (shelfDays < previousDays) {
    return limitExpiry({ ...item, location }, shelfDays, today);
  }
  return scaleEstimatedExpiry({ ...item, location }, { previousDays, shelfDays }, today);
}

/**
 * Returns true if freezing item on date extends its shelf life: it freezes well, is in date and was not thawed before.
 */
export function benefitsFromFreezing(item, date) {
  const freezesWell = item.category === 'leftovers' || Boolean(getStorageRules(item).freezesWell);
  return freezesWell && item.location !== 'freezer' && !item.thawedOn && !isExpired(item, date);
}

/** Returns where item goes when it is thawed: bread and dry goods to the cupboard, the rest to the fridge. */
export function getThawLocation(item) {
  const thawsUnchilled = item.category === 'bakery' || getItemRisk(item) === 'stable';
  return thawsUnchilled && getStorageRules(item).location === 'cupboard' ? 'cupboard' : 'fridge';
}

/** Thaws qty of a frozen item and returns the one or two rows to save. The thawed batch is first and keeps item.id. */
export function thawBatchPart(item, qty, { today, createId }) {
  const thawedBatch = moveBatch({ ...item, qty: Math.min(qty, item.qty) }, getThawLocation(item), today);
  const frozenQty = roundQuantity(item.qty - thawedBatch.qty);
  return frozenQty > 0 ? [thawedBatch, { ...item, id: createId(), qty: frozenQty }] : [thawedBatch];
}

/** Returns true if "Still good" applies: item has reached its date and is not a high-risk food. */
export function canExtendExpiry(item, today) {
  return item.qty > 0 && isExpired(item, addDays(today, 1)) && getItemRisk(item) !== 'high';
}

/** Returns item with a later estimated date, after the user has checked that it is still good. */
export function extendExpiry(item, today) {
  if (!canExtendExpiry(item, today)) {
    return item;
  }
  return estimateExpiry(item, EXTENSION_DAYS_BY_RISK[getItemRisk(item)], today);
}

/** A batch in grams, cups or slices counts as one pack, since the size of its packs is unknown. */
export function isCountedInPacks(item) {
  return ['count', 'pack'].includes(getUnitKind(item.unit)) || VEGETABLE_UNITS.includes(item.unit);
}

/** 4 cups are 1.0004 cartons of 946 ml. They consume exactly one, so that the next carton stays sealed. */
function subtractQty(item, qty) {
  const remainingQty = Math.max(0, roundQuantity(item.qty - qty));
  const packCount = Math.round(remainingQty);
  const isWholePacks = isCountedInPacks(item) && Math.abs(remainingQty - packCount) <= qty * PACK_SIZE_TOLERANCE;
  return isWholePacks ? packCount : remainingQty;
}

/** Loose food stored by weight or by the bag has no pack to open: the other onions of a kilogram stay whole. */
function hasUncountedPieces(item) {
  const food = resolveItemFood(item);
  if (food?.pack.name !== 'item') {
    return false;
  }
  const piecesPerUnit = convertAmount(1, item.unit, 'item', food) ?? Infinity;
  return piecesPerUnit !== 1 && item.qty * piecesPerUnit >= 1;
}

/** Returns the sealed part of item, if any, and its opened part. Both have item.id. */
function splitOpenedBatch(item, sealedQty, today) {
  const openedBatch = toOpenedBatch(item, today);
  if (sealedQty === 0) {
    return [openedBatch];
  }
  return [
    { ...item, qty: sealedQty },
    { ...openedBatch, qty: roundQuantity(item.qty - sealedQty) },
  ];
}

function freezeBatch(item, today) {
  const freezerDays = estimateShelfDays(getStorageRules(item), { location: 'freezer' }) ?? UNKNOWN_FOOD_FREEZER_DAYS;
  const daysLeft = getDaysLeft(item.expiresOn, today);
  const frozenBatch = { ...item, location: 'freezer', thawedOn: null, daysLeftWhenFrozen: daysLeft };
  const isExtended = daysLeft !== null && daysLeft >= 0 && daysLeft < freezerDays;
  return isExtended ? estimateExpiry(frozenBatch, freezerDays, today) : frozenBatch;
}

/** Freezing pauses a shelf life but does not renew it, so thawed food keeps no longer than it would have before. */
function thawBatch(item, location, today) {
  const thawedDays = estimateThawedDays(getStorageRules(item), { location, isOpened: Boolean(item.openedOn) });
  const pausedDays = Math.max(MIN_THAWED_DAYS, item.daysLeftWhenFrozen ?? Infinity);
  const thawedBatch = { ...item, location, thawedOn: today, daysLeftWhenFrozen: null };
  return limitExpiry(thawedBatch, Math.min(thawedDays ?? Infinity, pausedDays), today);
}

/** Keeps the remaining fraction of an estimated shelf life when it grows from previousDays to shelfDays. */
function scaleEstimatedExpiry(item, { previousDays, shelfDays }, today) {
  const daysLeft = getDaysLeft(item.expiresOn, today);
  if (!item.isExpiryEstimated || item.thawedOn || daysLeft <= 0 || daysLeft > previousDays) {
    return item;
  }
  return estimateExpiry(item, Math.floor((daysLeft * shelfDays) / previousDays), today);
}

/** Shortens the date of item to at most maxDays from today. It never extends it. */
function limitExpiry(item, maxDays, today) {
  const daysLeft = getDaysLeft(item.expiresOn, today) ?? Infinity;
  return maxDays !== null && maxDays < daysLeft ? estimateExpiry(item, maxDays, today) : item;
}

function estimateExpiry(item, daysLeft, today) {
  return { ...item, expiresOn: addDays(today, daysLeft), isExpiryEstimated: true };
}
