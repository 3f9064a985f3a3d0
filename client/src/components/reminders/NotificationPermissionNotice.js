import { useTranslation } from 'react-i18next';
import { NotificationsDeniedNotice } from '../common/NotificationsDeniedNotice';

/** Says that reminders cannot be delivered while notifications are denied. */
export function NotificationPermissionNotice() {
  const { t } = useTranslation();

  return (
    <NotificationsDeniedNotice
      icon="notifications-off"
      title={t('reminders.permission.denied.title')}
      message={t('reminders.permission.denied.message')}
    />
  );
}
