import { uniq } from 'es-toolkit';
import { exceedsWeeknightLimit } from './mealCosts.js';
import { isOpenSlot } from './weekLayout.js';

/** Returns a notice for each rule that the search had to relax. */
export function listSearchNotices({ cells, profile }) {
  const searchedCells = cells.filter((cell) => isOpenSlot(cell.slot) && cell.sourceCell === cell);
  const isRepeat = (cell) =>
    cell.candidate.isRecent || cells.some((other) => other !== cell && other.candidate === cell.candidate);
  const filledCells = searchedCells.filter((cell) => cell.candidate);
  const cellsByType = {
    noRecipes: searchedCells.filter((cell) => !cell.candidate),
    tooFewRecipes: filledCells.filter(isRepeat),
    overTimeLimit: filledCells.filter((cell) => exceedsWeeknightLimit(cell.candidate, cell, profile)),
  };
  return Object.entries(cellsByType)
    .filter(([, typeCells]) => typeCells.length > 0)
    .map(([type, typeCells]) => ({ type, count: typeCells.length, meals: uniq(typeCells.map((cell) => cell.meal)) }));
}
