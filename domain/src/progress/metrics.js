import { countBy, pickBy, union, uniqBy } from 'es-toolkit';
import { isWeekend } from '../dates/calendarDate.js';

const CUISINE_PREFIX = 'cuisine:';
const MIN_BATCH_SERVINGS = 4;

/** A week in which fewer foods were used does not count as free of waste. */
const MIN_WASTE_FREE_USES = 5;

/**
 * Returns the nonzero counts of one week by metric. activities is the result of groupActivities, and records holds
 * the week's rows by table name.
 */
export function countWeekMetrics({ activities, records, hasWeekEnded }) {
  const uses = [...activities.foodRescued, ...activities.foodUsed];
  const hasWaste = records.pantryEvents.some((event) => event.type === 'discarded');

  return omitZeroCounts({
    ...countCookingMetrics(activities.mealCooked),
    ...countHabitMetrics(records),
    usedFoods: uses.length,
    usedProduce: uses.filter((event) => event.category === 'produce').length,
    rescuedFoods: activities.foodRescued.length,
    leftoverMeals: activities.leftoversEaten.length,
    wasteFreeWeeks: hasWeekEnded && !hasWaste && uses.length >= MIN_WASTE_FREE_USES ? 1 : 0,
  });
}

/** Returns the value of metric in the counts of a week or of all time. 'cuisines' counts distinct cuisines. */
export function getMetricValue(counts, metric) {
  if (metric === 'cuisines') {
    return Object.keys(counts).filter((key) => key.startsWith(CUISINE_PREFIX)).length;
  }
  return counts[metric] ?? 0;
}

/** Returns totals after the counts of one week change from previousCounts to counts. */
export function updateTotals(totals, { previousCounts, counts }) {
  const entries = union(Object.keys(totals), Object.keys(counts)).map((metric) => [
    metric,
    getMetricValue(totals, metric) - getMetricValue(previousCounts, metric) + getMetricValue(counts, metric),
  ]);
  return omitZeroCounts(Object.fromEntries(entries));
}

/**
 * Returns definition, { goal, target }, with its progress, ratio (0 to 1) and isComplete in counts. goal is a metric.
 */
export function measureGoal(definition, counts) {
  const progress = Math.min(getMetricValue(counts, definition.goal), definition.target);
  return { ...definition, progress, ratio: progress / definition.target, isComplete: progress === definition.target };
}

export function omitZeroCounts(counts) {
  return pickBy(counts, (count) => count > 0);
}

function countCookingMetrics(cookEvents) {
  const countEvents = (isMatch) => cookEvents.filter(isMatch).length;
  const cuisineEvents = cookEvents.filter((event) => event.cuisine);

  return {
    ...countBy(cuisineEvents, (event) => CUISINE_PREFIX + event.cuisine),
    meals: cookEvents.length,
    breakfasts: countEvents((event) => event.meal === 'breakfast'),
    lunches: countEvents((event) => event.meal === 'lunch'),
    dinners: countEvents((event) => event.meal === 'dinner'),
    plannedMeals: countEvents((event) => event.slotId),
    rescueMeals: countEvents((event) => event.rescuedCount > 0),
    batchMeals: countEvents((event) => event.servings >= MIN_BATCH_SERVINGS),
    weekendMeals: countEvents((event) => isWeekend(event.date)),
  };
}

/** Only active dates count, so rows entered for other dates, or pulled from a household's past, advance nothing. */
function countHabitMetrics({ streakDays, foodLogs, purchases, workouts }) {
  const activeDates = new Set(streakDays.filter((day) => day.status === 'active').map((day) => day.date));
  const countActiveDates = (rows) => uniqBy(rows, (row) => row.date).filter((row) => activeDates.has(row.date)).length;

  return {
    activeDays: activeDates.size,
    loggedDays: countActiveDates(foodLogs),
    shoppingDays: countActiveDates(purchases),
    workoutDays: countActiveDates(workouts),
  };
}
