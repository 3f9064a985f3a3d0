import { useTranslation } from 'react-i18next';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useServices } from '../../hooks/useRuntime';
import { Notice } from '../common/Notice';

/** Says that notifications are denied and links to the system settings. It renders nothing otherwise. */
export function NotificationPermissionNotice() {
  const { t } = useTranslation();
  const { permissions } = useServices();

  if (useNotificationPermission() !== 'denied') {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="notifications-off"
      title={t('reminders.permission.denied.title')}
      message={t('reminders.permission.denied.message')}
      actionLabel={t('common.openSettings')}
      onAction={permissions.openSettings}
    />
  );
}
