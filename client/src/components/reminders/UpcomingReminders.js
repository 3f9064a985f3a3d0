import { useNavigation } from '@react-navigation/native';
import { toCalendarDate } from '@thyme-left/domain/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useReminderSchedule } from '../../hooks/useReminderSchedule';
import { useToday } from '../../hooks/useStoreValue';
import { formatItemDate } from '../../utils/pantryText';
import { formatReminder } from '../../utils/reminderText';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';
import { EMOJI_BY_REMINDER_KIND } from './reminderEmojis';

const COLLAPSED_COUNT = 6;

export function UpcomingReminders() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const today = useToday();
  const reminders = useReminderSchedule();
  const [visibleCount, setVisibleCount] = useState(COLLAPSED_COUNT);

  function formatInstant(instant) {
    return t('reminders.upcoming.when', {
      date: formatItemDate(toCalendarDate(instant), { today, format }),
      time: format.formatTime(`${instant.getHours()}:${instant.getMinutes()}`),
    });
  }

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
      <SectionHeader
        title={t('reminders.upcoming.title')}
        caption={t('reminders.upcoming.count', { count: reminders.length })}
      />
      <RowGroup>
        {reminders.slice(0, visibleCount).map((reminder) => (
          <ListRow
            key={reminder.id}
            emoji={EMOJI_BY_REMINDER_KIND[reminder.kind]}
            title={formatReminder(reminder, { t, format }).title}
            subtitle={formatInstant(reminder.date)}
          />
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
