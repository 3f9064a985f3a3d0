import { getItemPicture, isExpired } from '@thyme-left/domain/pantry';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useLayout } from '../../hooks/useLayout';
import { formatItemSummary } from '../../utils/pantryText';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Column } from '../common/Column';
import { PictureTile } from '../common/PictureTile';
import { Row } from '../common/Row';
import { Touchable } from '../common/Touchable';
import { ItemStatusBadge } from './ItemStatusBadge';

/**
 * A pantry item as a list row: picture, name, quantity, location and days left. isCompact marks a row that shares its
 * width with a control.
 */
export function ItemRow({ item, today, isLow = false, isCompact = false, trailing, style, ...containerProps }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { isLargeText, isNarrow } = useLayout();
  const Container = containerProps.onPress ? Touchable : View;
  const isBadgeBelow = isLargeText || (isNarrow && (isCompact || isExpired(item, today)));
  const badge = <ItemStatusBadge item={item} today={today} />;

  return (
    <Container style={[styles.row, style]} {...containerProps}>
      <PictureTile emoji={getItemPicture(item)} />
      <Column fills align="flex-start" style={styles.texts}>
        <Row wraps gap="xs" style={styles.title}>
          <AppText variant="row" maxScale={1.7} numberOfLines={4} style={styles.name}>
            {item.name}
          </AppText>
          {isLow && item.qty > 0 && <Badge tone="info" label={t('pantry.low.badge')} style={styles.lowBadge} />}
        </Row>
        <AppText variant="caption" color="secondaryText">
          {formatItemSummary(item, { t, format })}
        </AppText>
        {isBadgeBelow && badge}
      </Column>
      {!isBadgeBelow && badge}
      {trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingHorizontal: 14, paddingVertical: 10 },
  texts: { gap: 2 },
  title: { alignSelf: 'stretch' },
  name: { flexShrink: 1 },
  lowBadge: { paddingVertical: 2 },
});
