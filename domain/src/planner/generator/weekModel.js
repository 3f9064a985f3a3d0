import { union } from 'es-toolkit';
import { groupToMap } from '../../collections/groupToMap.js';
import { isWeekend } from '../../dates/calendarDate.js';
import { analyzeRecipe } from '../../recipes/analyzeRecipe.js';
import { applyMinimumServings, getEatenServings, isPendingSlot } from '../slots.js';
import { createCandidates } from './candidates.js';
import { addDemand, createFoodLedgers, getMarginalCost } from './foodLedger.js';
import { getMealCost } from './mealCosts.js';
import { getWeekCost } from './weekCosts.js';
import { isOpenSlot } from './weekLayout.js';
import { getDietFactors } from './weights.js';

/**
 * Returns the mutable model that the search works on: a cell for each slot of context, the candidates that may be
 * suggested, and the food ledgers. The search assigns candidates to the open cells. seed null adds no noise.
 */
export function createWeekModel(context, { history, replacedRecipeIds = new Set(), seed = null }) {
  const recipeSlots = context.slots.filter((slot) => slot.kind === 'recipe' && slot.status !== 'skipped');
  const plannedRecipes = recipeSlots.map((slot) => context.getRecipe(slot.recipeId)).filter(Boolean);
  const suggestedRecipes = context.recipes.filter((recipe) => canSuggest(recipe, history)).map(analyzeRecipe);
  const recipes = union(suggestedRecipes, plannedRecipes);
  const ledgers = createFoodLedgers(recipes, context);
  const candidates = createCandidates(recipes, { ledgers, history, profile: context.profile, replacedRecipeIds, seed });
  const cells = context.slots.map((slot) => createCell(slot, context));

  for (const cell of cells) {
    cell.sourceCell = cells.find((other) => other.slot.id === cell.slot.sourceSlotId) ?? cell;
    if (!cell.isOpen && recipeSlots.includes(cell.slot)) {
      assignCandidate(cell, candidates.find(({ recipe }) => recipe.id === cell.slot.recipeId) ?? null);
    }
  }
  return {
    profile: context.profile,
    dietFactors: getDietFactors(context.profile),
    ledgers,
    candidates: candidates.slice(0, suggestedRecipes.length),
    cells,
    dinnerCells: cells.filter((cell) => cell.meal === 'dinner'),
    cellsByDay: groupToMap(cells, (cell) => cell.day),
  };
}

/** Returns the slots of week with the chosen recipes, without those that no recipe fits. */
export function listPlannedSlots({ cells }) {
  return cells.map(toPlannedSlot).filter((slot) => slot.recipeId !== null || slot.kind === 'eating_out');
}

/** Replaces the candidate of cell, which may be null, and updates the ledgers. */
export function assignCandidate(cell, candidate) {
  if (cell.candidate) {
    addCellDemand(cell, -1);
  }
  cell.candidate = candidate;
  if (candidate) {
    addCellDemand(cell, 1);
  }
}

/** Returns the cost that candidate adds to the week in cell, which must be empty. */
export function getCandidateCost(candidate, cell, week) {
  return getMealCost(candidate, cell, week) + getFoodCost(candidate, cell) + getWeekCost(candidate, cell, week);
}

export function getFoodCost({ recipe, portions }, { day, servings }) {
  const cookedServings = applyMinimumServings(servings, recipe);
  let cost = 0;
  // This is the hottest loop, and an interpreter runs an indexed loop faster than an iterator.
  for (let index = 0; index < portions.length; index += 1) {
    const { ledger, grams } = portions[index];
    cost += getMarginalCost(ledger, day, grams * cookedServings);
  }
  return cost;
}

/** Returns candidates in ascending order of their cost in cell, which must be empty. */
export function rankCandidates(candidates, cell, week) {
  const options = candidates.map((candidate) => ({ candidate, cost: getCandidateCost(candidate, cell, week) }));
  return options.sort((first, second) => first.cost - second.cost).map((option) => option.candidate);
}

function canSuggest(recipe, history) {
  const isListed = recipe.isInMyRecipes !== false && !recipe.deletedAt && !history.isHidden(recipe);
  return isListed && recipe.ingredients?.length > 0 && history.isPermitted(recipe);
}

function createCell(slot, { today, leftoverSlots }) {
  const servings = getEatenServings(slot, leftoverSlots);
  return {
    slot,
    day: slot.day,
    meal: slot.meal,
    servings,
    hasLeftovers: servings > slot.servings,
    isBreakfast: slot.meal === 'breakfast',
    isWeekday: !isWeekend(slot.date),
    isPending: isPendingSlot(slot, today),
    isOpen: isOpenSlot(slot),
    // The cell that cooks this meal: another one for leftovers, and otherwise this one.
    sourceCell: null,
    candidate: null,
    options: [],
  };
}

function addCellDemand({ candidate, day, servings, isPending }, sign) {
  if (isPending) {
    const cookedServings = applyMinimumServings(servings, candidate.recipe);
    candidate.portions.forEach(({ ledger, grams }) => addDemand(ledger, day, sign * grams * cookedServings));
  }
}

function toPlannedSlot({ slot, sourceCell }) {
  const recipeId = sourceCell.candidate?.recipe.id ?? slot.recipeId;
  const isLeftovers = sourceCell.slot !== slot;
  return isLeftovers
    ? { ...slot, recipeId, kind: 'leftovers', sourceSlotId: sourceCell.slot.id }
    : { ...slot, recipeId };
}
