import { difference, uniq } from 'es-toolkit';
import { findFood, getFoodById } from '../../src/foods/index.js';
import {
  BUILT_IN_RECIPES,
  CUISINES,
  DISH_TYPES,
  MEALS,
  PROFILE_DIETS,
  analyzeRecipe,
} from '../../src/recipes/index.js';
import { convertAmount } from '../../src/units/index.js';

const COMMON_PERISHABLES = `onion, scallion, leek, garlic, ginger, potato, sweet potato, carrot, celery, bell pepper,
  jalapeño, tomato, cherry tomato, cucumber, zucchini, eggplant, broccoli, cauliflower, cabbage, spinach, kale, lettuce,
  mushroom, green beans, asparagus, cilantro, parsley, basil, mint, avocado, lemon, lime, orange, apple, pear, banana,
  strawberry, blueberry, grape, mango, milk, egg, butter, Greek yogurt, yogurt, sour cream, heavy cream, cream cheese,
  cheddar, mozzarella, feta, Parmesan, tofu, chicken breast, chicken thigh, ground beef, pork chop, bacon, ham, sausage,
  salmon, shrimp, bread, flour tortilla`.split(/,\s+/);
const MAIN_DIETS = ['vegetarian', 'vegan', 'gluten_free', 'dairy_free'];
const SAFE_TEMPERATURES = [
  ['165°F', ['chicken_breast', 'chicken_thigh', 'ground_turkey']],
  ['145°F', ['pork_chop', 'pork_tenderloin']],
];

const listRecipeIds = (predicate) => BUILT_IN_RECIPES.filter(predicate).map((recipe) => recipe.id);
const countRecipes = (predicate) => listRecipeIds(predicate).length;
const isBreakfast = (recipe) => recipe.meals.includes('breakfast');
const isLunchOrDinner = (recipe) => recipe.meals.includes('lunch') || recipe.meals.includes('dinner');
const usesAnyFood = (recipe, foodIds) =>
  recipe.ingredients.some(({ foodId, optional }) => !optional && foodIds.includes(foodId));

function listIngredients(predicate) {
  return BUILT_IN_RECIPES.flatMap((recipe) =>
    recipe.ingredients.filter(predicate).map(({ amount, unit, name }) => `${recipe.id}: ${amount} ${unit} ${name}`),
  );
}

describe('every built-in ingredient', () => {
  test('resolves to a food', () => {
    expect(listIngredients(({ foodId }) => foodId === null)).toEqual([]);
  });

  test('uses the exact food name, which resolves without the name index', () => {
    expect(listIngredients(({ foodId, name }) => getFoodById(foodId)?.name !== name)).toEqual([]);
  });

  test('converts to grams', () => {
    expect(listIngredients(({ grams }) => !(grams > 0))).toEqual([]);
  });

  test('converts to the unit of its pack', () => {
    const convertsToPack = ({ amount, unit, foodId }) => {
      const food = getFoodById(foodId);
      return convertAmount(amount, unit, food?.pack.unit, food) > 0;
    };

    expect(listIngredients((ingredient) => !convertsToPack(ingredient))).toEqual([]);
  });
});

