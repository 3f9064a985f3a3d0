import {
  addDays,
  getDaysBetween,
  getWeekStart,
  getWeekday,
  listWeekDates,
  toCalendarDate,
  toLocalInstant,
} from '../../src/dates/index.js';

test('converts an instant just before local midnight to the local date', () => {
  expect(toCalendarDate(new Date(2027, 2, 13, 23, 30))).toBe('2027-03-13');
});

test('adds days across a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('counts whole days across a clock change', () => {
  expect(getDaysBetween('2027-03-13', '2027-03-15')).toBe(2);
});

test('returns a negative count when the end date is earlier', () => {
  expect(getDaysBetween('2027-01-02', '2026-12-31')).toBe(-2);
});

test('numbers Sunday as weekday 0', () => {
  expect(getWeekday('2027-01-10')).toBe(0);
});

test.each([
  { weekStartsOn: 1, expected: '2027-01-04' },
  { weekStartsOn: 0, expected: '2027-01-10' },
  { weekStartsOn: 6, expected: '2027-01-09' },
])('starts the week of a Sunday on $expected when weekStartsOn is $weekStartsOn', ({ weekStartsOn, expected }) => {
  expect(getWeekStart('2027-01-10', weekStartsOn)).toBe(expected);
});

test('lists seven dates across the end of a month', () => {
  expect(listWeekDates('2027-01-28')).toEqual([
    '2027-01-28',
    '2027-01-29',
    '2027-01-30',
    '2027-01-31',
    '2027-02-01',
    '2027-02-02',
    '2027-02-03',
  ]);
});

test('builds the instant of a local time of day', () => {
  expect(toLocalInstant('2027-03-14', '09:00')).toEqual(new Date(2027, 2, 14, 9, 0));
});
