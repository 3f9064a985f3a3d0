import { MS_PER_SECOND, SECONDS_PER_HOUR, SECONDS_PER_MINUTE } from '../dates/timeUnits.js';

/** Returns a running timer. fields has at least id, kind, label and durationSeconds. */
export function createTimer(fields, now) {
  if (!(fields.durationSeconds > 0)) {
    throw new RangeError(`durationSeconds must be greater than 0, received ${fields.durationSeconds}`);
  }
  return runTimer(fields, fields.durationSeconds, now);
}

/** Returns whole seconds from 0 to timer.durationSeconds. */
export function getRemainingSeconds(timer, now) {
  if (timer.endsAt === null) {
    return timer.remainingSeconds;
  }
  const seconds = Math.ceil((Date.parse(timer.endsAt) - now.getTime()) / MS_PER_SECOND);
  return Math.min(timer.durationSeconds, Math.max(0, seconds));
}

/** Returns 'running', 'paused' or 'ended'. */
export function getTimerStatus(timer, now) {
  if (timer.endsAt === null) {
    return 'paused';
  }
  return getRemainingSeconds(timer, now) > 0 ? 'running' : 'ended';
}

export function pauseTimer(timer, now) {
  const isRunning = getTimerStatus(timer, now) === 'running';
  return isRunning ? { ...timer, endsAt: null, remainingSeconds: getRemainingSeconds(timer, now) } : timer;
}

export function resumeTimer(timer, now) {
  return timer.endsAt === null ? runTimer(timer, timer.remainingSeconds, now) : timer;
}

/** Adds extraSeconds to timer. A paused timer stays paused, and an ended one runs for extraSeconds from now. */
export function extendTimer(timer, extraSeconds, now) {
  const status = getTimerStatus(timer, now);
  if (status === 'ended') {
    return createTimer({ ...timer, durationSeconds: extraSeconds }, now);
  }
  const extendedTimer = { ...timer, durationSeconds: timer.durationSeconds + extraSeconds };
  return status === 'paused'
    ? { ...extendedTimer, remainingSeconds: timer.remainingSeconds + extraSeconds }
    : runTimer(extendedTimer, extraSeconds, new Date(timer.endsAt));
}

/** Returns '4:12', or '1:15:00' from one hour on. */
export function formatCountdown(totalSeconds) {
  const hours = Math.floor(totalSeconds / SECONDS_PER_HOUR);
  const minutes = Math.floor((totalSeconds % SECONDS_PER_HOUR) / SECONDS_PER_MINUTE);
  const seconds = padDigits(totalSeconds % SECONDS_PER_MINUTE);
  return hours > 0 ? `${hours}:${padDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

function runTimer(timer, seconds, startInstant) {
  const endsAt = new Date(startInstant.getTime() + seconds * MS_PER_SECOND).toISOString();
  return { ...timer, endsAt, remainingSeconds: null };
}

function padDigits(value) {
  return String(value).padStart(2, '0');
}
