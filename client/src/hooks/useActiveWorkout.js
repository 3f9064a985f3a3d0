import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRunAction } from './useRunAction';
import { useDeviceValue, useStoreValue } from './useStoreValue';
import { useToast } from './useToast';

export function useActiveWorkout() {
  return useDeviceValue('activeWorkout');
}

/** Returns startWorkout(fields), which opens a new workout, or the one in progress when there is one. */
export function useStartWorkout() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const showToast = useToast();
  const hasActiveWorkout = useHasActiveWorkout();

  return async (fields) => {
    if (hasActiveWorkout) {
      showToast({ message: t('workouts.toasts.alreadyActive') });
    }
    if (await runAction(({ workouts }) => workouts.startWorkout({ name: t('workouts.defaultName'), ...fields }))) {
      navigation.navigate('WorkoutSession', undefined, { pop: true });
    }
  };
}

/** Unlike useActiveWorkout, it does not render again on each logged set. */
export function useHasActiveWorkout() {
  return useStoreValue('device', (state) => Boolean(state.activeWorkout));
}
