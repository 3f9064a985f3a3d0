import { useTranslation } from 'react-i18next';
import { useMealCooking } from '../../hooks/useMealCooking';
import { usePlanEdits } from '../../hooks/usePlanEdits';
import { Button } from '../common/Button';

/** The footer of a meal that has a recipe and is not cooked: Cook while it is to come, and whether it was made. */
export function MealButtons({ cell, onClose }) {
  const { t } = useTranslation();
  const { startCooking, confirmMeal } = useMealCooking();
  const { skipMeal } = usePlanEdits();
  const { slot, isEditable } = cell;
  const canCook = isEditable && slot.kind === 'recipe';

  function closeAndRun(action) {
    onClose();
    action(cell);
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
        onPress={() => closeAndRun(confirmMeal)}
      />
      {canCook && (
        <Button grows icon="flame" label={t('planner.meal.cook')} onPress={() => closeAndRun(startCooking)} />
      )}
    </>
  );
}
