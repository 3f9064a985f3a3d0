import { useTranslation } from 'react-i18next';
import { useFormat } from './useFormat';
import { usePlannerText } from './usePlannerText';
import { useRunAction } from './useRunAction';

/** Returns the edits of cells and rotations. Each confirms itself with a toast that offers Undo. */
export function usePlanEdits() {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { formatPlannedMessage } = usePlannerText();
  const runAction = useRunAction();

  function runEdit(edit, message) {
    return runAction((actions) => edit(actions.planner), { message, canUndo: true });
  }

  function formatSwapMessage(recipes) {
    return t('planner.banners.swapped', { count: recipes.length, title: recipes[0]?.shortTitle ?? recipes[0]?.title });
  }

  function moveMeal(cell, targetCell) {
    const message = t('planner.move.done', { weekday: formatDate(targetCell.date, 'weekdayLong') });
    return runEdit((planner) => planner.moveSlot(cell, targetCell), message);
  }

  return {
    moveMeal,
    planRecipe: (cell, choice) => runEdit((planner) => planner.planRecipe(cell, choice), formatPlannedMessage(cell)),
    planLeftovers: (cell, sourceCell) =>
      runEdit((planner) => planner.planLeftovers(cell, sourceCell.slot), t('planner.leftovers.done')),
    planEatingOut: (cell) => runEdit((planner) => planner.planEatingOut(cell), t('planner.meal.eatingOutPlanned')),
    swapConflicts: (slots) => runEdit((planner) => planner.swapForBestAlternatives(slots), formatSwapMessage),
    clearMeal: (cell) => runEdit((planner) => planner.clearCells([cell]), t('planner.meal.cleared')),
    clearWeek: (cells) => runEdit((planner) => planner.clearCells(cells), t('planner.menu.cleared')),
    skipMeal: (slot) => runEdit((planner) => planner.skipMeal(slot), t('planner.meal.skipped')),
    rescheduleMeal: (cell, targetCell) =>
      runEdit((planner) => planner.rescheduleMeal(cell.slot, targetCell), formatPlannedMessage(targetCell)),
    saveRotation: (recipe, schedule) =>
      runEdit((planner) => planner.saveRotation(recipe, schedule), t('planner.rotations.saved')),
    stopRotation: (rotation) =>
      runEdit((planner) => planner.deleteRotation(rotation.id), t('planner.rotations.stopped')),
  };
}
