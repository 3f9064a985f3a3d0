import { addDays } from '../dates/calendarDate.js';
import { isUsableOn } from '../pantry/expiry.js';
import { getItemKey, listBatches } from '../pantry/itemFood.js';
import { getCookedServings, isPendingSlot } from '../planner/slots.js';
import { createMatchContext, isRescuable, matchRecipe } from '../recipes/matchRecipe.js';
import { isRecipeAllowed } from '../recipes/recipeConflicts.js';
import { countMainShortages, listMainIngredients } from './mainIngredients.js';
import { listUnreservedItems } from './unreservedStock.js';

const SKIP_EXCLUSION_DAYS = 7;
const RECENT_COOK_DAYS = 3;
const NO_FEEDBACK = { cooked: 0, skipped: 0, lastCookedOn: null, lastSkippedOn: null };

/**
 * How the pantry covers the main ingredients of a recipe: complete (all of them), reserved (all, but a planned meal
 * needs some), partial (all but one) or low.
 */
export const STOCK_LEVELS = { complete: 3, reserved: 2, partial: 1, low: 0 };

/**
 * Returns the facts that suggestions rank by, for each of the analyzed candidateRecipes that input.profile allows.
 * input is the planner's input; today, recipes, pantryItems and profile are required.
 */
export function listCandidates(candidateRecipes, input) {
  const context = createCandidateContext(input);
  return candidateRecipes
    .filter((recipe) => isRecipeAllowed(recipe, input.profile))
    .map((recipe) => createCandidate(recipe, context));
}

function createCandidateContext(input) {
  const { today, pantryItems, plan = { slots: [] }, recentPlans = [], recipeFeedback = [] } = input;
  const pendingSlots = [plan, ...recentPlans].flatMap(({ slots }) =>
    slots.filter((slot) => isPendingSlot(slot, today)),
  );
  const itemsExpiringToday = pantryItems.filter((item) => item.expiresOn === today && isUsableOn(item, today));
  const unreservedItems = listUnreservedItems(pendingSlots, input);
  return {
    matchContext: createMatchContext(input),
    unreservedContext: createMatchContext({ ...input, pantryItems: unreservedItems }),
    unreservedExpiringKeys: new Set(unreservedItems.filter((item) => isRescuable(item, today)).map(getItemKey)),
    // A match names only the earliest batch of a food, which can be older than the one that expires today.
    batchesOfFoodsExpiringToday: new Set(itemsExpiringToday.flatMap((item) => listBatches(pantryItems, item))),
    pendingSlots,
    todaySlots: pendingSlots.filter((slot) => slot.date === today && slot.kind === 'recipe'),
    feedbackById: new Map(recipeFeedback.map((feedback) => [feedback.id, feedback])),
    skipCutoffDate: addDays(today, -SKIP_EXCLUSION_DAYS),
    cookCutoffDate: addDays(today, -RECENT_COOK_DAYS),
    householdSize: input.profile.householdSize,
  };
}

function createCandidate(recipe, context) {
  const todaySlot = context.todaySlots.find((slot) => slot.recipeId === recipe.id) ?? null;
  const servings = getSuggestedServings(recipe, todaySlot, context);
  const match = matchRecipe(recipe, context.matchContext, servings);
  const feedback = context.feedbackById.get(recipe.id) ?? NO_FEEDBACK;

  return {
    recipe,
    servings,
    match,
    feedback,
    todaySlot,
    itemExpiringToday: match.rescuedItems.find((item) => context.batchesOfFoodsExpiringToday.has(item)) ?? null,
    maxUrgency: Math.max(0, ...match.rescuedItems.map(context.matchContext.getItemUrgency)),
    usesReservedExpiringFood:
      !todaySlot && match.rescuedItems.some((item) => !context.unreservedExpiringKeys.has(getItemKey(item))),
    stockLevel: getStockLevel({ recipe, match, servings, todaySlot }, context),
    isRecentlyCooked: feedback.lastCookedOn > context.cookCutoffDate,
    isRecentlySkipped: feedback.lastSkippedOn > context.skipCutoffDate,
  };
}

function getStockLevel({ recipe, match, servings, todaySlot }, { unreservedContext }) {
  const shortageCount = countMainShortages(recipe, match);
  if (shortageCount > 0) {
    const lacksOnlyOne = shortageCount === 1 && listMainIngredients(recipe).length > 1;
    return lacksOnlyOne ? STOCK_LEVELS.partial : STOCK_LEVELS.low;
  }
  if (match.matchedItems.length === 0) {
    return STOCK_LEVELS.low;
  }
  const isReserved = !todaySlot && countMainShortages(recipe, matchRecipe(recipe, unreservedContext, servings)) > 0;
  return isReserved ? STOCK_LEVELS.reserved : STOCK_LEVELS.complete;
}

function getSuggestedServings(recipe, todaySlot, { pendingSlots, householdSize }) {
  if (todaySlot) {
    return getCookedServings(todaySlot, pendingSlots, recipe);
  }
  // A recipe without minimumServings is not known to be divisible.
  return Math.max(householdSize, recipe.minimumServings ?? recipe.servings);
}
