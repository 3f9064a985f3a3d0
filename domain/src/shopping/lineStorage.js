import { upperFirst } from 'es-toolkit';
import { getFoodById } from '../foods/catalog.js';
import { convertAmount } from '../units/convertAmount.js';
import { roundQuantity } from '../units/roundQuantity.js';
import { countPacks } from './itemAmounts.js';
import { getPluralName } from './listItem.js';
import { isManualNeed, isPlanNeed, listMealNeeds } from './needs.js';
import { toPantryQuantity } from './pantryQuantity.js';
import { planPurchaseStorage } from './purchaseStorage.js';

const FRESH_STORAGE = { frozenShare: 0, unavailableDate: null };

/**
 * Returns how a line that is bought on shoppingDate lasts until its planned meals. frozenShare is the part to freeze,
 * from 0 to 1, and unavailableDate the date of the first later meal that it does not last until, or null.
 */
export function planLineStorage({ item, amounts }, { shoppingDate, foodDefaults }) {
  const needs = [...listMealNeeds(item), ...item.needs.filter(isManualNeed)];
  const planNeeds = needs.filter(isPlanNeed);
  const packs = countPacks(item, amounts[0]);
  if (planNeeds.length === 0 || packs === null) {
    return FRESH_STORAGE;
  }
  const uses = needs
    .filter((need) => need.amount !== null || isPlanNeed(need))
    .map((need) => ({
      slot: { id: need.slotId, date: need.date ?? shoppingDate },
      amount: countUsedPacks(item, need),
    }));
  const purchase = { ingredient: item, pack: item.pack, packs, uses };
  const { freeze, unavailableSlotIds } = planPurchaseStorage(purchase, { shoppingDate, foodDefaults });
  // What exceeds the plan is not surplus when the user also listed the food by hand.
  const isFrozen = freeze !== null && (freeze.slotIds.length > 0 || !needs.some(isManualNeed));
  const unavailableDates = listDates(planNeeds.filter((need) => unavailableSlotIds.includes(need.slotId)));
  return {
    frozenShare: isFrozen ? roundQuantity(freeze.packs / packs) : 0,
    unavailableDate: unavailableDates.find((date) => date > shoppingDate) ?? null,
  };
}

/** Returns the pantry drafts of a line, with frozenShare of it in the freezer. Two phones derive the same ids. */
export function toPantryDrafts({ item, amounts }, frozenShare = 0) {
  const [quantity, ...otherQuantities] = amounts.map((amount) => toPantryQuantity(item, amount));
  const frozenQty = roundQuantity(quantity.qty * frozenShare);
  const batches = [
    { ...quantity, qty: roundQuantity(quantity.qty - frozenQty) },
    { ...quantity, qty: frozenQty, location: 'freezer' },
    ...otherQuantities,
  ];
  return batches
    .map((batch, index) => ({
      ...batch,
      id: `${item.batchId}:${index}`,
      name: upperFirst(getPluralName(item)),
      foodId: item.foodId,
      openedOn: null,
    }))
    .filter((draft) => draft.qty > 0);
}

/** A recipe's amount converts through the catalog's food where it can, as it does when the needs are summed. */
function countUsedPacks(item, need) {
  const food = isManualNeed(need) ? null : getFoodById(item.foodId);
  const amount = convertAmount(need.amount, need.unit, item.pack.unit, food);
  return amount === null ? countPacks(item, need) : amount / item.pack.size;
}

function listDates(needs) {
  return needs.map((need) => need.date).sort();
}
