import { getMonthStart, listMonthWeeks } from '../../src/dates/index.js';

test('offsets a month across the start of a year', () => {
  expect(getMonthStart('2027-01-31', -2)).toBe('2026-11-01');
});

test.each([
  { weekStartsOn: 1, expectedWeekStarts: ['2027-02-01', '2027-02-08', '2027-02-15', '2027-02-22'] },
  { weekStartsOn: 0, expectedWeekStarts: ['2027-01-31', '2027-02-07', '2027-02-14', '2027-02-21', '2027-02-28'] },
])('covers a month with weeks that start on weekday $weekStartsOn', ({ weekStartsOn, expectedWeekStarts }) => {
  expect(listMonthWeeks('2027-02-01', weekStartsOn).map(([weekStart]) => weekStart)).toEqual(expectedWeekStarts);
});
