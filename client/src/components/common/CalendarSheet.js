import { MONTHS_PER_YEAR, getMonthStart } from '@thyme-left/domain/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useStoreValue';
import { CalendarCell } from '../calendar/CalendarCell';
import { MonthGrid } from '../calendar/MonthGrid';
import { MonthPicker } from '../calendar/MonthPicker';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Sheet } from './Sheet';

/** Chooses a calendar date and closes. value, minDate and maxDate are calendar dates or absent. */
export function CalendarSheet({ title, subtitle, value, minDate, maxDate, onSelect, onClose }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = useToday();
  const [monthStart, setMonthStart] = useState(() => getMonthStart(value ?? today));
  const [isPickingMonth, setIsPickingMonth] = useState(false);
  const period = isPickingMonth ? 'Year' : 'Month';
  const monthsPerPage = isPickingMonth ? MONTHS_PER_YEAR : 1;

  function selectMonth(month) {
    setMonthStart(month);
    setIsPickingMonth(false);
  }

  function selectDate(date) {
    onClose();
    onSelect(date);
  }

  function renderDay(date) {
    const isOutOfRange = date < (minDate ?? date) || date > (maxDate ?? date);
    return (
      <CalendarCell
        aria-label={formatDate(date, 'long')}
        text={formatDate(date, 'day')}
        isSelected={date === value}
        isCurrent={date === today}
        disabled={isOutOfRange}
        onPress={() => selectDate(date)}
      />
    );
  }

  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      <Row>
        <IconButton
          icon="chevron-back"
          label={t(`common.previous${period}`)}
          onPress={() => setMonthStart(getMonthStart(monthStart, -monthsPerPage))}
        />
        <Button
          isSmall
          variant="tonal"
          icon="calendar-outline"
          label={formatDate(monthStart, isPickingMonth ? 'year' : 'monthYear')}
          onPress={() => setIsPickingMonth(!isPickingMonth)}
          style={styles.period}
        />
        <IconButton
          icon="chevron-forward"
          label={t(`common.next${period}`)}
          onPress={() => setMonthStart(getMonthStart(monthStart, monthsPerPage))}
        />
      </Row>
      <View role="radiogroup" style={styles.page}>
        {isPickingMonth ? (
          <MonthPicker monthStart={monthStart} onSelect={selectMonth} />
        ) : (
          <MonthGrid monthStart={monthStart} rowGap={2} renderDay={renderDay} />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  period: { flex: 1 },
  // The height of a six-week month, so that the arrows keep their position while paging.
  page: { minHeight: 300 },
});
