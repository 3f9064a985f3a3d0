import { range } from 'es-toolkit';
import * as fc from 'fast-check';
import { addDays } from '../../src/dates/index.js';
import {
  advanceStreak,
  getStreakNotice,
  listContinuationDates,
  listFrozenDates,
  projectStreak,
} from '../../src/progress/streak.js';

const MONDAY = '2027-01-11';

function createStreak(fields) {
  return { current: 9, best: 9, freezes: 0, lastActiveDate: MONDAY, daysSinceFreeze: 2, ...fields };
}

/** Returns the streak after an active day at each interval of dayIntervals. */
function advanceByIntervals(dayIntervals) {
  return dayIntervals.reduce(
    (streak, dayCount) => advanceStreak(streak, addDays(streak?.lastActiveDate ?? MONDAY, dayCount)),
    null,
  );
}

test.each([
  { dayCount: 1, expectedFreezes: 0 },
  { dayCount: 6, expectedFreezes: 0 },
  { dayCount: 7, expectedFreezes: 1 },
  { dayCount: 14, expectedFreezes: 2 },
  { dayCount: 21, expectedFreezes: 2 },
])('holds $expectedFreezes freezes after $dayCount consecutive days', ({ dayCount, expectedFreezes }) => {
  const streak = advanceByIntervals(range(dayCount).fill(1));

  expect(streak).toMatchObject({ current: dayCount, best: dayCount, freezes: expectedFreezes });
});

test.each([
  { missedDayCount: 1, freezes: 0, expected: { current: 1, freezes: 0 } },
  { missedDayCount: 1, freezes: 1, expected: { current: 10, freezes: 0 } },
  { missedDayCount: 1, freezes: 2, expected: { current: 10, freezes: 1 } },
  { missedDayCount: 2, freezes: 1, expected: { current: 1, freezes: 0 } },
  { missedDayCount: 2, freezes: 2, expected: { current: 10, freezes: 0 } },
  { missedDayCount: 3, freezes: 2, expected: { current: 1, freezes: 0 } },
])('a streak of 9 with $freezes freezes is $expected.current after $missedDayCount missed days', (example) => {
  const streak = advanceStreak(createStreak({ freezes: example.freezes }), addDays(MONDAY, example.missedDayCount + 1));

  expect(streak).toMatchObject(example.expected);
});

test('keeps the best length when the streak restarts', () => {
  expect(advanceStreak(createStreak(), '2027-01-20')).toMatchObject({ current: 1, best: 9 });
});

test('restarts the freeze interval with the streak', () => {
  expect(advanceStreak(createStreak(), '2027-01-20')).toMatchObject({ current: 1, daysSinceFreeze: 1 });
});

test.each([MONDAY, '2027-01-10', '2020-01-01'])(
  'does not change on %s, which is not after the last active date',
  (date) => {
    const streak = createStreak({ freezes: 1 });

    expect(advanceStreak(streak, date)).toEqual(streak);
    expect(projectStreak(streak, date)).toEqual(streak);
  },
);

test.each([
  { date: '2027-01-12', expected: { current: 9, freezes: 1 } },
  { date: '2027-01-13', expected: { current: 9, freezes: 0 } },
  { date: '2027-01-14', expected: { current: 0, freezes: 0 } },
])('projects $expected.current days and $expected.freezes freezes on $date', ({ date, expected }) => {
  expect(projectStreak(createStreak({ freezes: 1 }), date)).toMatchObject(expected);
});

test('lists each missed date that a freeze covers', () => {
  expect(listFrozenDates(createStreak({ freezes: 2 }), '2027-01-14')).toEqual(['2027-01-12', '2027-01-13']);
});

test('lists no frozen date when the freezes are too few', () => {
  expect(listFrozenDates(createStreak({ freezes: 1 }), '2027-01-14')).toEqual([]);
});

test.each([
  { fields: {}, date: '2027-01-12', expected: null },
  { fields: { freezes: 2 }, date: '2027-01-14', expected: { kind: 'freezeUsed', count: 2 } },
  { fields: { daysSinceFreeze: 6 }, date: '2027-01-12', expected: { kind: 'freezeEarned', count: 1 } },
  { fields: { daysSinceFreeze: 6, freezes: 2 }, date: '2027-01-12', expected: null },
  { fields: {}, date: '2027-01-13', expected: { kind: 'restarted', count: 9 } },
  { fields: { current: 2 }, date: '2027-01-13', expected: null },
])('reports $expected for a streak with $fields on $date', ({ fields, date, expected }) => {
  expect(getStreakNotice(createStreak(fields), date)).toEqual(expected);
});

test('continues on exactly the continuation dates, after any history', () => {
  const intervalsArbitrary = fc.array(fc.constantFrom(1, 1, 1, 1, 1, 1, 1, 1, 1, 2, 3, -1), {
    minLength: 1,
    size: 'medium',
  });

  fc.assert(
    fc.property(intervalsArbitrary, fc.integer({ min: 1, max: 5 }), (dayIntervals, dayCount) => {
      const streak = advanceByIntervals(dayIntervals);
      const date = addDays(streak.lastActiveDate, dayCount);
      const expectedLength = listContinuationDates(streak).includes(date) ? streak.current + 1 : 1;

      expect(advanceStreak(streak, date).current).toBe(expectedLength);
    }),
    { seed: 1 },
  );
});
