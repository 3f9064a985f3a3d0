import { orderBy } from 'es-toolkit';
import { isRecipeAllowed } from '../../recipes/recipeConflicts.js';
import { learnPreferences } from '../preferences.js';

const NO_REPEAT_WEEK_COUNT = 2;
const VARIETY_WEEK_COUNT = 12;

/** Returns lookups of what the user's other weeks and feedback say about a recipe. */
export function createRecipeHistory({ plans, weekStart, recipeFeedback, profile }) {
  const preferences = learnPreferences(plans);
  const feedbackById = new Map(recipeFeedback.map((feedback) => [feedback.id, feedback]));
  const otherPlans = plans.filter((plan) => plan.weekStart !== weekStart && plan.slots.some((slot) => slot.recipeId));
  const latestPlans = orderBy(otherPlans, ['weekStart'], ['desc']).slice(0, VARIETY_WEEK_COUNT);
  const recencyById = rankByRecency(listNoRepeatPlans(latestPlans));
  const useCountById = countUses(latestPlans);
  const getWeight = (recipe) => preferences.get(recipe.id)?.weight ?? 1;

  return {
    getWeight,
    /** Returns false for a recipe that conflicts with the profile or was passed. This rule is never relaxed. */
    isPermitted: (recipe) => getWeight(recipe) > 0 && isRecipeAllowed(recipe, profile),
    isLiked: (recipe) => preferences.get(recipe.id)?.feedback === 'like',
    isHidden: (recipe) => Boolean(feedbackById.get(recipe.id)?.isHidden),
    /** Returns true for a recipe of My Recipes or a favorite. */
    isOwnChoice: (recipe) => recipe.source !== 'builtin' || Boolean(feedbackById.get(recipe.id)?.isFavorite),
    /** Returns 0 for a recipe that the repeat rule allows, and otherwise more for a more recent use. */
    getRecency: (recipe) => recencyById.get(recipe.id) ?? 0,
    getUseCount: (recipe) => useCountById.get(recipe.id) ?? 0,
  };
}

/** Returns latestPlans up to the second generated one. A week that was planned by hand has generatedAt null. */
function listNoRepeatPlans(latestPlans) {
  const generatedPlans = latestPlans.filter((plan) => plan.generatedAt !== null).slice(0, NO_REPEAT_WEEK_COUNT);
  return latestPlans.slice(0, Math.max(NO_REPEAT_WEEK_COUNT, latestPlans.indexOf(generatedPlans.at(-1)) + 1));
}

function rankByRecency(latestPlans) {
  const earliestFirst = [...latestPlans].reverse();
  return new Map(earliestFirst.flatMap(({ slots }, index) => slots.map((slot) => [slot.recipeId, index + 1])));
}

function countUses(plans) {
  const useCountById = new Map();
  for (const { recipeId } of plans.flatMap(({ slots }) => slots.filter((slot) => slot.kind !== 'leftovers'))) {
    useCountById.set(recipeId, (useCountById.get(recipeId) ?? 0) + 1);
  }
  return useCountById;
}
