import { buildRecap, getLatestRecapWeekEnd, resolveRecapWeekEnd } from '../../src/progress/index.js';
import { createCookRow, createPantryRow, MONDAY, SUNDAY } from './progressFixtures.js';

function buildPantryRecap(eventFields, pantryItems = []) {
  return buildRecap({ weekEnd: SUNDAY, pantryEvents: eventFields.map(createPantryRow), cookEvents: [], pantryItems });
}

test.each([
  { now: '2027-01-17T17:59', expectedWeekEnd: '2027-01-10' },
  { now: '2027-01-17T18:00', expectedWeekEnd: '2027-01-17' },
  { now: '2027-01-23T23:59', expectedWeekEnd: '2027-01-17' },
])('the latest recap at $now ends on $expectedWeekEnd', ({ now, expectedWeekEnd }) => {
  expect(getLatestRecapWeekEnd(new Date(now))).toBe(expectedWeekEnd);
});

test('counts the meals from Monday through Sunday', () => {
  const cookEvents = ['2027-01-10', MONDAY, SUNDAY, '2027-01-18'].map((date) => createCookRow({ date }));

  expect(buildRecap({ weekEnd: SUNDAY, pantryEvents: [], cookEvents, pantryItems: [] }).mealCount).toBe(2);
});

test('lists a food that was used in portions once, with the exact sum of their values', () => {
  const recap = buildPantryRecap([{ value: 0.1 }, { value: 0.2 }, { value: null }]);

  expect(recap).toMatchObject({ usedFoods: [{ name: 'Spinach', value: 0.3 }], usedValue: 0.3 });
});

test('omits additions and the uses of expired and undated items', () => {
  expect(buildPantryRecap([{ type: 'added' }, { daysLeft: -1 }, { daysLeft: null }]).isEmpty).toBe(true);
});

test('lists discarded foods by value', () => {
  const recap = buildPantryRecap([
    { type: 'discarded', name: 'Lime', value: 0.5 },
    { type: 'discarded', name: 'Salmon', value: 9 },
  ]);

  expect(recap).toMatchObject({ discardedFoods: [{ name: 'Salmon' }, { name: 'Lime' }], discardedValue: 9.5 });
});

test.each([
  { fields: { expiresOn: '2027-01-09' }, expectedCount: 0 },
  { fields: { expiresOn: '2027-01-10' }, expectedCount: 1 },
  { fields: { expiresOn: '2027-01-16' }, expectedCount: 1 },
  { fields: { expiresOn: SUNDAY }, expectedCount: 0 },
  { fields: { expiresOn: null }, expectedCount: 0 },
  { fields: { expiresOn: MONDAY, qty: 0 }, expectedCount: 0 },
])('lists $expectedCount expired foods for a pantry item with $fields', ({ fields, expectedCount }) => {
  expect(buildPantryRecap([], [{ name: 'Chicken', qty: 1, ...fields }]).expiredFoods).toHaveLength(expectedCount);
});

test('lists a food that expired in the week and was discarded in the next as expired', () => {
  const recap = buildPantryRecap([{ type: 'discarded', date: '2027-01-18', daysLeft: -3 }]);

  expect(recap).toMatchObject({ discardedFoods: [], expiredFoods: [{ name: 'Spinach', isInStock: false }] });
});

test('compares the used value with that of the week before', () => {
  expect(buildPantryRecap([{ date: '2027-01-10', value: 5 }, { value: 3.5 }]).usedValueChange).toBe(-1.5);
});

test('has no comparison when the week before has no events', () => {
  expect(buildPantryRecap([{ value: 3.5 }]).usedValueChange).toBeNull();
});

test('starts the trend at the first week that has an event', () => {
  const { trend } = buildPantryRecap([{ date: '2027-01-01', value: 5 }, { value: 3 }]);

  expect(trend.map((week) => week.usedValue)).toEqual([5, 0, 3]);
});

test.each([
  { requestedDate: undefined, expectedWeekEnd: '2027-01-10' },
  { requestedDate: '2027-02-31', expectedWeekEnd: '2027-01-10' },
  { requestedDate: '2026-12-30', expectedWeekEnd: '2027-01-03' },
  { requestedDate: '1999-01-01', expectedWeekEnd: '2026-12-13' },
  { requestedDate: '2099-01-01', expectedWeekEnd: SUNDAY },
])('resolves $requestedDate to the week that ends on $expectedWeekEnd', ({ requestedDate, expectedWeekEnd }) => {
  const bounds = { firstDate: '2026-12-07', latestWeekEnd: '2027-01-10', today: MONDAY };

  expect(resolveRecapWeekEnd(requestedDate, bounds)).toBe(expectedWeekEnd);
});
