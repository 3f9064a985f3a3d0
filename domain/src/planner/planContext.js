import { getWeekEnd } from '../dates/calendarDate.js';
import { createStockIndex } from '../pantry/stockIndex.js';
import { DEFAULT_PROFILE } from '../profile/defaultProfile.js';
import { analyzeRecipe } from '../recipes/analyzeRecipe.js';
import { normalizeSlots } from './slots.js';

/**
 * Applies the defaults to the input that all planner functions share, and builds its lookups.
 * plan is the week in question. recentPlans are the other stored weeks, in any order.
 */
export function createPlanContext({
  plan,
  today = plan.weekStart,
  shoppingDate = plan.shoppingDate,
  recipes,
  pantryItems = [],
  profile: profileFields,
  recentPlans = [],
  rotations = [],
  recipeFeedback = [],
  packSizes = [],
  foodDefaults = {},
  budget = null,
}) {
  const { weekStart } = plan;
  const profile = { ...DEFAULT_PROFILE, ...profileFields };
  const recipesById = new Map(recipes.map((recipe) => [recipe.id, recipe]));
  const plans = [plan, ...recentPlans.filter((other) => other.weekStart !== weekStart)];

  return {
    weekStart,
    weekEnd: getWeekEnd(weekStart),
    today,
    shoppingDate: shoppingDate > today ? shoppingDate : today,
    slots: normalizeSlots(plan, profile.householdSize),
    earlierSlots: recentPlans
      .filter((otherPlan) => otherPlan.weekStart < weekStart && getWeekEnd(otherPlan.weekStart) >= today)
      .flatMap((earlierPlan) => normalizeSlots(earlierPlan, profile.householdSize)),
    // A leftovers slot can be in the week after its source.
    leftoverSlots: plans.flatMap(({ slots }) => slots.filter((slot) => slot.kind === 'leftovers')),
    plans,
    recipes,
    pantryItems,
    profile,
    rotations,
    recipeFeedback,
    packSizes,
    foodDefaults,
    budget,
    stockIndex: createStockIndex({ pantryItems, today, profile }),
    getRecipe: (recipeId) => (recipesById.has(recipeId) ? analyzeRecipe(recipesById.get(recipeId)) : null),
  };
}

/** Returns context with slots, which must be normalized, as the slots of its week. */
export function replaceContextSlots(context, slots) {
  const otherWeekSlots = context.leftoverSlots.filter(({ date }) => date < context.weekStart || date > context.weekEnd);
  return {
    ...context,
    slots,
    leftoverSlots: [...otherWeekSlots, ...slots.filter((slot) => slot.kind === 'leftovers')],
  };
}
