import { useTranslation } from 'react-i18next';
import { Button } from '../components/common/Button';
import { QueryContent } from '../components/common/QueryContent';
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
      <QueryContent query={{ ...query, data: input ?? undefined }}>
        {() => <WeekRatingForm input={input} />}
      </QueryContent>
    </Screen>
  );
}
