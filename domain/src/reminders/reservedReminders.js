import { range } from 'es-toolkit';
import { addDays, DAYS_PER_WEEK, getWeekStart, toCalendarDate, toLocalInstant } from '../dates/calendarDate.js';
import { createReminder } from './reminderId.js';

export const STREAK_ALERT_TIME = '19:00';
export const RECAP_ALERT_TIME = '18:00';

const MIN_REMINDED_STREAK = 3;
const SUNDAY = 0;
const TRIAL_WARNING_MS = 2 * 24 * 60 * 60 * 1000;

/** Returns a reminder for each day after the last active one on which opening the app would keep the streak. */
export function buildStreakReminders({ streak }) {
  if (!streak || streak.current < MIN_REMINDED_STREAK) {
    return [];
  }
  return range(streak.freezes + 1).map((missedDayCount) => {
    const date = addDays(streak.lastActiveDate, missedDayCount + 1);
    return createReminder({
      kind: 'streak',
      key: date,
      date: toLocalInstant(date, STREAK_ALERT_TIME),
      dayCount: streak.current,
    });
  });
}

/** Returns the next Sunday recap. Later ones would be empty unless the app is opened, which schedules them. */
export function buildRecapReminders({ now }) {
  const lastSunday = getWeekStart(toCalendarDate(now), SUNDAY);
  const isLastRecapPending = toLocalInstant(lastSunday, RECAP_ALERT_TIME) > now;
  const weekEnd = isLastRecapPending ? lastSunday : addDays(lastSunday, DAYS_PER_WEEK);
  return [createReminder({ kind: 'recap', key: weekEnd, date: toLocalInstant(weekEnd, RECAP_ALERT_TIME) })];
}

export function buildTrialReminders({ entitlement }) {
  if (!entitlement?.active || !entitlement.trialEndsAt) {
    return [];
  }
  const { trialEndsAt } = entitlement;
  const date = new Date(Date.parse(trialEndsAt) - TRIAL_WARNING_MS);
  return [createReminder({ kind: 'trial', key: 'ending', date, trialEndsOn: toCalendarDate(trialEndsAt) })];
}

/** Returns a reminder for the end of each running timer. Its kind is 'cookingTimer' or 'restTimer'. */
export function buildTimerReminders({ timers }) {
  return timers
    .filter((timer) => timer.endsAt)
    .map(({ id, kind, label, endsAt, recipeId }) =>
      createReminder({ kind: `${kind}Timer`, key: id, targetId: recipeId, date: new Date(endsAt), label }),
    );
}
