import { sumBy, uniq } from 'es-toolkit';
import { resolveFood } from '../foods/resolveFood.js';
import { resolveItemFood } from '../pantry/itemFood.js';
import { calculatePackCount, getPack } from '../shopping/packs.js';
import { convertAmount } from '../units/convertAmount.js';
import { listRescuedItems } from './summarizePlan.js';

const QUICK_MINUTES = 20;

/** Sharing a pack is a reason only for a food that keeps at most this long once it is open. */
const SHORT_LIVED_DAYS = 14;

/**
 * Returns the reasons for the meal of slot, most important first. allocations must cover the whole week for the
 * foods of its recipe.
 */
export function listSlotReasons(slot, { allocations, preferences }, context) {
  const recipe = context.getRecipe(slot.recipeId);
  if (slot.kind === 'leftovers') {
    return [slot.sourceSlotId ? { type: 'leftovers', sourceSlotId: slot.sourceSlotId } : { type: 'pantryLeftovers' }];
  }
  if (!recipe) {
    return [];
  }
  const slotAllocations = allocations.filter((allocation) => allocation.slot === slot);
  const rotation = context.rotations.find(({ id }) => id === slot.rotationId);
  const reasons = [
    rotation && { type: 'rotation', every: rotation.every },
    getRescueReason(slotAllocations, context),
    preferences.get(recipe.id)?.feedback === 'like' && { type: 'liked' },
    getSharedPackReason(slotAllocations, allocations, context),
    getPantryReason(slotAllocations),
    recipe.minutes > 0 && recipe.minutes <= QUICK_MINUTES && { type: 'quick', minutes: recipe.minutes },
  ].filter(Boolean);
  return reasons.length > 0 ? reasons : listVarietyReasons(slot, recipe, context);
}

export function listFoodNames(records) {
  return uniq(records.map((record) => resolveItemFood(record)?.name ?? record.name));
}

function getRescueReason(slotAllocations, context) {
  const items = listRescuedItems(slotAllocations, context);
  return items.length > 0 ? { type: 'rescues', names: listFoodNames(items), items } : null;
}

function getPantryReason(slotAllocations) {
  const count = slotAllocations.filter((allocation) => !allocation.isMissing).length;
  return count > 0 ? { type: 'usesPantry', count, total: slotAllocations.length } : null;
}

function getSharedPackReason(slotAllocations, allocations, context) {
  const shortages = allocations.filter((allocation) => allocation.isMissing);
  const otherShortages = slotAllocations
    .filter((allocation) => allocation.isMissing && isShortLived(resolveFood(allocation.ingredient)))
    .map(({ ingredient }) => shortages.filter((shortage) => shortage.ingredient.foodKey === ingredient.foodKey))
    .filter((foodShortages) => isPackShared(foodShortages, context))
    .flat()
    .filter((shortage) => !slotAllocations.includes(shortage));
  const names = listFoodNames(otherShortages.map((shortage) => shortage.ingredient));
  const slotIds = uniq(otherShortages.map((shortage) => shortage.slot.id));
  return names.length > 0 ? { type: 'sharesPack', names, slotIds } : null;
}

function isShortLived(food) {
  return food !== null && (food.shelfDays.openedFridge ?? food.shelfDays[food.location]) <= SHORT_LIVED_DAYS;
}

/** Returns true if the shortages of one food take fewer packs together than separately. */
function isPackShared(shortages, { packSizes }) {
  const food = resolveFood(shortages[0].ingredient);
  const pack = getPack(food, packSizes);
  const getAmount = ({ missingAmount, unit }) => convertAmount(missingAmount, unit, pack.unit, food) ?? 0;
  const countPacks = (requiredAmount) => calculatePackCount({ requiredAmount, packSize: pack.size });
  return countPacks(sumBy(shortages, getAmount)) < sumBy(shortages, (shortage) => countPacks(getAmount(shortage)));
}

function listVarietyReasons(slot, { cuisine }, { slots, getRecipe }) {
  const hasSameCuisine = (other) => other.recipeId !== slot.recipeId && getRecipe(other.recipeId)?.cuisine === cuisine;
  return cuisine && !slots.some(hasSameCuisine) ? [{ type: 'variety', cuisine }] : [];
}
