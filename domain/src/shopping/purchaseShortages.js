import { sortBy, uniqBy, without } from 'es-toolkit';
import { groupToMap } from '../collections/groupToMap.js';
import { PACK_SIZE_TOLERANCE } from '../foods/constants.js';
import { resolveFood } from '../foods/resolveFood.js';
import { getFoodGroup, listDemands } from '../planner/demands.js';
import { listReservations } from '../planner/reservations.js';
import { convertAmount } from '../units/convertAmount.js';
import { roundQuantity } from '../units/roundQuantity.js';
import { getPack } from './packs.js';
import { allocateAfterPurchase, getRequiredAmount } from './projectPurchase.js';
import { mergeShortages } from './shortageItems.js';

/** Bounds the work for one food group, whose corrected pack can be as small as a gram. */
const MAX_CORRECTION_COUNT = 50;

/**
 * Returns { slot, ingredient, missingAmount, unit } for each amount to buy. allocations are those of the pantry before
 * the purchase, but meals consume the pantry after it, where a new batch can precede an old one. So the purchase is
 * allocated too, and grows until every meal is covered or has a warning.
 */
export function listPurchaseShortages(allocations, context) {
  const reservations = listReservations([...context.earlierSlots, ...context.slots], context.getRecipe);
  const earlierDemandsByGroup = groupToMap(listDemands(context.earlierSlots, context), getFoodGroup);
  const indexedAllocations = allocations.map((allocation, demandIndex) => ({ ...allocation, demandIndex }));

  const allShortages = [...groupToMap(indexedAllocations, getFoodGroup)].flatMap(([foodGroup, demands]) => {
    const shortages = demands.filter(({ isMissing }) => isMissing);
    if (!hasCompetingBatches(demands, shortages)) {
      return shortages;
    }
    const earlierDemands = earlierDemandsByGroup.get(foodGroup) ?? [];
    return correctShortages(shortages, demands, { ...context, reservations, earlierDemands });
  });
  return sortBy(allShortages, ['demandIndex']);
}

/** A purchase that is the only source of its food group has no consumption order to change. */
function hasCompetingBatches(allocations, shortages) {
  const purchaseCount = listIngredients(shortages).length;
  return purchaseCount > 1 || (purchaseCount === 1 && allocations.some(({ stockUses }) => stockUses.length > 0));
}

function correctShortages(shortages, demands, context, correctionCount = 0) {
  const correction = correctionCount < MAX_CORRECTION_COUNT && findCorrection(shortages, demands, context);
  if (!correction) {
    return shortages;
  }
  const otherShortages = without(shortages, findShortage(shortages, correction, correction.ingredient));
  const correctedShortages = sortBy([...otherShortages, correction], ['demandIndex']);
  return correctShortages(correctedShortages, demands, context, correctionCount + 1);
}

/** Returns the last shortage to raise up to a meal that is short without a warning, or undefined. */
function findCorrection(shortages, demands, context) {
  const listItems = mergeShortages(shortages, context);
  const allocations = allocateAfterPurchase(demands, listItems, context);
  const failureIndex = allocations.findLastIndex((other) => other.isMissing && !hasWarning(other, listItems));
  const listing = { shortages, packSizes: context.packSizes };
  return allocations
    .slice(0, failureIndex + 1)
    .flatMap((allocation) => listIngredients(demands).map((other) => raiseShortage(allocation, other, listing)))
    .findLast(Boolean);
}

/**
 * Returns a larger shortage if allocation requires more of ingredient than shortages list for it, or else null.
 * It is larger by at most one pack, so that the purchase stops growing at the first pack count that suffices.
 */
function raiseShortage(allocation, ingredient, { shortages, packSizes }) {
  const { amount, unit } = allocation;
  const { foodKey } = ingredient;
  const shortage = findShortage(shortages, allocation, ingredient);
  const listedAmount = shortage?.missingAmount ?? 0;
  const requiredAmount = getRequiredAmount(allocation, foodKey);
  const isUnlisted = !shortage && allocation.isMissing && allocation.ingredient.foodKey === foodKey;
  if (!isUnlisted && requiredAmount - listedAmount <= amount * PACK_SIZE_TOLERANCE) {
    return null;
  }
  const food = resolveFood(ingredient);
  const pack = getPack(food ?? { id: foodKey }, packSizes);
  const packAmount = convertAmount(pack?.size, pack?.unit, unit, food) ?? Infinity;
  const missingAmount = amount && roundQuantity(Math.min(requiredAmount, listedAmount + packAmount));
  return { ...allocation, ingredient, missingAmount };
}

function listIngredients(demands) {
  return uniqBy(demands, ({ ingredient }) => ingredient.foodKey).map(({ ingredient }) => ingredient);
}

function findShortage(shortages, { demandIndex }, { foodKey }) {
  return shortages.find((shortage) => shortage.demandIndex === demandIndex && shortage.ingredient.foodKey === foodKey);
}

function hasWarning({ slot, ingredient }, listItems) {
  return listItems.some((item) => item.foodKey === ingredient.foodKey && item.unavailableSlotIds.includes(slot.id));
}
