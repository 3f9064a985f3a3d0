import { range } from 'es-toolkit';
import { addDays, listWeekDates } from '../../src/dates/index.js';
import { ACHIEVEMENTS, CHALLENGES, evaluateWeek, getMetricValue } from '../../src/progress/index.js';
import { createCookRow, createPantryRow, MONDAY, SUNDAY, TUESDAY } from './progressFixtures.js';

const EMPTY_RECORDS = { cookEvents: [], pantryEvents: [], foodLogs: [], purchases: [], workouts: [], streakDays: [] };
const NEXT_MONDAY = addDays(SUNDAY, 1);

function evaluateRecords(records, today = SUNDAY) {
  return evaluateWeek({ weekStart: MONDAY, today, records: { ...EMPTY_RECORDS, ...records } });
}

function calculateXp(records) {
  return getMetricValue(evaluateRecords(records).counts, 'xp');
}

function createUses(count, fields) {
  return range(count).map((index) => createPantryRow({ name: `Food ${index}`, ...fields }));
}

test.each([
  { description: 'a use on the expiry date', fields: { daysLeft: 0 }, expectedXp: 10 },
  { description: 'a use with 3 days left', fields: { daysLeft: 3 }, expectedXp: 10 },
  { description: 'a use with 4 days left', fields: { daysLeft: 4 }, expectedXp: 2 },
  { description: 'a use of frozen leftovers', fields: { category: 'leftovers', daysLeft: 60 }, expectedXp: 10 },
  { description: 'a use after expiry', fields: { daysLeft: -1 }, expectedXp: 0 },
  { description: 'a use of an undated item', fields: { daysLeft: null }, expectedXp: 0 },
  { description: 'a use on the date of purchase', fields: { daysHeld: 0 }, expectedXp: 0 },
  { description: 'an addition', fields: { type: 'added' }, expectedXp: 0 },
  { description: 'a discard', fields: { type: 'discarded' }, expectedXp: 0 },
])('awards $expectedXp XP for $description', ({ fields, expectedXp }) => {
  expect(calculateXp({ pantryEvents: [createPantryRow(fields)] })).toBe(expectedXp);
});

test('counts a batch that is rescued in portions on several dates once', () => {
  expect(calculateXp({ pantryEvents: [createPantryRow(), createPantryRow({ date: TUESDAY })] })).toBe(10);
});

test('counts several batches of one food once a date', () => {
  expect(calculateXp({ pantryEvents: [createPantryRow(), createPantryRow({ itemId: 'second' })] })).toBe(10);
});

test('counts one recipe once a date', () => {
  const cookEvents = [MONDAY, MONDAY, TUESDAY].map((date) => createCookRow({ date, recipeId: 'soup' }));

  expect(calculateXp({ cookEvents })).toBe(40);
});

test('counts at most 3 meals a date', () => {
  expect(calculateXp({ cookEvents: range(20).map(() => createCookRow()) })).toBe(60);
});

test.each([
  { rescueCount: 2, expectedBonuses: [] },
  { rescueCount: 3, expectedBonuses: [60] },
  { rescueCount: 5, expectedBonuses: [60] },
])('pays the bonuses $expectedBonuses for $rescueCount of 3 rescues', ({ rescueCount, expectedBonuses }) => {
  const { xpEvents } = evaluateRecords({ pantryEvents: createUses(rescueCount) });

  expect(xpEvents.filter(({ type }) => type === 'challenge').map(({ points }) => points)).toEqual(expectedBonuses);
});

test('counts food logs only on active dates', () => {
  const { counts } = evaluateRecords({
    streakDays: [
      { date: MONDAY, status: 'active' },
      { date: TUESDAY, status: 'frozen' },
    ],
    foodLogs: [MONDAY, MONDAY, TUESDAY, SUNDAY].map((date) => ({ date })),
  });

  expect(counts).toEqual({ activeDays: 1, loggedDays: 1 });
});

test.each([
  { useCount: 5, discardCount: 0, today: NEXT_MONDAY, expectedCount: 1 },
  { useCount: 5, discardCount: 0, today: SUNDAY, expectedCount: 0 },
  { useCount: 5, discardCount: 1, today: NEXT_MONDAY, expectedCount: 0 },
  { useCount: 4, discardCount: 0, today: NEXT_MONDAY, expectedCount: 0 },
])('counts $expectedCount waste-free weeks on $today after $useCount uses and $discardCount discards', (example) => {
  const pantryEvents = [...createUses(example.useCount), ...createUses(example.discardCount, { type: 'discarded' })];

  const { counts } = evaluateRecords({ pantryEvents }, example.today);

  expect(getMetricValue(counts, 'wasteFreeWeeks')).toBe(example.expectedCount);
});

describe('a week with activity of every kind', () => {
  const days = listWeekDates(MONDAY).map((date) => ({ date, status: 'active' }));
  const meals = Object.entries({ breakfast: 'french', lunch: 'thai', dinner: 'greek' });
  const cookEvents = days.flatMap(({ date }) =>
    meals.map(([meal, cuisine]) =>
      createCookRow({ date, meal, cuisine, servings: 4, slotId: 'slot', rescuedCount: 1 }),
    ),
  );
  const pantryEvents = days.flatMap(({ date }) =>
    ['produce', 'dairy', 'leftovers'].map((category) => createPantryRow({ date, category, name: category + date })),
  );
  const records = { cookEvents, pantryEvents, streakDays: days, foodLogs: days, purchases: days, workouts: days };
  const { counts } = evaluateRecords(records, NEXT_MONDAY);

  test('reaches the target of every challenge', () => {
    expect(CHALLENGES.filter(({ goal, target }) => getMetricValue(counts, goal) < target)).toEqual([]);
  });

  test('advances every achievement that does not measure the streak', () => {
    expect(ACHIEVEMENTS.filter(({ goal }) => goal !== 'bestStreak' && getMetricValue(counts, goal) === 0)).toEqual([]);
  });
});
