import { partition } from 'es-toolkit';
import { addDays, getDaysBetween } from '../dates/calendarDate.js';

const DATE_LINE_SHIFT_MINUTES = 12 * 60;

/** A wrong month or year is further ahead than this. A shorter gap is more likely a real absence. */
const MIN_CLOCK_ERROR_DAYS = 21;

/** The number of days within which a wrong clock has to be corrected. */
export const CLOCK_CORRECTION_DAYS = 7;

/**
 * Returns the date that travel across the date line skipped, or null.
 * offsetShiftMinutes is the increase of the UTC offset since lastActiveDate.
 */
export function findSkippedDate({ lastActiveDate, today, offsetShiftMinutes }) {
  const nextDate = addDays(lastActiveDate, 1);
  return offsetShiftMinutes > DATE_LINE_SHIFT_MINUTES && nextDate < today ? nextDate : null;
}

/**
 * Returns true if the clock was briefly set far forward and is now back where it was.
 * recordedDates holds the streak's dates from CLOCK_CORRECTION_DAYS before today on, in any order.
 */
export function isClockCorrection(recordedDates, today) {
  const [pastDates, futureDates] = partition(recordedDates, (date) => date <= today);
  const wasBrief = pastDates.length > 0 && futureDates.length > 0 && futureDates.length <= CLOCK_CORRECTION_DAYS;
  return wasBrief && futureDates.every((date) => getDaysBetween(today, date) >= MIN_CLOCK_ERROR_DAYS);
}
