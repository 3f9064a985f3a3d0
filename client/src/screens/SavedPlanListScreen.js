import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { SavedPlanCard } from '../components/planner/saved/SavedPlanCard';
import { useCurrentWeekStart } from '../hooks/useCurrentWeekStart';
import { useStoreValue } from '../hooks/useStoreValue';
import { openTab } from '../navigation/openTab';

export function SavedPlanListScreen({ navigation, route }) {
  const { t } = useTranslation();
  const currentWeekStart = useCurrentWeekStart();
  const weekStart = route.params?.weekStart > currentWeekStart ? route.params.weekStart : currentWeekStart;
  const savedPlans = useStoreValue('planner', (state) => state.mealPlans)
    .filter((plan) => plan.status === 'saved')
    .sort((first, second) => first.name.localeCompare(second.name));

  return (
    <Screen title={t('planner.saved.title')}>
      {savedPlans.map((savedPlan) => (
        <SavedPlanCard key={savedPlan.id} savedPlan={savedPlan} weekStart={weekStart} />
      ))}
      {savedPlans.length === 0 && (
        <EmptyState
          emoji="📒"
          sideEmojis={['🍝', '🌮', '🥗', '🍲']}
          title={t('planner.saved.emptyTitle')}
          message={t('planner.saved.emptyMessage')}
          actionLabel={t('planner.openPlanner')}
          onAction={() => openTab(navigation, 'Planner')}
        />
      )}
    </Screen>
  );
}
