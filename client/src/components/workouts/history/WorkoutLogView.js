import { getWorkedMuscles, groupSetsByExercise } from '@thyme-left/domain/workouts';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { useWorkoutText } from '../../../hooks/useWorkoutText';
import { BannerCard } from '../../common/BannerCard';
import { Notice } from '../../common/Notice';
import { MuscleMap } from '../exercises/MuscleMap';
import { LoggedExerciseCard } from './LoggedExerciseCard';
import { SetTotals } from './SetTotals';

export function WorkoutLogView({ workout: { name, date, durationSeconds, sets, recordSetIds } }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { formatDuration } = useWorkoutText();
  const hasRecords = recordSetIds.length > 0;
  const durationStat = durationSeconds && {
    value: formatDuration(durationSeconds),
    label: t('workouts.stats.duration'),
  };

  return (
    <>
      <BannerCard
        banner={<MuscleMap {...getWorkedMuscles(sets)} emoji={hasRecords ? '🏆' : '💪'} />}
        caption={formatDate(date, 'long')}
        title={name}
      >
        {hasRecords && (
          <Notice tone="warning" icon="trophy" message={t('workouts.log.newRecords', { count: recordSetIds.length })} />
        )}
      </BannerCard>
      <SetTotals leadingStat={durationStat} sets={sets} />
      {groupSetsByExercise(sets).map((entry) => (
        <LoggedExerciseCard key={entry.exerciseId} {...entry} recordSetIds={recordSetIds} />
      ))}
    </>
  );
}
