import { useNavigation } from '@react-navigation/native';
import { listProgressSeries } from '@thyme-left/domain/workouts';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { useWorkoutText } from '../../../hooks/useWorkoutText';
import { ListRow } from '../../common/ListRow';
import { RowGroup } from '../../common/RowGroup';
import { NoWorkoutsState } from '../NoWorkoutsState';
import { ProgressChart } from './ProgressChart';
import { RecentSets } from './RecentSets';

/** The current record, charts and recent sets of an exercise. history is the data of useExerciseHistory. */
export function ExerciseProgress({ exerciseId, history }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { formatSet } = useWorkoutText();
  const navigation = useNavigation();
  const record = history.records.at(-1);

  if (!record) {
    return <NoWorkoutsState emoji="📈" textKey="workouts.exercise.noHistory" />;
  }
  return (
    <>
      <RowGroup>
        <ListRow
          emoji="🏆"
          title={formatSet(record)}
          subtitle={t('workouts.exercise.record', { date: formatDate(record.date, 'full') })}
          onPress={() => navigation.push('WorkoutLog', { workoutId: record.workoutId })}
        />
      </RowGroup>
      <ProgressChart seriesList={listProgressSeries({ exerciseId, ...history })} />
      <RecentSets setLogs={history.setLogs} />
    </>
  );
}
