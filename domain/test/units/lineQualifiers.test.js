import { getFoodKey, isFoodAllowed, resolveFood } from '../../src/foods/index.js';
import { parseIngredientLine } from '../../src/units/index.js';

test.each([
  ['400 ml milk (coconut)', 'coconut_milk'],
  ['1 tsp basil, dried', 'dried_basil'],
  ['200 g chickpeas, soaked overnight', 'dried_chickpeas'],
  ['1 tsp almond, vanilla, or lemon extract', 'almond_extract'],
  ['2 cans kidney, black, or pinto beans', 'kidney_beans'],
  ['1 egg, beaten, or plain flour', 'egg'],
])('resolves "%s" to %s', (line, expectedId) => {
  expect(resolveFood(parseIngredientLine(line))?.id).toBe(expectedId);
});

test.each(['1 can blueberries', '1 jar cherries', 'cream (hand)'])('resolves "%s" to no food', (line) => {
  expect(resolveFood(parseIngredientLine(line))).toBeNull();
});

test.each([
  ['200 g pasta, cooked', 'pasta'],
  ['Juice of 1 lemon', 'lemon'],
  ['1 bunch basil, washed, dried', 'basil'],
  ['milk (organic)', 'milk'],
  ['2 cans tomatoes', 'tomatoes'],
])('adds no qualifier to the name in "%s"', (line, expectedName) => {
  expect(parseIngredientLine(line).name).toBe(expectedName);
});

test('does not repeat a qualifier when its own output is parsed again', () => {
  expect(parseIngredientLine('1 can blueberries (canned), drained')).toEqual(
    parseIngredientLine('1 can blueberries, drained'),
  );
});

test('gives a canned food that is not in the catalog a different key from the fresh food', () => {
  expect(getFoodKey(parseIngredientLine('1 can blueberries'))).not.toBe(getFoodKey({ name: 'blueberries' }));
});

test('detects the allergen of a canned food that is not in the catalog', () => {
  expect(isFoodAllowed(parseIngredientLine('2 cans crab'), { allergies: ['crustaceans'] })).toBe(false);
});
