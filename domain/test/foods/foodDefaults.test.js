import { CATEGORY_PICTURES, findFood, getFoodPicture, getShelfDays } from '../../src/foods/index.js';

const STOCK = { location: 'cupboard', shelfDays: { cupboard: 365, openedFridge: 4, freezer: 90 } };

describe('getShelfDays', () => {
  test('gives milk 7 days in the fridge', () => {
    expect(getShelfDays(findFood('Milk'), { location: 'fridge' })).toBe(7);
  });

  test.each([
    ['cupboard', false, 365],
    ['fridge', true, 4],
    ['freezer', true, 90],
    ['cupboard', true, null],
  ])('gives stock in the %s with isOpened=%s %s days', (location, isOpened, expected) => {
    expect(getShelfDays(STOCK, { location, isOpened })).toBe(expected);
  });

  test('never extends the shelf life on opening', () => {
    const food = { shelfDays: { fridge: 7, openedFridge: 10 } };

    expect(getShelfDays(food, { location: 'fridge', isOpened: true })).toBe(7);
  });

  test('returns null for an unknown food', () => {
    expect(getShelfDays(null, { location: 'fridge' })).toBeNull();
  });
});

describe('getFoodPicture', () => {
  test('returns the picture of a known food', () => {
    expect(getFoodPicture({ name: 'Avocados' })).toBe('🥑');
  });

  test('returns the category picture for an unknown food', () => {
    expect(getFoodPicture({ name: 'zorblax', category: 'frozen' })).toBe(CATEGORY_PICTURES.frozen);
  });
});
