import { EXERCISE_IDS } from '@thyme-left/domain/workouts';
import { useTranslation } from 'react-i18next';
import { Badge } from '../components/common/Badge';
import { Card } from '../components/common/Card';
import { ExerciseRow } from '../components/workouts/exercises/ExerciseRow';
import { NoWorkoutsState } from '../components/workouts/NoWorkoutsState';
import { QueryListScreen } from '../components/workouts/QueryListScreen';
import { useFormat } from '../hooks/useFormat';
import { useCurrentRecords } from '../hooks/useWorkoutQueries';
import { useWorkoutText } from '../hooks/useWorkoutText';

export function PersonalRecordsScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { formatSet } = useWorkoutText();
  const query = useCurrentRecords(EXERCISE_IDS);

  function renderRecord({ item: record }) {
    const { exerciseId, date } = record;
    return (
      <Card isFlush>
        <ExerciseRow
          exerciseId={exerciseId}
          subtitle={formatDate(date, 'full')}
          detail={<Badge tone="warning" icon="trophy" label={formatSet(record)} />}
          trailing={null}
          onPress={() => navigation.navigate('ExerciseView', { exerciseId, tab: 'progress' })}
        />
      </Card>
    );
  }

  return (
    <QueryListScreen
      title={t('workouts.routes.PersonalRecords.title')}
      query={query}
      emptyState={<NoWorkoutsState emoji="🏆" textKey="workouts.noRecords" />}
      renderItem={renderRecord}
    />
  );
}
