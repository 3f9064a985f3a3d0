import { getDaysLeft } from '@thyme-left/domain/pantry';
import { useTranslation } from 'react-i18next';
import { Badge } from '../common/Badge';
import { ExpiryBadge } from './ExpiryBadge';

export function ItemStatusBadge({ item, today }) {
  const { t } = useTranslation();

  if (item.qty === 0) {
    return <Badge label={t('pantry.out')} />;
  }
  return <ExpiryBadge daysLeft={getDaysLeft(item.expiresOn, today)} />;
}
