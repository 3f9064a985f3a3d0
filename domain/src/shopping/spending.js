import { groupBy, meanBy, orderBy, range } from 'es-toolkit';
import { addDays, DAYS_PER_WEEK, getWeekStart } from '../dates/calendarDate.js';
import { getMonthStart } from '../dates/calendarMonth.js';
import { sumPrices, sumValues } from '../money/cents.js';

export const SPENDING_PERIODS = ['week', 'month'];

const PERIOD_COUNTS = { week: 8, month: 6 };

/** Returns the first date of each charted period, oldest first. period is 'week' or 'month'. */
export function listPeriodStarts(period, { today, weekStartsOn }) {
  const offsets = range(1 - PERIOD_COUNTS[period], 1);
  if (period === 'week') {
    return offsets.map((offset) => addDays(getWeekStart(today, weekStartsOn), offset * DAYS_PER_WEEK));
  }
  return offsets.map((offset) => getMonthStart(today, offset));
}

export function sumPurchases(purchases) {
  return sumPrices(purchases.map((purchase) => purchase.total));
}

/**
 * Returns the spending and the value thrown away in each period of periodStarts. average covers the complete periods
 * since the first purchase, and change compares the last of them with the earlier ones. Either is null without data.
 */
export function summarizeSpending({ purchases, pantryEvents, periodStarts }) {
  const getPeriodStart = ({ date }) => periodStarts.findLast((startDate) => startDate <= date);
  const chartedPurchases = purchases.filter(getPeriodStart);
  const discards = pantryEvents.filter((event) => event.type === 'discarded' && getPeriodStart(event));
  const purchasesByPeriod = groupBy(chartedPurchases, getPeriodStart);
  const discardsByPeriod = groupBy(discards, getPeriodStart);
  const periods = periodStarts.map((startDate) => ({
    startDate,
    spent: sumPurchases(purchasesByPeriod[startDate] ?? []),
    wasted: sumValues(discardsByPeriod[startDate] ?? []),
  }));

  return {
    periods,
    spent: sumPurchases(chartedPurchases),
    wasted: sumValues(discards),
    categories: rankCategories(chartedPurchases),
    wastedFoods: rankWastedFoods(discards),
    ...calculateTrend(periods),
  };
}

/** Returns { runId, date, total } for each grocery run of purchases, newest first. */
export function listRuns(purchases) {
  const runs = Object.values(groupBy(purchases, (purchase) => purchase.runId)).map((rows) => ({
    runId: rows[0].runId,
    date: rows[0].date,
    total: sumPurchases(rows),
  }));
  return orderBy(runs, ['date'], ['desc']);
}

function calculateTrend(periods) {
  const firstIndex = periods.findIndex((period) => period.spent > 0);
  const completePeriods = firstIndex === -1 ? [] : periods.slice(firstIndex, -1);
  const earlierAverage = getAverageSpent(completePeriods.slice(0, -1));
  const lastSpent = completePeriods.at(-1)?.spent;
  return {
    average: getAverageSpent(completePeriods),
    change: earlierAverage && lastSpent ? lastSpent / earlierAverage - 1 : null,
  };
}

function getAverageSpent(periods) {
  return periods.length > 0 ? meanBy(periods, (period) => period.spent) : null;
}

function rankCategories(purchases) {
  const categories = Object.entries(groupBy(purchases, (purchase) => purchase.category)).map(([category, rows]) => ({
    category,
    spent: sumPurchases(rows),
  }));
  return orderBy(categories, ['spent'], ['desc']).filter(({ spent }) => spent > 0);
}

function rankWastedFoods(discards) {
  const foods = Object.values(groupBy(discards, (event) => event.foodKey)).map((events) => ({
    name: events[0].name,
    category: events[0].category,
    count: events.length,
    wasted: sumValues(events),
  }));
  return orderBy(foods, ['wasted'], ['desc']).filter(({ wasted }) => wasted > 0);
}
