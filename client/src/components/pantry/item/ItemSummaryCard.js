import { toCalendarDate } from '@thyme-left/domain/dates';
import { getItemPicture } from '@thyme-left/domain/pantry';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { useToday } from '../../../hooks/useStoreValue';
import { formatItemDate, formatItemSummary } from '../../../utils/pantryText';
import { AppText } from '../../common/AppText';
import { ArtworkScene } from '../../common/ArtworkScene';
import { Badge } from '../../common/Badge';
import { Card } from '../../common/Card';
import { Column } from '../../common/Column';
import { Row } from '../../common/Row';
import { ItemStatusBadge } from '../ItemStatusBadge';

export function ItemSummaryCard({ item, isLow }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const formatFact = (key, date) =>
    date && t(`pantry.item.${key}`, { date: formatItemDate(date, { today, format, style: 'monthDay' }) });
  const facts = compact([
    item.qty > 0 && formatFact(item.isExpiryEstimated ? 'estimatedExpiry' : 'expiry', item.expiresOn),
    formatFact('added', toCalendarDate(item.addedAt)),
    formatFact('opened', item.openedOn),
    formatFact('thawed', item.thawedOn),
    item.barcode && t('pantry.barcode', { barcode: item.barcode }),
  ]);

  return (
    <Card isFlush>
      <ArtworkScene emoji={getItemPicture(item)} height={132} />
      <Column gap="xs" style={styles.body}>
        <Row wraps justify="space-between">
          <AppText role="heading" variant="heading" style={styles.name}>
            {item.name}
          </AppText>
          <Row wraps gap="xs">
            {isLow && item.qty > 0 && <Badge tone="info" label={t('pantry.low.badge')} />}
            <ItemStatusBadge item={item} today={today} />
          </Row>
        </Row>
        <AppText variant="label">{formatItemSummary(item, { t, format })}</AppText>
        <AppText variant="caption" color="secondaryText">
          {facts.join(' · ')}
        </AppText>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { padding: SPACE.lg },
  name: { flexShrink: 1 },
});
