import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRunAction } from '../../../hooks/useRunAction';
import { playSuccessHaptic } from '../../../utils/haptics';
import { ConfirmSheet } from '../../common/ConfirmSheet';
import { Notice } from '../../common/Notice';
import { useSetProgress } from './useSetProgress';

/** Confirms the end of the active workout. It is discarded with isDiscard, or when it has no logged set. */
export function EndWorkoutSheet({ workout, isDiscard = false, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const { loggedCount, pendingCount } = useSetProgress(workout);
  const sharedProps = { cancelLabel: t('workouts.session.keepGoing'), onClose };

  async function discardWorkout() {
    const toast = { message: t('workouts.toasts.workoutDiscarded'), canUndo: true };
    if (await runAction(({ workouts }) => workouts.discardWorkout(), toast)) {
      navigation.goBack();
    }
  }

  async function finishWorkout() {
    if (await runAction(({ workouts }) => workouts.finishWorkout())) {
      playSuccessHaptic();
      navigation.replace('WorkoutLog', { workoutId: workout.id, isJustFinished: true });
    }
  }

  if (isDiscard || loggedCount === 0) {
    return (
      <ConfirmSheet
        {...sharedProps}
        isDestructive
        title={t('workouts.discard.title')}
        message={t('workouts.discard.message', { count: loggedCount })}
        confirmLabel={t('workouts.discard.confirm')}
        onConfirm={discardWorkout}
      />
    );
  }
  return (
    <ConfirmSheet
      {...sharedProps}
      title={t('workouts.finish.title')}
      message={t('workouts.finish.message', { count: loggedCount })}
      confirmLabel={t('workouts.finish.confirm')}
      onConfirm={finishWorkout}
    >
      {pendingCount > 0 && <Notice tone="warning" message={t('workouts.finish.pending', { count: pendingCount })} />}
    </ConfirmSheet>
  );
}
