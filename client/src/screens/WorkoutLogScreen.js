import { useTranslation } from 'react-i18next';
import { Button } from '../components/common/Button';
import { QueryContent } from '../components/common/QueryContent';
import { Screen } from '../components/common/Screen';
import { WorkoutLogMenuButton } from '../components/workouts/history/WorkoutLogMenuButton';
import { WorkoutLogView } from '../components/workouts/history/WorkoutLogView';
import { NoWorkoutsState } from '../components/workouts/NoWorkoutsState';
import { useWorkout } from '../hooks/useWorkoutQueries';

/** Shows the finished workout route.params.workoutId. With isJustFinished, it is the summary that ends a session. */
export function WorkoutLogScreen({ navigation, route }) {
  const { workoutId, isJustFinished = false } = route.params;
  const { t } = useTranslation();
  const query = useWorkout(workoutId);

  return (
    <Screen
      title={t(isJustFinished ? 'workouts.log.finishedTitle' : 'workouts.defaultName')}
      trailing={query.data && <WorkoutLogMenuButton workout={query.data} />}
      footer={isJustFinished && <Button grows label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      <QueryContent query={query}>
        {(workout) =>
          workout ? <WorkoutLogView workout={workout} /> : <NoWorkoutsState textKey="workouts.log.missing" />
        }
      </QueryContent>
    </Screen>
  );
}
