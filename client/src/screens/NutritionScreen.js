import { addDays, getDaysBetween, getWeekEnd } from '@thyme-left/domain/dates';
import { getMealAt } from '@thyme-left/domain/suggestions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/common/Button';
import { CalendarSheet } from '../components/common/CalendarSheet';
import { DayStrip } from '../components/common/DayStrip';
import { IconButton } from '../components/common/IconButton';
import { QueryContent } from '../components/common/QueryContent';
import { Screen } from '../components/common/Screen';
import { WeekPager } from '../components/common/WeekPager';
import { DayLog } from '../components/nutrition/DayLog';
import { useNutritionDays } from '../hooks/useNutrition';
import { useNutritionText } from '../hooks/useNutritionText';
import { useServices } from '../hooks/useRuntime';
import { useSelectedDate } from '../hooks/useSelectedDate';
import { useToday } from '../hooks/useStoreValue';

export function NutritionScreen({ navigation }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatDay } = useNutritionText();
  const today = useToday();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const { date, weekStart, selectDate } = useSelectedDate();
  const dayIndex = getDaysBetween(weekStart, date);
  const query = useNutritionDays(weekStart, getWeekEnd(weekStart));

  const openFoodSearch = () => navigation.navigate('LogFood', { date, meal: getMealAt(clock.now()) });

  const calendarButton = (
    <IconButton icon="calendar-outline" label={t('nutrition.day.chooseDate')} onPress={() => setIsCalendarOpen(true)} />
  );
  const footer = (
    <>
      {date !== today && (
        <Button grows variant="secondary" label={t('nutrition.day.backToToday')} onPress={() => selectDate(today)} />
      )}
      <Button grows icon="add" label={t('nutrition.day.logFood')} onPress={openFoodSearch} />
    </>
  );

  return (
    <Screen title={t('common.navigation.Nutrition')} trailing={calendarButton} footer={footer}>
      <WeekPager
        weekStart={weekStart}
        caption={formatDay(date)}
        onChange={(otherWeekStart) => selectDate(addDays(otherWeekStart, dayIndex))}
      />
      <DayStrip
        weekStart={weekStart}
        selectedDate={date}
        markedDates={query.data?.filter((day) => day.entries.length > 0).map((day) => day.date)}
        markLabel={t('nutrition.day.hasEntries')}
        onSelect={selectDate}
      />
      <QueryContent query={query} loadingRowCount={4}>
        {(days) => <DayLog day={days[dayIndex]} />}
      </QueryContent>
      {isCalendarOpen && (
        <CalendarSheet
          title={t('nutrition.day.chooseDate')}
          value={date}
          onSelect={selectDate}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </Screen>
  );
}
