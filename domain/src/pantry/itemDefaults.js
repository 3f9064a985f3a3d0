import { addDays, toCalendarDate, toLocalInstant } from '../dates/calendarDate.js';
import { convertAmount } from '../units/index.js';
import { isPartialPack, toOpenedBatch } from './batchTransitions.js';
import { getItemKey, resolveItemFood } from './itemFood.js';
import { estimateShelfDays, getStorageRules } from './shelfLife.js';

/** Noon stays on the same calendar date after most time zone changes. */
const BACKDATED_PURCHASE_TIME = '12:00';

const LEFTOVER_NAME = /\bleft[ -]?overs?\b/i;
const HOME_COOKED_NAME = /\b(?:cooked|home[ -]?made)\b/i;
const FROZEN_NAME = /\bfrozen\b/i;

/** Categories whose shelf life is that of a sealed or dry product, which does not hold for a home-cooked one. */
const PRESERVED_CATEGORIES = ['canned', 'condiments', 'grains'];

/**
 * Returns { food, category, unit, qty, location, shelfDays } for a draft. Each field is the draft's own value,
 * else what its name implies, else the user's remembered one, else the catalog's.
 */
export function resolveItemDefaults(draft, foodDefaults = {}) {
  const food = resolveItemFood(draft);
  const overrides = { ...findRememberedDefaults(draft, foodDefaults), ...inferDefaultsFromName(draft, food) };

  const category = draft.category ?? overrides.category ?? food?.category ?? 'other';
  const usualUnit = overrides.unit ?? food?.unit ?? 'item';
  const unit = draft.unit ?? usualUnit;
  const overriddenQty = unit === usualUnit ? overrides.qty : null;

  const storageRules = getStorageRules({ ...draft, category });
  const usualLocation = overrides.location ?? storageRules.location;
  const location = draft.location ?? usualLocation;
  const isOpened = Boolean(draft.openedOn);
  const overriddenDays = location === usualLocation && !isOpened ? overrides.shelfDays : null;

  return {
    food,
    category,
    unit,
    qty: draft.qty ?? overriddenQty ?? getPackQuantity(food, unit),
    location,
    shelfDays: overriddenDays ?? estimateShelfDays(storageRules, { location, isOpened }),
  };
}

/**
 * Returns a complete pantry item for a draft that has at least a name. Without draft.expiresOn the date is
 * estimated from draft.purchasedOn (by default today), unless draft.isUndated is true.
 * A part of one pack counts as opened today, unless draft.openedOn is null.
 */
export function createPantryItem(draft, { now, createId, foodDefaults }) {
  const { food, shelfDays, ...fields } = resolveItemDefaults(draft, foodDefaults);
  const purchasedOn = draft.purchasedOn ?? toCalendarDate(now);
  const isExpiryEstimated = !draft.expiresOn && !draft.isUndated && shelfDays !== null;

  const item = {
    id: draft.id ?? createId(),
    name: draft.name.trim(),
    foodId: food?.id ?? null,
    barcode: draft.barcode ?? null,
    ...fields,
    expiresOn: isExpiryEstimated ? addDays(purchasedOn, shelfDays) : (draft.expiresOn ?? null),
    isExpiryEstimated,
    openedOn: draft.openedOn ?? null,
    thawedOn: null,
    daysLeftWhenFrozen: null,
    lowThreshold: draft.lowThreshold ?? null,
    lowStockNotifiedAt: null,
    labelAllergens: draft.labelAllergens ?? [],
    recipeId: draft.recipeId ?? null,
    addedAt: getPurchaseInstant(purchasedOn, now),
  };
  return draft.openedOn !== null && isPartialPack(item) ? openNewItem(item, draft, toCalendarDate(now)) : item;
}

/** The location and the date that draft specifies override those of an opened pack. */
function openNewItem(item, draft, today) {
  const openedItem = toOpenedBatch(item, today);
  const { expiresOn, isExpiryEstimated } = item.isExpiryEstimated ? openedItem : item;
  return { ...openedItem, location: draft.location ?? openedItem.location, expiresOn, isExpiryEstimated };
}

/** foodDefaults maps a food key to its row. Returns the row of record's food, or null. */
export function findRememberedDefaults(record, foodDefaults) {
  const itemKey = getItemKey(record);
  return Object.hasOwn(foodDefaults, itemKey) ? foodDefaults[itemKey] : null;
}

/**
 * Returns the defaults that override a food's own: "cooked rice" is leftovers, and "frozen salmon" is in the freezer.
 */
export function inferDefaultsFromName({ name, recipeId }, food) {
  const isHomeCooked = HOME_COOKED_NAME.test(name) && (!food || PRESERVED_CATEGORIES.includes(food.category));
  if (recipeId || isHomeCooked || LEFTOVER_NAME.test(name)) {
    return {
      category: 'leftovers',
      unit: 'item',
      qty: 1,
      location: FROZEN_NAME.test(name) ? 'freezer' : 'fridge',
      shelfDays: null,
    };
  }
  return FROZEN_NAME.test(name) && food?.location !== 'freezer' ? { location: 'freezer', shelfDays: null } : null;
}

export function getPurchaseInstant(purchasedOn, now) {
  const instant = purchasedOn === toCalendarDate(now) ? now : toLocalInstant(purchasedOn, BACKDATED_PURCHASE_TIME);
  return instant.toISOString();
}

/** Returns the whole number of units closest to one usual pack of food: 6 eggs, 1 carton, 454 g. */
function getPackQuantity(food, unit) {
  const amount = food && convertAmount(food.pack.size, food.pack.unit, unit, food);
  return Math.max(1, Math.round(amount ?? 1));
}
