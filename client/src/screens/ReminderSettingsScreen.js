import { useTranslation } from 'react-i18next';
import { Screen } from '../components/common/Screen';
import { SectionHeader } from '../components/common/SectionHeader';
import { PermissionStatus } from '../components/reminders/PermissionStatus';
import { ReminderSwitches } from '../components/reminders/ReminderSwitches';
import { UpcomingReminders } from '../components/reminders/UpcomingReminders';

export function ReminderSettingsScreen() {
  const { t } = useTranslation();

  return (
    <Screen title={t('reminders.title')}>
      <PermissionStatus />
      <SectionHeader title={t('reminders.switches')} />
      <ReminderSwitches />
      <UpcomingReminders />
    </Screen>
  );
}
