import { pick } from 'es-toolkit';
import { getDaysBetween, toCalendarDate } from '../dates/calendarDate.js';
import { findRememberedDefaults, inferDefaultsFromName, resolveItemDefaults } from './itemDefaults.js';
import { getItemKey, resolveItemFood } from './itemFood.js';
import { estimateShelfDays } from './shelfLife.js';

const REMEMBERED_FIELDS = ['category', 'unit', 'qty', 'location'];
const EMPTY_DEFAULTS = { category: null, unit: null, qty: null, location: null, shelfDays: null };

/** A typed shelf life below this fraction of the catalog's indicates an old pack, not a correction. */
const MIN_SHELF_LIFE_RATIO = 0.5;

/**
 * Meat or fish that keeps longer than this multiple of the catalog's is vacuum-packed, which the next pack may not be.
 */
const MAX_MEAT_SHELF_LIFE_RATIO = 3;

/** Returns the fields, among category, unit, qty, location and shelfDays, in which a new item corrects its defaults. */
export function findCorrections(item, foodDefaults) {
  const identity = pick(item, ['name', 'foodId']);
  const defaults = resolveItemDefaults(identity, foodDefaults);
  // A cooked or frozen variant must not change the defaults of the plain food, whose key it shares.
  if (inferDefaultsFromName(item, defaults.food) || (defaults.food && item.category === 'leftovers')) {
    return {};
  }
  const correctedFields = REMEMBERED_FIELDS.filter((field) => item[field] !== defaults[field]);
  const { location, ...corrections } = Object.fromEntries(correctedFields.map((field) => [field, item[field]]));
  // The quantity, location and date of an opened pack do not apply to the next purchase.
  if (item.openedOn) {
    return pick(corrections, ['category']);
  }
  if (corrections.unit) {
    corrections.qty = item.qty;
  }
  // A remembered freezer would give the next fresh chicken a date that is months too late.
  if (location === 'freezer' && defaults.food?.risk === 'high') {
    return corrections;
  }
  const shelfDays = getTypedShelfDays(item);
  const defaultDays = resolveItemDefaults({ ...identity, ...corrections, location }, foodDefaults).shelfDays;
  return {
    ...corrections,
    ...(location && { location }),
    ...(shelfDays !== null && shelfDays !== defaultDays && { shelfDays }),
  };
}

/** Like findCorrections for an edit. A new quantity or location reflects use, so only category and date count. */
export function findEditCorrections(editedItem, changes, foodDefaults) {
  const corrections = findCorrections(editedItem, foodDefaults);
  const { location } = resolveItemDefaults(pick(editedItem, ['name', 'foodId']), foodDefaults);
  const isAsBought = editedItem.location === location && !editedItem.openedOn && !editedItem.thawedOn;
  return {
    ...(changes.category && pick(corrections, ['category'])),
    ...(changes.expiresOn && isAsBought && pick(corrections, ['shelfDays'])),
  };
}

/** Returns the foodDefaults row that stores corrections or a food outside the catalog, or null if none is needed. */
export function learnFoodDefaults(item, corrections, foodDefaults) {
  const id = getItemKey(item);
  const existingRow = findRememberedDefaults(item, foodDefaults);
  const isKnownFood = item.foodId !== null || existingRow !== null;
  if (item.recipeId || (isKnownFood && Object.keys(corrections).length === 0)) {
    return null;
  }
  // A remembered shelf life belongs to the remembered location.
  const outdatedFields = corrections.location ? { shelfDays: null } : {};
  return { ...EMPTY_DEFAULTS, ...existingRow, ...outdatedFields, ...corrections, id, name: item.name };
}

function getTypedShelfDays(item) {
  if (!item.expiresOn || item.isExpiryEstimated) {
    return null;
  }
  const food = resolveItemFood(item);
  const catalogDays = (food && estimateShelfDays(food, { location: item.location })) ?? 0;
  const shelfDays = getDaysBetween(toCalendarDate(item.addedAt), item.expiresOn);
  const minDays = Math.max(1, catalogDays * MIN_SHELF_LIFE_RATIO);
  const maxDays = food?.category === 'meat' ? catalogDays * MAX_MEAT_SHELF_LIFE_RATIO : Infinity;
  return shelfDays >= minDays && shelfDays <= maxDays ? shelfDays : null;
}
