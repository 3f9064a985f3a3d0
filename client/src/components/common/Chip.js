import { MIN_TOUCH_SIZE, SPACE } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { playSelectionHaptic } from '../../utils/haptics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Picture } from './Picture';
import { Touchable } from './Touchable';

/** A checkbox when isSelected is given, and a button otherwise. */
export function Chip({
  label,
  onPress,
  isSelected,
  icon,
  emoji,
  pictureSource,
  trailingIcon,
  numberOfLines,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const color = isSelected ? 'success' : 'secondaryText';

  function handlePress() {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={handlePress}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...touchableProps}
    >
      {Boolean(emoji ?? pictureSource) && <Picture emoji={emoji} source={pictureSource} size={20} />}
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="label" color={color} maxScale={1.6} numberOfLines={numberOfLines} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: MIN_TOUCH_SIZE / 2,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.successFill },
  label: { flexShrink: 1 },
}));
