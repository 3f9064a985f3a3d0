import { screen } from '@testing-library/react-native';
import { addDays } from '@thyme-left/domain/dates';
import { range } from 'es-toolkit';
import { createCookRow, createPantryRow } from '../../../domain/test/progress/progressFixtures';
import { renderApp } from '../support/renderApp';
import { spyOnRowReads } from '../support/spyOnRowReads';
import { createTestServices, saveRows, startTestRuntime, TODAY } from '../support/testRuntime';

const HISTORY_DAY_COUNT = 5 * 365;
const HISTORY_TABLES = ['streakDays', 'xpEvents', 'progressWeeks', 'cookEvents', 'pantryEvents'];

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

// The counts include the start of the app and Today, which read the last 8 days. The recap reads 7 weeks more.
test.each([
  { route: 'Progress', expectedText: '1,825', expectedRowCount: 8 },
  { route: 'Streak', expectedText: 'January 2027', expectedRowCount: 12 },
  { route: 'Levels', expectedText: 'Latest XP', expectedRowCount: 8 },
  { route: 'Achievements', expectedText: 'Earned', expectedRowCount: 8 },
  { route: 'Recap', params: { weekEnd: '2023-06-04' }, expectedText: 'May 29 – Jun 4', expectedRowCount: 57 },
])('$route reads at most $expectedRowCount rows of each five-year table', async ({ route, params, ...example }) => {
  const countReadRows = await spyOnRowReads(services);

  await renderApp({ services, route, params });
  await screen.findAllByText(example.expectedText);

  const rowCounts = await Promise.all(HISTORY_TABLES.map(countReadRows));
  expect(Math.max(...rowCounts)).toBe(example.expectedRowCount);
});
