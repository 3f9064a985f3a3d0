import { addDays, toLocalInstant } from '../../src/dates/index.js';
import { createPantryItem } from '../../src/pantry/index.js';

export const TODAY = '2027-01-11';
export const NOW = toLocalInstant(TODAY, '12:00');

let idCount = 0;

export const CONTEXT = { now: NOW, today: TODAY, createId: () => `id-${(idCount += 1)}` };

export function getDateIn(dayCount) {
  return addDays(TODAY, dayCount);
}

/** Returns a pantry item with the defaults of name, except for fields. daysLeft sets a typed expiry date. */
export function buildItem(name, { daysLeft, ...fields } = {}) {
  const expiresOn = daysLeft === undefined ? undefined : getDateIn(daysLeft);
  return { ...createPantryItem({ name, expiresOn, ...fields }, CONTEXT), ...fields };
}
