import { sumBy } from 'es-toolkit';
import { assert, constantFrom, integer, property } from 'fast-check';
import { isUsableOn } from '../../src/pantry/index.js';
import { listStockUses } from '../../src/planner/allocateStock.js';
import { allocateStock, generateWeekPlan, rankSwapAlternatives, ROTATION_INTERVALS } from '../../src/planner/index.js';
import { dinnersArbitrary, pantryArbitrary, profileArbitrary, recipeArbitrary } from './plannerArbitraries.js';
import { createInput, getBuiltInRecipe, getDate, getSlot, listCookedRecipeIds } from './plannerFixtures.js';

const PROPERTY_OPTIONS = { seed: 5, numRuns: 25 };

function violatesProfile(recipe, { allergies, diets }) {
  return (
    allergies.some((allergen) => recipe.allergens.includes(allergen)) ||
    diets.some((diet) => !recipe.diets.includes(diet))
  );
}

function generateStockUses(pantryItems, profile, seed) {
  const input = createInput({ pantryItems, profile, seed });
  return listStockUses(allocateStock({ ...input, plan: generateWeekPlan(input) }));
}

test('no plan or swap has an allergen or a diet violation, even from a locked slot', () => {
  assert(
    property(profileArbitrary, pantryArbitrary, dinnersArbitrary, integer(), (profile, pantryItems, dinners, seed) => {
      const slots = dinners.map((dinner) => ({ ...dinner, isLocked: true }));
      const input = createInput({ profile, pantryItems, slots, seed });

      const plan = generateWeekPlan(input);
      const alternatives = rankSwapAlternatives({ ...input, plan, date: getDate(2), meal: 'dinner' });

      const recipes = [...plan.slots.map(getBuiltInRecipe), ...alternatives.map(({ recipe }) => recipe)];
      expect(recipes.filter((recipe) => violatesProfile(recipe, profile))).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('no plan has a passed recipe, even one that is on rotation', () => {
  assert(
    property(profileArbitrary, integer(), (profile, seed) => {
      const passedIds = listCookedRecipeIds(generateWeekPlan(createInput({ profile, seed })));
      const slots = passedIds.map((recipeId) => ({ day: 0, meal: 'dinner', recipeId, feedback: 'pass' }));
      const laterPlans = [-14, -7].map((day) => ({ weekStart: getDate(day), slots: [{ recipeId: 'other' }] }));
      const recentPlans = [{ weekStart: getDate(-70), rating: 4, slots }, ...laterPlans];
      const rotations = [{ id: 'weekly', recipeId: passedIds[0], meal: 'dinner', every: 'week', nextDate: getDate(1) }];

      const plan = generateWeekPlan(createInput({ profile, seed, recentPlans, rotations }));

      expect(plan.slots.filter((slot) => passedIds.includes(slot.recipeId))).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('no stock is used after its last usable date', () => {
  assert(
    property(pantryArbitrary, profileArbitrary, integer(), (pantryItems, profile, seed) => {
      const uses = generateStockUses(pantryItems, profile, seed);

      expect(uses.filter(({ item, slot }) => !isUsableOn(item, slot.date))).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('no stock is used twice', () => {
  assert(
    property(pantryArbitrary, profileArbitrary, integer(), (pantryItems, profile, seed) => {
      const uses = generateStockUses(pantryItems, profile, seed);
      const getUsedQty = (item) => sumBy(uses, (use) => (use.item === item ? use.qty : 0));

      expect(pantryItems.filter((item) => getUsedQty(item) > item.qty + 1e-6)).toEqual([]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a due rotation is placed on its date, even if last week had its recipe', () => {
  const dayArbitrary = integer({ min: 0, max: 6 });
  assert(
    property(
      recipeArbitrary,
      dayArbitrary,
      constantFrom(...ROTATION_INTERVALS),
      integer(),
      (recipe, day, every, seed) => {
        const [meal] = recipe.meals;
        const rotations = [{ id: 'rotation', recipeId: recipe.id, meal, every, nextDate: getDate(day) }];
        const recentPlans = [{ weekStart: getDate(-7), slots: [{ day, meal, recipeId: recipe.id }] }];

        const plan = generateWeekPlan(createInput({ rotations, recentPlans, seed }));

        expect(getSlot(plan, day, meal)).toMatchObject({ recipeId: recipe.id, rotationId: 'rotation' });
      },
    ),
    PROPERTY_OPTIONS,
  );
});
