import { useCallback, useEffect, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 10;
const VELOCITY_PROJECTION_SECONDS = 0.05;
const SNAP_TIMING = { duration: 180 };

/**
 * Tracks a swipe to the left, whose swipeDistance snaps to 0 or width. FlashList reuses a row for other records, so the
 * swipe closes when recordId changes.
 */
export function useSwipeGesture({ recordId, width, isEnabled }) {
  const [revealedId, setRevealedId] = useState(null);
  const isRevealed = isEnabled && revealedId === recordId;
  const swipeDistance = useSharedValue(0);

  const closeSwipe = useCallback(() => {
    swipeDistance.set(
      withTiming(0, SNAP_TIMING, (isFinished) => {
        if (isFinished) {
          scheduleOnRN(setRevealedId, null);
        }
      }),
    );
  }, [swipeDistance]);

  useEffect(() => {
    if (revealedId !== null && !isRevealed) {
      closeSwipe();
    }
  }, [revealedId, isRevealed, closeSwipe]);

  const swipeGesture = Gesture.Pan()
    .enabled(isEnabled)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => {
      scheduleOnRN(setRevealedId, recordId);
    })
    .onChange((event) => {
      swipeDistance.set(clamp(swipeDistance.get() - event.changeX, 0, width));
    })
    .onEnd((event) => {
      const projectedDistance = swipeDistance.get() - event.velocityX * VELOCITY_PROJECTION_SECONDS;
      if (projectedDistance > width / 2) {
        swipeDistance.set(withTiming(width, SNAP_TIMING));
      } else {
        scheduleOnRN(closeSwipe);
      }
    });

  return { swipeGesture, swipeDistance, isRevealed, closeSwipe };
}
