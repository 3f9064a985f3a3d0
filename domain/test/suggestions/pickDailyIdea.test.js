import { pickDailyIdea } from '../../src/suggestions/index.js';
import { buildRecipe } from '../cooking/cookingFixtures.js';
import { TODAY, buildItem } from '../pantry/pantryFixtures.js';
import { buildInput } from './suggestionFixtures.js';

const RECIPES = [
  buildRecipe('spinach pasta', ['100 g spinach', '200 g pasta']),
  buildRecipe('spinach eggs', ['100 g spinach', '2 eggs']),
  buildRecipe('tomato eggs', ['1 tomato', '2 eggs']),
];
const [spinach, eggs, tomato] = [
  buildItem('Spinach', { daysLeft: 1 }),
  buildItem('Eggs', { daysLeft: 2 }),
  buildItem('Tomato', { daysLeft: 2 }),
];
const pantryItems = [spinach, eggs, tomato, buildItem('Pasta')];

const pickId = (options, previousId) =>
  pickDailyIdea(RECIPES, buildInput(RECIPES, { pantryItems, ...options }), { previousId })?.recipe.id ?? null;

test('picks the best recipe for the most urgent food', () => {
  expect(pickId()).toBe('spinach eggs');
});

test('keeps the earlier idea although another one scores higher', () => {
  expect(pickId({}, 'spinach pasta')).toBe('spinach pasta');
});

test.each([
  ['its urgent food is gone', { pantryItems: [eggs, tomato, buildItem('Pasta')] }, 'tomato eggs'],
  [
    'a more urgent food arrives',
    { pantryItems: [...pantryItems, buildItem('Tomato', { daysLeft: 0 })] },
    'tomato eggs',
  ],
  ['a main ingredient is gone', { pantryItems: [spinach, eggs] }, 'spinach eggs'],
  ['a new allergy excludes it', { profile: { allergies: ['gluten'] } }, 'spinach eggs'],
  ['it has been cooked', { feedback: { 'spinach pasta': { lastCookedOn: TODAY } } }, 'spinach eggs'],
])('replaces the earlier idea when %s', (_, options, expectedId) => {
  expect(pickId(options, 'spinach pasta')).toBe(expectedId);
});

test("picks today's planned meal when it uses the most urgent food", () => {
  expect(pickId({ plannedDays: { 'spinach pasta': 0 } }, 'spinach eggs')).toBe('spinach pasta');
});

test("ignores today's planned meal when it does not use the most urgent food", () => {
  expect(pickId({ plannedDays: { 'tomato eggs': 0 } })).toBe('spinach eggs');
});

test.each([
  [100, 'tomato eggs'],
  [200, 'spinach eggs'],
])("with %i g of spinach, of which tomorrow's meal needs 100 g, picks %s", (qty, expectedId) => {
  const pantryItems = [{ ...spinach, qty, unit: 'g' }, eggs, tomato];

  expect(pickId({ pantryItems, plannedDays: { 'spinach pasta': 1 } })).toBe(expectedId);
});

test("does not suggest tomorrow's planned meal for the food that it reserves", () => {
  const pantryItems = [{ ...spinach, qty: 100, unit: 'g' }, buildItem('Pasta'), buildItem('Eggs')];

  expect(pickId({ pantryItems, plannedDays: { 'spinach pasta': 1 } })).toBe('tomato eggs');
});

test('prefers a rescue that can be cooked to a more urgent one that lacks a main ingredient', () => {
  const pantryItems = [buildItem('Pasta', { daysLeft: 1 }), eggs, tomato];

  expect(pickId({ pantryItems })).toBe('tomato eggs');
});

describe('in the evening', () => {
  const recipes = [buildRecipe('omelet', ['2 eggs'], { meals: ['breakfast'] }), ...RECIPES];
  const input = buildInput(recipes, { pantryItems: [eggs] });

  test('a breakfast recipe is not a new idea', () => {
    expect(pickDailyIdea(recipes, input, { currentMeal: 'dinner' }).recipe.id).toBe('spinach eggs');
  });

  test('a breakfast recipe that was picked earlier stays', () => {
    expect(pickDailyIdea(recipes, input, { currentMeal: 'dinner', previousId: 'omelet' }).recipe.id).toBe('omelet');
  });
});

test('has no idea for an empty pantry', () => {
  expect(pickId({ pantryItems: [] })).toBeNull();
});
