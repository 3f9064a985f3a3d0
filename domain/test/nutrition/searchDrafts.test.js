import { FOODS, getFoodById } from '../../src/foods/index.js';
import { getPortionGrams, listFoodPortions, searchDrafts } from '../../src/nutrition/index.js';
import { TYPICAL_PORTIONS } from '../../src/nutrition/typicalPortions.js';
import { DEFAULT_PROFILE } from '../../src/profile/index.js';
import { BUILT_IN_RECIPES } from '../../src/recipes/index.js';
import { createLog } from './nutritionFixtures.js';

function listDrafts(source, query, context) {
  const defaults = { latestLogs: [], recipes: BUILT_IN_RECIPES, profile: DEFAULT_PROFILE };
  return searchDrafts({ source, query }, { ...defaults, ...context }).flatMap((section) => section.drafts);
}

describe('portions', () => {
  test.each([
    ['banana', 1, 'item'],
    ['granola_bar', 1, 'item'],
    ['bread', 1, 'slice'],
    ['watermelon', 1, 'slice'],
    ['almond', 1, 'handful'],
    ['milk', 1, 'cup'],
    ['rice', 0.5, 'cup'],
    ['olive_oil', 1, 'tbsp'],
    ['hot_chocolate_mix', 1, 'tbsp'],
    ['cinnamon', 1, 'tsp'],
    ['ground_beef', 4, 'oz'],
    ['sushi_rice', 0.25, 'cup'],
    ['rice_cake', 1, 'item'],
    ['vodka', 1.5, 'fl_oz'],
    ['mozzarella', 1, 'oz'],
    ['cola', 1, 'can'],
  ])('%s defaults to %d %s', (foodId, servings, servingUnit) => {
    expect(listFoodPortions(getFoodById(foodId), 'us')[0]).toEqual({ servings, servingUnit });
  });

  test.each([
    ['milk', 200, 'ml'],
    ['wine', 150, 'ml'],
    ['rice', 50, 'g'],
    ['ground_beef', 100, 'g'],
  ])('%s defaults to %d %s in the metric system', (foodId, servings, servingUnit) => {
    expect(listFoodPortions(getFoodById(foodId), 'metric')[0]).toEqual({ servings, servingUnit });
  });

  test.each(['us', 'metric'])('no default %s portion exceeds 700 kcal', (system) => {
    const getDefaultKcal = (food) =>
      (getPortionGrams(listFoodPortions(food, system)[0], food) * food.nutrition.kcal) / 100;

    expect(FOODS.filter((food) => getDefaultKcal(food) > 700).map((food) => food.id)).toEqual([]);
  });

  test('every typical portion names a catalog food', () => {
    const foodIds = TYPICAL_PORTIONS.flatMap((portions) => portions.foodIds);

    expect(foodIds.filter((foodId) => !getFoodById(foodId))).toEqual([]);
  });

  test.each(['us', 'metric'])('every food offers grams, and only %s portions that have a weight', (system) => {
    const invalidFoods = FOODS.filter((food) => {
      const portions = listFoodPortions(food, system);
      const hasGrams = portions.some((portion) => portion.servingUnit === 'g');
      return !hasGrams || !portions.every((portion) => getPortionGrams(portion, food) > 0);
    });

    expect(invalidFoods.map((food) => food.id)).toEqual([]);
  });
});

describe('search', () => {
  const bananaLog = createLog({ name: 'Banana', foodId: 'banana', servings: 2, servingUnit: 'item' });

  test('lists cooked rice before dry rice', () => {
    expect(listDrafts('foods', 'rice').slice(0, 2)).toMatchObject([{ foodId: 'cooked_rice' }, { foodId: 'rice' }]);
  });

  test('lists a recent food once, with its latest portion', () => {
    const drafts = listDrafts('all', ' BAN', { latestLogs: [bananaLog, { ...bananaLog, servings: 1 }] });

    expect(drafts.filter((draft) => draft.foodId === 'banana')).toMatchObject([{ servings: 2 }]);
  });

  test.each(['id', 'date', 'meal', 'slotId'])('a recent draft omits the %s of its log', (field) => {
    expect(listDrafts('recent', '', { latestLogs: [bananaLog] })[0]).not.toHaveProperty(field);
  });

  test('finds an allergen by name but does not suggest it', () => {
    const profile = { ...DEFAULT_PROFILE, allergies: ['peanuts'] };
    const listFoodIds = (query) => listDrafts('foods', query, { profile }).map((draft) => draft.foodId);

    expect(listFoodIds('')).not.toContain('peanut_butter');
    expect(listFoodIds('peanut')).toContain('peanut_butter');
  });
});