describe('every built-in recipe', () => {
  test.each(['id', 'title'])('has a unique %s', (field) => {
    const values = BUILT_IN_RECIPES.map((recipe) => recipe[field]);

    expect(values.filter((value, index) => values.indexOf(value) !== index)).toEqual([]);
  });

  test.each([
    ['a short title of at most 16 characters', ({ shortTitle }) => shortTitle.length > 0 && shortTitle.length <= 16],
    ['a known cuisine', ({ cuisine }) => CUISINES.includes(cuisine)],
    ['a known dish type', ({ dishType }) => DISH_TYPES.includes(dishType)],
    ['known meals', ({ meals }) => meals.length > 0 && difference(meals, MEALS).length === 0],
    ['known tags', ({ tags }) => difference(tags, ['comfort', 'keeps_well', 'make_ahead']).length === 0],
    [
      'minimum servings within its servings',
      (recipe) => recipe.minimumServings >= 1 && recipe.minimumServings <= recipe.servings,
    ],
    ['a time', ({ minutes }) => minutes > 0],
    ['a picture', ({ picture }) => Boolean(picture)],
    ['at least 2 steps', ({ steps }) => steps.length >= 2],
  ])('has %s', (_, isValid) => {
    expect(listRecipeIds((recipe) => !isValid(recipe))).toEqual([]);
  });

  test('has between 150 and 1,000 kcal a serving', () => {
    const calories = BUILT_IN_RECIPES.map(({ id, nutritionPerServing }) => ({ id, kcal: nutritionPerServing?.kcal }));

    expect(calories.filter(({ kcal }) => !(kcal >= 150 && kcal <= 1000))).toEqual([]);
  });

  test('has no allergen in its title, notes or steps that its ingredients lack', () => {
    const additions = BUILT_IN_RECIPES.flatMap((recipe) => {
      const { allergens } = analyzeRecipe({ ...recipe, source: 'user' });
      return difference(allergens, recipe.allergens).map((allergen) => `${recipe.id}: ${allergen}`);
    });

    expect(additions).toEqual([]);
  });

  test.each(SAFE_TEMPERATURES)('states an internal temperature of at least %s for %j', (minimum, foodIds) => {
    const statesTemperature = ({ steps }) =>
      steps
        .join(' ')
        .match(/\b1\d\d°F/g)
        ?.some((temperature) => temperature >= minimum);

    expect(listRecipeIds((recipe) => usesAnyFood(recipe, foodIds) && !statesTemperature(recipe))).toEqual([]);
  });
});

describe('the built-in collection', () => {
  test('has at least 300 recipes', () => {
    expect(BUILT_IN_RECIPES.length).toBeGreaterThanOrEqual(300);
  });

  test('has at least 80 breakfasts', () => {
    expect(countRecipes(isBreakfast)).toBeGreaterThanOrEqual(80);
  });

  test('has at least 12 cuisines', () => {
    expect(uniq(BUILT_IN_RECIPES.map((recipe) => recipe.cuisine)).length).toBeGreaterThanOrEqual(12);
  });

  test('has a third of its recipes under 20 minutes', () => {
    expect(countRecipes((recipe) => recipe.minutes < 20)).toBeGreaterThanOrEqual(BUILT_IN_RECIPES.length / 3);
  });

  test.each(MAIN_DIETS)('has at least 35 %s breakfasts', (diet) => {
    expect(countRecipes((recipe) => isBreakfast(recipe) && recipe.diets.includes(diet))).toBeGreaterThanOrEqual(35);
  });

  test.each(MAIN_DIETS)('has at least 70 %s lunches or dinners', (diet) => {
    expect(countRecipes((recipe) => isLunchOrDinner(recipe) && recipe.diets.includes(diet))).toBeGreaterThanOrEqual(70);
  });

  describe.each(MEALS)('for %s', (meal) => {
    test.each([...PROFILE_DIETS.map((diet) => [[diet]]), [['vegan', 'gluten_free']]])(
      'has at least 7 recipes that are %j',
      (diets) => {
        const recipeCount = countRecipes(
          (recipe) => recipe.meals.includes(meal) && difference(diets, recipe.diets).length === 0,
        );

        expect(recipeCount).toBeGreaterThanOrEqual(7);
      },
    );

    test('has a recipe with avocado', () => {
      expect(countRecipes((recipe) => recipe.meals.includes(meal) && usesAnyFood(recipe, ['avocado']))).toBeGreaterThan(
        0,
      );
    });
  });

  test('uses each common perishable in at least 4 recipes', () => {
    const countUses = (name) => countRecipes((recipe) => usesAnyFood(recipe, [findFood(name).id]));

    expect(COMMON_PERISHABLES.filter((name) => countUses(name) < 4)).toEqual([]);
  });
});
