import { uniq } from 'es-toolkit';
import { groupToMap } from '../collections/groupToMap.js';
import { resolveFood } from '../foods/resolveFood.js';
import { fromCents, toCents } from '../money/cents.js';
import { convertAmount } from '../units/convertAmount.js';
import { mergeAmounts } from './mergeAmounts.js';
import { getPack, roundUpToPacks } from './packs.js';
import { listSlotIds, planPurchaseStorage } from './purchaseStorage.js';

/** Returns one list item for each food of shortages, which are allocations with a missing amount. */
export function mergeShortages(shortages, context) {
  const shortagesByFoodKey = groupToMap(shortages, ({ ingredient }) => ingredient.foodKey);
  return [...shortagesByFoodKey.values()].map((foodShortages) => buildListItem(foodShortages, context));
}

function buildListItem(shortages, context) {
  const { ingredient } = shortages[0];
  const food = resolveFood(ingredient);
  const pack = getPack(food ?? { id: ingredient.foodKey }, context.packSizes);
  const quantities = shortages.map(({ missingAmount, unit }) => ({ amount: missingAmount, unit }));
  const [total, ...extraAmounts] = mergeAmounts(quantities, { food, preferredUnit: pack?.unit });
  const need = { qty: total?.amount ?? null, unit: total?.unit ?? null };

  return {
    foodKey: ingredient.foodKey,
    foodId: food?.id ?? null,
    name: food?.name ?? ingredient.name,
    aisle: food?.aisle ?? 'other',
    ...need,
    extraAmounts,
    pack,
    packs: null,
    estPrice: null,
    freeze: null,
    unavailableSlotIds: [],
    checked: false,
    sourceRecipeIds: uniq(shortages.map(({ slot }) => slot.recipeId)),
    slotIds: listSlotIds(shortages),
    ...(pack && planPurchase({ need, quantities, pack, food, shortages }, context)),
  };
}

function planPurchase({ need, quantities, pack, food, shortages }, context) {
  const packs = roundUpToPacks({ amount: need.qty, unit: need.unit }, { pack, needs: quantities, food });
  const uses = shortages.map(({ slot, missingAmount, unit }) => {
    const amount = convertAmount(missingAmount, unit, pack.unit, food);
    return { slot, amount: amount === null ? null : amount / pack.size };
  });
  return {
    // A need within the tolerance of the pack size is reported as that size.
    qty: need.unit === pack.unit ? Math.min(need.qty, packs * pack.size) : need.qty,
    packs,
    estPrice: pack.price === null ? null : fromCents(packs * toCents(pack.price)),
    ...planPurchaseStorage({ ingredient: shortages[0].ingredient, pack, packs, uses }, context),
  };
}
