import { parseAvoidedFoods } from '../../src/profile/index.js';

test('splits foods on commas, semicolons and "and"', () => {
  expect(parseAvoidedFoods('Mushrooms, kiwi; dill and olives')).toEqual(['mushrooms', 'kiwi', 'dill', 'olives']);
});

test('skips empty entries', () => {
  expect(parseAvoidedFoods(' , kiwi,, ')).toEqual(['kiwi']);
});
