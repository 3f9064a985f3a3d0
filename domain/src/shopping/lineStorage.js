import { isEqual, pick, upperFirst } from 'es-toolkit';
import { getFoodById } from '../foods/catalog.js';
import { convertAmount } from '../units/convertAmount.js';
import { roundQuantity } from '../units/roundQuantity.js';
import { countPacks } from './itemAmounts.js';
import { getPluralName } from './listItem.js';
import { isManualNeed, isPlanNeed, listMealNeeds } from './needs.js';
import { planPurchaseStorage } from './purchaseStorage.js';

const PACK_SIZE_FIELDS = ['name', 'size', 'unit'];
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
  const lastDate = listDates(planNeeds).at(-1);
  const uses = needs
    .filter((need) => need.amount !== null || isPlanNeed(need))
    .map((need) => ({
      slot: { id: need.slotId, date: need.date ?? shoppingDate },
      amount: countUsedPacks(item, need),
    }));
  const context = { shoppingDate, weekEnd: lastDate, foodDefaults };
  const purchase = { ingredient: item, pack: item.pack, packs, uses };
  const { freeze, unavailableSlotIds } = planPurchaseStorage(purchase, context);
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

/** The pantry sizes a pack by the catalog, so a corrected pack is stored by its contents. So are eggs. */
function toPantryQuantity({ foodId, pack }, { amount, unit }) {
  const food = getFoodById(foodId);
  if (unit !== pack?.name) {
    return { qty: amount, unit };
  }
  // A piece is stored under the food's own name for it: a head of garlic.
  if (unit === 'item' && food && convertAmount(1, unit, food.unit, food) === 1) {
    return { qty: amount, unit: food.unit };
  }
  const isCatalogPack = food?.unit === unit && isEqual(pick(food.pack, PACK_SIZE_FIELDS), pick(pack, PACK_SIZE_FIELDS));
  const hasUnknownContents = !food && pack.unit === 'item' && pack.size === 1;
  return isCatalogPack || hasUnknownContents
    ? { qty: amount, unit }
    : { qty: roundQuantity(amount * pack.size), unit: pack.unit };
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
