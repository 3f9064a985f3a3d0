import { groupBy, partition, range } from 'es-toolkit';
import { addDays, getDaysBetween } from '../dates/calendarDate.js';
import { listPlannedServings } from './plannedServings.js';
import { calculateTotals } from './totals.js';

/**
 * Returns { date, entries, excludedEntries, totals, plannedKcal } for each date from startDate to endDate.
 * records is { foodLogs, planSlots, slotOverrides }. Every ring, total and trend derives from this result.
 */
export function buildNutritionDays({ startDate, endDate, records, findRecipe }) {
  const allEntries = [...listPlannedServings(records, findRecipe), ...records.foodLogs];
  const entriesByDate = groupBy(allEntries, (entry) => entry.date);

  return range(getDaysBetween(startDate, endDate) + 1).map((dayOffset) => {
    const date = addDays(startDate, dayOffset);
    const [entries, excludedEntries] = partition(entriesByDate[date] ?? [], (entry) => entry.servings > 0);
    const plannedEntries = entries.filter((entry) => entry.planStatus === 'planned');
    const plannedKcal = calculateTotals(plannedEntries).kcal.amount;
    return { date, entries, excludedEntries, totals: calculateTotals(entries), plannedKcal };
  });
}
