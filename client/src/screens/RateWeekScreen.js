import { useTranslation } from 'react-i18next';
import { Button } from '../components/common/Button';
import { ErrorState } from '../components/common/ErrorState';
import { LoadingState } from '../components/common/LoadingState';
import { Screen } from '../components/common/Screen';
import { WeekRatingForm } from '../components/planner/feedback/WeekRatingForm';
import { useStoredWeek } from '../hooks/useStoredWeek';

export function RateWeekScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { input, query } = useStoredWeek(route.params.weekStart);

  return (
    <Screen
      title={t('planner.rating.title')}
      footer={<Button grows label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      {input && <WeekRatingForm input={input} />}
      {!input && (query.isError ? <ErrorState onRetry={query.refetch} /> : <LoadingState />)}
    </Screen>
  );
}
