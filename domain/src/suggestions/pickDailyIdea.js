import { MEALS } from '../recipes/constants.js';
import { fitsMeal } from '../recipes/filterRecipes.js';
import { listCandidates } from './candidates.js';
import { compareByExpiryToday, compareByFeasibility } from './compareCandidates.js';

/**
 * Returns the candidate that is today's idea, or null when no recipe uses anything in the pantry.
 * A new idea fits currentMeal or a later meal. The recipe of previousId, the idea shown earlier today, stays until
 * another one is more urgent or more feasible.
 */
export function pickDailyIdea(recipes, input, { previousId = null, currentMeal = MEALS[0] } = {}) {
  const remainingMeals = MEALS.slice(MEALS.indexOf(currentMeal));
  const isEligible = ({ recipe, isRecentlySkipped }) =>
    !isRecentlySkipped && (recipe.id === previousId || remainingMeals.some((meal) => fitsMeal(recipe, meal)));
  const candidates = listCandidates(recipes, input).filter(
    (candidate) => candidate.match.matchedItems.length > 0 && (candidate.todaySlot || isEligible(candidate)),
  );
  if (candidates.length === 0) {
    return null;
  }
  const compareIdeas = createIdeaComparator(previousId);
  return findUrgentPlannedCandidate(candidates) ?? findBestCandidate(candidates, compareIdeas);
}

/** Returns a meal that is planned for today and uses the most urgent food, or undefined. */
function findUrgentPlannedCandidate(candidates) {
  const mostUrgentCandidate = findBestCandidate(candidates, compareByUrgency);
  return candidates
    .filter(({ todaySlot, maxUrgency }) => todaySlot && maxUrgency > 0)
    .find((candidate) => compareByUrgency(candidate, mostUrgentCandidate) === 0);
}

function createIdeaComparator(previousId) {
  return (first, second) =>
    compareByExpiryToday(first, second) ||
    Number(first.usesReservedExpiringFood) - Number(second.usesReservedExpiringFood) ||
    Number(second.maxUrgency > 0) - Number(first.maxUrgency > 0) ||
    compareByFeasibility(first, second) ||
    second.maxUrgency - first.maxUrgency ||
    Number(second.recipe.id === previousId) - Number(first.recipe.id === previousId) ||
    // The idea lasts all day, so a recipe that suits the last meal comes first.
    Number(fitsMeal(second.recipe, 'dinner')) - Number(fitsMeal(first.recipe, 'dinner')) ||
    second.match.useItUpScore - first.match.useItUpScore;
}

function compareByUrgency(first, second) {
  return compareByExpiryToday(first, second) || second.maxUrgency - first.maxUrgency;
}

function findBestCandidate(candidates, compare) {
  return candidates.reduce((first, candidate) => (compare(candidate, first) < 0 ? candidate : first));
}
