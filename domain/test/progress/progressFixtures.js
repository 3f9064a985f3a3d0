import { randomUUID } from 'node:crypto';

export const MONDAY = '2027-01-11';
export const TUESDAY = '2027-01-12';
export const SUNDAY = '2027-01-17';

/** By default, the use of a batch that was added 3 days earlier and has 1 day left. */
export function createPantryRow({ name = 'Spinach', ...fields } = {}) {
  const identity = { id: randomUUID(), itemId: name, name, foodKey: name, category: 'produce' };
  return { ...identity, date: MONDAY, type: 'used', value: 2, daysLeft: 1, daysHeld: 3, ...fields };
}

export function createCookRow(fields) {
  const identity = { id: randomUUID(), recipeId: randomUUID(), title: 'Soup', cuisine: null };
  return { ...identity, date: MONDAY, meal: 'dinner', servings: 2, slotId: null, rescuedCount: 0, ...fields };
}
