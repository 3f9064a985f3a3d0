import { summarizeTrend } from '../../src/nutrition/index.js';
import { TODAY, buildDays, createLog } from './nutritionFixtures.js';

function summarizeKcal(kcalByDate, daysPerPoint = 1) {
  const foodLogs = Object.entries(kcalByDate).map(([date, kcal]) => createLog({ date, kcal }));
  const days = buildDays({ foodLogs }, '2027-01-08');
  return summarizeTrend(days, { nutrient: 'kcal', goal: 2000, daysPerPoint, today: TODAY });
}

test('leaves a gap for an empty or unknown day', () => {
  const { points } = summarizeKcal({ '2027-01-08': 1800, '2027-01-10': null, [TODAY]: 400 });

  expect(points.map((point) => point.value)).toEqual([1800, null, null, 400]);
});

test('averages only finished days that have an amount', () => {
  expect(summarizeKcal({ '2027-01-08': 1800, '2027-01-10': 2400, [TODAY]: 400 }).average).toBe(2100);
});

test('averages today when it is the only logged day', () => {
  expect(summarizeKcal({ [TODAY]: 400 }).average).toBe(400);
});

test('counts the days within 10% of the goal', () => {
  const trend = summarizeKcal({ '2027-01-08': 1800, '2027-01-09': 2200, '2027-01-10': 2201 });

  expect(trend).toMatchObject({ loggedDayCount: 3, nearGoalDayCount: 2 });
});

test('averages the days of each point', () => {
  const { points } = summarizeKcal({ '2027-01-08': 1800, '2027-01-09': 2000 }, 2);

  expect(points.map((point) => point.value)).toEqual([1900, null]);
});
