import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { RADII } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { playSelectionHaptic } from '../../utils/haptics';
import { ListRow } from './ListRow';

const MAX_THUMB_OFFSET = 20;

/** A list row that is one switch, so that the whole row is the touch target. */
export function ToggleRow({ title, value, onChange, ...rowProps }) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? MAX_THUMB_OFFSET : 0, { duration: 150 }) }],
  }));
  const toggle = (
    <View style={[styles.track, value && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, value && styles.activeThumb, thumbStyle]} />
    </View>
  );

  function handlePress() {
    playSelectionHaptic();
    onChange(!value);
  }

  return (
    <ListRow
      role="switch"
      aria-label={title}
      aria-checked={value}
      title={title}
      trailing={toggle}
      onPress={handlePress}
      {...rowProps}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    width: 50,
    padding: 3,
    borderWidth: 2,
    borderColor: colors.secondaryText,
    borderRadius: RADII.pill,
    backgroundColor: colors.mutedSurface,
  },
  activeTrack: { borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: { width: 20, height: 20, borderRadius: RADII.pill, backgroundColor: colors.secondaryText },
  activeThumb: { backgroundColor: colors.onPrimary },
}));
