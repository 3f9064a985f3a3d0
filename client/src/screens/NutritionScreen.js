import { addDays, getDaysBetween, getWeekEnd, getWeekStart } from '@thyme-left/domain/dates';
import { getMealAt } from '@thyme-left/domain/suggestions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/common/Button';
import { CalendarSheet } from '../components/common/CalendarSheet';
import { DayStrip } from '../components/common/DayStrip';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { WeekPager } from '../components/common/WeekPager';
import { DayLog } from '../components/nutrition/DayLog';
import { DaysQueryState } from '../components/nutrition/DaysQueryState';
import { useNutritionDays } from '../hooks/useNutrition';
import { useNutritionText } from '../hooks/useNutritionText';
import { useServices } from '../hooks/useRuntime';
import { useProfile, useToday } from '../hooks/useStoreValue';

export function NutritionScreen({ navigation }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatDay } = useNutritionText();
  const today = useToday();
  const weekStartsOn = useProfile((profile) => profile.weekStartsOn);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  // null selects today, so that the screen follows the date at midnight.
  const [otherDate, setOtherDate] = useState(null);
  const date = otherDate ?? today;
  const weekStart = getWeekStart(date, weekStartsOn);
  const dayIndex = getDaysBetween(weekStart, date);
  const query = useNutritionDays(weekStart, getWeekEnd(weekStart));

  const selectDate = (selectedDate) => setOtherDate(selectedDate === today ? null : selectedDate);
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
        markedDates={query.days?.filter((day) => day.entries.length > 0).map((day) => day.date)}
        markLabel={t('nutrition.day.hasEntries')}
        onSelect={selectDate}
      />
      <DaysQueryState query={query}>{(days) => <DayLog day={days[dayIndex]} />}</DaysQueryState>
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
