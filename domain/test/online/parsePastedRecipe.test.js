import { parseDurationText, parsePastedRecipe } from '../../src/online/index.js';

const listNames = (draft) => draft.ingredients.map((ingredient) => ingredient.name);

test('reads the title, facts, ingredients and steps under headings', () => {
  const draft = parsePastedRecipe(
    'Leek soup\r\nServes 4 | Prep time: 10 min | Cook time: 1 hour\r\n\r\nINGREDIENTS\r\n• 2 leeks\r\n• 1,5 l stock\r\n\r\nMethod:\r\n1. Slice the leeks.\r\n2) Simmer.\r\nNotes\r\nFreezes well.',
  );

  expect(draft).toMatchObject({
    title: 'Leek soup',
    servings: 4,
    minutes: 70,
    ingredients: [
      { amount: 2, unit: 'item', name: 'leeks' },
      { amount: 1.5, unit: 'l', name: 'stock' },
    ],
    steps: ['Slice the leeks.', 'Simmer.'],
  });
});

test('separates ingredients from steps without headings', () => {
  const draft = parsePastedRecipe('Toast\n2 slices bread\nbutter\nToast the bread until golden.\nButter it.');

  expect(listNames(draft)).toEqual(['bread', 'butter']);
  expect(draft.steps).toEqual(['Toast the bread until golden.', 'Butter it.']);
});

test('reads Markdown', () => {
  const draft = parsePastedRecipe('# Rice\n## Ingredients\n- **1 cup** rice\n## Steps\nStep 1\nBoil the rice.');

  expect(draft).toMatchObject({ title: 'Rice', ingredients: [{ amount: 1, unit: 'cup' }], steps: ['Boil the rice.'] });
});

test('omits the headings of ingredient groups', () => {
  const draft = parsePastedRecipe('Salad\nIngredients\n1 lettuce\nFor the dressing:\n2 tbsp oil\nMethod\nToss.');

  expect(listNames(draft)).toEqual(['lettuce', 'oil']);
});

test('keeps a step that starts like a heading or a time', () => {
  const steps = ['Cook 10 minutes', 'Tip into a bowl', 'Share between two plates'];

  expect(parsePastedRecipe(['Pasta', '200 g pasta', 'Method', ...steps].join('\n')).steps).toEqual(steps);
});

test('gives a dessert an empty meal list', () => {
  expect(parsePastedRecipe('Brownies\n200 g chocolate').meals).toEqual([]);
});

test.each([
  ['2 dozen', 24],
  ['1 1/2 dozen', 18],
  ['2-3 dozen', 24],
])('reads the yield "%s" as %s servings', (recipeYield, expectedServings) => {
  expect(parsePastedRecipe(`Makes ${recipeYield}\n2 eggs`).servings).toBe(expectedServings);
});

test('reads a time without a label beside the yield', () => {
  expect(parsePastedRecipe('Leek soup\nServes 4, 30 mins\n3 leeks')).toMatchObject({ servings: 4, minutes: 30 });
});

test('leaves an unstated title, time and yield empty', () => {
  expect(parsePastedRecipe('2 eggs')).toMatchObject({ title: '', minutes: null, servings: null });
});

test.each(['', ' \n ', 'See you at dinner tonight.'])('returns null for text without ingredients: %j', (text) => {
  expect(parsePastedRecipe(text)).toBeNull();
});

test.each([
  ['1 hour 20 mins', 80],
  ['1,5 h', 90],
  ['1 1/2 hours', 90],
  ['45m', 45],
  ['overnight', null],
])('parses the duration "%s" as %s minutes', (text, expectedMinutes) => {
  expect(parseDurationText(text)).toBe(expectedMinutes);
});
