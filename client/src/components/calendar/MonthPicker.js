import { MONTHS_PER_YEAR, getMonthStart } from '@thyme-left/domain/dates';
import { range } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { CalendarCell } from './CalendarCell';

/** The months of the year of monthStart. */
export function MonthPicker({ monthStart, onSelect }) {
  const { formatDate } = useFormat();
  const yearStart = `${formatDate(monthStart, 'year')}-01-01`;
  const months = range(MONTHS_PER_YEAR).map((monthOffset) => getMonthStart(yearStart, monthOffset));

  return (
    <View style={styles.months}>
      {months.map((month) => (
        <CalendarCell
          key={month}
          aria-label={formatDate(month, 'monthYear')}
          text={formatDate(month, 'month')}
          isSelected={month === monthStart}
          onPress={() => onSelect(month)}
          style={styles.month}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  months: { flexDirection: 'row', flexWrap: 'wrap' },
  month: { width: '33.3%', height: 68 },
});
