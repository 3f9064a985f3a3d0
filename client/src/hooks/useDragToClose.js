import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const CLOSE_DISTANCE = 90;
const CLOSE_VELOCITY = 800;

/** Returns a downward drag gesture that calls onClose, and the style of the view that follows the drag. */
export function useDragToClose(onClose) {
  const offset = useSharedValue(0);
  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate((event) => {
      offset.set(Math.max(0, event.translationY));
    })
    .onEnd((event) => {
      if (event.translationY > CLOSE_DISTANCE || event.velocityY > CLOSE_VELOCITY) {
        scheduleOnRN(onClose);
      }
      offset.set(withTiming(0));
    });
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  return { dragGesture, dragStyle };
}
