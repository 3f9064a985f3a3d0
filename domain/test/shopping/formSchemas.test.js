import {
  applySuggestion,
  createPackFormSchema,
  createPriceTextSchema,
  parseEntries,
} from '../../src/shopping/index.js';

test.each([
  ['4.50', '.', 4.5],
  [' $4.50 ', '.', 4.5],
  ['4,50 €', ',', 4.5],
  ['4,50', '.', 4.5],
  ['CHF 12', '.', 12],
  ['1,234.56', '.', 1234.56],
  ['1.234,56', ',', 1234.56],
  ['.99', '.', 0.99],
  ['0', '.', 0],
  ['', '.', null],
])('parses the price "%s" with decimalSeparator "%s" as %s', (text, decimalSeparator, expectedPrice) => {
  expect(createPriceTextSchema({ decimalSeparator }).parse(text)).toBe(expectedPrice);
});

test.each(['lots', '-3', '$', '4.5.6', '999999999999'])('rejects the price "%s" with a message', (text) => {
  const { error } = createPriceTextSchema({ decimalSeparator: '.' }).safeParse(text);

  expect(error.issues[0].message).toMatch(/^shopping\.errors\./);
});

test('stores a pack size in its base unit', () => {
  const pack = createPackFormSchema({ decimalSeparator: ',' }).parse({
    name: 'bag',
    size: '1,5',
    unit: 'kg',
    price: '',
  });

  expect(pack).toEqual({ name: 'bag', size: 1500, unit: 'g', price: null });
});

test('rejects a pack size of 0', () => {
  const result = createPackFormSchema({ decimalSeparator: '.' }).safeParse({
    name: 'bag',
    size: '0',
    unit: 'g',
    price: '1',
  });

  expect(result.error.issues[0].path).toEqual(['size']);
});

test('text without an entry asks for one', () => {
  expect(parseEntries(' , ').error).toEqual({ key: 'shopping.errors.entryRequired' });
});

test('a typed count becomes a count of packs for a suggested food without pieces', () => {
  const [entry] = parseEntries('2 olive o').entries;

  expect(applySuggestion(entry, { name: 'Olive oil', foodId: 'olive_oil' })).toMatchObject({ qty: 2, unit: null });
});
