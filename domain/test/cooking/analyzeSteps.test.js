import { analyzeSteps } from '../../src/cooking/index.js';
import { BUILT_IN_RECIPES } from '../../src/recipes/index.js';
import { buildRecipe } from './cookingFixtures.js';

const analyzeStep = (text, lines = []) => analyzeSteps(buildRecipe('dish', lines, { steps: [text] }))[0];
const listNames = (text, lines) => analyzeStep(text, lines).ingredients.map(({ ingredient }) => ingredient.name);

describe('durations', () => {
  test.each([
    ['10–12 minutes', 10],
    ['10 to 12 mins', 10],
    ['1 hr 15 min', 75],
    ['1 hour and 15 minutes', 75],
    ['1h 30mins', 90],
    ['1h 30m', 90],
    ['1h30', 90],
    ['2m30s', 2.5],
    ['.5 hours', 30],
    ['between 10 and 15 minutes', 10],
    ['half an hour', 30],
    ['a quarter of an hour', 15],
    ['an hour and a half', 90],
    ['one and a half hours', 90],
    ['1½ hours', 90],
    ['1 1/2 hours', 90],
    ['1,5 hours', 90],
    ['Twenty-eight minutes', 28],
    ['45 minutes to 1 hour', 45],
    ['5 more minutes', 5],
    ['30 seconds', 0.5],
  ])('reads "%s" as one timer of %d minutes', (phrase, minutes) => {
    const { durations } = analyzeStep(`Cook ${phrase}, then serve.`);

    expect(durations).toMatchObject([{ startIndex: 5, endIndex: 5 + phrase.length, seconds: minutes * 60 }]);
  });

  test.each([
    'Heat a second pan.',
    'Add 2 minced cloves and 3 halves.',
    'Add 20 ml of oil.',
    'Heat the oven to 425°F.',
    'Stir for a few minutes.',
    'Wait 0 minutes.',
    'Cure for 500 hours.',
  ])('finds no timer in "%s"', (text) => {
    expect(analyzeStep(text).durations).toEqual([]);
  });

  test('names each duration after the food of its own sentence', () => {
    const lines = ['1 tbsp olive oil', '1 onion', '1 cup rice'];

    const { durations } = analyzeStep('Heat the oil and fry the onion for 4 minutes. Boil the rice for 1 hour.', lines);

    expect(durations).toMatchObject([
      { seconds: 240, subject: { name: 'onion' } },
      { seconds: 3600, subject: { name: 'rice' } },
    ]);
  });

  test('names a duration after the food of its "until" clause', () => {
    const text = 'Add the stock and simmer for 18 minutes, until the rice is tender.';

    expect(analyzeStep(text, ['2 cups chicken stock', '1 cup rice']).durations[0].subject.name).toBe('rice');
  });
});

describe('ingredients', () => {
  test('finds ingredients by their short or plural names', () => {
    const lines = ['1 tomato', '1 tbsp olive oil', '10 oz chicken breast', '1 cup rice'];

    expect(listNames('Sear the chicken and tomatoes in the oil.', lines)).toEqual([
      'chicken breast',
      'tomato',
      'olive oil',
    ]);
  });

  test.each([
    ['Brown the chicken.', ['1 lb chicken thigh', '2 cups chicken stock'], 'chicken thigh'],
    ['Add the chicken stock.', ['1 lb chicken thigh', '2 cups chicken stock'], 'chicken stock'],
    ['Stir in the peanut butter.', ['1 tbsp butter', '1 tbsp peanut butter'], 'peanut butter'],
    ['Season with pepper.', ['1 bell pepper', '1 tsp black pepper'], 'black pepper'],
  ])('resolves "%s" among %j to %s only', (text, lines, expectedName) => {
    expect(listNames(text, lines)).toEqual([expectedName]);
  });

  test.each([
    ['Brown well.', '1 tbsp brown sugar'],
    ['Stir until the sauce is hot.', '1 tsp hot sauce'],
    ['Serve with the vegetables.', '1 tbsp vegetable oil'],
    ['Save a mugful of the cooking water.', '2 tbsp water'],
    ['Add twice its volume of boiling water.', '2 tbsp water'],
  ])('does not resolve "%s" to %s', (text, line) => {
    const [firstStep] = analyzeSteps(buildRecipe('dish', [line], { steps: [text, `Add ${line}.`] }));

    expect(firstStep.ingredients).toEqual([]);
  });

  test.each([
    ['refers to the step that used all of it', 'Heat the oil.', { isPartial: false, sourceStepIndex: 0 }],
    ['is partial after a step that used a part', 'Heat half of the oil.', { isPartial: true, sourceStepIndex: null }],
  ])('a later mention of an ingredient %s', (_, firstStep, expectedMention) => {
    const recipe = buildRecipe('dish', ['2 tbsp olive oil'], { steps: [firstStep, 'Toss in the oil.'] });

    expect(analyzeSteps(recipe)[1].ingredients).toMatchObject([expectedMention]);
  });

  test('does not extend a partitive past a preposition', () => {
    const { ingredients } = analyzeStep('Stir the remaining salt into the tofu.', ['1 tsp salt', '200 g tofu']);

    expect(ingredients.map(({ isPartial }) => isPartial)).toEqual([true, false]);
  });

  test.each(['Fry the paste.', 'Mix all the ingredients.'])('assigns an unnamed ingredient to "%s"', (text) => {
    expect(listNames(text, ['2 tbsp red curry paste'])).toEqual(['red curry paste']);
  });

  test('flags an ingredient of which the step uses only a part', () => {
    const { ingredients } = analyzeStep('Fry the onion in half of the oil.', ['1 onion', '2 tbsp olive oil']);

    expect(ingredients.map(({ isPartial }) => isPartial)).toEqual([false, true]);
  });

  test('applies "half each of" to every ingredient of its list', () => {
    const lines = ['2 cloves garlic', '1 tsp cumin', '1 tsp salt', '1 lb ground beef'];

    const { ingredients } = analyzeStep('Mix half each of the garlic, cumin and salt into the beef.', lines);

    expect(ingredients.map(({ isPartial }) => isPartial)).toEqual([true, true, true, false]);
  });

  test.each([
    ['Rest the rice for 5 minutes.', false],
    ['Add the rest of the rice.', true],
  ])('reads "%s" as isPartial=%p', (text, isPartial) => {
    expect(analyzeStep(text, ['1 cup rice']).ingredients).toMatchObject([{ isPartial }]);
  });

  test('shows every ingredient of every built-in recipe in at least one step', () => {
    const unmentionedNames = BUILT_IN_RECIPES.flatMap((recipe) => {
      const mentioned = analyzeSteps(recipe).flatMap((step) => step.ingredients.map(({ ingredient }) => ingredient));
      return recipe.ingredients
        .filter((ingredient) => !mentioned.includes(ingredient))
        .map(({ name }) => `${recipe.id}: ${name}`);
    });

    expect(unmentionedNames).toEqual([]);
  });
});
