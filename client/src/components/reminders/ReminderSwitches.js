import { RECAP_TIME } from '@thyme-left/domain/progress';
import { EXPIRY_ALERT_TIME, REMINDER_KINDS, STREAK_ALERT_TIME, THAW_ALERT_TIME } from '@thyme-left/domain/reminders';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useLayout } from '../../hooks/useLayout';
import { useProfileEditor } from '../../hooks/useProfileEditor';
import { RowGroup } from '../common/RowGroup';
import { ToggleRow } from '../common/ToggleRow';
import { EMOJI_BY_REMINDER_KIND } from './reminderEmojis';

const SWITCHES = [
  { kind: 'expiry', profileField: 'reminderExpiry', time: EXPIRY_ALERT_TIME },
  { kind: 'lowStock', profileField: 'reminderLowStock' },
  { kind: 'thaw', profileField: 'reminderThaw', time: THAW_ALERT_TIME },
  { kind: 'streak', profileField: 'reminder7pm', time: STREAK_ALERT_TIME },
  { kind: 'recap', profileField: 'reminderRecap', time: RECAP_TIME },
];

export function ReminderSwitches({ kinds = REMINDER_KINDS }) {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const { isLargeText } = useLayout();
  const { profile, onChange } = useProfileEditor();

  return (
    <RowGroup>
      {SWITCHES.filter(({ kind }) => kinds.includes(kind)).map(({ kind, profileField, time }) => (
        <ToggleRow
          key={kind}
          emoji={isLargeText ? null : EMOJI_BY_REMINDER_KIND[kind]}
          title={t(`reminders.kinds.${kind}.name`)}
          subtitle={t(`reminders.kinds.${kind}.description`, { time: time && formatTime(time) })}
          value={profile[profileField]}
          onChange={(isOn) => onChange({ [profileField]: isOn })}
        />
      ))}
    </RowGroup>
  );
}
