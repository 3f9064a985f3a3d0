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
