import { addMonths } from 'date-fns/addMonths';
import { range } from 'es-toolkit';
import {
  addDays,
  DAYS_PER_WEEK,
  getDaysBetween,
  getWeekStart,
  listWeekDates,
  toCalendarDate,
  toLocalInstant,
} from './calendarDate.js';

/** Returns the first date of the month that is monthOffset months after that of date. */
export function getMonthStart(date, monthOffset = 0) {
  const monthStart = toLocalInstant(`${date.slice(0, 'YYYY-MM'.length)}-01`);
  return toCalendarDate(addMonths(monthStart, monthOffset));
}

/** Returns the dates of each whole week that overlaps the month of monthStart. */
export function listMonthWeeks(monthStart, weekStartsOn) {
  const firstDate = getWeekStart(monthStart, weekStartsOn);
  const dayCount = getDaysBetween(firstDate, getMonthStart(monthStart, 1));
  return range(0, dayCount, DAYS_PER_WEEK).map((dayOffset) => listWeekDates(addDays(firstDate, dayOffset)));
}
