import { useNavigation } from '@react-navigation/native';
import { findNextExpiringItem, getDaysLeft, getItemPicture } from '@thyme-left/domain/pantry';
import { useTranslation } from 'react-i18next';
import { formatDaysLeft } from '../../utils/pantryText';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';

/** Replaces the expiring strip while it has no items, and names the food that expires next. */
export function NextExpiryRow({ pantryItems, today }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const item = findNextExpiringItem(pantryItems);

  if (!item) {
    return null;
  }
  const daysLeftText = formatDaysLeft(getDaysLeft(item.expiresOn, today), t);
  return (
    <RowGroup>
      <ListRow
        emoji={getItemPicture(item)}
        title={t('pantry.empty.soon.title')}
        subtitle={t('pantry.strip.next', { name: item.name, daysLeftText })}
        onPress={() => navigation.navigate('PantryItem', { itemId: item.id })}
      />
    </RowGroup>
  );
}
