import { range } from 'es-toolkit';
import { addDays, getDaysBetween } from '../dates/calendarDate.js';

export const DAYS_PER_FREEZE = 7;
export const MAX_FREEZES = 2;

/** The length from which a streak gets a reminder, and a message when it ends. */
export const MIN_ESTABLISHED_STREAK = 3;

const EMPTY_STREAK = { current: 0, best: 0, freezes: 0, lastActiveDate: null, daysSinceFreeze: 0 };

/**
 * Returns streak as it stands on date if the app is not opened until then. Each missed day before date takes
 * one freeze, and with too few, current is 0. streak is null before the first active day.
 */
export function projectStreak(streak, date) {
  if (!streak) {
    return EMPTY_STREAK;
  }
  const freezes = streak.freezes - countMissedDays(streak, date);
  return freezes >= 0 ? { ...streak, freezes } : { ...streak, current: 0, freezes: 0, daysSinceFreeze: 0 };
}

/** Returns the dates after lastActiveDate on which opening the app continues streak. */
export function listContinuationDates(streak) {
  return range(streak.freezes + 1).map((missedDayCount) => addDays(streak.lastActiveDate, missedDayCount + 1));
}

/** Returns false for lastActiveDate and earlier dates, so moving the clock or the time zone backward has no effect. */
export function isNewActiveDate(streak, date) {
  return !streak || date > streak.lastActiveDate;
}

/** Returns streak after the app is opened on date. */
export function advanceStreak(streak, date) {
  if (!isNewActiveDate(streak, date)) {
    return streak;
  }
  const projectedStreak = projectStreak(streak, date);
  const current = projectedStreak.current + 1;
  const daysSinceFreeze = (projectedStreak.daysSinceFreeze + 1) % DAYS_PER_FREEZE;
  const earnedFreezeCount = daysSinceFreeze === 0 ? 1 : 0;

  return {
    current,
    best: Math.max(projectedStreak.best, current),
    freezes: Math.min(projectedStreak.freezes + earnedFreezeCount, MAX_FREEZES),
    lastActiveDate: date,
    daysSinceFreeze,
  };
}

/** Returns the streak that opening the app on each of activeDates produces. */
export function rebuildStreak(activeDates) {
  return [...activeDates].sort().reduce(advanceStreak, null);
}

/** Returns the missed dates that freezes cover when the app is opened on date, or none if streak has ended. */
export function listFrozenDates(streak, date) {
  const hasEnded = projectStreak(streak, date).current === 0;
  return hasEnded ? [] : listContinuationDates(streak).filter((missedDate) => missedDate < date);
}

/**
 * Returns what to report when the app is opened on date, or null. kind is 'freezeUsed' (count freezes were used),
 * 'freezeEarned' (count are held) or 'restarted' (a streak of count days ended).
 */
export function getStreakNotice(streak, date) {
  const frozenDayCount = listFrozenDates(streak, date).length;
  if (frozenDayCount > 0) {
    return { kind: 'freezeUsed', count: frozenDayCount };
  }
  const previousStreak = streak ?? EMPTY_STREAK;
  const { current, freezes } = advanceStreak(streak, date);
  if (freezes > previousStreak.freezes) {
    return { kind: 'freezeEarned', count: freezes };
  }
  const hasRestarted = current === 1 && previousStreak.current >= MIN_ESTABLISHED_STREAK;
  return hasRestarted ? { kind: 'restarted', count: previousStreak.current } : null;
}

function countMissedDays(streak, date) {
  return Math.max(0, getDaysBetween(streak.lastActiveDate, date) - 1);
}
