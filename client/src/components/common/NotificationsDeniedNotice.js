import { useTranslation } from 'react-i18next';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useServices } from '../../hooks/useRuntime';
import { Notice } from './Notice';

/** A warning that links to the system settings. It renders nothing unless notifications are denied. */
export function NotificationsDeniedNotice({ icon, title, message }) {
  const { t } = useTranslation();
  const { permissions } = useServices();

  if (useNotificationPermission() !== 'denied') {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon={icon}
      title={title}
      message={message}
      actionLabel={t('common.openSettings')}
      onAction={permissions.openSettings}
    />
  );
}
