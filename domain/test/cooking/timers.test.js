import {
  createTimer,
  extendTimer,
  formatCountdown,
  getRemainingSeconds,
  getTimerStatus,
  pauseTimer,
  resumeTimer,
} from '../../src/cooking/index.js';

const getInstant = (seconds) => new Date(Date.UTC(2027, 0, 11, 12, 0, seconds));
const timer = createTimer({ id: 'rice', kind: 'cooking', label: 'Rice', durationSeconds: 600 }, getInstant(0));

test('derives the remaining time from the stored end time', () => {
  expect(timer.endsAt).toBe('2027-01-11T12:10:00.000Z');
  expect(getRemainingSeconds(timer, getInstant(348))).toBe(252);
});

test('ends at its end time and stays at 0', () => {
  expect(getTimerStatus(timer, getInstant(600))).toBe('ended');
  expect(getRemainingSeconds(timer, getInstant(9000))).toBe(0);
});

test('does not count the time for which it was paused', () => {
  const resumedTimer = resumeTimer(pauseTimer(timer, getInstant(100)), getInstant(5000));

  expect(getRemainingSeconds(resumedTimer, getInstant(5000))).toBe(500);
});

test('cannot be paused after it has ended', () => {
  expect(pauseTimer(timer, getInstant(601))).toBe(timer);
});

test.each([
  ['running', timer, 100, 560],
  ['paused', pauseTimer(timer, getInstant(100)), 900, 560],
  ['ended', timer, 900, 60],
])('adds a minute to a timer that is %s', (_, originalTimer, elapsedSeconds, expectedSeconds) => {
  const now = getInstant(elapsedSeconds);

  expect(getRemainingSeconds(extendTimer(originalTimer, 60, now), now)).toBe(expectedSeconds);
});

test('rejects a duration of 0', () => {
  expect(() => createTimer({ durationSeconds: 0 }, getInstant(0))).toThrow(RangeError);
});

test.each([
  [0, '0:00'],
  [252, '4:12'],
  [3900, '1:05:00'],
])('formats %d seconds as %s', (seconds, expectedText) => {
  expect(formatCountdown(seconds)).toBe(expectedText);
});
