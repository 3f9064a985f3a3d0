import { EXERCISE_IDS } from '@thyme-left/domain/workouts';
import { useTranslation } from 'react-i18next';
import { PersonalRecordCard } from '../components/workouts/history/PersonalRecordCard';
import { NoWorkoutsState } from '../components/workouts/NoWorkoutsState';
import { QueryListScreen } from '../components/workouts/QueryListScreen';
import { useCurrentRecords } from '../hooks/useWorkoutQueries';

export function PersonalRecordsScreen() {
  const { t } = useTranslation();
  const query = useCurrentRecords(EXERCISE_IDS);

  return (
    <QueryListScreen
      title={t('workouts.routes.PersonalRecords.title')}
      query={query}
      emptyState={<NoWorkoutsState emoji="🏆" textKey="workouts.noRecords" />}
      renderItem={({ item }) => <PersonalRecordCard record={item} />}
    />
  );
}
