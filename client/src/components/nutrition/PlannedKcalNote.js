import { useTranslation } from 'react-i18next';
import { useNutritionText } from '../../hooks/useNutritionText';
import { AppText } from '../common/AppText';

/** Says how much of a total is not cooked yet, if any. */
export function PlannedKcalNote({ plannedKcal, ...textProps }) {
  const { t } = useTranslation();
  const { formatNutrient } = useNutritionText();
  if (!plannedKcal) {
    return null;
  }

  return (
    <AppText variant="badge" color="info" maxScale={1.6} {...textProps}>
      {t('nutrition.day.includesPlanned', { amount: formatNutrient('kcal', plannedKcal) })}
    </AppText>
  );
}
