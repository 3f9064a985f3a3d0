import {
  BUILT_IN_RECIPES,
  EMPTY_INGREDIENT_ROW,
  analyzeFormValues,
  analyzeRecipe,
  applyRecipeEdit,
  createRecipeFormSchema,
  getRecipePictures,
  parseIngredientRows,
  toRecipeFormValues,
  toRecipeRecord,
} from '../../src/recipes/index.js';

const LOCALE = { decimalSeparator: '.', measurementSystem: 'us' };
const ID_SOURCE = { createId: () => 'new-id' };
const createRow = (fields) => ({ ...EMPTY_INGREDIENT_ROW, ...fields });

function parseForm(values, locale = LOCALE) {
  const validValues = toRecipeFormValues({ title: 'Rice', servings: 2, ingredients: [{ name: 'rice' }] }, locale);
  return createRecipeFormSchema(locale).safeParse({ ...validValues, ...values });
}

const parseRow = (fields, locale) => parseForm({ ingredients: [createRow(fields)] }, locale).data.ingredients[0];

describe('ingredient rows', () => {
  test.each(['1.5', '1,5', '1 1/2', '1½'])('reads the amount %s', (amount) => {
    expect(parseRow({ amount, unit: 'cup', text: 'rice' })).toMatchObject({ amount: 1.5, unit: 'cup', name: 'rice' });
  });

  test('reads 1,500 by the locale', () => {
    expect(parseRow({ amount: '1,500', unit: 'kg', text: 'rice' }, { decimalSeparator: ',' }).amount).toBe(1.5);
  });

  test('splits a whole line that was typed as the name', () => {
    const ingredient = parseRow({ text: '2 cups flour, sifted' });

    expect(ingredient).toMatchObject({ amount: 2, unit: 'cup', name: 'flour', note: 'sifted' });
  });

  test('takes the unit from the name when none is chosen', () => {
    expect(parseRow({ amount: '2', text: 'garlic cloves' })).toMatchObject({
      amount: 2,
      unit: 'clove',
      name: 'garlic',
    });
  });

  test('drops empty ingredients and steps', () => {
    const { data } = parseForm({
      ingredients: [createRow({ text: ' ' }), createRow({ text: 'salt' })],
      steps: [{ text: ' ' }, { text: ' Stir. ' }],
    });

    expect(data).toMatchObject({ ingredients: [{ name: 'salt' }], steps: ['Stir.'] });
  });

  test('fills rows from a pasted list without its headings, markers and blank lines', () => {
    const rows = parseIngredientRows('Ingredients:\r\n- 1 1/2 cups flour\n\nFor the glaze:\n• 250g sugar\n', LOCALE);

    expect(rows).toMatchObject([
      { amount: '1½', unit: 'cup', text: 'flour' },
      { amount: '250', unit: 'g', text: 'sugar' },
    ]);
  });

  test('drops the allergens of an imported line once its name is replaced', () => {
    const [row] = parseIngredientRows('2 tbsp peanut oil', LOCALE);
    const { data } = parseForm({ ingredients: [{ ...row, text: 'olive oil' }] });

    expect(analyzeRecipe(data).allergens).toEqual([]);
  });
});

describe('validation', () => {
  const overriddenNutrition = { isOverridden: true, kcal: '', protein: '', carbs: '', fat: '' };

  test.each([
    ['titleRequired', { title: '  ' }],
    ['titleTooLong', { title: 'a'.repeat(201) }],
    ['minutesInvalid', { minutes: 'soon' }],
    ['servingsInvalid', { servings: '' }],
    ['servingsInvalid', { servings: '2.5' }],
    ['servingsInvalid', { servings: '101' }],
    ['ingredientRequired', { ingredients: [EMPTY_INGREDIENT_ROW] }],
    ['amountInvalid', { ingredients: [createRow({ amount: '-1', text: 'rice' })] }],
    ['amountInvalid', { ingredients: [createRow({ amount: '0', text: 'rice' })] }],
    ['nameRequired', { ingredients: [createRow({ amount: '2' })] }],
    ['tooManyIngredients', { ingredients: Array(101).fill(createRow({ text: 'rice' })) }],
    ['stepTooLong', { steps: [{ text: 'a'.repeat(5001) }] }],
    ['caloriesInvalid', { nutritionPerServing: overriddenNutrition }],
    ['photoTooLarge', { photoDataUri: `data:image/jpeg;base64,${'A'.repeat(700_000)}` }],
  ])('reports %s', (errorKey, values) => {
    expect(parseForm(values).error.issues[0].message).toBe(`recipes.errors.${errorKey}`);
  });

  test('keeps the empty meal list of a dessert', () => {
    const { meals } = toRecipeFormValues({ title: 'Brownies', meals: [] }, LOCALE);

    expect(parseForm({ meals }).data.meals).toEqual([]);
  });

  test('reads a time in hours and minutes', () => {
    expect(parseForm({ minutes: '1 hr 15 min' }).data.minutes).toBe(75);
  });

  test('leaves an empty time and empty macros unknown', () => {
    const { data } = parseForm({ minutes: '', nutritionPerServing: { ...overriddenNutrition, kcal: '420 kcal' } });

    expect(data).toMatchObject({ minutes: null, nutritionPerServing: { kcal: 420, protein: null } });
  });
});

describe('nutrition estimate', () => {
  test('divides by the typed servings', () => {
    const ingredients = [createRow({ amount: '400', unit: 'g', text: 'rice' })];
    const getCalories = (servings) => analyzeFormValues({ ingredients, servings }, LOCALE).nutritionPerServing.kcal;

    expect(getCalories('2')).toBe(2 * getCalories('4'));
  });

  test('is unknown with an unrecognized ingredient', () => {
    const ingredients = [createRow({ amount: '1', text: 'secret mix' })];

    expect(analyzeFormValues({ ingredients, servings: '2' }, LOCALE).nutritionPerServing).toBeNull();
  });
});

describe('records', () => {
  function saveUneditedRecipe(recipe, locale = LOCALE) {
    return applyRecipeEdit(recipe, createRecipeFormSchema(locale).parse(toRecipeFormValues(recipe, locale)), ID_SOURCE);
  }

  test('an edit of a built-in recipe is a copy in My Recipes', () => {
    expect(saveUneditedRecipe(BUILT_IN_RECIPES[0])).toMatchObject({
      id: 'new-id',
      source: 'user',
      isInMyRecipes: true,
    });
  });

  test('a copy of any built-in recipe has the same ingredients', () => {
    const copies = BUILT_IN_RECIPES.map((recipe) => analyzeRecipe(saveUneditedRecipe(recipe)));

    expect(copies.map((copy) => copy.ingredients)).toEqual(BUILT_IN_RECIPES.map((recipe) => recipe.ingredients));
  });

  test('a copy for a metric user has no ounces or cups', () => {
    const copy = saveUneditedRecipe(BUILT_IN_RECIPES[0], { decimalSeparator: ',', measurementSystem: 'metric' });

    expect(copy.ingredients.filter(({ unit }) => ['oz', 'cup'].includes(unit))).toEqual([]);
  });

  test('estimated nutrition is not stored', () => {
    expect(toRecipeRecord(BUILT_IN_RECIPES[0]).nutritionPerServing).toBeNull();
  });

  test.each([
    ['Pasta salad', '🥗'],
    ['Lentil soup with bread', '🍲'],
    ['Braised leeks', '🍽️'],
  ])('the dish picture of %s is %s', (title, expectedPicture) => {
    expect(getRecipePictures({ title }).dish).toBe(expectedPicture);
  });
});
