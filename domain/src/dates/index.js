export {
  DAYS_PER_WEEK,
  addDays,
  fromDayNumber,
  getDaysBetween,
  getWeekStart,
  getWeekday,
  listWeekDates,
  toCalendarDate,
  toDayNumber,
  toLocalInstant,
} from './calendarDate.js';
