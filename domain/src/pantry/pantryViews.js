import { countBy, groupBy, minBy, partition, uniqBy } from 'es-toolkit';
import { addDays, toDayNumber } from '../dates/calendarDate.js';
import { CATEGORIES, normalizeFoodName, tokenizeFoodText } from '../foods/index.js';
import { compareForDisplay, EXPIRING_DAYS, getDaysLeft, getExpiryStatus, isExpired } from './expiry.js';
import { getItemKey, groupBatchesByKey, listBatches, resolveItemFood } from './itemFood.js';
import { findLowStockBatches } from './lowStock.js';

/** With more expired items than this, the expiring strip shows one tile for all of them. */
const MAX_EXPIRED_TILES = 2;

/** Expired items come last, so that they cannot hide what can still be cooked. */
const EXPIRING_STATUSES = ['today', 'soon', 'expired'];
const EMPTY_STATUS_COUNTS = { expired: 0, today: 0, soon: 0, fresh: 0, undated: 0 };

/** Returns the batches that hold stock, and one empty batch for each food that is out. */
function listVisibleItems(pantryItems) {
  return [...groupBatchesByKey(pantryItems).values()].flatMap((batches) => {
    const stockedBatches = batches.filter((batch) => batch.qty > 0);
    return stockedBatches.length > 0 ? stockedBatches : batches.slice(0, 1);
  });
}

/** Returns item, or the next batch of its food once item is used up. */
export function findCurrentBatch(pantryItems, item) {
  const [nextBatch = item] = listBatches(pantryItems, item)
    .filter((batch) => batch.qty > 0)
    .sort(compareForDisplay);
  return item.qty > 0 ? item : nextBatch;
}

/** Returns the items in stock with at most EXPIRING_DAYS left, expired ones included, earliest first. */
function listExpiringItems(pantryItems, today) {
  const firstFreshDate = addDays(today, EXPIRING_DAYS + 1);
  return listExpiredItems(pantryItems, firstFreshDate);
}

export function listExpiredItems(pantryItems, date) {
  return pantryItems.filter((item) => item.qty > 0 && isExpired(item, date)).sort(compareForDisplay);
}

/** Returns the dated item in stock that expires first, or null. */
export function findNextExpiringItem(pantryItems) {
  const datedItems = pantryItems.filter((item) => item.qty > 0 && item.expiresOn);
  return minBy(datedItems, (item) => toDayNumber(item.expiresOn)) ?? null;
}

/**
 * Returns the expiring strip: its tiles' items, the number of expired items collapsed into one tile, and the number of
 * all batches. The batches of a food that have the same date share a tile.
 */
export function buildExpiringStrip(pantryItems, today) {
  const items = listExpiringItems(pantryItems, today);
  const [expiredItems, unexpiredItems] = partition(items, (item) => isExpired(item, today));
  const isCollapsed = expiredItems.length > MAX_EXPIRED_TILES;
  return {
    items: uniqBy(isCollapsed ? unexpiredItems : items, (item) => `${item.expiresOn} ${item.name}`),
    collapsedCount: isCollapsed ? expiredItems.length : 0,
    batchCount: items.length,
  };
}

/**
 * Returns the pantry list: sections ([{ key, items }], sorted by expiry with Out items last), the keys of the low
 * foods, and counts by expiry status and 'all'. view is 'all', 'low' or 'soon'. A section's key is a category, or an
 * expiry status in the 'soon' view. The counts follow location, but not view.
 */
export function buildPantryList({ pantryItems, today, location = 'all', view = 'all' }) {
  const lowItemKeys = new Set(findLowStockBatches(pantryItems, today).keys());
  const items = listVisibleItems(pantryItems).filter((item) => location === 'all' || item.location === location);
  const stockedItems = items.filter((item) => item.qty > 0);
  const getStatus = (item) => getExpiryStatus(getDaysLeft(item.expiresOn, today));
  const isInView = (item) => view === 'all' || item.qty === 0 || lowItemKeys.has(getItemKey(item));

  return {
    sections:
      view === 'soon'
        ? groupIntoSections(stockedItems, EXPIRING_STATUSES, getStatus)
        : groupIntoSections(items.filter(isInView), CATEGORIES, (item) => item.category),
    lowItemKeys,
    counts: { ...EMPTY_STATUS_COUNTS, ...countBy(stockedItems, getStatus), all: items.length },
  };
}

function groupIntoSections(items, keys, getKey) {
  const itemsByKey = groupBy(items, getKey);
  return keys.filter((key) => itemsByKey[key]).map((key) => ({ key, items: sortSection(itemsByKey[key]) }));
}

function sortSection(items) {
  return partition(items, (item) => item.qty > 0).flatMap((group) => group.sort(compareForDisplay));
}

/** Each word of query must occur in the item's name, its catalog name or its general food: "cheese" finds cheddar. */
export function searchSections(sections, query) {
  const words = tokenizeFoodText(query);
  const matchesQuery = (item) => words.every((word) => getSearchText(item).includes(word));
  return sections
    .map(({ key, items }) => ({ key, items: items.filter(matchesQuery) }))
    .filter(({ items }) => items.length > 0);
}

const searchTextByItem = new WeakMap();

function getSearchText(item) {
  if (!searchTextByItem.has(item)) {
    const food = resolveItemFood(item);
    const names = [item.name, food?.name, food?.parentId].filter(Boolean).join(' ');
    // Normalization makes words singular, so the name as typed is needed to match a prefix such as "berri".
    searchTextByItem.set(item, `${normalizeFoodName(names)} ${item.name.toLowerCase()}`);
  }
  return searchTextByItem.get(item);
}
