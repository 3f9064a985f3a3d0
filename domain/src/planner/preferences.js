import { mean, uniq } from 'es-toolkit';
import { groupToMap } from '../collections/groupToMap.js';

const LIKED_WEIGHT = 1.5;

const NEUTRAL_RATING = 3;
const WEIGHT_PER_STAR = 0.05;

/**
 * Returns a Map from recipe id to { recipeId, feedback, weekRating, weight, slotIds } for each recipe that plans
 * have a signal for. weight is 0 after any pass and 1.5 after a like. Otherwise it is 0.9 to 1.1, from weekRating,
 * the mean rating of the weeks that had the recipe. slotIds are the slots that hold its likes and passes.
 */
export function learnPreferences(plans) {
  const signalsByRecipeId = groupToMap(plans.flatMap(listSignals), ({ slot }) => slot.recipeId);
  return new Map([...signalsByRecipeId].map(([recipeId, signals]) => [recipeId, toPreference(recipeId, signals)]));
}

function listSignals({ slots, rating }) {
  return slots
    .filter((slot) => slot.recipeId && (hasFeedback(slot) || (rating && slot.status !== 'skipped')))
    .map((slot) => ({ slot, rating }));
}

function hasFeedback(slot) {
  return slot.feedback === 'like' || slot.feedback === 'pass';
}

function toPreference(recipeId, signals) {
  const feedbackSlots = signals.map(({ slot }) => slot).filter(hasFeedback);
  const slotIds = uniq(feedbackSlots.map((slot) => slot.id));
  if (feedbackSlots.some((slot) => slot.feedback === 'pass')) {
    return { recipeId, feedback: 'pass', weekRating: null, weight: 0, slotIds };
  }
  if (feedbackSlots.length > 0) {
    return { recipeId, feedback: 'like', weekRating: null, weight: LIKED_WEIGHT, slotIds };
  }
  const weekRating = mean(signals.map(({ rating }) => rating));
  const weight = 1 + (weekRating - NEUTRAL_RATING) * WEIGHT_PER_STAR;
  return { recipeId, feedback: 'none', weekRating, weight, slotIds };
}
