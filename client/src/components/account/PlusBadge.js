import { useTranslation } from 'react-i18next';
import { Badge } from '../common/Badge';

export function PlusBadge() {
  const { t } = useTranslation();
  return <Badge tone="warning" icon="sparkles" label={t('account.plus')} />;
}
