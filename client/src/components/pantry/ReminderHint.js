import { EXPIRY_ALERT_TIME, listExpiryAlertDates } from '@thyme-left/domain/reminders';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useNotificationPermission } from '../../hooks/useNotificationPermission';
import { useNow } from '../../hooks/useNow';
import { useProfile, useToday } from '../../hooks/useStoreValue';
import { formatItemDate } from '../../utils/pantryText';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';

/** Says when the expiry alerts for expiresOn will come, or why there will be none. */
export function ReminderHint({ expiresOn }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const today = useToday();
  const isSwitchedOn = useProfile((profile) => profile.reminderExpiry);
  const isEnabled = useNotificationPermission() !== 'denied' && isSwitchedOn;
  const alertDates = expiresOn && isEnabled ? listExpiryAlertDates(expiresOn, now) : [];

  function formatHint() {
    if (!isEnabled) {
      return t('pantry.reminderHint.off');
    }
    if (alertDates.length === 0) {
      return t(expiresOn ? 'pantry.reminderHint.past' : 'pantry.reminderHint.undated');
    }
    const dates = alertDates.map((date) => formatItemDate(date, { today, format, style: 'monthDay' }));
    return t('pantry.reminderHint.scheduled', {
      time: format.formatTime(EXPIRY_ALERT_TIME),
      dates: format.formatList(dates),
    });
  }

  return (
    <Row style={styles.hint}>
      <Icon
        name={alertDates.length > 0 ? 'notifications-outline' : 'notifications-off-outline'}
        size={18}
        color="secondaryText"
      />
      <AppText variant="caption" color="secondaryText" style={styles.text}>
        {formatHint()}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: SPACE.xs },
  text: { flex: 1 },
});
