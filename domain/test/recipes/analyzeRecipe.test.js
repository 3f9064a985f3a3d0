import { findFood } from '../../src/foods/index.js';
import { DIETARY_FILTER_IDS, PROFILE_DIETS, analyzeRecipe, getRecipePictures } from '../../src/recipes/index.js';

const analyzeLines = (ingredients, fields) =>
  analyzeRecipe({ title: 'Dinner', servings: 2, steps: [], ingredients, ...fields });

describe('ingredients', () => {
  test('resolves a bare ingredient record to a food and grams', () => {
    const { ingredients } = analyzeLines([{ name: 'Rice', amount: 0.2, unit: 'kg' }]);

    expect(ingredients[0]).toMatchObject({ foodId: 'rice', foodKey: 'rice', grams: 200, optional: false });
  });

  test('weighs a can by the size that the line states', () => {
    expect(analyzeLines(['2 (800 g) cans tomatoes']).ingredients[0].grams).toBe(1600);
  });

  test('returns an analyzed recipe as it is', () => {
    const recipe = analyzeLines(['200 g rice']);

    expect(analyzeRecipe(recipe)).toBe(recipe);
  });

  test('names the source of most protein', () => {
    expect(analyzeLines(['1 egg', '300 g chicken breast']).mainProtein).toBe('poultry');
  });

  test('pictures each main ingredient once', () => {
    const recipe = analyzeLines(['1 tsp salt', '1 avocado', '2 eggs', '1 egg']);

    expect(getRecipePictures(recipe).ingredients).toEqual(['🥑', '🥚']);
  });
});

describe('nutrition', () => {
  test('divides the required ingredients by the servings', () => {
    const recipe = analyzeLines(['200 g rice', 'salt to taste', '50 g butter (optional)']);

    expect(recipe.nutritionPerServing.kcal).toBe(findFood('rice').nutrition.kcal);
  });

  test('is unknown when the source states no yield', () => {
    expect(analyzeLines(['200 g rice'], { tags: ['unknown_yield'] }).nutritionPerServing).toBeNull();
  });

  test('keeps given nutrition', () => {
    const nutritionPerServing = { kcal: 500, protein: 30, carbs: 40, fat: 20 };

    expect(analyzeLines(['200 g rice'], { nutritionPerServing }).nutritionPerServing).toEqual(nutritionPerServing);
  });

  test.each(['100 g zorblax', 'chicken breast'])('is unknown with the line "%s"', (line) => {
    expect(analyzeLines(['200 g rice', line]).nutritionPerServing).toBeNull();
  });
});

describe('allergens', () => {
  test.each([
    ['an optional ingredient', ['2 tbsp peanuts (optional)'], {}],
    ['the original line', [{ name: 'oil', amount: 2, unit: 'tbsp', line: '2 tbsp oil (peanut or canola)' }], {}],
    ['the title', ['200 g rice'], { title: 'Peanut rice' }],
    ['a step', ['200 g rice'], { steps: ['Top with peanuts.'] }],
    ['a step that names an unlisted ingredient', ['200 g rice'], { steps: ['Stir in the peanuts.'] }],
  ])('finds peanuts in %s', (_, ingredients, fields) => {
    expect(analyzeLines(ingredients, fields).allergens).toContain('peanuts');
  });

  test.each(['Drain the noodles.', 'Toast the seeds, then roll and wrap tightly.'])(
    'finds no gluten in "%s"',
    (step) => {
      expect(analyzeLines(['200 g rice noodles'], { steps: [step] }).allergens).toEqual([]);
    },
  );

  test('finds gluten in an accompaniment', () => {
    expect(analyzeLines(['1 avocado'], { steps: ['Serve on hot toast.'] }).allergens).toContain('gluten');
  });

  test('distinguishes butter in a step from listed peanut butter', () => {
    const recipe = analyzeLines(['2 tbsp peanut butter'], { steps: ['Grease the pan with butter.'] });

    expect(recipe.allergens).toContain('milk');
  });
});

describe('diets', () => {
  test('has more than 30 filters', () => {
    expect(new Set(DIETARY_FILTER_IDS).size).toBeGreaterThan(30);
  });

  test('has a filter for each profile diet', () => {
    expect(DIETARY_FILTER_IDS).toEqual(expect.arrayContaining(PROFILE_DIETS));
  });

  test.each([
    ['vegetarian', '50 g cheddar', '50 g Parmesan'],
    ['vegan', '1 tbsp maple syrup', '1 tbsp honey'],
    ['pescatarian', '200 g salmon', '1 cup chicken stock'],
    ['gluten_free', '1 tbsp tamari', '1 tbsp soy sauce'],
    ['dairy_free', '1 cup coconut milk', '2 tbsp pesto'],
    ['no_red_meat', '200 g chicken breast', '200 g ham'],
    ['no_pork_or_alcohol', '1 tbsp rice vinegar', '1 tbsp mirin'],
    ['no_onion_or_garlic', '1 carrot', '1 leek'],
    ['high_protein', '400 g chicken breast', '100 g chicken breast'],
    ['low_carb', '50 g rice', '200 g rice'],
  ])('%s accepts "%s" and rejects "%s"', (dietId, acceptedLine, rejectedLine) => {
    expect(analyzeLines([acceptedLine]).diets).toContain(dietId);
    expect(analyzeLines([rejectedLine]).diets).not.toContain(dietId);
  });

  test('claims no diet with an unrecognized ingredient, whatever the recipe declares', () => {
    expect(analyzeLines(['200 g rice', '1 zorblax'], { diets: ['vegan'] }).diets).toEqual([]);
  });
});

test('reports a misspelled allergen in a recognized ingredient', () => {
  expect(analyzeRecipe({ ingredients: ['1 cup hazlenut yogurt'] }).allergens).toContain('tree_nuts');
});

test('calculates nutrition when a pinch has no amount', () => {
  const recipe = analyzeRecipe({ servings: 1, ingredients: ['100 g rice', 'a pinch of sugar'] });

  expect(recipe.nutritionPerServing).not.toBeNull();
});
