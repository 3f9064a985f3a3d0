import { addDays, getDaysBetween, toCalendarDate } from '@thyme-left/domain/dates';
import { getDaysLeft } from '@thyme-left/domain/pantry';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { useLayout } from '../../../hooks/useLayout';
import { useToday } from '../../../hooks/useStoreValue';
import { formatDaysLeft, formatItemDate, formatShelfLife } from '../../../utils/pantryText';
import { CalendarSheet } from '../../common/CalendarSheet';
import { Chip } from '../../common/Chip';
import { Column } from '../../common/Column';
import { PickerField } from '../../common/PickerField';
import { Row } from '../../common/Row';
import { ExpiryBadge } from '../ExpiryBadge';

const DAYS_BY_SHORTCUT = { threeDays: 3, week: 7, month: 30, none: null };

export function ExpiryField({ form }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { isLargeText, isNarrow } = useLayout();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const { expiresOn, isExpiryEstimated, addedAt } = form.preview;
  const daysLeft = getDaysLeft(expiresOn, today);

  function setDate(date) {
    form.setFields({ expiresOn: date, isUndated: date === null });
  }

  function formatEstimate() {
    const duration = formatShelfLife(getDaysBetween(toCalendarDate(addedAt), expiresOn), t);
    return t(form.isNewItem ? 'pantry.form.usually' : 'pantry.form.estimate', { duration });
  }

  const note = expiresOn && (isExpiryEstimated ? formatEstimate() : formatDaysLeft(daysLeft, t));
  const isNoteBelow = isLargeText || isNarrow;

  return (
    <Column gap="sm">
      <PickerField
        label={t('pantry.form.expires')}
        icon="calendar-outline"
        valueText={expiresOn ? formatItemDate(expiresOn, { today, format }) : t('pantry.expiry.undated')}
        trailing={note && !isNoteBelow ? <ExpiryBadge daysLeft={daysLeft} label={note} /> : undefined}
        hint={isNoteBelow && note}
        onPress={() => setIsCalendarOpen(true)}
      />
      <Row wraps style={styles.shortcuts}>
        {Object.entries(DAYS_BY_SHORTCUT).map(([shortcut, dayCount]) => (
          <Chip
            key={shortcut}
            role="radio"
            label={t(`pantry.form.shortcuts.${shortcut}`)}
            isSelected={dayCount === null ? Boolean(form.values.isUndated) : dayCount === daysLeft}
            onPress={() => setDate(dayCount && addDays(today, dayCount))}
            style={styles.shortcut}
          />
        ))}
      </Row>
      {isCalendarOpen && (
        <CalendarSheet
          title={t('pantry.form.expires')}
          value={expiresOn}
          onSelect={setDate}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  shortcuts: { gap: 6 },
  shortcut: { flexGrow: 1, paddingHorizontal: SPACE.xs },
});
