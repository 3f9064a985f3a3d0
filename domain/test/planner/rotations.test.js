import { getNextRotationDate, listDueRotations } from '../../src/planner/rotations.js';

test.each([
  ['week', '2027-01-05', '2027-01-01', '2027-01-05'],
  ['week', '2027-01-05', '2027-01-12', '2027-01-12'],
  ['two_weeks', '2027-01-05', '2027-01-06', '2027-01-19'],
  ['month', '2027-01-15', '2027-12-16', '2028-01-15'],
  ['month', '2027-01-31', '2027-02-01', '2027-02-28'],
  ['month', '2027-01-31', '2027-03-01', '2027-03-31'],
  ['month', '2027-01-31', '2028-02-01', '2028-02-29'],
])('a rotation every %s since %s is, from %s, next due on %s', (every, nextDate, fromDate, expectedDate) => {
  expect(getNextRotationDate({ every, nextDate }, fromDate)).toBe(expectedDate);
});

test('a rotation every other week is due in alternate weeks', () => {
  const rotations = [{ every: 'two_weeks', nextDate: '2027-01-10' }];

  const dueCounts = ['2027-01-04', '2027-01-11', '2027-01-18'].map(
    (weekStart) => listDueRotations(rotations, weekStart).length,
  );

  expect(dueCounts).toEqual([1, 0, 1]);
});
