import { assignPackUnit, parseItemList } from '../../src/pantry/index.js';

function parseDrafts(text, options) {
  return parseItemList(text, options).rows.map((row) => row.draft);
}

test('parses names, counts, packs and weights', () => {
  expect(parseDrafts('milk, 6 eggs, 2 cans black beans, 500g chicken')).toEqual([
    { name: 'Milk' },
    { name: 'Eggs', qty: 6, unit: 'item' },
    { name: 'Black beans', qty: 2, unit: 'can' },
    { name: 'Chicken', qty: 500, unit: 'g' },
  ]);
});

test.each([
  ['lines with empty rows', 'milk\r\n\r\neggs\n  \nbread\n'],
  ['bullets', '• milk • eggs • bread'],
  ['a checklist under a heading', 'Groceries:\n- [ ] milk\n- [x] eggs\n* bread'],
  ['a numbered list', '1. milk\n2) eggs\n3. bread'],
  ['semicolons and stray commas', ',milk;eggs,,bread,'],
  ['a sentence', 'Milk, eggs, and bread.'],
  ['dictated sentences', 'Milk. Eggs. Bread.'],
  ['dictation without separators', 'I bought milk eggs bread'],
  ['emoji and prices', '🥛 milk $3.49\n🥚eggs - £2\nbread'],
  ['dictation without punctuation', 'milk six eggs and a loaf of bread'],
])('splits %s', (_, text) => {
  expect(parseDrafts(text).map((draft) => draft.name)).toEqual(['Milk', 'Eggs', 'Bread']);
});

test.each([
  'half and half',
  'mac and cheese',
  'salt and vinegar chips',
  'beans (black, canned)',
  'chicken 500g',
  'lemon pepper chicken',
  'tomato basil soup',
  'chicken and mushroom pie',
  'chicken bacon ranch pizza',
  'chicken with broccoli carrots and rice',
])('keeps "%s" as one item', (text) => {
  expect(parseDrafts(text)).toHaveLength(1);
});

test('reads a decimal comma', () => {
  expect(parseDrafts('1,5 l milk, 2 lemons')).toMatchObject([{ qty: 1.5, unit: 'l' }, { qty: 2 }]);
});

test.each([
  ['.', 1500],
  [',', 1.5],
])('reads "1,500" with the decimal separator "%s" as %d', (decimalSeparator, qty) => {
  expect(parseDrafts('1,500 kg flour', { decimalSeparator })).toMatchObject([{ qty }]);
});

test.each([
  ['0 eggs', 'pantry.errors.quantityInvalid'],
  ['500g', 'pantry.errors.nameRequired'],
  ['x'.repeat(81), 'pantry.errors.nameTooLong'],
])('reports the row "%s" with %s', (text, expectedError) => {
  expect(parseItemList(`milk, ${text}`).rows.map((row) => row.error)).toEqual([null, expectedError]);
});

test('reads a dash before an amount as a bullet', () => {
  expect(parseDrafts('-2 lemons')).toMatchObject([{ qty: 2 }]);
});

test('accepts 200 rows', () => {
  expect(parseDrafts('milk\n'.repeat(200))).toHaveLength(200);
});

test.each([
  ['201 rows', 'milk\n'.repeat(201)],
  ['a megabyte of text', 'a'.repeat(1_000_000)],
])('refuses %s', (_, text) => {
  expect(parseItemList(text)).toEqual({ rows: [], error: 'pantry.errors.listTooLong' });
});

test('leaves the unit to the defaults when a count is not of pieces', () => {
  expect(parseDrafts('milk x2')).toEqual([{ name: 'Milk', qty: 2 }]);
});

test('reads cans of a fresh food as the canned food', () => {
  expect(parseDrafts('2 tins tomatoes')).toEqual([{ name: 'Canned tomatoes', qty: 2, unit: 'can' }]);
});

test.each([
  ['milk eggs bread and peanut butter', ['Milk', 'Eggs', 'Bread', 'Peanut butter']],
  ['apples bananas', ['Apples', 'Bananas']],
  ['2 avocados 3 limes cilantro', ['Avocados', 'Limes', 'Cilantro']],
  ['chicken 500g and rice 1kg', ['Chicken', 'Rice']],
  ['organic baby spinach and whole milk', ['Organic baby spinach', 'Whole milk']],
  ['milk eggs zorblax deluxe bread butter', ['Milk', 'Eggs', 'Zorblax deluxe', 'Bread', 'Butter']],
])('splits the dictation "%s" by food', (text, expectedNames) => {
  expect(parseDrafts(text).map((draft) => draft.name)).toEqual(expectedNames);
});

test.each([
  ['6 pack beer', 6, 'can'],
  ['a six-pack of beer', 6, 'can'],
  ['2 6-packs of beer', 12, 'can'],
  ['eggs 12 pack', 12, 'item'],
  ['3 packs bacon', 3, 'pack'],
  ['2 rice', 2, 'bag'],
])('reads "%s" as %d of the unit %s', (text, qty, unit) => {
  expect(parseDrafts(text).map(assignPackUnit)).toMatchObject([{ qty, unit }]);
});
