import { addDays, getMonthStart } from '@thyme-left/domain/dates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../../constants/theme';
import { useStreakDaysQuery } from '../../../hooks/useProgress';
import { useToday } from '../../../hooks/useStoreValue';
import { MonthGrid } from '../../calendar/MonthGrid';
import { Card } from '../../common/Card';
import { RetryNotice } from '../../common/RetryNotice';
import { MonthPager } from './MonthPager';
import { StreakCalendarDay } from './StreakCalendarDay';

const ROW_GAP = 6;

/** One month of active and frozen days. */
export function StreakCalendar() {
  const { t } = useTranslation();
  const [monthOffset, setMonthOffset] = useState(0);
  const monthStart = getMonthStart(useToday(), monthOffset);
  const monthEnd = addDays(getMonthStart(monthStart, 1), -1);
  const { data, isError, refetch } = useStreakDaysQuery(monthStart, monthEnd);
  const { statusByDate = {}, hasEarlierDates = false } = data ?? {};

  const renderDay = (date, index, weekDates) => (
    <StreakCalendarDay
      date={date}
      status={statusByDate[date]}
      isRunStart={!statusByDate[weekDates[index - 1]]}
      isRunEnd={!statusByDate[weekDates[index + 1]]}
    />
  );

  return (
    <Card style={styles.card}>
      <MonthPager
        monthStart={monthStart}
        canGoBack={hasEarlierDates}
        canGoForward={monthOffset < 0}
        onStep={(monthCount) => setMonthOffset(monthOffset + monthCount)}
      />
      {isError && <RetryNotice message={t('progress.streak.daysFailed')} onRetry={refetch} />}
      <MonthGrid monthStart={monthStart} rowGap={ROW_GAP} renderDay={renderDay} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: ROW_GAP, paddingTop: SPACE.sm },
});
