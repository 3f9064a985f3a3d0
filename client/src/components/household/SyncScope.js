import { useTranslation } from 'react-i18next';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';

export function SyncScope() {
  const { t } = useTranslation();

  return (
    <RowGroup>
      <ListRow emoji="🧺" title={t('household.scope.sharedTitle')} subtitle={t('household.scope.shared')} />
      <ListRow emoji="🔒" title={t('household.scope.privateTitle')} subtitle={t('household.scope.private')} />
    </RowGroup>
  );
}
