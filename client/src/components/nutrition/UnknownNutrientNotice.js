import { MACROS } from '@thyme-left/domain/recipes';
import { useTranslation } from 'react-i18next';
import { useHasFullNutrition } from '../../hooks/useNutrition';
import { Notice } from '../common/Notice';

/** Explains the visible totals that omit entries. */
export function UnknownNutrientNotice({ totals }) {
  const { t } = useTranslation();
  const hasFullNutrition = useHasFullNutrition();

  if (totals.kcal.unknownCount > 0) {
    return <Notice tone="neutral" message={t('nutrition.day.unknownKcal', { count: totals.kcal.unknownCount })} />;
  }
  if (hasFullNutrition && MACROS.some((macro) => totals[macro].unknownCount > 0)) {
    return <Notice tone="neutral" message={t('nutrition.day.unknownMacros')} />;
  }
  return null;
}
