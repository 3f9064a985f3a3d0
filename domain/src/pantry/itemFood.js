import { groupToMap } from '../collections/groupToMap.js';
import { CATEGORY_PICTURES, getFoodKey, getFoodPicture, resolveFood } from '../foods/index.js';

/** Returns the catalog food of a pantry item or draft, or null. Leftovers have none, whatever their title contains. */
export function resolveItemFood(item) {
  return item.recipeId ? null : resolveFood(item);
}

/** Returns the key that all batches of one food share. A name of only punctuation is its own key. */
export function getItemKey(item) {
  return item.recipeId ? `leftovers:${item.recipeId}` : getFoodKey(item) || item.name;
}

export function getItemPicture(item) {
  return item.recipeId ? CATEGORY_PICTURES.leftovers : getFoodPicture(item);
}

/** Returns the items that are batches of the same food as item, including item itself if it is among them. */
export function listBatches(pantryItems, item) {
  const itemKey = getItemKey(item);
  return pantryItems.filter((candidate) => getItemKey(candidate) === itemKey);
}

/** Returns a Map from each item key to its batches. */
export function groupBatchesByKey(pantryItems) {
  return groupToMap(pantryItems, (item) => getItemKey(item));
}
