import { ASSUMED, LIMITS, WEIGHTS } from './weights.js';

/** Returns the costs of candidate in cell that depend on the other meals of week. They are never negative. */
export function getWeekCost(candidate, cell, week) {
  return (
    getVarietyCost(candidate.recipe, cell, week) +
    getDinnerProteinCost(candidate.recipe, cell, week) +
    getDailyKcalCost(candidate, cell, week)
  );
}

function getVarietyCost(recipe, cell, { cells }) {
  let cost = 0;
  for (const other of cells) {
    if (other.candidate && other !== cell) {
      cost += getSimilarityCost(recipe, cell, other);
    }
  }
  return cost;
}

function getSimilarityCost(recipe, cell, other) {
  const otherRecipe = other.candidate.recipe;
  if (recipe === otherRecipe) {
    return WEIGHTS.sameWeekRepeat + WEIGHTS.closeRepeat / (1 + Math.abs(cell.day - other.day));
  }
  if (cell.isBreakfast !== other.isBreakfast) {
    return 0;
  }
  const cost =
    (recipe.dishType && recipe.dishType === otherRecipe.dishType ? WEIGHTS.sameDishType : 0) +
    (recipe.cuisine && recipe.cuisine === otherRecipe.cuisine ? WEIGHTS.sameCuisine : 0) +
    (recipe.mainProtein && recipe.mainProtein === otherRecipe.mainProtein ? WEIGHTS.sameProtein : 0);
  return cost > 0 && Math.abs(cell.day - other.day) <= 1 ? cost * WEIGHTS.adjacentDayFactor : cost;
}

function getDinnerProteinCost({ mainProtein }, cell, { dinnerCells }) {
  if (cell.meal !== 'dinner' || !mainProtein) {
    return 0;
  }
  const others = dinnerCells.filter((other) => other !== cell && other.candidate?.recipe.mainProtein === mainProtein);
  return others.length >= LIMITS.dinnersPerProtein ? WEIGHTS.dinnerProteinOverLimit : 0;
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
