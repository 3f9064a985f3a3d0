import { applyMinimumServings, keepsWell } from '../slots.js';
import { ASSUMED, LIMITS, WEIGHTS } from './weights.js';

/** Returns the costs of candidate in cell that do not depend on the rest of the week. */
export function getMealCost(candidate, cell, profile) {
  return (
    candidate.preferenceCost +
    WEIGHTS.consumedPrice * candidate.price +
    getTimeCost(candidate, cell, profile) +
    getNutritionCost(candidate, cell, profile) +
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

/** Keeps the week from reducing waste and spending through smaller meals with less protein and produce. */
function getNutritionCost({ recipe, produceGrams }, { meal }, { kcalGoal, diets }) {
  const protein = recipe.nutritionPerServing?.protein ?? ASSUMED.proteinGrams;
  const kcal = recipe.nutritionPerServing?.kcal ?? ASSUMED.kcal;
  const cost =
    WEIGHTS.missingProteinGram * Math.max(0, LIMITS.proteinGrams[meal] - protein) +
    WEIGHTS.missingProduceGram * Math.max(0, LIMITS.produceGrams[meal] - produceGrams) +
    WEIGHTS.missingKcal * Math.max(0, LIMITS.kcalShare[meal] * kcalGoal - kcal);
  return diets.length > 0 ? cost * WEIGHTS.dietNutritionFactor : cost;
}

function getLeftoversCost({ recipe }, { servings, hasLeftovers }) {
  const surplusShare = applyMinimumServings(servings, recipe) / servings - 1;
  return WEIGHTS.surplusServing * surplusShare + (hasLeftovers && !keepsWell(recipe) ? WEIGHTS.poorLeftovers : 0);
}
