import { parseTime } from './timeOfDay.js';
import { MS_PER_DAY } from './timeUnits.js';

const THURSDAY = 4;
const WEEKEND_WEEKDAYS = [6, 0];

export const DAYS_PER_WEEK = 7;

/** Returns the 'YYYY-MM-DD' date of an instant (a Date or an ISO string) in the local time zone. */
export function toCalendarDate(instant) {
  const date = new Date(instant);
  return fromDayNumber(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / MS_PER_DAY);
}

/** Returns the days since 1970-01-01. A date-only string parses as UTC, so clock changes do not affect the result. */
export function toDayNumber(calendarDate) {
  return Date.parse(calendarDate) / MS_PER_DAY;
}

export function fromDayNumber(dayNumber) {
  return new Date(dayNumber * MS_PER_DAY).toISOString().slice(0, 10);
}

export function addDays(calendarDate, dayCount) {
  return fromDayNumber(toDayNumber(calendarDate) + dayCount);
}

/** Returns the whole days from startDate to endDate, negative when endDate is earlier. */
export function getDaysBetween(startDate, endDate) {
  return toDayNumber(endDate) - toDayNumber(startDate);
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(calendarDate) {
  // Day number 0 is a Thursday.
  return (toDayNumber(calendarDate) + THURSDAY) % DAYS_PER_WEEK;
}

export function isWeekend(calendarDate) {
  return WEEKEND_WEEKDAYS.includes(getWeekday(calendarDate));
}

/** Returns the first date of the week that contains calendarDate. weekStartsOn is a weekday, 0 for Sunday. */
export function getWeekStart(calendarDate, weekStartsOn) {
  const dayIndex = (getWeekday(calendarDate) - weekStartsOn + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return addDays(calendarDate, -dayIndex);
}

export function getWeekEnd(weekStart) {
  return addDays(weekStart, DAYS_PER_WEEK - 1);
}

export function listWeekDates(weekStart) {
  return Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => addDays(weekStart, dayIndex));
}

/** Returns the instant at which the local clock shows time ('HH:mm') on calendarDate. */
export function toLocalInstant(calendarDate, time = '00:00') {
  const [year, month, day] = calendarDate.split('-').map(Number);
  const { hours, minutes } = parseTime(time);
  return new Date(year, month - 1, day, hours, minutes);
}
