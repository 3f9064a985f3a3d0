import { toLocalInstant } from '../../src/dates/index.js';
import { getAvailableMinutes, getMealAt } from '../../src/suggestions/index.js';

const getInstant = (time) => toLocalInstant('2027-01-11', time);

test.each([
  ['10:29', 'breakfast'],
  ['10:30', 'lunch'],
  ['14:59', 'lunch'],
  ['15:00', 'dinner'],
])('at %s the meal is %s', (time, expectedMeal) => {
  expect(getMealAt(getInstant(time))).toBe(expectedMeal);
});

test.each([
  ['17:00', 90],
  ['18:25', 20],
  ['21:00', 20],
])('at %s there are %d minutes for a meal at 18:30', (time, expectedMinutes) => {
  expect(getAvailableMinutes(getInstant(time), '18:30')).toBe(expectedMinutes);
});
