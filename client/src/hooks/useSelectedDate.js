import { getWeekStart } from '@thyme-left/domain/dates';
import { useState } from 'react';
import { useProfile, useToday } from './useStoreValue';

/** Returns { date, weekStart, selectDate } for a day strip. While today is selected, date advances at midnight. */
export function useSelectedDate() {
  const today = useToday();
  const weekStartsOn = useProfile((profile) => profile.weekStartsOn);
  const [otherDate, setOtherDate] = useState(null);
  const date = otherDate ?? today;

  return {
    date,
    weekStart: getWeekStart(date, weekStartsOn),
    selectDate: (selectedDate) => setOtherDate(selectedDate === today ? null : selectedDate),
  };
}
