import { sortBy } from 'es-toolkit';
import { groupToMap } from '../../collections/groupToMap.js';
import { fitsMeal } from '../../recipes/filterRecipes.js';
import { getMealCost } from './mealCosts.js';
import { getWeekCost } from './weekCosts.js';
import { assignCandidate, getCandidateCost, getFoodCost, rankCandidates } from './weekModel.js';
import { SEARCH } from './weights.js';

/** Dinners open the most packs, so the smaller meals of each day are chosen to finish them. */
const FILL_ORDER = ['dinner', 'lunch', 'breakfast'];

/** Gives each open cell its options: the candidates for its meal, with the costs that never change. */
export function prepareCellOptions(week) {
  const openCells = listOpenCells(week);
  for (const cells of groupToMap(openCells, (cell) => cell.meal).values()) {
    const candidates = selectCandidates(cells[0], week);
    for (const cell of cells) {
      cell.options = candidates.map((candidate) => ({
        candidate,
        mealCost: getMealCost(candidate, cell, week),
      }));
    }
  }
}

/** Empties the open cells, and fills each in turn with the option that adds the least cost to the week. */
export function fillCells(week) {
  const openCells = listOpenCells(week);
  openCells.forEach((cell) => assignCandidate(cell, null));
  sortBy(openCells, ['day', (cell) => FILL_ORDER.indexOf(cell.meal)]).forEach((cell) => assignBestOption(cell, week));
}

/** Runs one pass of local search: chooses each cell again given all others, then exchanges the days of meals. */
export function improveCells(week) {
  const openCells = listOpenCells(week);
  openCells.forEach((cell) => assignBestOption(cell, week));
  openCells.forEach((cell, index) => {
    for (const laterCell of openCells.slice(index + 1)) {
      if (laterCell.meal === cell.meal && cell.candidate) {
        exchangeIfCheaper(cell, laterCell, week);
      }
    }
  });
}

function listOpenCells(week) {
  return week.cells.filter((cell) => cell.isOpen);
}

/** Limits the search to the lowest-cost candidates. Recent recipes are included only if the others are too few. */
function selectCandidates(cell, week) {
  const mealCandidates = week.candidates.filter((candidate) => fitsMeal(candidate.recipe, cell.meal));
  const unusedCandidates = mealCandidates.filter((candidate) => !candidate.isRecent);
  const candidates = unusedCandidates.length >= week.cells.length ? unusedCandidates : mealCandidates;
  return rankCandidates(candidates, cell, week).slice(0, SEARCH.maxCandidatesPerMeal);
}

function assignBestOption(cell, week) {
  let bestCandidate = cell.candidate;
  assignCandidate(cell, null);
  let bestCost = bestCandidate ? getCandidateCost(bestCandidate, cell, week) : Infinity;

  for (const { candidate, mealCost } of cell.options) {
    // The week cost is never negative, so it is computed only for an option that can still win.
    const lowerBound = mealCost + getFoodCost(candidate, cell);
    const cost = lowerBound < bestCost ? lowerBound + getWeekCost(candidate, cell, week) : Infinity;
    if (cost < bestCost) {
      bestCandidate = candidate;
      bestCost = cost;
    }
  }
  assignCandidate(cell, bestCandidate);
}

function exchangeIfCheaper(firstCell, secondCell, week) {
  const cells = [firstCell, secondCell];
  const current = [firstCell.candidate, secondCell.candidate];
  const exchanged = [secondCell.candidate, firstCell.candidate];
  const exchangedCost = reassignCells(cells, exchanged, week);
  const currentCost = reassignCells(cells, current, week);
  if (exchangedCost < currentCost) {
    reassignCells(cells, exchanged, week);
  }
}

/** Assigns candidates to cells by index, and returns the cost that they add to the rest of the week. */
function reassignCells(cells, candidates, week) {
  cells.forEach((cell) => assignCandidate(cell, null));
  let cost = 0;
  cells.forEach((cell, index) => {
    cost += getCandidateCost(candidates[index], cell, week);
    assignCandidate(cell, candidates[index]);
  });
  return cost;
}
