import { findKey } from 'es-toolkit';
import { toDayNumber } from '../dates/calendarDate.js';
import { HIGH_PROTEIN_GRAMS } from '../recipes/dietaryFilters.js';
import { fitsMeal } from '../recipes/filterRecipes.js';
import { listCandidates } from './candidates.js';
import { compareByExpiryToday, compareByFeasibility } from './compareCandidates.js';

const QUICK_MINUTES = 20;
const TIME_FIT_BONUS = 0.5;
const STEER_BONUS = 0.5;
const COOK_BONUS = 0.3;
const SKIP_PENALTY = 0.5;
const ROTATION_STRIDE = 37;

const PREDICATE_BY_STEER = {
  quick: ({ recipe }) => (recipe.minutes ?? Infinity) < QUICK_MINUTES && !isMakeAhead(recipe),
  useItUp: ({ match }) => match.rescuedItems.length > 0,
  highProtein: ({ recipe }) => recipe.nutritionPerServing?.protein >= HIGH_PROTEIN_GRAMS,
  comfort: ({ recipe }) => Boolean(recipe.tags?.includes('comfort')),
};

export const STEERS = Object.keys(PREDICATE_BY_STEER);

/** Returns true if recipe needs hours of waiting that recipe.minutes omits. */
export function isMakeAhead(recipe) {
  return Boolean(recipe.tags?.includes('make_ahead'));
}

/**
 * Returns { picks, emptyReason }. picks are the candidates of listCandidates that fit criteria, best first, with their
 * score. emptyReason is null, or what left no pick: 'restricted' (diet and allergies), 'quick' or 'skipped'.
 */
export function rankSurprises(recipes, input, { meal, availableMinutes, steers = [], includesSkipped = false }) {
  const mealRecipes = recipes.filter((recipe) => fitsMeal(recipe, meal));
  const allowedCandidates = listCandidates(rotateByDate(mealRecipes, input.today), input);
  const timedCandidates = steers.includes('quick')
    ? allowedCandidates.filter(PREDICATE_BY_STEER.quick)
    : allowedCandidates;
  const picks = timedCandidates
    .filter((candidate) => includesSkipped || !candidate.isRecentlySkipped)
    .map((candidate) => ({ ...candidate, score: calculateScore(candidate, { availableMinutes, steers }) }))
    .sort(comparePicks);

  const candidatesByFilter = { restricted: allowedCandidates, quick: timedCandidates, skipped: picks };
  const emptyReason = findKey(candidatesByFilter, (candidates) => candidates.length === 0) ?? null;
  return { picks, emptyReason };
}

function calculateScore(candidate, { availableMinutes, steers }) {
  const { recipe, match, feedback } = candidate;
  const fitsTime = (recipe.minutes ?? Infinity) <= availableMinutes && !isMakeAhead(recipe);
  const metSteers = steers.filter((steer) => PREDICATE_BY_STEER[steer](candidate));
  return (
    match.useItUpScore +
    (fitsTime ? TIME_FIT_BONUS : 0) +
    STEER_BONUS * metSteers.length +
    COOK_BONUS * feedback.cooked -
    SKIP_PENALTY * feedback.skipped
  );
}

function comparePicks(first, second) {
  return compareByExpiryToday(first, second) || compareByFeasibility(first, second) || second.score - first.score;
}

/** The sort is stable, so starting from another recipe each day varies the order of recipes that tie. */
function rotateByDate(recipes, date) {
  const startIndex = (toDayNumber(date) * ROTATION_STRIDE) % recipes.length;
  return [...recipes.slice(startIndex), ...recipes.slice(0, startIndex)];
}
