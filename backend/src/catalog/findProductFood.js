import { findFood } from '@thyme-left/domain/foods';

/** Categories whose British name means another food in our catalog. */
const CATALOG_NAME_BY_CATEGORY = new Map([
  ['biscuits', 'cookies'],
  ['mineral waters', 'bottled water'],
]);

/** Returns the catalog food of a product, by its name or else by its most specific known category, or null. */
export function findProductFood({ name, categoryNames }) {
  const catalogNames = categoryNames.map((category) => CATALOG_NAME_BY_CATEGORY.get(category) ?? category);
  return [name, ...catalogNames].map(findFood).find(Boolean) ?? null;
}
