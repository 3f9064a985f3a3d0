import { toCalendarDate, toLocalInstant } from '../dates/calendarDate.js';
import { MS_PER_MINUTE } from '../dates/timeUnits.js';

const LUNCH_START_TIME = '10:30';
const DINNER_START_TIME = '15:00';
const MIN_AVAILABLE_MINUTES = 20;

/** Returns the meal slot that the local time of instant belongs to. */
export function getMealAt(instant) {
  const date = toCalendarDate(instant);
  if (instant < toLocalInstant(date, LUNCH_START_TIME)) {
    return 'breakfast';
  }
  return instant < toLocalInstant(date, DINNER_START_TIME) ? 'lunch' : 'dinner';
}

/** Returns the whole minutes from now until mealTime ('HH:mm') of the same day, and at least 20. */
export function getAvailableMinutes(now, mealTime) {
  const minutes = Math.floor((toLocalInstant(toCalendarDate(now), mealTime) - now) / MS_PER_MINUTE);
  return Math.max(MIN_AVAILABLE_MINUTES, minutes);
}
