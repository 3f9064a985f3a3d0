import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADII } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** variant is 'plain', 'round' (on artwork) or 'outlined' (beside a field or a button). label is for screen readers. */
export function IconButton({ icon, label, variant = 'plain', color, size = 24, style, children, ...touchableProps }) {
  const styles = useStyles();

  return (
    <Touchable aria-label={label} style={[styles.button, styles[variant], style]} {...touchableProps}>
      <Icon name={icon} size={size} color={color} />
      {children}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  round: { borderRadius: RADII.pill, backgroundColor: colors.surface },
  outlined: {
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.control,
    backgroundColor: colors.surface,
  },
}));
