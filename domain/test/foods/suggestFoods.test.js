import { suggestFoods } from '../../src/foods/index.js';

const suggestIds = (text, options) => suggestFoods(text, options).map((food) => food.id);

test.each([
  ['m', 'milk', 'the most common food with the prefix'],
  ['chick', 'chicken_breast', 'the most common food with the prefix'],
  ['butter', 'butter', 'the exact match'],
  ['aubergi', 'eggplant', 'the food with that alias'],
  ['oil oli', 'olive_oil', 'the food with those words in any order'],
  ['brocoli', 'broccoli', 'the food despite a missing letter'],
  ['mlik', 'milk', 'the food despite transposed letters'],
  ['chiken bre', 'chicken_breast', 'the food despite a typo before a prefix'],
  ['organic spin', 'spinach', 'the food despite a descriptor'],
])('"%s" suggests %s first, %s', (text, expectedId) => {
  expect(suggestIds(text)[0]).toBe(expectedId);
});

test('returns at most limit foods', () => {
  expect(suggestIds('c', { limit: 3 })).toHaveLength(3);
});

test.each(['', '  ', '(*', 'qqqqzzzz'])('suggests nothing for %j', (text) => {
  expect(suggestIds(text)).toEqual([]);
});
