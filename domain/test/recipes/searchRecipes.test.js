import * as fc from 'fast-check';
import { NO_RECIPE_FILTERS, countActiveFilters, filterRecipes, searchRecipes } from '../../src/recipes/index.js';
import { createRecipe, listTitles } from './recipeFixtures.js';

describe('searchRecipes', () => {
  const recipes = [
    createRecipe('Eggplant bake', ['1 eggplant', '2 tomatoes', '1 zucchini']),
    createRecipe('Fried rice', ['1 cup rice', '2 eggs', '1 cup frozen peas', '2 scallions'], {
      cuisine: 'chinese',
      dishType: 'stir_fry',
    }),
    createRecipe('Scrambled eggs', ['4 eggs'], { meals: ['breakfast'] }),
    createRecipe('Chicken satay', ['1 lb chicken breast', '2 tbsp peanut butter', '1 head broccoli']),
    createRecipe('Crêpes', ['1 cup flour', '4 oz salmon', '1 beet']),
    createRecipe('Burger', ['1 lb ground beef']),
  ];

  test.each([
    ['a title prefix', 'scram', ['Scrambled eggs']],
    ['an ingredient', 'broccoli', ['Chicken satay']],
    ['a singular for a plural', 'tomato', ['Eggplant bake']],
    ['a partly typed plural', 'tomatoe', ['Eggplant bake']],
    ['a plural as a whole word', 'peas', ['Fried rice']],
    ['transposed letters', 'chikcen', ['Chicken satay']],
    ['a misspelling', 'brocolli', ['Chicken satay']],
    ['a misspelled prefix', 'broco', ['Chicken satay']],
    ['any case and accents', ' CREPES ', ['Crêpes']],
    ['a regional name', 'courgette', ['Eggplant bake']],
    ['a regional name of two words', 'spring onions', ['Fried rice']],
    ['a general food', 'fish', ['Crêpes']],
    ['a cuisine', 'chinese', ['Fried rice']],
    ['a dish type', 'stir-fry', ['Fried rice']],
    ['a meal', 'breakfast', ['Scrambled eggs']],
    ['a diet', 'vegan', ['Eggplant bake']],
    ['a kind of protein', 'meat', ['Chicken satay', 'Burger']],
    ['every word but the stop words', 'rice with eggs, peas', ['Fried rice']],
  ])('matches %s', (_, query, expectedTitles) => {
    expect(listTitles(searchRecipes(recipes, query))).toEqual(expectedTitles);
  });

  test('ranks a title word, then an ingredient word, then a prefix', () => {
    expect(listTitles(searchRecipes(recipes, 'egg'))).toEqual(['Scrambled eggs', 'Fried rice', 'Eggplant bake']);
  });

  test('does not correct a known food to a similar one', () => {
    const recipesWithoutBeef = recipes.filter((recipe) => recipe.title !== 'Burger');

    expect(searchRecipes(recipesWithoutBeef, 'beef')).toEqual([]);
  });

  test('returns every recipe for a query without words', () => {
    expect(searchRecipes(recipes, ' ?! ')).toBe(recipes);
  });

  test('returns a subset of the recipes for any text', () => {
    const property = fc.property(fc.string({ unit: 'binary', maxLength: 300 }), (query) => {
      expect(recipes).toEqual(expect.arrayContaining(searchRecipes(recipes, query)));
    });

    fc.assert(property, { seed: 1 });
  });
});

describe('filterRecipes', () => {
  const recipes = [
    createRecipe('Omelet', ['4 eggs'], { meals: ['breakfast'], cuisine: 'french', minutes: 10 }),
    createRecipe('Steak', ['1 lb sirloin steak'], { meals: ['dinner'], cuisine: 'french', minutes: 30 }),
    createRecipe('Pasta', ['400 g pasta'], { meals: ['dinner'], cuisine: 'italian', minutes: 15 }),
    createRecipe('Unknown', ['1 secret mix'], { meals: null, minutes: null }),
  ];

  test.each([
    ['either of two cuisines', { cuisines: ['french', 'italian'] }, ['Omelet', 'Steak', 'Pasta']],
    ['a recipe with unknown meals as a dinner', { meals: ['dinner'] }, ['Steak', 'Pasta', 'Unknown']],
    ['only known times within the limit', { maxMinutes: 15 }, ['Omelet', 'Pasta']],
    ['only known calories within the limit', { maxCalories: 200 }, ['Omelet']],
    ['only known protein above the limit', { minProtein: 40 }, ['Steak']],
    ['recipes that meet every diet', { diets: ['vegetarian', 'gluten_free'] }, ['Omelet']],
    ['the intersection of different filters', { meals: ['dinner'], cuisines: ['french'] }, ['Steak']],
  ])('keeps %s', (_, filters, expectedTitles) => {
    expect(listTitles(filterRecipes(recipes, { ...NO_RECIPE_FILTERS, ...filters }))).toEqual(expectedTitles);
  });

  test('counts each selected option and limit', () => {
    expect(countActiveFilters({ ...NO_RECIPE_FILTERS, meals: ['lunch', 'dinner'], maxMinutes: 30 })).toBe(3);
  });
});
