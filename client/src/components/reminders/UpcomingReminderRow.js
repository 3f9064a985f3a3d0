import { toCalendarDate } from '@thyme-left/domain/dates';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useStoreValue';
import { formatItemDate } from '../../utils/pantryText';
import { formatReminder } from '../../utils/reminderText';
import { AppText } from '../common/AppText';
import { Column } from '../common/Column';
import { PictureTile } from '../common/PictureTile';
import { Row } from '../common/Row';
import { EMOJI_BY_REMINDER_KIND } from './reminderEmojis';

/** A scheduled reminder, with the text that its notification will have. */
export function UpcomingReminderRow({ reminder }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { title, body } = formatReminder(reminder, { t, format });
  const date = formatItemDate(toCalendarDate(reminder.date), { today, format });
  const time = format.formatTime(`${reminder.date.getHours()}:${reminder.date.getMinutes()}`);

  return (
    <Row accessible gap="md" align="flex-start" style={styles.row}>
      <PictureTile emoji={EMOJI_BY_REMINDER_KIND[reminder.kind]} />
      <Column fills>
        <AppText variant="badge" color="success">
          {t('reminders.upcoming.when', { date, time })}
        </AppText>
        <AppText variant="row" maxScale={1.7}>
          {title}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {body}
        </AppText>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
