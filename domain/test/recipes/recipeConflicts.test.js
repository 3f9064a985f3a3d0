import { getRecipeConflicts, isRecipeAllowed } from '../../src/recipes/index.js';

const createRecipe = (...ingredients) => ({ title: 'Dinner', servings: 2, steps: [], ingredients });
const UNCHECKED_RECIPE = createRecipe('200 g rice', '1 tbsp zorblax');

test('lists each conflict with the profile', () => {
  const recipe = createRecipe('200 g pasta', '2 tbsp pesto', '100 g mushrooms');
  const profile = {
    allergies: ['tree_nuts', 'fish'],
    diets: ['vegan', 'low_carb'],
    avoidedFoods: ['Mushrooms', 'kale'],
  };

  expect(getRecipeConflicts(recipe, profile)).toEqual({
    allergens: ['tree_nuts'],
    diets: ['vegan', 'low_carb'],
    avoidedFoods: ['Mushrooms'],
    uncheckedIngredients: [],
  });
});

test('allows a recipe that has no conflict', () => {
  expect(isRecipeAllowed(createRecipe('200 g rice'), { diets: ['vegan'], allergies: ['peanuts'] })).toBe(true);
});

test('finds an avoided food outside the catalog in a step', () => {
  const recipe = { ...createRecipe('200 g rice'), steps: ['Top with zorblax.'] };

  expect(isRecipeAllowed(recipe, { avoidedFoods: ['zorblax'] })).toBe(false);
});

describe('a recipe with an unrecognized ingredient', () => {
  test.each([{ allergies: ['peanuts'] }, { diets: ['vegan'] }, { diets: ['low_carb'] }])(
    'is not suggested for %j',
    (profile) => {
      expect(isRecipeAllowed(UNCHECKED_RECIPE, profile)).toBe(false);
    },
  );

  test('is suggested for a profile without restrictions', () => {
    expect(isRecipeAllowed(UNCHECKED_RECIPE, { diets: [], allergies: [] })).toBe(true);
  });

  test('is reported as unchecked rather than as violating a diet', () => {
    expect(getRecipeConflicts(UNCHECKED_RECIPE, { diets: ['vegan'] })).toMatchObject({
      diets: [],
      uncheckedIngredients: ['zorblax'],
    });
  });
});
