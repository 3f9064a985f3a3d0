import { chunk, mean } from 'es-toolkit';
import { DAYS_PER_WEEK } from '../dates/calendarDate.js';

/** A day is near its goal within this share of the goal, in either direction. */
const GOAL_TOLERANCE = 0.1;

export const TREND_PERIODS = {
  week: { dayCount: DAYS_PER_WEEK, daysPerPoint: 1 },
  month: { dayCount: 4 * DAYS_PER_WEEK, daysPerPoint: 1 },
  quarter: { dayCount: 13 * DAYS_PER_WEEK, daysPerPoint: DAYS_PER_WEEK },
};

/**
 * Summarizes one nutrient over days, a result of buildNutritionDays. A day without a known amount is a gap (null),
 * not 0. Averages omit today, which is incomplete, unless it is the only day that has an amount.
 */
export function summarizeTrend(days, { nutrient, goal, daysPerPoint, today }) {
  const listAmounts = (someDays) =>
    someDays
      .filter((day) => day.entries.length > 0)
      .map((day) => day.totals[nutrient].amount)
      .filter(Number.isFinite);

  function calculateAverage(someDays) {
    const pastAmounts = listAmounts(someDays.filter((day) => day.date < today));
    const averagedAmounts = pastAmounts.length > 0 ? pastAmounts : listAmounts(someDays);
    return averagedAmounts.length > 0 ? mean(averagedAmounts) : null;
  }

  const amounts = listAmounts(days);
  return {
    points: chunk(days, daysPerPoint).map((group) => ({ date: group[0].date, value: calculateAverage(group) })),
    average: calculateAverage(days),
    loggedDayCount: amounts.length,
    nearGoalDayCount: amounts.filter((amount) => Math.abs(amount - goal) <= goal * GOAL_TOLERANCE).length,
    hasUnknownEntries: days.some((day) => day.totals[nutrient].unknownCount > 0),
  };
}
