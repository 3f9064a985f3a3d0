import { getLeftoverDays } from '../slotEdits.js';
import { applyMinimumServings } from '../slots.js';
import { assignCandidate } from './weekModel.js';

/**
 * Serves the surplus servings of indivisible recipes as leftovers in the open cells of the following days.
 * Both cells of each link are then closed to the search.
 */
export function linkSurplusLeftovers(week) {
  for (const cell of week.cells) {
    const source = cell.isOpen && !cell.hasLeftovers && week.cells.find((other) => hasSurplusFor(other, cell));
    if (source) {
      assignCandidate(cell, null);
      Object.assign(cell, { isOpen: false, sourceCell: source });
      Object.assign(source, { isOpen: false, hasLeftovers: true, servings: source.servings + cell.servings });
    }
  }
}

/** Leftovers of a breakfast are a breakfast, and other leftovers are a lunch. */
function hasSurplusFor(source, cell) {
  const dayCount = cell.day - source.day;
  const meal = source.isBreakfast ? 'breakfast' : 'lunch';
  if (!source.isPending || cell.meal !== meal || dayCount < 1 || dayCount > getLeftoverDays()) {
    return false;
  }
  return applyMinimumServings(source.servings, source.candidate?.recipe) - source.servings >= cell.servings;
}
