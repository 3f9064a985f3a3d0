import {
  addDays,
  DAYS_PER_WEEK,
  getWeekEnd,
  getWeekStart,
  toCalendarDate,
  toLocalInstant,
} from '../dates/calendarDate.js';

const MONDAY = 1;

/** The local time on Sunday from which that week's recap is available. */
export const RECAP_TIME = '18:00';

/** Challenges and recaps run from Monday to Sunday. They ignore weekStartsOn, so changing it repeats no bonus. */
export function getProgressWeekStart(date) {
  return getWeekStart(date, MONDAY);
}

export function getProgressWeekEnd(date) {
  return getWeekEnd(getProgressWeekStart(date));
}

/** Returns the Sunday of the most recent recap that is available at now. */
export function getLatestRecapWeekEnd(now) {
  const weekEnd = getProgressWeekEnd(toCalendarDate(now));
  return now >= toLocalInstant(weekEnd, RECAP_TIME) ? weekEnd : addDays(weekEnd, -DAYS_PER_WEEK);
}
