import { convertAmount, convertToGrams, toDisplayQuantity } from '../../src/units/index.js';

const OIL = { density: 0.9, pack: { name: 'bottle', size: 500, unit: 'ml' } };
const FLOUR = { density: 0.53, pack: { name: 'bag', size: 1000, unit: 'g' } };
const EGG = { pieceGrams: 50, pack: { name: 'carton', size: 12, unit: 'item' } };
const GARLIC = { pieceGrams: 40, unitGrams: { clove: 4 }, pack: { name: 'item', size: 1, unit: 'item' } };

describe('convertAmount', () => {
  test.each([
    ['masses without a food', [1, 'lb', 'oz', null], 16],
    ['volumes without a food', [1, 'cup', 'tbsp', null], 16],
    ['volume to mass by density', [100, 'ml', 'g', OIL], 90],
    ['mass to count by piece weight', [150, 'g', 'item', EGG], 3],
    ['a pack to its contents', [2, 'carton', 'item', EGG], 24],
    ['the generic pack to the pack of the food', [1, 'pack', 'g', OIL], 450],
    ['a portion to whole pieces', [5, 'clove', 'head', GARLIC], 0.5],
    ['a unit to itself without a food', [2, 'can', 'can', null], 2],
  ])('converts %s', (_, parameters, expected) => {
    expect(convertAmount(...parameters)).toBe(expected);
  });
});

describe('convertToGrams', () => {
  test.each([
    ['a volume without a density', [1, 'cup', EGG]],
    ['a count without a piece weight', [1, 'item', FLOUR]],
    ['a pack that the food is not sold in', [1, 'can', OIL]],
    ['a pack of loose produce', [1, 'pack', GARLIC]],
    ['an unknown unit', [1, 'constructor', GARLIC]],
    ['a null amount', [null, 'g', FLOUR]],
  ])('returns null for %s', (_, parameters) => {
    expect(convertToGrams(...parameters)).toBeNull();
  });
});

describe('toDisplayQuantity', () => {
  test.each([
    [10, 'oz', 'metric', 285, 'g', null],
    [1500, 'g', 'metric', 1.5, 'kg', null],
    [1, 'cup', 'metric', 125, 'g', FLOUR],
    [1, 'cup', 'metric', 235, 'ml', OIL],
    [2, 'tbsp', 'metric', 2, 'tbsp', OIL],
    [227, 'g', 'us', 8, 'oz', null],
    [907, 'g', 'us', 2, 'lb', null],
    [6, 'tsp', 'us', 2, 'tbsp', null],
    [0.125, 'cup', 'us', 2, 'tbsp', null],
    [60, 'g', 'us', 2, 'oz', null],
    [2.1, 'oz', 'us', 2, 'oz', null],
    [0.375, 'lb', 'us', 6, 'oz', null],
    [6, 'tbsp', 'us', 6, 'tbsp', null],
    [4, 'tsp', 'us', 4, 'tsp', null],
    [0.5, 'lb', 'us', 0.5, 'lb', null],
    [2, 'can', 'metric', 2, 'can', null],
  ])('shows %d %s in %s as %d %s', (amount, unit, measurementSystem, expectedAmount, expectedUnit, food) => {
    const quantity = toDisplayQuantity({ amount, unit }, { food, measurementSystem });

    expect(quantity).toEqual({ amount: expect.closeTo(expectedAmount, 1), unit: expectedUnit });
  });
});
