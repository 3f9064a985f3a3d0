import { createSlot, createWeekPlan, parseSlotId } from '../../src/planner/index.js';
import { DEFAULT_PROFILE } from '../../src/profile/index.js';
import { BUILT_IN_RECIPES } from '../../src/recipes/index.js';

export const MONDAY = '2027-01-11';
export const PIZZA_ID = 'pizza_margherita_with_arugula_salad';
export const EGG_PANCAKES_ID = 'flourless_banana_and_egg_pancakes';

export function createMealSlot(slotId, recipeId, fields) {
  return createSlot({ ...parseSlotId(slotId), recipeId, servings: 2, ...fields });
}

export function createLeftoverSlot(slotId, sourceSlot) {
  return createMealSlot(slotId, sourceSlot.recipeId, { kind: 'leftovers', sourceSlotId: sourceSlot.id });
}

export function createWeekInput({ weekStart = MONDAY, slots = [], profile, ...fields } = {}) {
  return {
    plan: { ...createWeekPlan(weekStart), slots },
    recentPlans: [],
    today: MONDAY,
    recipes: BUILT_IN_RECIPES,
    rotations: [],
    profile: { ...DEFAULT_PROFILE, ...profile },
    ...fields,
  };
}
