import {
  exchangeSlots,
  findSlot,
  isCellEditable,
  putSlot,
  rankSwapAlternatives,
  removeSlot,
  rescheduleSlot,
  updateSlot,
} from '@thyme-left/domain/planner';
import { getPlanInput } from '../../utils/planInput';
import { editSlots } from './planWrites';

/** A cell is { date, meal }. A slot is accepted wherever a cell is. */
export function createSlotActions({ database, stores }) {
  const getToday = () => stores.clock.getState().today;

  /** Runs edit(slots) unless one of cells has become history, as when a household member has cooked it. */
  function editCells(repositories, cells, edit) {
    const today = getToday();
    return editSlots(repositories, { today }, (slots) => {
      const historyCell = cells.find((cell) => !isCellEditable(cell, slots, today));
      if (historyCell) {
        throw new Error(`cell date=${historyCell.date} meal=${historyCell.meal} is past or cooked`);
      }
      return edit(slots);
    });
  }

  function runCellEdit(cells, edit) {
    return database.runTransaction((repositories) => editCells(repositories, cells, edit));
  }

  /** The new slot keeps the servings of the one that it replaces, unless fields has servings. */
  function fillCell(slots, { date, meal }, { servings, ...fields }) {
    const defaultServings =
      findSlot(slots, { date, meal })?.servings || stores.profile.getState().profile.householdSize;
    return putSlot(slots, { date, meal, servings: servings ?? defaultServings, ...fields });
  }

  function planRecipe(cell, { recipe, servings }) {
    return database.runTransaction(async (repositories) => {
      await editCells(repositories, [cell], (slots) => fillCell(slots, cell, { recipeId: recipe.id, servings }));
    });
  }

  function planLeftovers(cell, sourceSlot) {
    const fields = { kind: 'leftovers', recipeId: sourceSlot.recipeId, sourceSlotId: sourceSlot.id };
    return runCellEdit([cell], (slots) => fillCell(slots, cell, fields));
  }

  function planEatingOut(cell) {
    return runCellEdit([cell], (slots) => fillCell(slots, cell, { kind: 'eating_out' }));
  }

  /** Gives each of cells its best alternative, or clears it when there is none. The result lists the new recipes. */
  function swapForBestAlternatives(weekStart, cells) {
    return database.runTransaction(async (repositories) => {
      const input = getPlanInput(stores, weekStart);
      const weekSlotIds = input.plan.slots.map((slot) => slot.id);
      const recipes = [];
      for (const cell of cells) {
        const plan = { ...input.plan, slots: await repositories.planSlots.listByIds(weekSlotIds) };
        const [alternative] = rankSwapAlternatives({ ...input, plan, date: cell.date, meal: cell.meal, limit: 1 });
        await editCells(repositories, [cell], (slots) =>
          alternative ? fillCell(slots, cell, { recipeId: alternative.recipe.id }) : removeSlot(slots, cell),
        );
        recipes.push(...(alternative ? [alternative.recipe] : []));
      }
      return recipes;
    });
  }

  function clearCells(cells) {
    return runCellEdit(cells, (slots) => cells.reduce(removeSlot, slots));
  }

  function moveSlot(slot, cell) {
    return runCellEdit([slot, cell], (slots) => exchangeSlots(slots, slot, cell));
  }

  function setServings(slot, servings) {
    return runCellEdit([slot], (slots) => updateSlot(slots, slot, { servings }));
  }

  function setLocked(slot, isLocked) {
    return runCellEdit([slot], (slots) => updateSlot(slots, slot, { isLocked }));
  }

  function runHistoryEdit(pastSlot, edit) {
    return database.runTransaction((repositories) =>
      editSlots(repositories, { today: getToday(), fromDate: pastSlot.date }, edit),
    );
  }

  function setSkipped(pastSlot, isSkipped) {
    return runHistoryEdit(pastSlot, (slots) =>
      updateSlot(slots, pastSlot, { status: isSkipped ? 'skipped' : 'planned' }),
    );
  }

  function rescheduleMeal(pastSlot, cell) {
    return runHistoryEdit(pastSlot, (slots) => rescheduleSlot(slots, pastSlot, cell));
  }

  return {
    planRecipe,
    planLeftovers,
    planEatingOut,
    swapForBestAlternatives,
    clearCells,
    moveSlot,
    setServings,
    setLocked,
    setSkipped,
    rescheduleMeal,
  };
}
