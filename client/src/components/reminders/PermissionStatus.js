import { useTranslation } from 'react-i18next';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useRuntime } from '../../hooks/useRuntime';
import { requestNotificationPermission } from '../../utils/notificationPermission';
import { CheckCircle } from '../common/CheckCircle';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { RowGroup } from '../common/RowGroup';
import { NotificationPermissionNotice } from './NotificationPermissionNotice';

export function PermissionStatus() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const status = useNotificationPermission();

  if (status === 'granted') {
    return (
      <RowGroup>
        <ListRow
          emoji="🔔"
          title={t('reminders.permission.granted.title')}
          subtitle={t('reminders.permission.granted.message')}
          trailing={<CheckCircle isChecked />}
        />
      </RowGroup>
    );
  }
  if (status === 'undetermined') {
    return (
      <Notice
        icon="notifications"
        title={t('reminders.permission.undetermined.title')}
        message={t('reminders.permission.undetermined.message')}
        actionLabel={t('reminders.permission.undetermined.action')}
        onAction={() => requestNotificationPermission(runtime)}
      />
    );
  }
  return <NotificationPermissionNotice />;
}
