import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { subDays } from 'date-fns/subDays';
import { pick } from 'es-toolkit';
import { getDaysBetween, toCalendarDate } from '../dates/calendarDate.js';
import { SECONDS_PER_HOUR } from '../dates/timeUnits.js';
import { getSetResult } from './sets.js';

const IDLE_TIMEOUT_SECONDS = 2 * SECONDS_PER_HOUR;

/**
 * entries is [{ exerciseId, previousSets, sets }]. A date before today makes a backdated workout, which is not timed.
 */
export function createActiveWorkout({ id, name, entries, date, programId = null, dayIndex = null }, now) {
  const today = toCalendarDate(now);
  const daysAgo = getDaysBetween(date ?? today, today);
  return {
    id,
    name,
    programId,
    dayIndex,
    entries,
    date: date ?? today,
    performedAt: subDays(now, daysAgo).toISOString(),
    isBackdated: daysAgo > 0,
    activeSeconds: 0,
    activeAt: now.toISOString(),
  };
}

/** An interval longer than IDLE_TIMEOUT_SECONDS without a logged set is not counted, and neither is a negative one. */
export function getElapsedSeconds(workout, now) {
  const idleSeconds = Math.max(0, differenceInSeconds(now, workout.activeAt));
  return workout.activeSeconds + (idleSeconds > IDLE_TIMEOUT_SECONDS ? 0 : idleSeconds);
}

/** Follows each logged set. A workout whose first set is logged on a later date than its start restarts at now. */
export function recordActivity(workout, now) {
  const isFirstSet = listLoggedSets(workout).length === 1;
  if (isFirstSet && !workout.isBackdated && toCalendarDate(now) > workout.date) {
    return createActiveWorkout({ ...workout, date: toCalendarDate(now) }, now);
  }
  return { ...workout, activeSeconds: getElapsedSeconds(workout, now), activeAt: now.toISOString() };
}

/** Returns every set of workout, each with its exerciseId. */
export function listSets(workout) {
  return workout.entries.flatMap(({ exerciseId, sets }) => sets.map((set) => ({ ...set, exerciseId })));
}

export function listLoggedSets(workout) {
  return listSets(workout).filter((set) => set.isLogged);
}

/** Returns the first set after setId that is not logged, continuing from the start, or null when all are logged. */
export function findNextSet(workout, setId) {
  const sets = listSets(workout);
  const laterSets = sets.slice(sets.findIndex((set) => set.id === setId) + 1);
  return [...laterSets, ...sets].find((set) => !set.isLogged) ?? null;
}

/** Returns { workout, setLogs }, the rows of a finished workout. Its duration ends at the last logged set. */
export function toWorkoutRows(activeWorkout) {
  const { id: workoutId, date, performedAt, isBackdated, activeSeconds } = activeWorkout;
  const workout = {
    ...pick(activeWorkout, ['id', 'name', 'date', 'performedAt', 'programId', 'dayIndex']),
    durationSeconds: isBackdated ? null : activeSeconds,
  };
  const setLogs = listLoggedSets(activeWorkout).map((set, position) => ({
    ...getSetResult(set),
    id: set.id,
    exerciseId: set.exerciseId,
    workoutId,
    date,
    performedAt,
    position,
  }));
  return { workout, setLogs };
}
