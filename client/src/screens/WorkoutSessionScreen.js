import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackButton } from '../components/common/BackButton';
import { FocusTheme } from '../components/common/FocusTheme';
import { Screen } from '../components/common/Screen';
import { NoWorkoutsState } from '../components/workouts/NoWorkoutsState';
import { SessionView } from '../components/workouts/session/SessionView';
import { useActiveWorkout } from '../hooks/useActiveWorkout';

/** Resumes the workout in progress. useStartWorkout starts one. */
export function WorkoutSessionScreen() {
  const { t } = useTranslation();
  const activeWorkout = useActiveWorkout();
  // The last workout stays on screen during the exit transition that follows its end.
  const [workout, setWorkout] = useState(activeWorkout);
  if (activeWorkout && activeWorkout !== workout) {
    setWorkout(activeWorkout);
  }

  if (workout) {
    return (
      <FocusTheme>
        <SessionView workout={workout} />
      </FocusTheme>
    );
  }
  return (
    <Screen title={t('workouts.defaultName')} leading={<BackButton isClose />}>
      <NoWorkoutsState textKey="workouts.session.missing" />
    </Screen>
  );
}
