import { clamp } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { RADII } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

/** progress runs from 0 to 1. label describes the bar to screen readers. */
export function LinearProgress({ progress, label, color = 'accent', height = 8 }) {
  const { colors } = useTheme();
  const percentage = Math.round(clamp(progress, 0, 1) * 100);
  const widthStyle = useAnimatedStyle(() => ({ width: withTiming(`${percentage}%`) }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, { backgroundColor: colors.track }]}
    >
      <Animated.View style={[styles.fill, { height, backgroundColor: colors[color] }, widthStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', overflow: 'hidden', borderRadius: RADII.pill },
  fill: { borderRadius: RADII.pill },
});
