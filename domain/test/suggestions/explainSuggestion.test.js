import { explainSuggestion, pickDailyIdea } from '../../src/suggestions/index.js';
import { buildRecipe } from '../cooking/cookingFixtures.js';
import { TODAY, buildItem } from '../pantry/pantryFixtures.js';
import { buildInput } from './suggestionFixtures.js';

function explainLines(lines, pantryItems) {
  const recipes = [buildRecipe('dish', lines)];
  return explainSuggestion(pickDailyIdea(recipes, buildInput(recipes, { pantryItems })), TODAY);
}

test('names the food that expires today first', () => {
  const pantryItems = [buildItem('Tomatoes', { qty: 3, daysLeft: -1 }), buildItem('Avocado', { daysLeft: 0 })];

  expect(explainLines(['1 tomato', '1 avocado'], pantryItems).rescues).toMatchObject([
    { name: 'avocado', daysLeft: 0 },
    { name: 'tomatoes', daysLeft: -1 },
  ]);
});

test('inflects each rescued food by its quantity', () => {
  const pantryItems = [buildItem('Tomatoes', { qty: 3, daysLeft: -1 }), buildItem('Avocado', { daysLeft: 0 })];

  expect(explainLines(['1 tomato', '1 avocado'], pantryItems).rescues).toEqual([
    { name: 'avocado', isPlural: false, daysLeft: 0 },
    { name: 'tomatoes', isPlural: true, daysLeft: -1 },
  ]);
});

test('claims no rescue of a fresh food or of an optional ingredient', () => {
  const pantryItems = [buildItem('Tomato', { daysLeft: 4 }), buildItem('Avocado', { daysLeft: 0 })];

  expect(explainLines(['1 tomato', '1 avocado (optional)'], pantryItems).rescues).toEqual([]);
});

test('names frozen stock that needs thawing, but not food that is cooked from frozen', () => {
  const pantryItems = [buildItem('Salmon', { location: 'freezer' }), buildItem('Frozen peas')];

  expect(explainLines(['200 g salmon', '1 cup frozen peas'], pantryItems).thawNames).toEqual(['salmon']);
});

test('names a perishable that is past its date', () => {
  const pantryItems = [buildItem('Kale', { daysLeft: -2 }), buildItem('Rice', { daysLeft: -2 })];

  expect(explainLines(['100 g kale', '200 g rice'], pantryItems).expiredNames).toEqual(['kale']);
});
