import { groupBy, uniq } from 'es-toolkit';
import { getFoodById, listFoodNames } from '../../src/foods/catalog.js';
import { AISLES, ALLERGENS, CATEGORIES, FOODS, LOCATIONS, findFood } from '../../src/foods/index.js';
import { normalizeFoodName, splitWords } from '../../src/foods/normalizeFoodName.js';
import { convertToGrams } from '../../src/units/index.js';
import { getUnitKind } from '../../src/units/units.js';

const RISKS = ['high', 'perishable', 'stable'];
const SHELF_KEYS = [...LOCATIONS, 'openedCupboard', 'openedFridge', 'thawed'];
const NUTRIENTS = 'kcal protein carbs fat fiber sugar saturatedFat sodium cholesterol potassium iron calcium'.split(
  ' ',
);
const ATTRIBUTES = `beef pork lamb game poultry fish shellfish dairy egg honey gelatin animal_rennet alcohol caffeine
  grain whole_grain legume nut seed nightshade allium mushroom coconut corn citrus spicy added_sugar processed_meat
  high_lactose fruit vegetable herb`.split(/\s+/);
/** SR28 does not derive the calories of these foods from the general factors of 4, 4 and 9 kcal a gram. */
const SPECIFIC_FACTOR_FOOD_IDS = ['baking_powder', 'oat_bran', 'ranch_seasoning', 'taco_seasoning'];

const listInvalidIds = (isValid, foods = FOODS) => foods.filter((food) => !isValid(food)).map((food) => food.id);
const isSubset = (values, allowedValues) => values.every((value) => allowedValues.includes(value));

describe('names', () => {
  test('the catalog has at least 700 foods', () => {
    expect(FOODS.length).toBeGreaterThanOrEqual(700);
  });

  test('each id is the name in snake case', () => {
    expect(listInvalidIds((food) => food.id === splitWords(food.name).join('_'))).toEqual([]);
  });

  test('no name or alias belongs to two foods', () => {
    const names = FOODS.flatMap((food) => uniq(listFoodNames(food).map(normalizeFoodName)));

    const duplicates = Object.values(groupBy(names, (name) => name)).filter((group) => group.length > 1);

    expect(duplicates).toEqual([]);
  });

  test('each name and alias finds its own food', () => {
    const mismatchedNames = FOODS.flatMap((food) => listFoodNames(food).filter((name) => findFood(name) !== food));

    expect(mismatchedNames).toEqual([]);
  });
});

describe('every food', () => {
  test.each([
    ['has a known category', (food) => CATEGORIES.includes(food.category)],
    ['has a known aisle', (food) => AISLES.includes(food.aisle)],
    ['has a known location', (food) => LOCATIONS.includes(food.location)],
    ['has a known risk class', (food) => RISKS.includes(food.risk)],
    ['has only known allergens', (food) => isSubset(food.allergens, ALLERGENS)],
    ['has only known attributes', (food) => isSubset(food.attributes, ATTRIBUTES)],
    ['has only known shelf life keys', (food) => isSubset(Object.keys(food.shelfDays), SHELF_KEYS)],
    ['has a shelf life in its default location', (food) => food.shelfDays[food.location] > 0],
    ['has shelf lives in whole days', (food) => Object.values(food.shelfDays).every(Number.isInteger)],
    ['that freezes well has a freezer life', (food) => !food.freezesWell || food.shelfDays.freezer > 0],
    ['with a parent names an existing food', (food) => !food.parentId || getFoodById(food.parentId) !== null],
    ['is sold by the item or in a known pack', (food) => ['count', 'pack'].includes(getUnitKind(food.pack.name))],
    ['has a price', (food) => food.pack.price > 0],
    ['converts its pack to grams', (food) => convertToGrams(food.pack.size, food.pack.unit, food) > 0],
    ['converts its default unit to grams', (food) => convertToGrams(1, food.unit, food) > 0],
    ['with a density is no denser than syrup', (food) => !food.density || food.density <= 1.5],
    ['has all nutrients', (food) => NUTRIENTS.every((nutrient) => food.nutrition[nutrient] >= 0)],
  ])('%s', (_, isValid) => {
    expect(listInvalidIds(isValid)).toEqual([]);
  });
});

describe('nutrition', () => {
  test('macronutrients weigh at most 100 g per 100 g, allowing for rounding', () => {
    expect(listInvalidIds(({ nutrition }) => nutrition.protein + nutrition.carbs + nutrition.fat <= 101)).toEqual([]);
  });

  test('calories agree with the macronutrients in foods without alcohol', () => {
    const hasAlcohol = (food) => food.attributes.includes('alcohol') || food.id.endsWith('_extract');
    const foods = FOODS.filter((food) => !hasAlcohol(food) && !SPECIFIC_FACTOR_FOOD_IDS.includes(food.id));

    const invalidIds = listInvalidIds(({ nutrition: { kcal, protein, carbs, fat, fiber } }) => {
      const kcalWithFiber = 4 * protein + 4 * carbs + 9 * fat;
      const kcalWithoutFiber = kcalWithFiber - 4 * fiber;
      return kcal >= 0.8 * kcalWithoutFiber - 20 && kcal <= 1.1 * kcalWithFiber + 20;
    }, foods);

    expect(invalidIds).toEqual([]);
  });
});

describe('allergens', () => {
  test.each([
    ['dairy', ['milk']],
    ['egg', ['eggs']],
    ['fish', ['fish']],
    ['shellfish', ['crustaceans', 'molluscs']],
    ['nut', ['peanuts', 'tree_nuts']],
  ])('a food has the %s attribute exactly when it has one of %j', (attribute, allergens) => {
    const hasAllergen = (food) => allergens.some((allergen) => food.allergens.includes(allergen));

    expect(listInvalidIds((food) => food.attributes.includes(attribute) === hasAllergen(food))).toEqual([]);
  });
});

describe('sources', () => {
  test.each([
    ['nutrition', 'usdaId'],
    ['shelfDays', 'foodKeeperId'],
  ])('%s without a %s is marked as an estimate', (field, sourceKey) => {
    expect(listInvalidIds(({ sources }) => sourceKey in sources || sources.estimated.includes(field))).toEqual([]);
  });

  test('every pack is marked as an estimate', () => {
    expect(listInvalidIds(({ sources }) => sources.estimated.includes('pack'))).toEqual([]);
  });
});
