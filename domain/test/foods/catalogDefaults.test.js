import { existsSync } from 'node:fs';
import { FOODS, getFoodById, getShelfDays } from '../../src/foods/index.js';
import { convertToGrams } from '../../src/units/index.js';

const PICTURE_DIRECTORY = new URL('../../../node_modules/@lobehub/fluent-emoji-3d/assets/', import.meta.url);

const listIds = (predicate) => FOODS.filter(predicate).map((food) => food.id);

function hasPictureFile(emoji) {
  const codePoints = [...emoji].map((character) => character.codePointAt(0).toString(16));
  return existsSync(new URL(`${codePoints.join('-')}.webp`, PICTURE_DIRECTORY));
}

describe('default dates', () => {
  test('milk is a carton that keeps for 7 days in the fridge', () => {
    expect(getFoodById('milk')).toMatchObject({ unit: 'carton', location: 'fridge', shelfDays: { fridge: 7 } });
  });

  test.each(['chicken_breast', 'ground_beef', 'sausage', 'salmon', 'shrimp'])('raw %s keeps for 2 days', (foodId) => {
    expect(getShelfDays(getFoodById(foodId), { location: 'fridge' })).toBe(2);
  });

  test('all leftovers are high risk and keep for at most 5 days', () => {
    const violatesLeftoverLimits = (food) => food.risk !== 'high' || food.shelfDays.fridge > 5;

    expect(listIds((food) => food.category === 'leftovers' && violatesLeftoverLimits(food))).toEqual([]);
  });

  test('no high-risk food has a shelf life in the cupboard', () => {
    expect(listIds((food) => food.risk === 'high' && 'cupboard' in food.shelfDays)).toEqual([]);
  });

  test('every opened can needs the fridge', () => {
    const hasOpenedCupboardShelfLife = (food) => getShelfDays(food, { location: 'cupboard', isOpened: true }) !== null;

    expect(
      listIds((food) => food.category === 'canned' && food.unit === 'can' && hasOpenedCupboardShelfLife(food)),
    ).toEqual([]);
  });

  test.each(['bread', 'bagel', 'rice', 'flour', 'olive_oil', 'honey'])('opened %s stays in the cupboard', (foodId) => {
    expect(getShelfDays(getFoodById(foodId), { location: 'cupboard', isOpened: true })).toBeGreaterThan(0);
  });

  test('an opened food keeps at least as long in the freezer as in the fridge', () => {
    expect(
      listIds((food) => food.shelfDays.freezer < getShelfDays(food, { location: 'fridge', isOpened: true })),
    ).toEqual([]);
  });
});

describe('canned beans', () => {
  test.each(['black_beans', 'chickpeas', 'white_beans', 'kidney_beans', 'pinto_beans'])(
    'a can of %s has between 330 and 420 kcal',
    (foodId) => {
      const food = getFoodById(foodId);

      const kcal = (convertToGrams(1, 'can', food) * food.nutrition.kcal) / 100;

      expect(kcal).toBeGreaterThan(330);
      expect(kcal).toBeLessThan(420);
    },
  );
});

describe('pictures', () => {
  test('every picture exists in the bundled emoji set', () => {
    expect(listIds((food) => food.picture && !hasPictureFile(food.picture))).toEqual([]);
  });

  test('no food is pictured as a toadstool', () => {
    expect(listIds((food) => food.picture === '🍄')).toEqual([]);
  });

  test('lime is not pictured as a lemon', () => {
    expect(getFoodById('lime').picture).toBeUndefined();
  });
});

test.each(['apple', 'pear', 'banana'])('keeps a cut %s for at most 4 days', (foodId) => {
  expect(getShelfDays(getFoodById(foodId), { location: 'fridge', isOpened: true })).toBeLessThanOrEqual(4);
});
