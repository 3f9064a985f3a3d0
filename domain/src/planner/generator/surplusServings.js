import { getLeftoverDays } from '../slotEdits.js';
import { applyMinimumServings, isSuitableForLeftovers } from '../slots.js';

/** Returns the first of cells whose surplus servings can be the meal of cell, or undefined. */
export function findLeftoversSource(cell, cells) {
  return cells.find(
    (source) =>
      canServeLeftovers(source, cell) && getSurplusServings(source.candidate?.recipe, source) >= cell.servings,
  );
}

/**
 * Returns the surplus servings of recipe in source, which must be empty, that no later cell can take as leftovers.
 * The whole surplus counts if recipe keeps poorly.
 */
export function countUneatenServings(recipe, source, cells) {
  let servings = getSurplusServings(recipe, source);
  if (servings === 0 || !isSuitableForLeftovers(recipe)) {
    return servings;
  }
  for (const cell of cells) {
    if (servings >= cell.servings && canServeLeftovers(source, cell) && !findLeftoversSource(cell, cells)) {
      servings -= cell.servings;
    }
  }
  return servings;
}

/** Returns the servings of an indivisible recipe beyond those that a cell requires. */
function getSurplusServings(recipe, { servings }) {
  return applyMinimumServings(servings, recipe) - servings;
}

/** Leftovers of a breakfast are a breakfast, and other leftovers are a lunch. */
function canServeLeftovers(source, cell) {
  const dayCount = cell.day - source.day;
  const meal = source.isBreakfast ? 'breakfast' : 'lunch';
  const isAvailable = cell.isOpen && !cell.hasLeftovers && cell.meal === meal;
  return isAvailable && source.isPending && dayCount >= 1 && dayCount <= getLeftoverDays();
}
