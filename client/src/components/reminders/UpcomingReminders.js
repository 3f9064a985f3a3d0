import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useReminderSchedule } from '../../hooks/useReminderSchedule';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { RowGroup } from '../common/RowGroup';
import { SectionHeading } from '../common/SectionHeading';
import { UpcomingReminderRow } from './UpcomingReminderRow';

const COLLAPSED_COUNT = 6;

export function UpcomingReminders() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDenied = useNotificationPermission() === 'denied';
  const reminders = useReminderSchedule();
  const [visibleCount, setVisibleCount] = useState(COLLAPSED_COUNT);

  if (reminders.length === 0) {
    return (
      <EmptyState
        emoji="🔔"
        sideEmojis={['🥛', '🍓', '📅', '🥬']}
        title={t('reminders.upcoming.emptyTitle')}
        message={t('reminders.upcoming.emptyMessage')}
        actionLabel={t('reminders.upcoming.emptyAction')}
        onAction={() => navigation.navigate('ItemForm')}
      />
    );
  }
  return (
    <>
      <SectionHeading
        title={t('reminders.upcoming.title')}
        caption={t(isDenied ? 'reminders.upcoming.paused' : 'reminders.upcoming.count', { count: reminders.length })}
      />
      <RowGroup>
        {reminders.slice(0, visibleCount).map((reminder) => (
          <UpcomingReminderRow key={reminder.id} reminder={reminder} />
        ))}
      </RowGroup>
      {reminders.length > visibleCount && (
        <Button
          variant="text"
          label={t('reminders.upcoming.showAll', { count: reminders.length })}
          onPress={() => setVisibleCount(Infinity)}
        />
      )}
    </>
  );
}
