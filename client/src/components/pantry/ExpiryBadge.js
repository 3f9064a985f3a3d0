import { getExpiryStatus } from '@thyme-left/domain/pantry';
import { useTranslation } from 'react-i18next';
import { formatDaysLeft } from '../../utils/pantryText';
import { Badge } from '../common/Badge';

const TONE_BY_STATUS = { expired: 'danger', today: 'danger', soon: 'warning', fresh: 'success', undated: 'neutral' };

/** label replaces the default text, and daysLeft still sets the color. */
export function ExpiryBadge({ daysLeft, label, style }) {
  const { t } = useTranslation();

  return (
    <Badge
      tone={TONE_BY_STATUS[getExpiryStatus(daysLeft)]}
      label={label ?? formatDaysLeft(daysLeft, t)}
      style={style}
    />
  );
}
