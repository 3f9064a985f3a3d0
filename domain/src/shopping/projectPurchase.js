import { sumBy } from 'es-toolkit';
import { resolveFood } from '../foods/resolveFood.js';
import { getItemKey } from '../pantry/itemFood.js';
import { createStockIndex } from '../pantry/stockIndex.js';
import { createAllocator } from '../planner/allocateStock.js';
import { convertAmount } from '../units/convertAmount.js';
import { listPurchasedBatches } from './purchaseStorage.js';

/** Returns the allocation of each of demands once listItems are in the pantry, with purchaseUses, its uses of them. */
export function allocateAfterPurchase(demands, listItems, context) {
  const { stockIndex, shoppingDate, weekStart, profile, reservations, earlierDemands } = context;
  const purchases = listItems.filter((item) => item.pack).flatMap((item) => listPurchasedBatches(item, context));
  const purchaseIndex = createStockIndex({ pantryItems: purchases, today: shoppingDate, profile });
  const findItems = (ingredient, date) => [
    ...stockIndex.findBatches(ingredient),
    ...(date >= shoppingDate && date >= weekStart ? purchaseIndex.findBatches(ingredient) : []),
  ];
  const { allocateDemand } = createAllocator(findItems, reservations);
  earlierDemands.forEach(allocateDemand);

  return demands.map(allocateDemand).map((allocation) => ({
    ...allocation,
    purchaseUses: allocation.stockUses.filter(({ item }) => purchases.includes(item)),
  }));
}

/** Returns the amount of foodKey, in allocation.unit, that allocation takes from the purchase or still lacks. */
export function getRequiredAmount({ ingredient, unit, missingAmount, purchaseUses }, foodKey) {
  const purchasedAmount = sumBy(
    purchaseUses.filter(({ item }) => getItemKey(item) === foodKey),
    ({ item, qty }) => convertAmount(qty, item.unit, unit, resolveFood(item)) ?? 0,
  );
  return purchasedAmount + (ingredient.foodKey === foodKey ? (missingAmount ?? 0) : 0);
}
