import { getWeekStart } from '@thyme-left/domain/dates';
import { getWeekPlan, listWeekPlans } from '@thyme-left/domain/planner';
import { getWeeklyBudget } from '@thyme-left/domain/shopping';
import { keyBy, mapValues } from 'es-toolkit';
import { listRecipes } from '../store/recipeSelectors';

/** Returns the input of the domain's planner functions for the week of weekStart, by default the current one. */
export function getPlanInput(stores, weekStart) {
  const states = mapValues(stores, (store) => store.getState());
  return buildPlanInput(states, weekStart);
}

/** The first parameter holds the state of each store under the store's name. */
export function buildPlanInput(
  { clock: { today }, profile: { profile }, pantry, planner, recipes, shopping },
  weekStart = getWeekStart(today, profile.weekStartsOn),
) {
  const weekPlans = listWeekPlans({ ...planner, weekStartsOn: profile.weekStartsOn });

  return {
    plan: getWeekPlan(weekPlans, weekStart),
    recentPlans: weekPlans.filter((plan) => plan.weekStart !== weekStart),
    today,
    profile,
    recipes: listRecipes(recipes),
    recipeFeedback: recipes.recipeFeedback,
    rotations: planner.rotations,
    pantryItems: pantry.pantryItems,
    foodDefaults: keyBy(pantry.foodDefaults, (row) => row.id),
    packSizes: shopping.packSizes,
    budget: getWeeklyBudget(shopping.shoppingLists),
  };
}
