import { createFormat } from '../../src/utils/createFormat';

test.each([
  ['en-US', 'USD', { symbol: '$', isPrefix: true }],
  ['en-US', 'CHF', { symbol: 'CHF', isPrefix: true }],
  ['en-IE', 'EUR', { symbol: '€', isPrefix: true }],
  ['de-DE', 'EUR', { symbol: '€', isPrefix: false }],
  ['he-IL', 'ILS', { symbol: '₪', isPrefix: false }],
])('returns the symbol and its position in %s for %s', (languageTag, currency, expectedSymbol) => {
  expect(createFormat({ locale: { languageTag }, currency }).getCurrencySymbol()).toEqual(expectedSymbol);
});

test.each([
  [2.5, '2,50'],
  [80, '80'],
  [null, ''],
])('formats the price %p as the editable text %p', (price, expectedText) => {
  expect(createFormat({ locale: { decimalSeparator: ',' } }).formatPriceInput(price)).toBe(expectedText);
});
