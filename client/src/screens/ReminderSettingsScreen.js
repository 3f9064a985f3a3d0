import { useTranslation } from 'react-i18next';
import { Screen } from '../components/common/Screen';
import { SectionHeading } from '../components/common/SectionHeading';
import { PermissionStatus } from '../components/reminders/PermissionStatus';
import { ReminderSwitches } from '../components/reminders/ReminderSwitches';
import { UpcomingReminders } from '../components/reminders/UpcomingReminders';

export function ReminderSettingsScreen() {
  const { t } = useTranslation();

  return (
    <Screen title={t('reminders.title')}>
      <PermissionStatus />
      <SectionHeading title={t('reminders.switches')} />
      <ReminderSwitches />
      <UpcomingReminders />
    </Screen>
  );
}
