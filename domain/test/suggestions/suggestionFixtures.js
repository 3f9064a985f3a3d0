import { createSlot } from '../../src/planner/index.js';
import { DEFAULT_PROFILE } from '../../src/profile/index.js';
import { TODAY, getDateIn } from '../pantry/pantryFixtures.js';

/** feedback maps a recipe id to its fields, and plannedDays maps one to the days until its planned dinner. */
export function buildInput(
  recipes,
  { pantryItems = [], profile, feedback = {}, plannedDays = {}, today = TODAY } = {},
) {
  const slots = Object.entries(plannedDays).map(([recipeId, dayCount]) =>
    createSlot({ date: getDateIn(dayCount), meal: 'dinner', recipeId, servings: 2 }),
  );
  return {
    today,
    recipes,
    pantryItems,
    profile: { ...DEFAULT_PROFILE, ...profile },
    plan: { weekStart: TODAY, slots },
    recipeFeedback: Object.entries(feedback).map(([id, fields]) => ({ id, cooked: 0, skipped: 0, ...fields })),
  };
}
