import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { addDays, DAYS_PER_WEEK, getDaysBetween, toCalendarDate, toLocalInstant } from '../dates/calendarDate.js';

export const ROTATION_INTERVALS = ['week', 'two_weeks', 'month'];

const DAYS_BY_INTERVAL = { week: DAYS_PER_WEEK, two_weeks: 2 * DAYS_PER_WEEK };

/**
 * Returns the first date from fromDate on when rotation is due. Every date derives from rotation.nextDate, which
 * is never advanced, so a rotation on the 31st returns to the 31st after February.
 */
export function getNextRotationDate({ nextDate, every }, fromDate) {
  if (nextDate >= fromDate) {
    return nextDate;
  }
  if (every === 'month') {
    return getNextMonthlyDate(nextDate, fromDate);
  }
  const intervalDays = DAYS_BY_INTERVAL[every];
  return addDays(nextDate, Math.ceil(getDaysBetween(nextDate, fromDate) / intervalDays) * intervalDays);
}

/** Returns { rotation, date } for each rotation that is due in the week of weekStart. */
export function listDueRotations(rotations, weekStart) {
  return rotations
    .map((rotation) => ({ rotation, date: getNextRotationDate(rotation, weekStart) }))
    .filter(({ date }) => getDaysBetween(weekStart, date) < DAYS_PER_WEEK);
}

function getNextMonthlyDate(firstDate, fromDate) {
  const firstInstant = toLocalInstant(firstDate);
  const monthCount = differenceInCalendarMonths(toLocalInstant(fromDate), firstInstant);
  const dateInSameMonth = toCalendarDate(addMonths(firstInstant, monthCount));
  return dateInSameMonth >= fromDate ? dateInSameMonth : toCalendarDate(addMonths(firstInstant, monthCount + 1));
}
