import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useServices } from '../../hooks/useRuntime';
import { getExactAlarmQuery } from '../../utils/exactAlarmPermission';
import { Notice } from '../common/Notice';

/** Asks for the exact alarm permission, without which Android can deliver a timer's notification late. */
export function ExactAlarmNotice() {
  const { t } = useTranslation();
  const services = useServices();
  const notificationStatus = useNotificationPermission();
  const { data: canScheduleExactAlarms = true } = useQuery(getExactAlarmQuery(services));

  if (canScheduleExactAlarms || notificationStatus !== 'granted') {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="alarm"
      message={t('native.exactAlarms.message')}
      actionLabel={t('native.exactAlarms.action')}
      onAction={services.liveDisplay.openExactAlarmSettings}
    />
  );
}
