import { DAYS_PER_WEEK, addDays, getWeekStart } from '@thyme-left/domain/dates';
import { FOODS } from '@thyme-left/domain/foods';
import { MAIN_LIST_ID } from '@thyme-left/domain/shopping';
import { range, round } from 'es-toolkit';

const WEEKLY_BUDGET = 150;
const MANUAL_ENTRIES = [{ name: 'coffee' }, { name: 'orange', qty: 4, unit: 'item' }];
const EXTRA_ENTRIES_PER_SCALE = 20;
const HISTORY_WEEK_COUNT = 22;
const USUAL_SPENDING = { produce: 29, meat: 22, dairy: 16, grains: 8, bakery: 7, canned: 6, snacks: 5 };
const WEEKLY_VARIATIONS = [0.88, 1.04, 0.95, 1.17, 0.91, 1.09, 1.01, 0.84, 1.12];

export async function seedShopping({ actions, database, stores }, { today, scale }) {
  const weekStart = getWeekStart(today, stores.profile.getState().profile.weekStartsOn);
  const extraEntries = range(EXTRA_ENTRIES_PER_SCALE * (scale - 1)).map((index) => ({
    name: FOODS[(index * 11) % FOODS.length].name,
  }));
  const purchases = range(HISTORY_WEEK_COUNT * scale).flatMap((weekIndex) => createPastRun(weekIndex, weekStart));

  await database.runTransaction(async (repositories) => {
    await repositories.shoppingLists.save({ id: MAIN_LIST_ID, budget: WEEKLY_BUDGET });
    await repositories.purchases.saveAll(purchases);
  });
  await actions.shopping.shopWeeks([weekStart]);
  await actions.shopping.addFoods([...MANUAL_ENTRIES, ...extraEntries]);
}

function createPastRun(weekIndex, currentWeekStart) {
  const runId = `sample-run-${weekIndex}`;
  const date = addDays(currentWeekStart, -DAYS_PER_WEEK * (weekIndex + 1));
  const variation = WEEKLY_VARIATIONS[weekIndex % WEEKLY_VARIATIONS.length];
  return Object.entries(USUAL_SPENDING).map(([category, usualTotal]) => ({
    id: `${runId}:${category}`,
    runId,
    date,
    category,
    total: round(usualTotal * variation, 2),
  }));
}
