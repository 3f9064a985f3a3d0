import { sumPrices, toCents } from '../../src/money/index.js';

test('sums prices without floating-point error', () => {
  expect(sumPrices([0.1, 0.2])).toBe(0.3);
});

test('converts a price to whole cents', () => {
  expect(toCents(19.99)).toBe(1999);
});
