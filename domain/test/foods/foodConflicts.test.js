import { getFoodConflicts, isFoodAllowed } from '../../src/foods/index.js';

test.each([
  ['pesto', { allergies: ['tree_nuts'] }],
  ['Grandma’s peanut stew', { allergies: ['peanuts'] }],
  ['chicken stock', { diets: ['vegetarian'] }],
  ['honey', { diets: ['vegan'] }],
  ['cilantro', { avoidedFoods: ['Fresh Coriander'] }],
  ['cheddar', { avoidedFoods: ['cheese'] }],
  ['feta', { avoidedFoods: ['cheese'] }],
  ['canned tomatoes', { avoidedFoods: ['tomatoes'] }],
  ['coconut milk', { avoidedFoods: ['coconut'] }],
  ['bacon', { avoidedFoods: ['pork'] }],
  ['shrimp', { avoidedFoods: ['seafood'] }],
  ['zorblax bites', { avoidedFoods: ['zorblax'] }],
])('disallows %s for %j', (name, profile) => {
  expect(isFoodAllowed({ name }, profile)).toBe(false);
});

test.each([
  ['eggplant', { allergies: ['eggs'] }],
  ['rice', { diets: ['low_carb'] }],
  ['olive oil', { avoidedFoods: ['olives'] }],
  ['black pepper', { avoidedFoods: ['peppers'] }],
  ['peanut butter', { avoidedFoods: ['butter'] }],
  ['pineapple', { avoidedFoods: ['apple'] }],
  ['milk', { avoidedFoods: [''] }],
])('allows %s for %j', (name, profile) => {
  expect(isFoodAllowed({ name }, profile)).toBe(true);
});

test('reports the allergens and traces on a product label', () => {
  const product = { name: 'Zorblax', labelAllergens: ['milk', 'peanuts'] };

  expect(getFoodConflicts(product, { allergies: ['peanuts', 'milk'] }).allergens).toEqual(['peanuts', 'milk']);
});
