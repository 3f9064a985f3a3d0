import { getDaysLeft, getExpiryStatus, getLastUsableDate, getUrgency, isUsableOn } from '../../src/pantry/index.js';
import { buildItem, getDateIn, TODAY } from './pantryFixtures.js';

describe('getDaysLeft', () => {
  test('counts calendar days across a clock change', () => {
    expect(getDaysLeft('2027-03-15', '2027-03-13')).toBe(2);
  });

  test('returns null for an undated item', () => {
    expect(getDaysLeft(null, TODAY)).toBeNull();
  });
});

test.each([
  [null, 'undated'],
  [-1, 'expired'],
  [0, 'today'],
  [3, 'soon'],
  [4, 'fresh'],
])('maps %s days left to the status %s', (daysLeft, expectedStatus) => {
  expect(getExpiryStatus(daysLeft)).toBe(expectedStatus);
});

describe('getLastUsableDate', () => {
  test.each([
    ['meat', 'chicken breast', {}],
    ['fresh dairy', 'milk', {}],
    ['an unknown food', 'Zorblax', {}],
    ['leftovers named after a stable food', 'Rice', { recipeId: 'fried_rice' }],
    ['an opened food that needs the fridge', 'chicken stock', { openedOn: TODAY, location: 'fridge' }],
  ])('ends on the expiry day for %s', (_, name, fields) => {
    expect(getLastUsableDate(buildItem(name, { daysLeft: 0, ...fields }))).toBe(TODAY);
  });

  test('adds 2 days for other perishables', () => {
    expect(getLastUsableDate(buildItem('carrot', { daysLeft: 0 }))).toBe(getDateIn(2));
  });

  test('has no limit for shelf-stable food', () => {
    expect(getLastUsableDate(buildItem('rice', { daysLeft: -100 }))).toBeNull();
  });
});

describe('isUsableOn', () => {
  test('rejects an item that is out', () => {
    expect(isUsableOn(buildItem('rice', { qty: 0 }), TODAY)).toBe(false);
  });

  test('accepts a record that has only the basic fields', () => {
    const item = { id: 'a', name: 'Carrots', qty: 2, unit: 'item', location: 'fridge', expiresOn: getDateIn(-2) };

    expect(isUsableOn(item, TODAY)).toBe(true);
  });
});

test.each([
  ['avocado', 3, 0.25],
  ['avocado', 0, 1],
  ['avocado', -2, 1],
  ['chicken breast', -1, 0],
  ['rice', -2, 1],
  ['rice', -3, 0],
])('gives %s with %i days left an urgency of %d', (name, daysLeft, expectedUrgency) => {
  expect(getUrgency(buildItem(name, { daysLeft }), TODAY)).toBe(expectedUrgency);
});

test('gives an undated item no urgency', () => {
  expect(getUrgency(buildItem('rice', { expiresOn: null }), TODAY)).toBe(0);
});
