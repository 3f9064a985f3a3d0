import * as fc from 'fast-check';
import { formatFraction, formatNumberInput, parseAmount, roundQuantity } from '../../src/units/index.js';

function subtractRepeatedly(start, step, count) {
  return Array.from({ length: count }).reduce((amount) => roundQuantity(amount - step), start);
}

describe('roundQuantity', () => {
  test('leaves exactly 0 after subtracting 0.1 from 1 ten times', () => {
    expect(subtractRepeatedly(1, 0.1, 10)).toBe(0);
  });

  test('leaves exactly 0 after subtracting a third from 1 three times', () => {
    expect(subtractRepeatedly(1, 1 / 3, 3)).toBe(0);
  });
});

describe('formatFraction', () => {
  test.each([
    [0, '0'],
    [0.25, '¼'],
    [0.33, '⅓'],
    [4 / 3, '1⅓'],
    [0.38, '⅜'],
    [2.67, '2⅔'],
    [1.97, '2'],
    [10, '10'],
  ])('formats %d as %s', (amount, expected) => {
    expect(formatFraction(amount)).toBe(expected);
  });

  test('never formats a positive amount as 0', () => {
    expect(formatFraction(0.001)).toBe('⅛');
  });

  test('parses back to within a sixteenth', () => {
    const property = fc.property(fc.double({ min: 0.125, max: 1000, noNaN: true }), (amount) => {
      expect(Math.abs(parseAmount(formatFraction(amount)) - amount)).toBeLessThanOrEqual(1 / 16);
    });

    fc.assert(property, { seed: 1 });
  });
});

describe('parseAmount', () => {
  test.each(['1.5', '1,5', '1 1/2', '1-1/2', '1½', ' 1 ½ ', '3/2', 1.5])('reads %j as 1.5', (text) => {
    expect(parseAmount(text)).toBe(1.5);
  });

  test.each([
    ['1,500', '.', 1500],
    ['1,500', ',', 1.5],
    ['1.500', '.', 1.5],
    ['1.500', ',', 1500],
    ['0,500', '.', 0.5],
    ['1.500,25', '.', 1500.25],
    ['1 500', ',', 1500],
  ])('reads %s with decimal separator "%s" as %d', (text, decimalSeparator, expected) => {
    expect(parseAmount(text, { decimalSeparator })).toBe(expected);
  });

  test.each(['', ' ', 'two', '-1', '1/0', '1e3', '1.2.3', '2 cups', '9'.repeat(30), null])('rejects %j', (text) => {
    expect(parseAmount(text)).toBeNull();
  });
});

test.each([
  [1.5, ',', '1,5'],
  [1 / 3, '.', '0.333'],
  [1500, ',', '1500'],
  [null, '.', ''],
])('formatNumberInput formats %p with the separator %p as %p', (value, decimalSeparator, expectedText) => {
  expect(formatNumberInput(value, { decimalSeparator })).toBe(expectedText);
});
