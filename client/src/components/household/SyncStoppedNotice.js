import { useTranslation } from 'react-i18next';
import { useSyncRecoveryActions } from '../../hooks/useSyncRecoveryActions';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { Notice } from '../common/Notice';

/** Warns that shared data is not syncing because the server refused the session, the subscription or more data. */
export function SyncStoppedNotice({ style }) {
  const { t } = useTranslation();
  const { status } = useSyncStatus();
  const openRecoveryScreen = useSyncRecoveryActions()[status];

  if (status === 'storageFull') {
    return (
      <Notice
        tone="warning"
        icon="cloud-offline"
        title={t('household.status.storageFull.title')}
        message={t('household.status.storageFull.message')}
        style={style}
      />
    );
  }
  if (!openRecoveryScreen) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="cloud-offline"
      title={t(`household.status.${status}.title`)}
      message={t('household.syncStopped')}
      actionLabel={t(`household.status.${status}.action`)}
      onAction={openRecoveryScreen}
      style={style}
    />
  );
}
