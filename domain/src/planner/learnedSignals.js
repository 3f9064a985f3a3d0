import { orderBy, sortBy } from 'es-toolkit';
import { learnPreferences } from './preferences.js';

/**
 * Returns { likedRecipes, passedRecipes, ratedPlans }: everything that the generator learns from.
 * The rating of a week before historyStart has no effect, because the slots of that week are not in the input.
 */
export function listLearnedSignals({ plan, recentPlans, recipes, historyStart }) {
  const plans = [plan, ...recentPlans];
  const preferences = learnPreferences(plans);
  const listRecipesWith = (feedback) => recipes.filter((recipe) => preferences.get(recipe.id)?.feedback === feedback);
  const ratedPlans = plans.filter(({ rating, weekStart }) => rating !== null && weekStart >= historyStart);

  return {
    likedRecipes: sortBy(listRecipesWith('like'), ['title']),
    passedRecipes: sortBy(listRecipesWith('pass'), ['title']),
    ratedPlans: orderBy(ratedPlans, ['weekStart'], ['desc']),
  };
}
