import { addDays, DAYS_PER_WEEK, toCalendarDate, toLocalInstant } from '../dates/calendarDate.js';
import { getLatestRecapWeekEnd, RECAP_TIME } from '../progress/progressWeeks.js';
import { listContinuationDates, MIN_ESTABLISHED_STREAK } from '../progress/streak.js';
import { createReminder } from './reminderId.js';

export const STREAK_ALERT_TIME = '19:00';

const TRIAL_WARNING_MS = 2 * 24 * 60 * 60 * 1000;

/** Returns a reminder for each day after the last active one on which opening the app would keep the streak. */
export function buildStreakReminders({ streak }) {
  if (!streak || streak.current < MIN_ESTABLISHED_STREAK) {
    return [];
  }
  return listContinuationDates(streak).map((date) =>
    createReminder({
      kind: 'streak',
      key: date,
      date: toLocalInstant(date, STREAK_ALERT_TIME),
      dayCount: streak.current,
    }),
  );
}

/** Returns the next Sunday recap. Later ones would be empty unless the app is opened, which schedules them. */
export function buildRecapReminders({ now }) {
  const weekEnd = addDays(getLatestRecapWeekEnd(now), DAYS_PER_WEEK);
  return [createReminder({ kind: 'recap', key: weekEnd, date: toLocalInstant(weekEnd, RECAP_TIME) })];
}

export function buildTrialReminders({ entitlement }) {
  if (!entitlement?.active || !entitlement.trialEndsAt) {
    return [];
  }
  const { trialEndsAt, willRenew } = entitlement;
  const date = new Date(Date.parse(trialEndsAt) - TRIAL_WARNING_MS);
  return [
    createReminder({
      kind: 'trial',
      key: 'ending',
      date,
      trialEndsOn: toCalendarDate(trialEndsAt),
      isCanceled: willRenew === false,
    }),
  ];
}

/** Returns a reminder for the end of each running timer. Its kind is 'cookingTimer' or 'restTimer'. */
export function buildTimerReminders({ timers }) {
  return timers
    .filter((timer) => timer.endsAt)
    .map(({ id, kind, label, endsAt, recipeId }) =>
      createReminder({ kind: `${kind}Timer`, key: id, targetId: recipeId, date: new Date(endsAt), label }),
    );
}
