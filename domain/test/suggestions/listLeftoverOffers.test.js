import { listLeftoverOffers } from '../../src/suggestions/index.js';
import { buildRecipe } from '../cooking/cookingFixtures.js';
import { buildItem } from '../pantry/pantryFixtures.js';
import { buildInput } from './suggestionFixtures.js';

const RECIPES = [buildRecipe('satay', ['2 tbsp peanut butter'])];
const buildLeftovers = (daysLeft) => buildItem('Dinner', { id: `in ${daysLeft}`, recipeId: 'satay', daysLeft });

test('offers the leftovers with 0 to 3 days left, earliest first', () => {
  const pantryItems = [...[3, -1, 0, 4].map(buildLeftovers), buildItem('Milk', { daysLeft: 0 })];

  const offers = listLeftoverOffers(buildInput(RECIPES, { pantryItems }));

  expect(offers.map(({ item }) => item.id)).toEqual(['in 0', 'in 3']);
});

test('does not offer leftovers of a recipe that has an allergen of the profile', () => {
  const input = buildInput(RECIPES, { pantryItems: [buildLeftovers(1)], profile: { allergies: ['peanuts'] } });

  expect(listLeftoverOffers(input)).toEqual([]);
});
