import { StyleSheet, View } from 'react-native';
import { RADII, SPACE, TEXT_VARIANTS } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Column } from './Column';
import { Icon } from './Icon';
import { Row } from './Row';

const ICON_BY_TONE = {
  neutral: 'information-circle',
  info: 'information-circle',
  success: 'leaf',
  warning: 'warning',
  danger: 'alert-circle',
};

/** A tinted message, with an optional button. */
export function Notice({
  message,
  title,
  tone = 'info',
  icon = ICON_BY_TONE[tone],
  actionLabel,
  onAction,
  maxScale = TEXT_VARIANTS.body.maxScale,
  style,
}) {
  const { colors } = useTheme();
  const { textScale } = useLayout();
  const lineHeight = TEXT_VARIANTS.body.lineHeight * Math.min(textScale, maxScale);

  return (
    <Row align="flex-start" style={[styles.notice, { backgroundColor: colors[`${tone}Fill`] }, style]}>
      <View style={[styles.icon, { minHeight: lineHeight }]}>
        <Icon name={icon} size={19} color={tone} />
      </View>
      <Column fills gap="xs" align="flex-start">
        {title && (
          <AppText variant="label" color={tone}>
            {title}
          </AppText>
        )}
        <AppText color={tone} maxScale={maxScale}>
          {message}
        </AppText>
        {actionLabel && (
          <Button isSmall variant="secondary" label={actionLabel} onPress={onAction} style={styles.action} />
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACE.md, borderRadius: RADII.control },
  icon: { justifyContent: 'center' },
  action: { marginTop: SPACE.xs },
});
