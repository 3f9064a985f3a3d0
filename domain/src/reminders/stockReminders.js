import { groupBy, uniq } from 'es-toolkit';
import { addDays, toCalendarDate, toLocalInstant } from '../dates/calendarDate.js';
import { findLowStockBatches, getLowStockAlertInstant } from '../pantry/lowStock.js';
import { createReminder } from './reminderId.js';

export const THAW_ALERT_TIME = '20:00';

/** Returns one reminder for each group of foods that became low together, at their lowStockNotifiedAt. */
export function buildLowStockReminders({ pantryItems, now }) {
  const currentInstant = now.toISOString();
  if (!pantryItems.some((item) => item.lowStockNotifiedAt > currentInstant)) {
    return [];
  }
  const lowFoods = [...findLowStockBatches(pantryItems, toCalendarDate(now)).values()].filter(getLowStockAlertInstant);

  return Object.entries(groupBy(lowFoods, getLowStockAlertInstant)).map(([instant, foods]) =>
    createReminder({
      kind: 'lowStock',
      key: Date.parse(instant),
      date: new Date(instant),
      names: foods.map((batches) => listSortedNames(batches)[0]).sort(),
    }),
  );
}

/** Returns one reminder on the evening before each date with a thaw need ({ date, name, itemId }). */
export function buildThawReminders({ thawNeeds }) {
  return Object.entries(groupBy(thawNeeds, (need) => need.date)).map(([mealDate, needs]) => {
    const names = listSortedNames(needs);
    return createReminder({
      kind: 'thaw',
      key: mealDate,
      targetId: names.length === 1 ? needs[0].itemId : null,
      date: toLocalInstant(addDays(mealDate, -1), THAW_ALERT_TIME),
      names,
    });
  });
}

function listSortedNames(records) {
  return uniq(records.map((record) => record.name)).sort();
}
