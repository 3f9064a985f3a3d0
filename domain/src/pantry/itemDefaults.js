import { addDays, toCalendarDate, toLocalInstant } from '../dates/calendarDate.js';
import { convertAmount } from '../units/index.js';
import { getItemKey, resolveItemFood } from './itemFood.js';
import { estimateShelfDays, getStorageRules } from './shelfLife.js';

/** Noon stays on the same calendar date after most time zone changes. */
const BACKDATED_PURCHASE_TIME = '12:00';

/**
 * Returns { food, category, unit, qty, location, shelfDays } for a draft. Each field is the draft's own value,
 * else the user's remembered one (foodDefaults maps a food key to its row), else the catalog's.
 */
export function resolveItemDefaults(draft, foodDefaults = {}) {
  const food = resolveItemFood(draft);
  const itemKey = getItemKey(draft);
  const remembered = Object.hasOwn(foodDefaults, itemKey) ? foodDefaults[itemKey] : {};

  const category = draft.category ?? remembered.category ?? food?.category ?? (draft.recipeId ? 'leftovers' : 'other');
  const usualUnit = remembered.unit ?? food?.unit ?? 'item';
  const unit = draft.unit ?? usualUnit;
  const rememberedQty = unit === usualUnit ? remembered.qty : null;

  const storageRules = getStorageRules({ ...draft, category });
  const usualLocation = remembered.location ?? storageRules.location;
  const location = draft.location ?? usualLocation;
  const isOpened = Boolean(draft.openedOn);
  const rememberedDays = location === usualLocation && !isOpened ? remembered.shelfDays : null;

  return {
    food,
    category,
    unit,
    qty: draft.qty ?? rememberedQty ?? getPackQuantity(food, unit),
    location,
    shelfDays: rememberedDays ?? estimateShelfDays(storageRules, { location, isOpened }),
  };
}

/**
 * Returns a complete pantry item for a draft that has at least a name. Without draft.expiresOn the date is
 * estimated from draft.purchasedOn (by default today), unless draft.isUndated is true.
 */
export function createPantryItem(draft, { now, createId, foodDefaults }) {
  const { food, shelfDays, ...fields } = resolveItemDefaults(draft, foodDefaults);
  const purchasedOn = draft.purchasedOn ?? toCalendarDate(now);
  const isExpiryEstimated = !draft.expiresOn && !draft.isUndated && shelfDays !== null;

  return {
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
