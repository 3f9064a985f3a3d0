import { groupToMap } from '../collections/groupToMap.js';
import { getDaysBetween } from '../dates/calendarDate.js';
import { fitsMeal } from '../recipes/filterRecipes.js';
import { createAllocator } from './allocateStock.js';
import { getFoodGroup, listDemands, listSlotDemands } from './demands.js';
import { createRecipeHistory } from './generator/recipeHistory.js';
import { createWeekModel, rankCandidates } from './generator/weekModel.js';
import { createPlanContext, replaceContextSlots } from './planContext.js';
import { learnPreferences } from './preferences.js';
import { listFoodNames, listSlotReasons } from './slotReasons.js';
import { compareSlots, createSlot, getSlotId } from './slots.js';

const DEFAULT_LIMIT = 8;

/**
 * Returns { recipe, reasons, missingNames } for the best other recipes for the slot at date and meal, which may be
 * empty, given the rest of input.plan.
 */
export function rankSwapAlternatives({ date, meal, limit = DEFAULT_LIMIT, ...input }) {
  const currentContext = createPlanContext(input);
  const currentSlot = currentContext.slots.find(({ id }) => id === getSlotId(date, meal));
  const servings = currentSlot?.servings || currentContext.profile.householdSize;
  const openSlot = createSlot({ date, meal, servings, day: getDaysBetween(currentContext.weekStart, date) });
  const otherSlots = currentContext.slots.filter((slot) => slot !== currentSlot);
  const context = replaceContextSlots(currentContext, [...otherSlots, openSlot]);

  const week = createWeekModel(context, { history: createRecipeHistory(context) });
  const cell = week.cells.find(({ slot }) => slot === openSlot);
  const candidates = week.candidates.filter(
    ({ recipe }) => fitsMeal(recipe, meal) && recipe.id !== currentSlot?.recipeId,
  );
  const facts = {
    demandsByFoodGroup: groupToMap(listDemands([...context.earlierSlots, ...otherSlots], context), getFoodGroup),
    preferences: learnPreferences(context.plans),
  };
  return rankCandidates(candidates, cell, week)
    .slice(0, limit)
    .map(({ recipe }) => explainAlternative({ ...openSlot, recipeId: recipe.id }, facts, context));
}

/** Allocates only the foods of the alternative, since no other demand competes for their stock. */
function explainAlternative(slot, { demandsByFoodGroup, preferences }, context) {
  const { allocateDemand } = createAllocator(context.stockIndex.findBatches);
  const allocations = [...groupToMap(listSlotDemands(slot, context), getFoodGroup)]
    .flatMap(([foodGroup, demands]) => [...(demandsByFoodGroup.get(foodGroup) ?? []), ...demands].sort(compareDemands))
    .map(allocateDemand);
  const shortages = allocations.filter((allocation) => allocation.slot === slot && allocation.isMissing);

  return {
    recipe: context.getRecipe(slot.recipeId),
    reasons: listSlotReasons(slot, { allocations, preferences }, context),
    missingNames: listFoodNames(shortages.map((shortage) => shortage.ingredient)),
  };
}

function compareDemands(first, second) {
  return compareSlots(first.slot, second.slot);
}
