import { range } from 'es-toolkit';
import { View } from 'react-native';
import { RADII, SPACE } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';

const MAX_TOTAL_GAP_WIDTH = 100;

/** One segment for each step, filled through stepIndex. The screen's title states the same for screen readers. */
export function StepProgress({ stepIndex, stepCount }) {
  const styles = useStyles();

  return (
    <View aria-hidden style={[styles.track, { gap: Math.min(SPACE.xs, MAX_TOTAL_GAP_WIDTH / stepCount) }]}>
      {range(stepCount).map((index) => (
        <View key={index} style={[styles.segment, index <= stepIndex && styles.filled]} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { flexDirection: 'row', paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  segment: { flex: 1, height: 6, borderRadius: RADII.pill, backgroundColor: colors.track },
  filled: { backgroundColor: colors.accent },
}));
