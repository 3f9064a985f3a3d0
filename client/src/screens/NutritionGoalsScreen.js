import { useTranslation } from 'react-i18next';
import { Screen } from '../components/common/Screen';
import { GoalForm } from '../components/nutrition/goals/GoalForm';
import { LockedNutrition } from '../components/nutrition/LockedNutrition';
import { useHasFullNutrition } from '../hooks/useNutrition';

export function NutritionGoalsScreen() {
  const { t } = useTranslation();
  const hasFullNutrition = useHasFullNutrition();

  if (hasFullNutrition) {
    return <GoalForm />;
  }
  return (
    <Screen title={t('nutrition.goals.title')}>
      <LockedNutrition />
    </Screen>
  );
}
