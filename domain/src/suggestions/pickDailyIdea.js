import { fitsMeal } from '../recipes/filterRecipes.js';
import { listCandidates } from './candidates.js';
import { compareByExpiryToday, compareByFeasibility } from './compareCandidates.js';

/**
 * Returns the candidate that is today's idea, or null when no recipe uses anything in the pantry.
 * The recipe of previousId, the idea shown earlier today, stays until another one is more urgent or more feasible.
 */
export function pickDailyIdea(recipes, input, previousId = null) {
  const candidates = listCandidates(recipes, input)
    .filter(
      ({ match, isRecentlySkipped, todaySlot }) => match.matchedItems.length > 0 && (todaySlot || !isRecentlySkipped),
    )
    .sort(compareIdeas);
  const [bestCandidate = null] = candidates;
  const urgentCandidates = candidates.filter((candidate) => compareByUrgency(candidate, bestCandidate) === 0);

  const plannedCandidate = urgentCandidates.find(({ todaySlot, maxUrgency }) => todaySlot && maxUrgency > 0);
  const previousCandidate = urgentCandidates.find(
    (candidate) => candidate.recipe.id === previousId && compareByFeasibility(candidate, bestCandidate) === 0,
  );
  return plannedCandidate ?? previousCandidate ?? bestCandidate;
}

function compareIdeas(first, second) {
  return (
    compareByUrgency(first, second) ||
    compareByFeasibility(first, second) ||
    // The idea lasts all day, so a recipe that suits the last meal comes first.
    Number(fitsMeal(second.recipe, 'dinner')) - Number(fitsMeal(first.recipe, 'dinner')) ||
    second.match.useItUpScore - first.match.useItUpScore
  );
}

function compareByUrgency(first, second) {
  return compareByExpiryToday(first, second) || second.maxUrgency - first.maxUrgency;
}
