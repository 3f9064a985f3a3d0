export {
  DAYS_PER_WEEK,
  addDays,
  fromDayNumber,
  getDaysBetween,
  getWeekEnd,
  getWeekStart,
  getWeekday,
  listWeekDates,
  toCalendarDate,
  toDayNumber,
  toLocalInstant,
} from './calendarDate.js';
export { getMonthStart, listMonthWeeks } from './calendarMonth.js';
export { fromMinuteOfDay, toMinuteOfDay } from './timeOfDay.js';
export {
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  MONTHS_PER_YEAR,
  MS_PER_MINUTE,
  MS_PER_SECOND,
  SECONDS_PER_MINUTE,
} from './timeUnits.js';
