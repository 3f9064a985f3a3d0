import { addDays, listWeekDates } from '../dates/calendarDate.js';
import { MEALS } from '../recipes/constants.js';
import { listAvailableLeftovers } from './pantryLeftovers.js';
import { createPlanContext } from './planContext.js';
import { hasKnownConflict } from './recipeExclusion.js';
import { canSupplyLeftovers, findSlot, getLeftoverDays, isCellEditable } from './slotEdits.js';
import { getSlotId } from './slots.js';

/** Returns the { date, meal } that slotId names. */
export function parseSlotId(slotId) {
  const [date, meal] = slotId.split(':');
  return { date, meal };
}

/**
 * Returns { date, cells } for the 7 days from startDate. A cell is { id, date, meal, slot, recipe, explanation,
 * isEditable, hasConflict }, where slot, recipe and explanation may be null. explanations is from explainPlan.
 */
export function listWeekDays(input, { explanations = new Map(), startDate = input.plan.weekStart } = {}) {
  const { plan, recentPlans, recipes, profile, today } = input;
  const dates = listWeekDates(startDate);
  const slots = [plan, ...recentPlans].flatMap((week) => week.slots).filter((slot) => dates.includes(slot.date));

  function createCell(date, meal) {
    const id = getSlotId(date, meal);
    const slot = findSlot(slots, { date, meal });
    const recipe = slot?.recipeId ? (recipes.find((other) => other.id === slot.recipeId) ?? null) : null;
    const isEditable = isCellEditable({ date, meal }, slots, today);
    const hasConflict = isEditable && recipe !== null && hasKnownConflict(recipe, profile);
    return { id, date, meal, slot, recipe, explanation: explanations.get(id) ?? null, isEditable, hasConflict };
  }

  return dates.map((date) => ({ date, cells: MEALS.map((meal) => createCell(date, meal)) }));
}

/** Returns the ids of the marks that apply to cell, most important first. */
export function listCellMarks({ slot, explanation, isEditable, hasConflict }) {
  const hasReason = (type) => explanation?.reasons.some((reason) => reason.type === type);
  const appliesByMark = {
    conflict: hasConflict,
    shortage: explanation?.missingServings > 0,
    cooked: slot?.status === 'cooked',
    skipped: slot?.status === 'skipped',
    unconfirmed: !isEditable && slot?.status === 'planned' && slot.recipeId !== null,
    locked: isEditable && slot?.isLocked,
    leftovers: slot?.kind === 'leftovers',
    rescues: hasReason('rescues'),
    thaw: explanation?.thawNames.length > 0,
    freeze: explanation?.freezeNames.length > 0,
    unavailable: explanation?.unavailableNames.length > 0,
    rotation: hasReason('rotation'),
  };
  return Object.keys(appliesByMark).filter((mark) => appliesByMark[mark]);
}

/**
 * Returns { pantryLeftovers, sourceCells, targetCells }: the { recipe, servings } in the pantry that cell can have, the
 * cells that can cook extra servings for it, and those for which it can cook extra servings.
 */
export function listLeftoverOptions(cell, input) {
  const startDate = addDays(cell.date, -getLeftoverDays());
  const nearbyCells = listWeekDays(input, { startDate }).flatMap((day) => day.cells);
  const pantryLeftovers = cell.isEditable ? listAvailableLeftovers(cell, createPlanContext(input)) : [];
  const isServedAlready = ({ recipe }) => cell.slot?.kind === 'leftovers' && cell.slot.recipeId === recipe.id;
  return {
    pantryLeftovers: pantryLeftovers.filter((leftovers) => !isServedAlready(leftovers)),
    sourceCells: nearbyCells.filter((sourceCell) => canLinkLeftovers(sourceCell, cell, input)).reverse(),
    targetCells: nearbyCells.filter((targetCell) => canLinkLeftovers(cell, targetCell, input)),
  };
}

/** A cooked meal cannot grow: what is left of it is in the pantry. */
function canLinkLeftovers(sourceCell, targetCell, { profile }) {
  return (
    sourceCell.recipe !== null &&
    sourceCell.slot.status === 'planned' &&
    !hasKnownConflict(sourceCell.recipe, profile) &&
    targetCell.isEditable &&
    targetCell.slot?.sourceSlotId !== sourceCell.id &&
    (sourceCell.meal === 'breakfast') === (targetCell.meal === 'breakfast') &&
    canSupplyLeftovers(sourceCell.slot, targetCell)
  );
}
