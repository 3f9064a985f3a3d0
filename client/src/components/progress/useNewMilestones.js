import { useFocusEffect } from '@react-navigation/native';
import { findNewMilestones } from '@thyme-left/domain/progress';
import { useCallback, useState } from 'react';
import { useProgressState } from '../../hooks/useProgress';
import { useRuntime } from '../../hooks/useRuntime';
import { useDeviceValue } from '../../hooks/useStoreValue';
import { subscribeToValue } from '../../subscribers/subscribeToValue';

/**
 * Returns the unseen milestones, or null. They first appear when the screen gains the focus or a day is counted,
 * never after a tap on the screen itself, which would shift its layout during an interaction.
 */
export function useNewMilestones() {
  const { stores } = useRuntime();
  const seenMilestones = useDeviceValue('seenMilestones');
  const currentState = useProgressState();
  const [stateAtFocus, setStateAtFocus] = useState(currentState);

  useFocusEffect(
    useCallback(() => {
      const captureState = () => setStateAtFocus(stores.progress.getState());
      captureState();
      return subscribeToValue(stores.progress, (state) => state.streak, captureState);
    }, [stores]),
  );

  return findNewMilestones(stateAtFocus, seenMilestones) && findNewMilestones(currentState, seenMilestones);
}
