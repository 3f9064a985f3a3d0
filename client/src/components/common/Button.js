import { ActivityIndicator, StyleSheet } from 'react-native';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADII, SPACE } from '../../constants/theme';
import { usePendingCallback } from '../../hooks/usePendingCallback';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';
import { Touchable } from './Touchable';

const COLORS_BY_VARIANT = {
  primary: { content: 'onPrimary', fill: 'primary', border: 'primary' },
  secondary: { content: 'text', fill: 'surface', border: 'border' },
  tonal: { content: 'success', fill: 'successFill', border: 'successFill' },
  danger: { content: 'danger', fill: 'dangerFill', border: 'dangerFill' },
  text: { content: 'success' },
};

/** While the promise that onPress returns is pending, the button shows a spinner and ignores taps. */
export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isSmall = false,
  isLoading = false,
  grows = false,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const [handlePress, isPending] = usePendingCallback(onPress);
  const isBusy = isLoading || isPending;
  const { content, fill, border } = COLORS_BY_VARIANT[variant];
  const colorStyle = { backgroundColor: colors[fill], borderColor: colors[border] ?? 'transparent' };

  return (
    <Touchable
      aria-busy={isBusy}
      onPress={isLoading ? undefined : handlePress}
      style={[styles.button, isSmall && styles.small, grows && styles.growing, colorStyle, style]}
      {...touchableProps}
    >
      <Row justify="center" style={isBusy && styles.hidden}>
        {icon && <Icon name={icon} size={isSmall ? 17 : 20} color={content} />}
        <AppText variant={isSmall ? 'label' : 'row'} color={content} align="center" maxScale={1.6} style={styles.label}>
          {label}
        </AppText>
      </Row>
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderWidth: 1,
    borderRadius: RADII.control,
  },
  small: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACE.md, paddingVertical: SPACE.xs },
  growing: { flexGrow: 1 },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
