import { buildListItems } from '../shopping/buildShoppingList.js';
import { allocatePlan, listStockUses } from './allocateStock.js';
import { allocatePantryLeftovers } from './pantryLeftovers.js';
import { createPlanContext } from './planContext.js';
import { learnPreferences } from './preferences.js';
import { listFoodNames, listSlotReasons } from './slotReasons.js';
import { getCookedServings, getEatenServings, listLeftoverSlots } from './slots.js';
import { requiresThawing } from './thawNeeds.js';

/** Returns a Map from the id of each slot of input.plan to its explanation. */
export function explainPlan(input) {
  const context = createPlanContext(input);
  const allocations = allocatePlan(context);
  const facts = {
    allocations,
    leftoverAllocations: allocatePantryLeftovers(context),
    listItems: buildListItems(allocations, context),
    preferences: learnPreferences(context.plans),
  };
  return new Map(context.slots.map((slot) => [slot.id, createExplanation(slot, facts, context)]));
}

/** Returns why the slot of slotId has its meal and what that meal requires, or null for an empty slot. */
export function explainSlot({ slotId, ...input }) {
  return explainPlan(input).get(slotId) ?? null;
}

function createExplanation(slot, facts, context) {
  const cookedServings = getCookedServings(slot, context.leftoverSlots, context.getRecipe(slot.recipeId));
  const leftoverAllocation = facts.leftoverAllocations.find((allocation) => allocation.slot.id === slot.id);
  const stockUses =
    leftoverAllocation?.stockUses ?? listStockUses(facts.allocations.filter((allocation) => allocation.slot === slot));
  const listItems = facts.listItems.filter((item) => item.slotIds.includes(slot.id));

  return {
    reasons: listSlotReasons(slot, facts, context),
    cookedServings,
    surplusServings: Math.max(0, cookedServings - getEatenServings(slot, context.leftoverSlots)),
    missingServings: leftoverAllocation?.missingServings ?? 0,
    leftoverSlotIds: listLeftoverSlots(slot, context.leftoverSlots).map(({ id }) => id),
    missingNames: listFoodNames(listItems),
    freezeNames: listFoodNames(listItems.filter((item) => item.freeze?.slotIds.includes(slot.id))),
    unavailableNames: listFoodNames(listItems.filter((item) => item.unavailableSlotIds.includes(slot.id))),
    thawNames: listFoodNames(stockUses.map((use) => use.item).filter(requiresThawing)),
  };
}
