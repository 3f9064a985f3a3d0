import { getItemPicture } from '@thyme-left/domain/pantry';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { useToday } from '../../../hooks/useStoreValue';
import { formatItemSummary } from '../../../utils/pantryText';
import { AppText } from '../../common/AppText';
import { ArtworkScene } from '../../common/ArtworkScene';
import { Badge } from '../../common/Badge';
import { Card } from '../../common/Card';
import { Column } from '../../common/Column';
import { Row } from '../../common/Row';
import { ItemStatusBadge } from '../ItemStatusBadge';
import { ItemDates } from './ItemDates';

export function ItemSummaryCard({ item, isLow }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();

  return (
    <Card isFlush>
      <ArtworkScene emoji={getItemPicture(item)} height={120} />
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
        <AppText color="secondaryText">{formatItemSummary(item, { t, format })}</AppText>
        <ItemDates item={item} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { padding: SPACE.lg },
  name: { flexShrink: 1 },
});
