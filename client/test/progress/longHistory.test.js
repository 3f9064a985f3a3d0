import { screen } from '@testing-library/react-native';
import { addDays } from '@thyme-left/domain/dates';
import { range } from 'es-toolkit';
import { createCookRow, createPantryRow } from '../../../domain/test/progress/progressFixtures';
import { renderApp } from '../support/renderApp';
import { createTestServices, saveRows, startTestRuntime, TODAY } from '../support/testRuntime';

const HISTORY_DAY_COUNT = 5 * 365;
const HISTORY_QUERY_PATTERN = /^SELECT .* FROM (streakDays|xpEvents|progressWeeks|cookEvents|pantryEvents) /;

// The recap's trend has the longest range: 6 weeks, with one row a day in each table.
const MAX_ROW_COUNT = 42;

const services = createTestServices();

beforeAll(async () => {
  const dates = range(HISTORY_DAY_COUNT).map((daysAgo) => addDays(TODAY, -daysAgo));
  const runtime = await startTestRuntime({ services });
  await saveRows(runtime, {
    streakDays: dates.map((date) => ({ id: date, date, status: 'active' })),
    cookEvents: dates.map((date) => createCookRow({ date, cookedAt: `${date}T18:00:00.000Z` })),
    pantryEvents: dates.map((date) => createPantryRow({ date, itemId: date, qty: 1, unit: 'item' })),
  });
  runtime.stop();
});

test.each([
  { route: 'Progress', expectedText: '1,825' },
  { route: 'Streak', expectedText: 'January 2027' },
  { route: 'Levels', expectedText: 'Latest XP' },
  { route: 'Achievements', expectedText: 'Earned' },
  { route: 'Recap', params: { weekEnd: '2023-06-04' }, expectedText: 'May 29 – Jun 4' },
])('$route reads only its range of five years of history', async ({ route, params, expectedText }) => {
  const querySpy = jest.spyOn(await services.database.open(), 'getAllAsync').mockClear();

  await renderApp({ services, route, params });
  await screen.findAllByText(expectedText);

  const { calls, results } = querySpy.mock;
  const historyResults = results.filter((_, index) => HISTORY_QUERY_PATTERN.test(calls[index][0]));
  const rowCounts = await Promise.all(historyResults.map(async ({ value }) => (await value).length));
  expect(rowCounts).not.toEqual([]);
  expect(Math.max(...rowCounts)).toBeLessThanOrEqual(MAX_ROW_COUNT);
});
