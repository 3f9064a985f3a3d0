import { View } from 'react-native';
import { MIN_TOUCH_SIZE, RADII, SPACE } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { playSelectionHaptic } from '../../utils/haptics';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** options is [{ value, label }]. Segments wrap when they do not fit. label names the group for screen readers. */
export function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles();

  function selectOption(option) {
    playSelectionHaptic();
    onChange(option.value);
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectOption(option)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <AppText variant="label" color={isSelected ? 'success' : 'secondaryText'} align="center" maxScale={1.4}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADII.control, backgroundColor: colors.track },
  segment: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, padding: 3 },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACE.xs,
    borderRadius: RADII.control - 3,
  },
  selectedThumb: { backgroundColor: colors.surface },
}));
