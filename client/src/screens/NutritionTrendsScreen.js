import { useTranslation } from 'react-i18next';
import { Screen } from '../components/common/Screen';
import { LockedNutrition } from '../components/nutrition/LockedNutrition';
import { TrendBrowser } from '../components/nutrition/trends/TrendBrowser';
import { useHasFullNutrition } from '../hooks/useNutrition';

export function NutritionTrendsScreen() {
  const { t } = useTranslation();
  const hasFullNutrition = useHasFullNutrition();

  return (
    <Screen title={t('nutrition.trends.title')}>{hasFullNutrition ? <TrendBrowser /> : <LockedNutrition />}</Screen>
  );
}
