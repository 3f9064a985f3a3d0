import { useNavigation } from '@react-navigation/native';
import { groupSetsByWorkout } from '@thyme-left/domain/workouts';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { useWorkoutText } from '../../../hooks/useWorkoutText';
import { ListRow } from '../../common/ListRow';
import { RowGroup } from '../../common/RowGroup';
import { SectionHeading } from '../../common/SectionHeading';

/** A row for each workout of setLogs, latest first. */
export function RecentSets({ setLogs }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const { formatSets } = useWorkoutText();
  const setsByWorkout = groupSetsByWorkout(setLogs).reverse();

  return (
    <>
      <SectionHeading title={t('workouts.exercise.recent')} />
      <RowGroup>
        {setsByWorkout.map((sets) => {
          const { workoutId, date } = sets[0];
          return (
            <ListRow
              key={workoutId}
              title={formatDate(date, 'full')}
              subtitle={formatSets(sets)}
              onPress={() => navigation.push('WorkoutLog', { workoutId })}
            />
          );
        })}
      </RowGroup>
    </>
  );
}
