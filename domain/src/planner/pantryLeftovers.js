import { sumBy, uniq } from 'es-toolkit';
import { compareByExpiry, isUsableOn } from '../pantry/expiry.js';
import { hasKnownConflict } from './recipeExclusion.js';
import { compareSlots, getSlotId, isPendingSlot } from './slots.js';

/** Returns the batches of servings of a recipe that are usable on date, earliest expiry first. */
export function listLeftoverBatches({ recipeId, date }, pantryItems) {
  return pantryItems
    .filter((item) => item.recipeId === recipeId && item.unit === 'item' && isUsableOn(item, date))
    .sort(compareByExpiry);
}

/**
 * Allocates the leftovers in the pantry to the pending slots that are served from them, earliest slot first.
 * Returns { slot, stockUses, missingServings } for each such slot, where a stock use is { item, qty }.
 */
export function allocatePantryLeftovers({ plans, pantryItems, today }) {
  const allocations = [];
  for (const slot of listPantryServedSlots(plans, today)) {
    const allocation = { slot, stockUses: [], missingServings: slot.servings };
    for (const item of listLeftoverBatches(slot, pantryItems)) {
      const qty = Math.min(allocation.missingServings, countUnallocatedServings(item, allocations));
      if (qty > 0) {
        allocation.stockUses.push({ item, qty });
        allocation.missingServings -= qty;
      }
    }
    allocations.push(allocation);
  }
  return allocations;
}

/** Returns { recipe, servings } for the leftovers in the pantry that last until cell and that no other slot takes. */
export function listAvailableLeftovers({ date, meal }, context) {
  const { pantryItems, profile, getRecipe } = context;
  const otherAllocations = allocatePantryLeftovers(context).filter(({ slot }) => slot.id !== getSlotId(date, meal));

  function countServings(recipe) {
    const batches = listLeftoverBatches({ recipeId: recipe.id, date }, pantryItems);
    return Math.floor(sumBy(batches, (item) => countUnallocatedServings(item, otherAllocations)));
  }

  return uniq(pantryItems.map((item) => item.recipeId))
    .map(getRecipe)
    .filter((recipe) => recipe !== null && !hasKnownConflict(recipe, profile))
    .map((recipe) => ({ recipe, servings: countServings(recipe) }))
    .filter(({ servings }) => servings > 0);
}

/** A leftovers slot is served from the pantry if it has no source, or once its source is cooked. */
function listPantryServedSlots(plans, today) {
  const slots = plans.flatMap((plan) => plan.slots);
  const isCooked = (slotId) => slots.some((slot) => slot.id === slotId && slot.status === 'cooked');
  return slots
    .filter((slot) => slot.kind === 'leftovers' && isPendingSlot(slot, today))
    .filter((slot) => slot.sourceSlotId === null || isCooked(slot.sourceSlotId))
    .sort(compareSlots);
}

function countUnallocatedServings(item, allocations) {
  const itemUses = allocations.flatMap(({ stockUses }) => stockUses).filter((use) => use.item === item);
  return item.qty - sumBy(itemUses, (use) => use.qty);
}
