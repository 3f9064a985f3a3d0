import { countUneatenServings } from './surplusServings.js';
import { ASSUMED, LIMITS, WEIGHTS } from './weights.js';

const MEAT_PROTEINS = ['beef', 'pork', 'lamb', 'game', 'poultry'];

/** Returns the costs of candidate in cell that depend on the other meals of week. They are never negative. */
export function getWeekCost(candidate, cell, week) {
  return (
    getVarietyCost(candidate, cell, week) +
    getDinnerProteinCost(candidate, cell, week) +
    getMeatlessDinnerCost(candidate, cell, week) +
    getUneatenServingsCost(candidate, cell, week) +
    getDailyKcalCost(candidate, cell, week)
  );
}

function getVarietyCost(candidate, cell, { cells }) {
  let cost = 0;
  for (const other of cells) {
    if (other.candidate && other !== cell) {
      cost += getSimilarityCost(candidate, cell, other);
    }
  }
  return cost;
}

function getSimilarityCost({ recipe, proteinKey }, cell, other) {
  const otherRecipe = other.candidate.recipe;
  const dayCount = Math.abs(cell.day - other.day);
  if (recipe === otherRecipe) {
    return WEIGHTS.sameWeekRepeat + WEIGHTS.closeRepeat / (1 + dayCount);
  }
  if (cell.isBreakfast !== other.isBreakfast) {
    return 0;
  }
  const cost =
    (recipe.dishType && recipe.dishType === otherRecipe.dishType ? WEIGHTS.sameDishType : 0) +
    (recipe.cuisine && recipe.cuisine === otherRecipe.cuisine ? WEIGHTS.sameCuisine : 0) +
    (proteinKey && proteinKey === other.candidate.proteinKey ? WEIGHTS.sameProtein : 0);
  const mealFactor = cell.meal === other.meal ? 1 : WEIGHTS.lunchAndDinnerFactor;
  const dayFactor = dayCount <= 1 ? WEIGHTS.adjacentDayFactor : 1;
  return cost * mealFactor * dayFactor;
}

function getDinnerProteinCost({ proteinKey }, cell, { dinnerCells }) {
  if (cell.meal !== 'dinner' || !proteinKey) {
    return 0;
  }
  const others = dinnerCells.filter((other) => other !== cell && other.candidate?.proteinKey === proteinKey);
  return others.length >= LIMITS.dinnersPerProtein ? WEIGHTS.dinnerProteinOverLimit : 0;
}

/** Beans, eggs and canned fish are cheapest and keep longest, so they would otherwise fill every dinner. */
function getMeatlessDinnerCost(candidate, cell, { dinnerCells }) {
  if (cell.meal !== 'dinner' || hasMeat(candidate)) {
    return 0;
  }
  const others = dinnerCells.filter((other) => other !== cell && other.candidate && !hasMeat(other.candidate));
  return others.length >= LIMITS.meatlessDinners ? WEIGHTS.meatlessDinner : 0;
}

function hasMeat({ recipe }) {
  return MEAT_PROTEINS.includes(recipe.mainProtein);
}

function getUneatenServingsCost({ recipe }, cell, { cells }) {
  return (WEIGHTS.uneatenServing * countUneatenServings(recipe, cell, cells)) / cell.servings;
}

/** Compares the meals that are planned so far on the day of cell with their share of the calorie goal. */
function getDailyKcalCost(candidate, cell, { cellsByDay, profile }) {
  let kcalDifference = 0;
  for (const { meal, sourceCell } of cellsByDay.get(cell.day)) {
    const served = sourceCell === cell ? candidate : sourceCell.candidate;
    if (served) {
      const kcal = served.recipe.nutritionPerServing?.kcal ?? ASSUMED.kcal;
      kcalDifference += kcal - LIMITS.kcalShare[meal] * profile.kcalGoal;
    }
  }
  return WEIGHTS.kcalOutsideRange * Math.max(0, Math.abs(kcalDifference) - LIMITS.kcalTolerance * profile.kcalGoal);
}
