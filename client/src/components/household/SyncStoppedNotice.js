import { useTranslation } from 'react-i18next';
import { useSyncRecoveryActions } from '../../hooks/useSyncRecoveryActions';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { Notice } from '../common/Notice';

/** Warns that shared data is not syncing because the server refused the session (401) or the subscription (403). */
export function SyncStoppedNotice({ style }) {
  const { t } = useTranslation();
  const { status } = useSyncStatus();
  const openRecoveryScreen = useSyncRecoveryActions()[status];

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
