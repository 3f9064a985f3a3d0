import { useTranslation } from 'react-i18next';
import { formatDaysLeft, getExpiryTone } from '../../utils/pantryText';
import { Badge } from '../common/Badge';

/** label replaces the default text, and daysLeft still sets the color. */
export function ExpiryBadge({ daysLeft, label, style }) {
  const { t } = useTranslation();

  return <Badge tone={getExpiryTone(daysLeft)} label={label ?? formatDaysLeft(daysLeft, t)} style={style} />;
}
