import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStartWorkout } from '../../../hooks/useActiveWorkout';
import { Button } from '../../common/Button';
import { EmptyState } from '../../common/EmptyState';
import { NextWorkoutCard } from './NextWorkoutCard';

/** Starts today's workout: the next day of program, which may be null, or an empty one. */
export function StartWorkoutSection({ program }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startWorkout = useStartWorkout();

  return (
    <>
      {program ? (
        // The key resets the chosen day when the program or its next day changes.
        <NextWorkoutCard
          key={`${program.id}/${program.updatedAt}/${program.nextDayIndex}`}
          program={program}
          onStart={startWorkout}
        />
      ) : (
        <EmptyState
          emoji="🏋️"
          sideEmojis={['💪', '👟', '⏱️', '🏆']}
          title={t('workouts.week.empty.title')}
          message={t('workouts.week.empty.message')}
          actionLabel={t('workouts.week.empty.action')}
          onAction={() => navigation.navigate('ProgramList')}
        />
      )}
      <Button variant="secondary" icon="add" label={t('workouts.week.emptyWorkout')} onPress={() => startWorkout()} />
    </>
  );
}
