import * as fc from 'fast-check';
import { ALLERGENS } from '../../src/foods/index.js';
import { BUILT_IN_RECIPES, MEALS } from '../../src/recipes/index.js';
import { STEERS, rankSurprises } from '../../src/suggestions/index.js';
import { buildRecipe } from '../cooking/cookingFixtures.js';
import { buildItem, getDateIn } from '../pantry/pantryFixtures.js';
import { buildInput } from './suggestionFixtures.js';

const rice = buildRecipe('rice', ['200 g rice']);
const pasta = buildRecipe('pasta', ['200 g pasta']);
const riceBag = buildItem('Rice', { qty: 200, unit: 'g', isUndated: true });
const pastaBox = buildItem('Pasta', { qty: 200, unit: 'g', isUndated: true });
const PROPERTY_OPTIONS = { seed: 6, numRuns: 40 };

function rankRecipes(recipes, options = {}) {
  return rankSurprises(recipes, buildInput(recipes, options), { meal: 'dinner', availableMinutes: 20, ...options });
}

const listRankedIds = (recipes, options) => rankRecipes(recipes, options).picks.map(({ recipe }) => recipe.id);

describe('score', () => {
  test.each([
    ['an item with 1 day left and a full match', { pantryItems: [buildItem('Rice', { daysLeft: 1 })] }, 1],
    ['a full match of undated items', { pantryItems: [riceBag] }, 0.5],
    ['fitting the available time', { availableMinutes: 30 }, 0.5],
    ['2 cooks', { feedback: { rice: { cooked: 2 } } }, 0.6],
    ['2 skips', { feedback: { rice: { skipped: 2 } } }, -1],
    ['steers that the recipe does not meet', { steers: ['useItUp', 'highProtein', 'comfort'] }, 0],
  ])('counts %s', (_, options, expectedScore) => {
    expect(rankRecipes([rice], options).picks[0].score).toBeCloseTo(expectedScore);
  });

  test('adds 0.5 for each chosen steer that the recipe meets', () => {
    const stew = buildRecipe('stew', ['1 lb beef'], {
      tags: ['comfort'],
      nutritionPerServing: { kcal: 500, protein: 25 },
    });

    expect(rankRecipes([stew], { steers: ['highProtein', 'comfort'] }).picks[0].score).toBe(1);
  });
});

describe('candidates', () => {
  test('fit the meal', () => {
    expect(
      listRankedIds([rice, buildRecipe('oats', ['1 cup oats'], { meals: ['breakfast'] })], { meal: 'breakfast' }),
    ).toEqual(['oats']);
  });

  test('take under 20 minutes with the quick steer', () => {
    const recipes = [19, 20, null].map((minutes) => buildRecipe(`${minutes} min`, ['1 egg'], { minutes }));

    expect(listRankedIds(recipes, { steers: ['quick'] })).toEqual(['19 min']);
  });

  test('exclude a skipped recipe for 7 days', () => {
    const feedback = { rice: { lastSkippedOn: getDateIn(-6) }, pasta: { lastSkippedOn: getDateIn(-7) } };

    expect(listRankedIds([rice, pasta], { feedback })).toEqual(['pasta']);
  });

  test.each([
    ['restricted', { profile: { allergies: ['gluten'] } }],
    ['quick', { steers: ['quick'] }],
    ['skipped', { feedback: { pasta: { lastSkippedOn: getDateIn(0) } } }],
  ])('report "%s" as the reason that none is left', (emptyReason, options) => {
    expect(rankRecipes([pasta], options)).toEqual({ picks: [], emptyReason });
  });

  test('never have an allergen of the profile', () => {
    const property = fc.property(fc.subarray(ALLERGENS), fc.constantFrom(...MEALS), (allergies, meal) => {
      const { picks } = rankRecipes(BUILT_IN_RECIPES, { meal, profile: { allergies } });

      expect(picks.flatMap(({ recipe }) => recipe.allergens).filter((id) => allergies.includes(id))).toEqual([]);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('order', () => {
  test('starts with a recipe for the food that expires today, whatever the meal, steers and cooking history', () => {
    const pantryItems = [
      buildItem('Avocado', { daysLeft: 0 }),
      buildItem('Spinach', { daysLeft: -1 }),
      buildItem('Eggs'),
    ];
    const size = { minLength: BUILT_IN_RECIPES.length, maxLength: BUILT_IN_RECIPES.length };
    const histories = fc.array(
      fc.record({ cooked: fc.nat(200), lastCookedOn: fc.integer({ min: -9, max: 0 }).map(getDateIn) }),
      size,
    );

    const property = fc.property(histories, fc.constantFrom(...MEALS), fc.subarray(STEERS), (history, meal, steers) => {
      const feedback = Object.fromEntries(BUILT_IN_RECIPES.map(({ id }, index) => [id, history[index]]));

      const [pick] = rankRecipes(BUILT_IN_RECIPES, { pantryItems, feedback, meal, steers }).picks;

      expect(pick.itemExpiringToday.name).toBe('Avocado');
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('prefers a recipe whose main ingredients are in stock to a much cooked one', () => {
    const seasonedRice = buildRecipe('rice', ['200 g rice', '1 tsp cumin']);

    expect(
      listRankedIds([pasta, seasonedRice], { pantryItems: [riceBag], feedback: { pasta: { cooked: 50 } } }),
    ).toEqual(['rice', 'pasta']);
  });

  test.each([
    ['the title names', 'Lentil rice', '20 g lentil'],
    ['is a bread', 'Burrito', '20 g flour tortilla'],
  ])('treats a light ingredient that %s as a main one', (_, title, line) => {
    const recipes = [buildRecipe('other', ['200 g rice', line], { title }), rice];

    expect(listRankedIds(recipes, { pantryItems: [riceBag], feedback: { other: { cooked: 50 } } })[0]).toBe('rice');
  });

  test('prefers a recipe that lacks one main ingredient to one that lacks two', () => {
    const recipes = [
      buildRecipe('two missing', ['200 g rice', '200 g shrimp', '200 g chorizo']),
      buildRecipe('one missing', ['200 g rice', '200 g shrimp']),
    ];
    const feedback = { 'two missing': { cooked: 50 } };

    expect(listRankedIds(recipes, { pantryItems: [riceBag], feedback })).toEqual(['one missing', 'two missing']);
  });

  test.each([
    ['tomorrow', 1, 'pasta'],
    ['today', 0, 'rice'],
  ])('with all the rice planned for %s (day %d), starts with %s', (_, dayCount, expectedId) => {
    const options = {
      pantryItems: [riceBag, pastaBox],
      feedback: { rice: { cooked: 5 } },
      plannedDays: { rice: dayCount },
    };

    expect(listRankedIds([rice, pasta], options)[0]).toBe(expectedId);
  });

  test('ends with a recipe cooked in the last 3 days', () => {
    const feedback = { rice: { cooked: 9, lastCookedOn: getDateIn(-2) } };

    expect(listRankedIds([rice, pasta], { pantryItems: [riceBag], feedback })).toEqual(['pasta', 'rice']);
  });

  test('varies from day to day among recipes that tie', () => {
    const firstIds = [0, 1, 2].map((dayCount) => listRankedIds(BUILT_IN_RECIPES, { today: getDateIn(dayCount) })[0]);

    expect(new Set(firstIds).size).toBe(3);
  });
});
