import { addDays, getMonthStart, listMonthWeeks } from '@thyme-left/domain/dates';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';
import { useStreakDaysQuery } from '../../../hooks/useProgress';
import { useProfile, useToday } from '../../../hooks/useStoreValue';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { ErrorState } from '../../common/ErrorState';
import { MonthPager } from './MonthPager';
import { StreakCalendarDay } from './StreakCalendarDay';

/** One month of active and frozen days. */
export function StreakCalendar() {
  const { formatDate } = useFormat();
  const weekStartsOn = useProfile((profile) => profile.weekStartsOn);
  const [monthOffset, setMonthOffset] = useState(0);
  const monthStart = getMonthStart(useToday(), monthOffset);
  const monthEnd = addDays(getMonthStart(monthStart, 1), -1);
  const weeks = listMonthWeeks(monthStart, weekStartsOn);
  const { data, isError, refetch } = useStreakDaysQuery(monthStart, monthEnd);
  const { statusByDate = {}, hasEarlierDates = false } = data ?? {};
  if (isError) {
    return <ErrorState onRetry={refetch} />;
  }

  return (
    <Card style={styles.card}>
      <MonthPager
        monthStart={monthStart}
        canGoBack={hasEarlierDates}
        canGoForward={monthOffset < 0}
        onStep={(monthCount) => setMonthOffset(monthOffset + monthCount)}
      />
      <View aria-hidden style={styles.week}>
        {weeks[0].map((date) => (
          <AppText key={date} variant="badge" color="secondaryText" align="center" maxScale={1.4} style={styles.cell}>
            {formatDate(date, 'weekdayInitial')}
          </AppText>
        ))}
      </View>
      {weeks.map((dates) => (
        <View key={dates[0]} style={styles.week}>
          {dates.map((date, index) => (
            <View key={date} style={styles.cell}>
              {date >= monthStart && date <= monthEnd && (
                <StreakCalendarDay
                  date={date}
                  status={statusByDate[date]}
                  isRunStart={!statusByDate[dates[index - 1]]}
                  isRunEnd={!statusByDate[dates[index + 1]]}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingTop: SPACE.sm },
  week: { flexDirection: 'row' },
  cell: { flex: 1 },
});
