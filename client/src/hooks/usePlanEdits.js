import { useTranslation } from 'react-i18next';
import { useFormat } from './useFormat';
import { useRunAction } from './useRunAction';
import { useActions } from './useRuntime';

/** Returns the planner's edits that confirm themselves with a toast and Undo. Each resolves to true on success. */
export function usePlanEdits() {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { planner } = useActions();
  const runAction = useRunAction();

  /** getValues(result) returns the values of the message planner.toasts[toastName]. */
  function reportEdit(transaction, toastName, getValues) {
    const message = (result) => t(`planner.toasts.${toastName}`, getValues?.(result));
    return runAction(() => transaction, { message, canUndo: true });
  }

  const getDayValues = (cell) => ({ weekday: formatDate(cell.date, 'weekdayLong') });
  const getSwapValues = (recipes) => ({ count: recipes.length, title: recipes[0]?.shortTitle ?? recipes[0]?.title });

  return {
    planRecipe: (cell, choice) => reportEdit(planner.planRecipe(cell, choice), 'planned', () => getDayValues(cell)),
    planLeftovers: (cell, sourceCell) => reportEdit(planner.planLeftovers(cell, sourceCell.slot), 'leftovers'),
    planPantryLeftovers: (cell, leftovers) => reportEdit(planner.planPantryLeftovers(cell, leftovers), 'leftovers'),
    planEatingOut: (cell) => reportEdit(planner.planEatingOut(cell), 'eatingOut'),
    swapConflicts: (cells) =>
      reportEdit(planner.swapForBestAlternatives(cells.map((cell) => cell.slot)), 'swapped', getSwapValues),
    moveMeal: (cell, target) => reportEdit(planner.moveSlot(cell, target), 'moved', () => getDayValues(target)),
    rescheduleMeal: (cell, target) =>
      reportEdit(planner.rescheduleMeal(cell.slot, target), 'planned', () => getDayValues(target)),
    skipMeal: (slot) => reportEdit(planner.skipMeal(slot), 'skipped'),
    clearMeal: (cell) => reportEdit(planner.clearCells([cell]), 'mealCleared'),
    clearWeek: (slots) => reportEdit(planner.clearCells(slots), 'weekCleared'),

    savePlan: (weekStart, name) => reportEdit(planner.savePlan(weekStart, name), 'planSaved'),
    applySavedPlan: (savedPlan, weekStart) =>
      reportEdit(planner.applySavedPlan(savedPlan, weekStart), 'planApplied', ({ slots }) => ({ count: slots.length })),
    renameSavedPlan: (id, name) => reportEdit(planner.renameSavedPlan(id, name), 'planRenamed'),
    deleteSavedPlan: (id) => reportEdit(planner.deleteSavedPlan(id), 'planDeleted'),

    saveRotation: (recipe, schedule) => reportEdit(planner.saveRotation(recipe, schedule), 'rotationSaved'),
    stopRotation: (rotation) => reportEdit(planner.deleteRotation(rotation.id), 'rotationStopped'),
    planDueRotations: (weekStart) => reportEdit(planner.planDueRotations(weekStart), 'rotationsPlanned'),

    clearFeedback: (recipeId) => reportEdit(planner.clearFeedback(recipeId), 'forgotten'),
    clearRating: (weekStart) => reportEdit(planner.rateWeek(weekStart, null), 'forgotten'),
  };
}
