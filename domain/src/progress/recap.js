import { dropWhile, groupBy, orderBy, rangeRight, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { addDays, DAYS_PER_WEEK } from '../dates/calendarDate.js';
import { sumPrices, sumValues } from '../money/cents.js';
import { EXPIRING_DAYS, isExpired } from '../pantry/expiry.js';
import { isUsedBeforeExpiry } from './activities.js';
import { getProgressWeekEnd, getProgressWeekStart } from './progressWeeks.js';

const TREND_WEEK_COUNT = 6;

/**
 * Returns the Sunday of the recap to show for requestedDate, which comes from a link and may be absent or invalid.
 * The default is latestWeekEnd. The result is between the weeks of firstDate, the first recorded date, and today.
 */
export function resolveRecapWeekEnd(requestedDate, { firstDate, latestWeekEnd, today }) {
  const date = z.iso.date().catch(latestWeekEnd).parse(requestedDate);
  const [, clampedDate] = [firstDate, date, today].sort();
  return getProgressWeekEnd(clampedDate);
}

/** Returns the first date whose events buildRecap needs for the recap of weekEnd. */
export function getRecapRangeStart(weekEnd) {
  return getProgressWeekStart(listTrendWeekEnds(weekEnd)[0]);
}

/** Returns the last date whose events the week of weekEnd needs: food that expired in it can be discarded later. */
export function getRecapRangeEnd(weekEnd) {
  return addDays(weekEnd, DAYS_PER_WEEK);
}

/**
 * Returns the summary of the week that ends on weekEnd. trend holds the summaries of the weeks up to it, oldest first,
 * from the first that has an event. usedValueChange is null when the week before has no events.
 */
export function buildRecap({ weekEnd, ...records }) {
  const weeks = listTrendWeekEnds(weekEnd).map((trendWeekEnd) => summarizeWeek({ weekEnd: trendWeekEnd, ...records }));
  const [previousWeek, week] = weeks.slice(-2);
  const usedValueChange = previousWeek.isEmpty ? null : sumPrices([week.usedValue, -previousWeek.usedValue]);
  return { ...week, usedValueChange, trend: dropWhile(weeks, (summary) => summary.isEmpty) };
}

/** Returns what was used before its expiry, discarded, left to expire and cooked from Monday to weekEnd, a Sunday. */
export function summarizeWeek({ weekEnd, pantryEvents, cookEvents, pantryItems }) {
  const weekStart = getProgressWeekStart(weekEnd);
  const isInWeek = ({ date }) => date >= weekStart && date <= weekEnd;
  const weekEvents = pantryEvents.filter(isInWeek);
  const usedFoods = groupByFood(weekEvents.filter(isUsedBeforeExpiry));
  const discardedFoods = groupByFood(weekEvents.filter((event) => event.type === 'discarded'));
  const meals = cookEvents.filter(isInWeek);

  return {
    weekStart,
    weekEnd,
    usedFoods,
    discardedFoods,
    expiredFoods: listExpiredFoods({ weekStart, weekEnd, pantryEvents, pantryItems }),
    meals,
    usedValue: sumValues(usedFoods),
    discardedValue: sumValues(discardedFoods),
    mealCount: meals.length,
    isEmpty: usedFoods.length + discardedFoods.length + meals.length === 0,
  };
}

/**
 * Returns [{ name, expiresOn, isInStock }] for the foods that expired during the week and were still in stock at its
 * end.
 */
function listExpiredFoods({ weekStart, weekEnd, pantryEvents, pantryItems }) {
  const stockedFoods = pantryItems
    .filter((item) => item.qty > 0)
    .map(({ name, expiresOn }) => ({ name, expiresOn, isInStock: true }));
  const laterDiscardedFoods = pantryEvents
    .filter((event) => event.type === 'discarded' && event.date > weekEnd && event.daysLeft < 0)
    .map(({ name, date, daysLeft }) => ({ name, expiresOn: addDays(date, daysLeft), isInStock: false }));
  const previousWeekEnd = addDays(weekStart, -1);
  const hasExpiredInWeek = (food) => isExpired(food, weekEnd) && !isExpired(food, previousWeekEnd);

  return uniqBy([...stockedFoods, ...laterDiscardedFoods].filter(hasExpiredInWeek), (food) => food.name);
}

function listTrendWeekEnds(weekEnd) {
  return rangeRight(TREND_WEEK_COUNT).map((weeksAgo) => addDays(weekEnd, -weeksAgo * DAYS_PER_WEEK));
}

/** Returns one entry for each food of events, highest value first. */
function groupByFood(events) {
  const foods = Object.entries(groupBy(events, (event) => event.foodKey)).map(([foodKey, foodEvents]) => ({
    foodKey,
    name: foodEvents[0].name,
    category: foodEvents[0].category,
    value: sumValues(foodEvents),
    wasExpiring: foodEvents.some((event) => event.daysLeft <= EXPIRING_DAYS),
  }));
  return orderBy(foods, ['value'], ['desc']);
}
