import { getShelfDays } from '../foods/index.js';
import { resolveItemFood } from './itemFood.js';

const DEFAULT_FREEZER_DAYS = 90;
const DEFAULT_THAWED_DAYS = 2;
const UNCHILLED_DAYS_BY_RISK = { high: 0, perishable: 2, stable: 30 };

/** Cautious storage estimates for a food that the catalog lacks, by the category that the user chose. */
const STORAGE_BY_CATEGORY = {
  produce: { location: 'fridge', risk: 'perishable', shelfDays: { cupboard: 3, fridge: 5 } },
  dairy: { location: 'fridge', risk: 'high', shelfDays: { fridge: 7, openedFridge: 5 } },
  meat: { location: 'fridge', risk: 'high', shelfDays: { fridge: 2, thawed: 1 } },
  bakery: { location: 'cupboard', risk: 'perishable', shelfDays: { cupboard: 4, fridge: 7 } },
  frozen: { location: 'freezer', risk: 'high', shelfDays: { freezer: DEFAULT_FREEZER_DAYS } },
  leftovers: { location: 'fridge', risk: 'high', shelfDays: { fridge: 3, thawed: 1 } },
  canned: { location: 'cupboard', risk: 'stable', shelfDays: { cupboard: 365, openedFridge: 3 } },
  other: { location: 'fridge', risk: 'high', shelfDays: {} },
};
const UNDATED_STORAGE = { location: 'cupboard', risk: 'stable', shelfDays: {} };

/** Returns the { location, risk, shelfDays } of an item's catalog food, or else of its category. */
export function getStorageRules(item) {
  const food = resolveItemFood(item);
  if (item.category === 'leftovers' && food?.category !== 'leftovers') {
    return STORAGE_BY_CATEGORY.leftovers;
  }
  return food ?? STORAGE_BY_CATEGORY[item.category] ?? UNDATED_STORAGE;
}

export function requiresFridgeWhenOpened({ shelfDays }) {
  return shelfDays.openedFridge !== undefined && shelfDays.openedCupboard === undefined;
}

export function hasOpenedShelfLife({ shelfDays }) {
  return shelfDays.openedFridge !== undefined || shelfDays.openedCupboard !== undefined;
}

/**
 * Returns the days that a food keeps at location, or null if it has no shelf life anywhere.
 * A location without a catalog figure gets a cautious estimate, so that chicken in the cupboard is never undated.
 */
export function estimateShelfDays(storageRules, { location, isOpened = false }) {
  const listedDays = getShelfDays(storageRules, { location, isOpened });
  const usualDays = getShelfDays(storageRules, { location: storageRules.location, isOpened });
  if (listedDays !== null || Object.keys(storageRules.shelfDays).length === 0) {
    return listedDays;
  }
  if (location === 'freezer') {
    return Math.max(usualDays ?? 0, DEFAULT_FREEZER_DAYS);
  }
  if (storageRules.location === 'freezer') {
    return location === 'fridge' ? (storageRules.shelfDays.thawed ?? DEFAULT_THAWED_DAYS) : 0;
  }
  if (location === 'fridge') {
    return usualDays;
  }
  return Math.min(usualDays ?? 0, UNCHILLED_DAYS_BY_RISK[storageRules.risk]);
}

/** Returns the days that a food keeps at location after it leaves the freezer, or null for no limit. */
export function estimateThawedDays(storageRules, { location, isOpened }) {
  const shelfDays = estimateShelfDays(storageRules, { location, isOpened });
  if (storageRules.risk === 'stable') {
    return shelfDays;
  }
  return Math.min(shelfDays ?? Infinity, storageRules.shelfDays.thawed ?? DEFAULT_THAWED_DAYS);
}
