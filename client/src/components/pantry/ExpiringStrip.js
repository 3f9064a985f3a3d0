import { useNavigation } from '@react-navigation/native';
import { buildExpiringStrip, getDaysLeft, getItemPicture } from '@thyme-left/domain/pantry';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { usePantryItems } from '../../hooks/usePantry';
import { useToday } from '../../hooks/useStoreValue';
import { openTab } from '../../navigation/openTab';
import { Badge } from '../common/Badge';
import { HorizontalScroller } from '../common/HorizontalScroller';
import { SectionHeading } from '../common/SectionHeading';
import { ExpiringTile } from './ExpiringTile';
import { ExpiryBadge } from './ExpiryBadge';
import { NextExpiryRow } from './NextExpiryRow';

const MAX_TILE_COUNT = 12;

/** Today's strip of the items with 3 days left or fewer. */
export function ExpiringStrip() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pantryItems = usePantryItems();
  const today = useToday();
  const { items, collapsedCount, batchCount } = useMemo(
    () => buildExpiringStrip(pantryItems, today),
    [pantryItems, today],
  );

  if (batchCount === 0) {
    return <NextExpiryRow pantryItems={pantryItems} today={today} />;
  }
  return (
    <>
      <SectionHeading
        title={t('pantry.strip.title')}
        actionLabel={t('pantry.seeAll', { count: batchCount })}
        onAction={() => openTab(navigation, 'Pantry', { view: 'soon' })}
      />
      <HorizontalScroller>
        {collapsedCount > 0 && (
          <ExpiringTile
            isAlert
            emoji="⏰"
            title={t('pantry.toCheck', { count: collapsedCount })}
            onPress={() => navigation.navigate('ExpiredReview')}
          >
            <Badge tone="danger" label={t('pantry.strip.expired')} />
          </ExpiringTile>
        )}
        {items.slice(0, MAX_TILE_COUNT).map((item) => (
          <ExpiringTile
            key={item.id}
            emoji={getItemPicture(item)}
            title={item.name}
            onPress={() => navigation.navigate('PantryItem', { itemId: item.id })}
          >
            <ExpiryBadge daysLeft={getDaysLeft(item.expiresOn, today)} />
          </ExpiringTile>
        ))}
      </HorizontalScroller>
    </>
  );
}
