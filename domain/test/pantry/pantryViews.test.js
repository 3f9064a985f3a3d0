import { buildExpiringStrip, buildPantryList, searchSections } from '../../src/pantry/index.js';
import { buildItem, TODAY } from './pantryFixtures.js';

const PANTRY_ITEMS = [
  buildItem('Cheddar', { daysLeft: 20 }),
  buildItem('Butter', { qty: 0, daysLeft: 1 }),
  buildItem('Milk', { daysLeft: 3 }),
  buildItem('Jalapeños', { daysLeft: 0 }),
  buildItem('Frozen peas'),
];

function listNames({ query = '', ...options } = {}) {
  const { sections } = buildPantryList({ pantryItems: PANTRY_ITEMS, today: TODAY, ...options });
  return searchSections(sections, query).map(({ items }) => items.map((item) => item.name));
}

describe('buildPantryList', () => {
  test('groups by category and sorts by expiry, with Out items last', () => {
    expect(listNames()).toEqual([['Jalapeños'], ['Milk', 'Cheddar', 'Butter'], ['Frozen peas']]);
  });

  test('filters by location', () => {
    expect(listNames({ location: 'freezer' })).toEqual([['Frozen peas']]);
  });

  test('shows stocked items with 3 days left or fewer in the use-soon view', () => {
    expect(listNames({ view: 'soon' })).toEqual([['Jalapeños'], ['Milk']]);
  });

  test('orders the use-soon view by urgency across categories, with expired items last', () => {
    const pantryItems = [
      buildItem('Kale', { daysLeft: -1 }),
      buildItem('Spinach', { daysLeft: 3 }),
      buildItem('Milk', { daysLeft: 1 }),
      buildItem('Salmon', { daysLeft: 0 }),
    ];

    expect(listNames({ pantryItems, view: 'soon' })).toEqual([['Salmon'], ['Milk', 'Spinach'], ['Kale']]);
  });

  test('shows Out items in the low view', () => {
    expect(listNames({ view: 'low' })).toEqual([['Butter']]);
  });

  test.each([
    ['JALAPENO', 'Jalapeños'],
    [' ched', 'Cheddar'],
    ['cheese', 'Cheddar'],
    ['peas frozen', 'Frozen peas'],
  ])('matches the query "%s" with %s', (query, expectedName) => {
    expect(listNames({ query })).toEqual([[expectedName]]);
  });

  test('hides an empty batch of a food that is still in stock', () => {
    expect(listNames({ pantryItems: [buildItem('Milk', { qty: 0 }), buildItem('Milk')] })).toEqual([['Milk']]);
  });

  test('counts stocked items by expiry status', () => {
    const { counts } = buildPantryList({ pantryItems: PANTRY_ITEMS, today: TODAY });

    expect(counts).toEqual({ expired: 0, today: 1, soon: 1, fresh: 2, undated: 0, all: 5 });
  });
});

describe('buildExpiringStrip', () => {
  const chicken = buildItem('Chicken breast', { daysLeft: 1 });
  const expiredItems = ['Kale', 'Milk', 'Spinach'].map((name) => buildItem(name, { daysLeft: -4 }));

  test('shows two expired items as tiles', () => {
    const items = [...expiredItems.slice(0, 2), chicken];

    expect(buildExpiringStrip(items, TODAY)).toEqual({ items, collapsedCount: 0, batchCount: 3 });
  });

  test('collapses three expired items', () => {
    expect(buildExpiringStrip([...expiredItems, chicken], TODAY)).toEqual({
      items: [chicken],
      collapsedCount: 3,
      batchCount: 4,
    });
  });

  test('shows one tile for the batches of a food that have the same date', () => {
    const batches = [1, 1, 2].map((daysLeft) => buildItem('Bread', { daysLeft }));

    expect(buildExpiringStrip(batches, TODAY).items).toHaveLength(2);
  });
});
