import { mapSchemaRecipe } from '../../src/importer/mapSchemaRecipe.js';
import { createSchemaRecipe } from '../support/catalogFixtures.js';

const MACRONUTRIENTS = { proteinContent: '4,5 g', carbohydrateContent: '20g', fatContent: 3 };

const mapRecipe = (overrides) => mapSchemaRecipe(createSchemaRecipe(overrides));

test('parses each ingredient and keeps its original line', () => {
  expect(mapRecipe().ingredients[0]).toEqual({
    amount: 2,
    unit: 'item',
    name: 'leeks',
    note: 'sliced',
    optional: false,
    line: '2 leeks, sliced',
  });
});

test.each([
  ['1Â¼ cups cream', { amount: 1.25, unit: 'cup', name: 'cream' }],
  ['2 12- ounce cans evaporated milk', { amount: 2, unit: 'can', name: 'evaporated milk' }],
  ['1 cup soy milk (see notes))', { amount: 1, unit: 'cup', name: 'soy milk' }],
])('parses the malformed ingredient "%s"', (line, expectedIngredient) => {
  expect(mapRecipe({ recipeIngredient: [line] }).ingredients).toMatchObject([expectedIngredient]);
});

test('leaves unstated values null', () => {
  expect(mapRecipe()).toMatchObject({
    minutes: null,
    servings: null,
    nutritionPerServing: null,
    imageUrl: null,
    cuisine: null,
  });
});

test.each([
  [{ totalTime: 'PT1H30M' }, 90],
  [{ totalTime: 'P0DT0H20M0.000S' }, 20],
  [{ totalTime: '1 hour 5 minutes' }, 65],
  [{ totalTime: '1h30' }, 90],
  [{ totalTime: 25 }, 25],
  [{ totalTime: 'PT0M', prepTime: 'PT10M', cookTime: 'PT15M' }, 25],
  [{ totalTime: 'PT' }, null],
])('reads %j as %s minutes', (times, expectedMinutes) => {
  expect(mapRecipe(times).minutes).toBe(expectedMinutes);
});

test.each([
  [4, 4],
  ['Serves 6–8', 6],
  [['12', '12 muffins'], 12],
  [['2', '2 dozen'], 24],
  ['500 g', null],
  ['a 9-inch pie', null],
  ['0', null],
])('reads the yield %j as %s servings', (recipeYield, expectedServings) => {
  expect(mapRecipe({ recipeYield }).servings).toBe(expectedServings);
});

test.each([
  ['1,200 kcal', 1200],
  ['837 kJ', 200],
])('reads nutrition with the energy "%s"', (calories, kcal) => {
  const draft = mapRecipe({ nutrition: { calories, ...MACRONUTRIENTS } });

  expect(draft.nutritionPerServing).toEqual({ kcal, protein: 4.5, carbs: 20, fat: 3 });
});

test('does not report an unstated macronutrient as 0', () => {
  expect(mapRecipe({ nutrition: { calories: '300' } }).nutritionPerServing).toBeNull();
});

test('flattens sections of steps and removes their numbers', () => {
  const recipeInstructions = [
    {
      '@type': 'HowToSection',
      name: 'Base',
      itemListElement: [{ '@type': 'HowToStep', name: 'Chop', text: '1. Chop it.' }],
    },
    '<p>Stir.</p><p>Serve <b>hot</b>.</p>',
  ];

  expect(mapRecipe({ recipeInstructions }).steps).toEqual(['Chop it.', 'Stir.', 'Serve hot.']);
});

test('decodes entities that are escaped twice', () => {
  expect(mapRecipe({ name: 'Mac &amp;amp; cheese' }).title).toBe('Mac & cheese');
});

test.each([
  [{ '@type': 'ImageObject', url: '/soup.jpg' }, 'https://example.com/soup.jpg'],
  ['javascript:alert(1)', null],
])('maps the image %j to %s', (image, expectedUrl) => {
  expect(mapRecipe({ image, url: 'https://example.com/recipes/soup' }).imageUrl).toBe(expectedUrl);
});

test.each([
  [{ recipeCategory: 'Main course' }, ['lunch', 'dinner']],
  [{ name: 'Chicken with mushroom sauce' }, ['lunch', 'dinner']],
  [{ name: 'Oat pancakes' }, ['breakfast']],
  [{ name: 'Rice pudding', recipeCategory: 'Desserts' }, []],
  [{ recipeCategory: ['Appetizer', 'Main course'] }, ['lunch', 'dinner']],
  [{ name: 'Oatmeal cookies' }, []],
  [{ name: 'Chicken stock' }, []],
  [{ name: 'Soy sauce chicken' }, ['lunch', 'dinner']],
  [{ name: 'Thai fish cakes' }, ['lunch', 'dinner']],
  [{ name: 'Cottage pie', recipeIngredient: ['500 g ground beef', '1 tsp sugar'] }, ['lunch', 'dinner']],
  [{ name: 'Apple pie', recipeIngredient: ['6 apples', '1 cup sugar'] }, []],
  [{ name: 'Ratatouille', recipeIngredient: ['2 aubergines'] }, null],
])('classifies %j as %j', (overrides, expectedMeals) => {
  expect(mapRecipe(overrides).meals).toEqual(expectedMeals);
});

test('maps a national cuisine to its region', () => {
  expect(mapRecipe({ recipeCuisine: ['Lebanese'] }).cuisine).toBe('middle_eastern');
});

test('rejects more than 100 ingredients', () => {
  expect(() => mapRecipe({ recipeIngredient: Array(101).fill('1 egg') })).toThrow('maxCount=100');
});
