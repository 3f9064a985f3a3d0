import { useTranslation } from 'react-i18next';
import { useCookCommands } from '../../../hooks/useCookCommands';
import { usePlanEdits } from '../../../hooks/usePlanEdits';
import { Button } from '../../common/Button';

/** The footer of a meal that has a recipe and is not cooked yet. */
export function MealButtons({ cell, onClose }) {
  const { t } = useTranslation();
  const { startCooking, markSlotMade } = useCookCommands();
  const { skipMeal, swapConflicts } = usePlanEdits();
  const { slot, recipe, explanation, isEditable } = cell;
  const canCook = isEditable && slot.kind === 'recipe';

  function closeAndRun(action) {
    onClose();
    action(slot);
  }

  function cookSlot({ id, meal }) {
    startCooking({ recipe, servings: explanation.cookedServings, slotId: id, meal });
  }

  if (cell.hasConflict) {
    return <Button grows icon="shuffle" label={t('planner.meal.swapConflict')} onPress={() => swapConflicts([cell])} />;
  }

  return (
    <>
      {!isEditable && slot.status === 'planned' && (
        <Button grows variant="secondary" label={t('planner.meal.skip')} onPress={() => closeAndRun(skipMeal)} />
      )}
      <Button
        grows
        variant={canCook ? 'secondary' : 'primary'}
        icon="checkmark"
        label={t(`planner.meal.confirm.${slot.kind}`)}
        onPress={() => closeAndRun(markSlotMade)}
      />
      {canCook && <Button grows icon="flame" label={t('planner.meal.cook')} onPress={() => closeAndRun(cookSlot)} />}
    </>
  );
}
