import { useTranslation } from 'react-i18next';
import { useStoreValue, useToday } from '../../../hooks/useStoreValue';
import { findRecipeFeedback } from '../../../store/recipeSelectors';
import { Notice } from '../../common/Notice';

/** Explains why ingredients that today's cook deducted are now marked as missing. */
export function CookedTodayNotice({ recipeId }) {
  const { t } = useTranslation();
  const today = useToday();
  const lastCookedOn = useStoreValue('recipes', (state) => findRecipeFeedback(state, recipeId)?.lastCookedOn);

  return lastCookedOn === today ? <Notice icon="checkmark-done" message={t('recipes.view.madeToday')} /> : null;
}
