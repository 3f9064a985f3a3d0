import { toCalendarDate } from '../dates/calendarDate.js';
import { convertAmount } from '../units/index.js';
import { moveBatch } from './batchTransitions.js';
import { createPantryItem, getPurchaseInstant } from './itemDefaults.js';
import { resolveItemFood } from './itemFood.js';
import { copyLowThreshold } from './lowStock.js';

/**
 * Returns item with the fields that the user changed. A field that changes omits keeps its value or follows the
 * others: a new unit converts the quantity, and a new location freezes or thaws. A typed date always wins.
 */
export function updatePantryItem(item, changes, context) {
  const name = changes.name?.trim() ?? item.name;
  const food = resolveItemFood(name === item.name ? item : { name, recipeId: item.recipeId });
  const unit = changes.unit ?? item.unit;
  const editedItem = {
    ...copyLowThreshold({ ...item, unit }, item),
    ...(changes.lowThreshold !== undefined && { lowThreshold: changes.lowThreshold }),
    name,
    foodId: food?.id ?? null,
    category: changes.category ?? (food && food.id !== item.foodId ? food.category : item.category),
    qty: changes.qty ?? convertAmount(item.qty, item.unit, unit, food) ?? item.qty,
    addedAt: changes.purchasedOn ? getPurchaseInstant(changes.purchasedOn, context.now) : item.addedAt,
  };
  const redatedItem = isEstimateOutdated(item, editedItem) ? recalculateExpiry(editedItem, context) : editedItem;
  const movedItem = moveBatch(redatedItem, changes.location ?? item.location, toCalendarDate(context.now));

  if (changes.expiresOn || changes.isUndated) {
    return { ...movedItem, expiresOn: changes.expiresOn ?? null, isExpiryEstimated: false };
  }
  return movedItem;
}

/** An estimate that counts from the purchase is outdated when the food or the purchase date changes. */
function isEstimateOutdated(item, editedItem) {
  const countsFromPurchase = (item.isExpiryEstimated || !item.expiresOn) && !item.openedOn && !item.thawedOn;
  const isPurchaseRedated = item.isExpiryEstimated && item.addedAt !== editedItem.addedAt;
  return countsFromPurchase && (item.foodId !== editedItem.foodId || isPurchaseRedated);
}

function recalculateExpiry(item, context) {
  const draft = { ...item, expiresOn: null, purchasedOn: toCalendarDate(item.addedAt) };
  const { expiresOn, isExpiryEstimated } = createPantryItem(draft, context);
  return { ...item, expiresOn, isExpiryEstimated };
}
