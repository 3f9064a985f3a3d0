import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useTheme } from '../../hooks/useTheme';

const COLOR_KEYS = ['fat', 'accent', 'dangerGraphic', 'carbs', 'warningGraphic'];
const DISTANCE_RATIOS = [1, 0.62, 0.84];
const MAX_OFFSET = { x: 125, y: 56 };

/** angle is the direction in radians. expansion is a shared value from 0, at the center, to 1. */
export function ConfettiPiece({ index, angle, expansion }) {
  const { colors } = useTheme();
  const backgroundColor = colors[COLOR_KEYS[index % COLOR_KEYS.length]];
  const distanceRatio = DISTANCE_RATIOS[index % DISTANCE_RATIOS.length];
  const offsetX = Math.cos(angle) * MAX_OFFSET.x * distanceRatio;
  const offsetY = Math.sin(angle) * MAX_OFFSET.y * distanceRatio;
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX * expansion.get() },
      { translateY: offsetY * expansion.get() },
      { rotate: `${index * expansion.get()}rad` },
    ],
  }));

  return <Animated.View style={[styles.piece, { backgroundColor }, positionStyle]} />;
}

const styles = StyleSheet.create({
  piece: { position: 'absolute', width: 6, height: 11, borderRadius: 2 },
});
