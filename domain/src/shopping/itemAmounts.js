import { omit, partition } from 'es-toolkit';
import { getFoodById } from '../foods/catalog.js';
import { sumPrices } from '../money/cents.js';
import { convertAmount } from '../units/convertAmount.js';
import { getUnitKind } from '../units/units.js';
import { mergeAmounts } from './mergeAmounts.js';
import { isManualNeed, sumMealNeeds } from './needs.js';
import { roundUpToPacks } from './packs.js';
import { subtractAmounts } from './subtractAmounts.js';

/** Returns the food through which the amounts of a list item convert: the catalog's, with the item's own pack. */
export function getPackedFood({ foodId, pack }) {
  const food = getFoodById(foodId);
  return pack ? { ...food, pack, unitGrams: omit(food?.unitGrams ?? {}, [pack.name]) } : food;
}

export function getPackUnit(item) {
  return item.pack?.name ?? 'item';
}

/** Returns true for a unit that is bought only in whole numbers. */
export function isDiscreteUnit(unit) {
  return !['mass', 'volume'].includes(getUnitKind(unit));
}

/** Returns quantities of item as few totals that can be bought. */
export function sumAmounts(item, quantities) {
  return mergeAmounts(quantities, { food: getPackedFood(item) }).map(roundUpDiscreteAmount);
}

/**
 * Returns the quantities that cover the needs of item after its cart is subtracted. What recipes need is rounded
 * up to whole packs. A food with only manual needs keeps the unit that the user typed.
 */
export function calculateAmounts(item) {
  const food = getPackedFood(item);
  const buysPacks = item.pack !== null && !item.needs.every(isManualNeed);
  const quantities = [...sumMealNeeds(item), ...item.needs.filter(isManualNeed)];
  const totals = mergeAmounts(quantities, { food, preferredUnit: buysPacks ? item.pack.unit : null });
  if (totals.length === 0) {
    const isCovered = item.needs.length === 0 || item.cartAmounts.length > 0;
    return isCovered ? [] : [{ amount: 1, unit: getPackUnit(item) }];
  }
  const shortages = subtractAmounts(totals, item.cartAmounts, food);
  return buysPacks ? convertToPacks(item, shortages) : shortages.map(roundUpDiscreteAmount);
}

/** Returns quantity as a number of packs of item, possibly fractional, or null where it does not convert. */
export function countPacks(item, { amount, unit }) {
  const packAmount = item.pack && convertAmount(amount, unit, item.pack.unit, getPackedFood(item));
  return packAmount === null ? null : packAmount / item.pack.size;
}

/** Returns the price of quantities of item, or null if none of them has a price. */
export function estimatePrice(item, quantities) {
  const packCounts = quantities.map((quantity) => countPacks(item, quantity)).filter((count) => count !== null);
  if (packCounts.length === 0 || item.pack.price === null) {
    return null;
  }
  return sumPrices(packCounts.map((packCount) => packCount * item.pack.price));
}

/** Another kind of pack is bought in addition. Any other amount that does not convert is covered by one pack. */
function convertToPacks(item, shortages) {
  const { pack, needs, cartAmounts } = item;
  const [otherPacks, [shortage]] = partition(shortages, ({ unit }) => getUnitKind(unit) === 'pack');
  const isCovered = !shortage || (shortage.unit !== pack.unit && cartAmounts.length > 0);
  if (isCovered) {
    return otherPacks.map(roundUpDiscreteAmount);
  }
  const packs = roundUpToPacks(shortage, { pack, needs, food: getFoodById(item.foodId) });
  return [{ amount: packs, unit: pack.name }, ...otherPacks.map(roundUpDiscreteAmount)];
}

function roundUpDiscreteAmount({ amount, unit }) {
  return { amount: isDiscreteUnit(unit) ? Math.ceil(amount) : amount, unit };
}
