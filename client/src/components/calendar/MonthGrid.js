import { getMonthStart, listMonthWeeks } from '@thyme-left/domain/dates';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useProfile } from '../../hooks/useStoreValue';
import { AppText } from '../common/AppText';

/** The weeks of one month. renderDay(date, index, weekDates) is called for each date of the month. */
export function MonthGrid({ monthStart, rowGap = 0, renderDay }) {
  const { formatDate } = useFormat();
  const weekStartsOn = useProfile((profile) => profile.weekStartsOn);
  const weeks = listMonthWeeks(monthStart, weekStartsOn);
  const nextMonthStart = getMonthStart(monthStart, 1);

  return (
    <View style={{ rowGap }}>
      <View aria-hidden style={styles.week}>
        {weeks[0].map((date) => (
          <AppText key={date} variant="badge" color="secondaryText" align="center" maxScale={1.4} style={styles.cell}>
            {formatDate(date, 'weekdayInitial')}
          </AppText>
        ))}
      </View>
      {weeks.map((weekDates) => (
        <View key={weekDates[0]} style={styles.week}>
          {weekDates.map((date, index) => (
            <View key={date} style={styles.cell}>
              {date >= monthStart && date < nextMonthStart && renderDay(date, index, weekDates)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  cell: { flex: 1 },
});
