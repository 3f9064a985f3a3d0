import { findLeftoversSource } from './surplusServings.js';
import { assignCandidate } from './weekModel.js';

/**
 * Serves the surplus servings of indivisible recipes as leftovers in the open cells of the following days.
 * Both cells of each link are then closed to the search.
 */
export function linkSurplusLeftovers(week) {
  for (const cell of week.cells) {
    const source = findLeftoversSource(cell, week.cells);
    if (source) {
      assignCandidate(cell, null);
      Object.assign(cell, { isOpen: false, sourceCell: source });
      Object.assign(source, { isOpen: false, hasLeftovers: true, servings: source.servings + cell.servings });
    }
  }
}
