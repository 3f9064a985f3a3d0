import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from './AppText';
import { Column } from './Column';
import { Icon } from './Icon';
import { PictureTile } from './PictureTile';
import { Touchable } from './Touchable';

// A smaller picture leaves room for a long word at large text sizes.
const COMPACT_TILE_SIZE = 32;

/**
 * A row of a RowGroup. valueText and detail (an element, such as a badge) move below the title at large text sizes.
 * trailing stays at the right, and replaces the chevron of a row that has onPress.
 */
export function ListRow({
  title,
  subtitle,
  valueText,
  detail,
  icon,
  emoji,
  leading,
  trailing,
  color = 'text',
  style,
  ...props
}) {
  const { isLargeText } = useLayout();
  const Container = props.onPress ? Touchable : View;
  const hasChevron = Boolean(props.onPress) && trailing === undefined;
  const details = (
    <>
      {Boolean(valueText) && (
        <AppText color="secondaryText" maxScale={1.7} style={!isLargeText && styles.value}>
          {valueText}
        </AppText>
      )}
      {detail}
    </>
  );

  return (
    <Container style={[styles.row, style]} {...props}>
      {leading}
      {emoji && <PictureTile emoji={emoji} size={isLargeText ? COMPACT_TILE_SIZE : undefined} />}
      {icon && <Icon name={icon} size={22} color={color === 'text' ? 'primary' : color} />}
      <Column fills align="flex-start" style={isLargeText ? styles.largeTexts : styles.texts}>
        <AppText variant="row" color={color} maxScale={1.7} style={styles.text}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="secondaryText" style={styles.text}>
            {subtitle}
          </AppText>
        )}
        {isLargeText && details}
      </Column>
      {!isLargeText && details}
      {hasChevron ? <Icon name="chevron-forward" size={18} color="secondaryText" /> : trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 10,
  },
  texts: { gap: 1 },
  largeTexts: { gap: SPACE.xs },
  text: { alignSelf: 'stretch' },
  value: { maxWidth: '45%', textAlign: 'right' },
});
