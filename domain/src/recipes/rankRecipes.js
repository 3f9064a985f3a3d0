import { matchRecipe } from './matchRecipe.js';

const compareByScore = (first, second) => second.useItUpScore - first.useItUpScore;
const compareByRatio = (first, second) => second.matchRatio - first.matchRatio;
const compareByShortageCount = (first, second) => first.shortages.length - second.shortages.length;

const COMPARATOR_BY_ORDER = {
  useItUp: (first, second) => compareByScore(first, second) || compareByShortageCount(first, second),
  match: (first, second) =>
    compareByRatio(first, second) || compareByShortageCount(first, second) || compareByScore(first, second),
};

/** Returns recipes best first. order is 'useItUp' (by use-it-up score) or 'match' (by match ratio). */
export function rankRecipes(recipes, matchContext, order = 'useItUp') {
  const compareMatches = COMPARATOR_BY_ORDER[order];

  return recipes
    .map((recipe) => ({ recipe, match: matchRecipe(recipe, matchContext) }))
    .sort((first, second) => compareMatches(first.match, second.match))
    .map((entry) => entry.recipe);
}
