import { matchRecipe } from './matchRecipe.js';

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
    const { useItUpScore, matchRatio, shortages } = matchRecipe(recipe, matchContext);
    return { recipe, useItUpScore, matchRatio, shortageCount: shortages.length };
  });
  return entries.sort(COMPARATOR_BY_ORDER[order]).map((entry) => entry.recipe);
}
