import { useTranslation } from 'react-i18next';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useServices } from '../../hooks/useRuntime';
import { Notice } from '../common/Notice';

/** Says that timers cannot ring while notifications are denied. It renders nothing otherwise. */
export function MutedTimerNotice() {
  const { t } = useTranslation();
  const { permissions } = useServices();

  if (useNotificationPermission() !== 'denied') {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="volume-mute"
      message={t('cooking.timer.muted')}
      actionLabel={t('common.openSettings')}
      onAction={permissions.openSettings}
    />
  );
}
