import { MIN_TOUCH_SIZE, RADII } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

/** A day or a month that can be chosen. */
export function CalendarCell({ text, isSelected, isCurrent = false, style, ...touchableProps }) {
  const styles = useStyles();

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.cell, isCurrent && styles.current, isSelected && styles.selected, style]}
      {...touchableProps}
    >
      <AppText variant="row" color={isSelected ? 'onPrimary' : 'text'} maxScale={1.4}>
        {text}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  cell: { minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.control },
  current: { borderWidth: 1.5, borderColor: colors.primary },
  selected: { backgroundColor: colors.primary },
}));
