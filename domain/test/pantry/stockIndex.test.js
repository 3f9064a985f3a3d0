import { createStockIndex } from '../../src/pantry/index.js';
import { buildItem, TODAY } from './pantryFixtures.js';

function indexStock(pantryItems, profileFields = {}) {
  return createStockIndex({ pantryItems, today: TODAY, profile: { diets: [], allergies: [], ...profileFields } });
}

test('lists usable batches by earliest expiry', () => {
  const [lateMilk, earlyMilk, expiredMilk] = [6, 1, -1].map((daysLeft) => buildItem('milk', { daysLeft }));

  expect(indexStock([lateMilk, earlyMilk, expiredMilk]).findBatches({ name: 'milk' })).toEqual([earlyMilk, lateMilk]);
});

test('satisfies a general ingredient with a specific food', () => {
  expect(indexStock([buildItem('cheddar')]).findBatches({ name: 'cheese' })).toHaveLength(1);
});

test('does not satisfy a general ingredient with a food that conflicts with the diet', () => {
  const stockIndex = indexStock([buildItem('Parmesan')], { diets: ['vegetarian'] });

  expect(stockIndex.findBatches({ name: 'cheese' })).toEqual([]);
});

test('ignores a product whose label lists an allergen of the profile', () => {
  const stockIndex = indexStock([buildItem('rice', { labelAllergens: ['peanuts'] })], { allergies: ['peanuts'] });

  expect(stockIndex.findBatches({ name: 'rice' })).toEqual([]);
});

test('does not use leftovers as an ingredient', () => {
  expect(indexStock([buildItem('Rice', { recipeId: 'fried_rice' })]).findBatches({ name: 'rice' })).toEqual([]);
});

test('assumes that salt is on hand', () => {
  expect(indexStock([]).isOnHandByDefault({ name: 'salt' })).toBe(true);
});

test('does not assume salt when the pantry flags it as out', () => {
  expect(indexStock([buildItem('salt', { qty: 0 })]).isOnHandByDefault({ name: 'salt' })).toBe(false);
});

test('excludes an already indexed batch once the profile gains its label allergen', () => {
  const pantryItems = [buildItem('Rice', { labelAllergens: ['peanuts'] })];
  createStockIndex({ pantryItems, today: TODAY, profile: { allergies: [] } });

  const stockIndex = createStockIndex({ pantryItems, today: TODAY, profile: { allergies: ['peanuts'] } });

  expect(stockIndex.findBatches({ name: 'rice' })).toEqual([]);
});
