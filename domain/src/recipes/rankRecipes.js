import { calculateMatch } from './matchRecipe.js';

const COMPARATOR_BY_ORDER = {
  useItUp: (first, second) => second.useItUpScore - first.useItUpScore || first.shortageCount - second.shortageCount,
  match: (first, second) =>
    second.matchRatio - first.matchRatio ||
    first.shortageCount - second.shortageCount ||
    second.useItUpScore - first.useItUpScore,
};

/** Returns recipes best first. order is 'useItUp' (by use-it-up score) or 'match' (by match ratio). */
export function rankRecipes(recipes, matchContext, order = 'useItUp') {
  const entries = recipes.map((recipe) => {
    // Caching every match would make garbage collection time grow faster than the recipe count.
    const { useItUpScore, matchRatio, shortages } = calculateMatch(recipe, matchContext);
    return { recipe, useItUpScore, matchRatio, shortageCount: shortages.length };
  });
  return entries.sort(COMPARATOR_BY_ORDER[order]).map((entry) => entry.recipe);
}
