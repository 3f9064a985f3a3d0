import { isSuitableForLeftovers } from '../slots.js';
import { ASSUMED, LIMITS, WEIGHTS } from './weights.js';

/** Returns the costs of candidate in cell that do not depend on the rest of the week. */
export function getMealCost(candidate, cell, { profile, dietFactors }) {
  return (
    candidate.preferenceCost +
    WEIGHTS.consumedPrice * dietFactors.price * candidate.price +
    getTimeCost(candidate, cell, profile) +
    getNutritionCost(candidate, cell, dietFactors) +
    getLeftoversCost(candidate, cell)
  );
}

export function exceedsWeeknightLimit({ recipe }, { meal, isWeekday }, { weeknightMaxMinutes }) {
  return isWeekday && meal === 'dinner' && recipe.minutes > (weeknightMaxMinutes ?? Infinity);
}

function getTimeCost(candidate, cell, profile) {
  const minutes = candidate.recipe.minutes ?? ASSUMED.minutes[cell.meal];
  const quickMinutes = cell.isWeekday ? LIMITS.quickWeekdayMinutes[cell.meal] : Infinity;
  return (
    WEIGHTS.minute * minutes +
    WEIGHTS.minuteOverQuickLimit * Math.max(0, minutes - quickMinutes) +
    (exceedsWeeknightLimit(candidate, cell, profile) ? WEIGHTS.weeknightOverLimit : 0)
  );
}

/** Keeps the week from reducing waste and spending through meals with less protein and produce. */
function getNutritionCost({ recipe, produceGrams }, { meal }, dietFactors) {
  const proteinGrams = recipe.nutritionPerServing?.protein ?? ASSUMED.proteinGrams;
  return (
    WEIGHTS.missingProteinGram * dietFactors.protein * Math.max(0, LIMITS.proteinGrams[meal] - proteinGrams) +
    WEIGHTS.missingProduceGram * dietFactors.produce * Math.max(0, LIMITS.produceGrams[meal] - produceGrams)
  );
}

function getLeftoversCost({ recipe }, { hasLeftovers }) {
  return hasLeftovers && !isSuitableForLeftovers(recipe) ? WEIGHTS.poorLeftovers : 0;
}
