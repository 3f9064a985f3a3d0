import { getWeekEnd, getWeekStart } from '@thyme-left/domain/dates';
import {
  exchangeSlots,
  findSlot,
  isCellEditable,
  putSlot,
  rankSwapAlternatives,
  removeSlot,
  skipSlot,
  updateSlot,
} from '@thyme-left/domain/planner';
import { compact } from 'es-toolkit';
import { getPlanInput } from '../../utils/planInput';
import { storeRecipe } from '../recipeWrites';
import { editSlots } from './planWrites';

/** A cell is { date, meal }. A slot is accepted wherever a cell is. */
export function createSlotActions({ database, stores }) {
  const getToday = () => stores.clock.getState().today;
  const getProfile = () => stores.profile.getState().profile;

  /** Runs edit(slots) unless one of cells is no longer editable, as when a household member has cooked it. */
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

  function getCellServings(slots, cell) {
    return findSlot(slots, cell)?.servings || getProfile().householdSize;
  }

  /** The new slot keeps the servings of the one that it replaces, unless fields has servings. */
  function fillCell(slots, { date, meal }, { servings, ...fields }) {
    return putSlot(slots, { date, meal, servings: servings ?? getCellServings(slots, { date, meal }), ...fields });
  }

  function planRecipe(cell, { recipe, servings }) {
    return database.runTransaction(async (repositories) => {
      await storeRecipe(repositories, recipe);
      await editCells(repositories, [cell], (slots) => fillCell(slots, cell, { recipeId: recipe.id, servings }));
    });
  }

  function planLeftovers(cell, sourceSlot) {
    const fields = { kind: 'leftovers', recipeId: sourceSlot.recipeId, sourceSlotId: sourceSlot.id };
    return runCellEdit([cell], (slots) => fillCell(slots, cell, fields));
  }

  /** The slot takes at most the servings that the pantry has of recipe. */
  function planPantryLeftovers(cell, { recipe, servings }) {
    return runCellEdit([cell], (slots) =>
      fillCell(slots, cell, {
        kind: 'leftovers',
        recipeId: recipe.id,
        servings: Math.min(servings, getCellServings(slots, cell)),
      }),
    );
  }

  function planEatingOut(cell) {
    return runCellEdit([cell], (slots) => fillCell(slots, cell, { kind: 'eating_out' }));
  }

  /** Resolves to the new recipe of cell, or to undefined when no other recipe fits and cell was cleared. */
  async function swapForBestAlternative(repositories, { date, meal }) {
    const weekStart = getWeekStart(date, getProfile().weekStartsOn);
    const input = getPlanInput(stores, weekStart);
    // The store does not have the earlier swaps of this transaction yet.
    const plan = { ...input.plan, slots: await repositories.planSlots.listBetween(weekStart, getWeekEnd(weekStart)) };
    const recipe = rankSwapAlternatives({ ...input, plan, date, meal, limit: 1 })[0]?.recipe;
    await editCells(repositories, [{ date, meal }], (slots) =>
      recipe ? fillCell(slots, { date, meal }, { recipeId: recipe.id }) : removeSlot(slots, { date, meal }),
    );
    return recipe;
  }

  /** Swaps each of slots that still has its recipe, which leftovers do not after their source was swapped. */
  function swapForBestAlternatives(slots) {
    return database.runTransaction(async (repositories) => {
      const newRecipes = [];
      for (const slot of slots) {
        const currentSlot = await repositories.planSlots.getById(slot.id);
        if (currentSlot?.recipeId === slot.recipeId) {
          newRecipes.push(await swapForBestAlternative(repositories, slot));
        }
      }
      return compact(newRecipes);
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

  function skipPastSlot(repositories, pastSlot) {
    const today = getToday();
    return editSlots(repositories, { today, fromDate: pastSlot.date }, (slots) => skipSlot(slots, pastSlot, today));
  }

  function skipMeal(pastSlot) {
    return database.runTransaction((repositories) => skipPastSlot(repositories, pastSlot));
  }

  /** Plans a meal that was not made again at cell. */
  function rescheduleMeal(pastSlot, cell) {
    return database.runTransaction(async (repositories) => {
      const { recipeId, servings } = pastSlot;
      await skipPastSlot(repositories, pastSlot);
      await editCells(repositories, [cell], (slots) => fillCell(slots, cell, { recipeId, servings }));
    });
  }

  return {
    planRecipe,
    planLeftovers,
    planPantryLeftovers,
    planEatingOut,
    swapForBestAlternatives,
    clearCells,
    moveSlot,
    setServings,
    setLocked,
    skipMeal,
    rescheduleMeal,
  };
}
