import * as fc from 'fast-check';
import { sumBy } from 'es-toolkit';
import { findFood } from '../../src/foods/index.js';
import { createPantryItem } from '../../src/pantry/index.js';
import { allocateStock, generateWeekPlan } from '../../src/planner/index.js';
import { listWeekDates, toLocalInstant } from '../../src/dates/index.js';
import { BUILT_IN_RECIPES } from '../../src/recipes/index.js';
import {
  addEntries,
  buildShoppingList,
  listLines,
  listPlanShortages,
  listStarterTemplates,
  planLineStorage,
  replacePlanNeeds,
  setItemChecked,
  toPantryDrafts,
} from '../../src/shopping/index.js';

const TODAY = '2027-01-11';
const LIST_CONTEXT = { listId: 'main', listItems: [], packSizes: [], createId: () => crypto.randomUUID() };
const weekArbitrary = fc.record({ seed: fc.nat(), householdSize: fc.integer({ min: 1, max: 12 }) });

function shopGeneratedWeek({ seed, householdSize }) {
  const baseInput = { today: TODAY, recipes: BUILT_IN_RECIPES, pantryItems: [], profile: { householdSize } };
  const input = { ...baseInput, plan: generateWeekPlan({ ...baseInput, weekStart: TODAY, seed }) };
  const shortages = listPlanShortages(input, listWeekDates(TODAY));
  return { input, items: replacePlanNeeds({ shortages, dismissedNeedIds: [] }, LIST_CONTEXT) };
}

test('a stored list has the packs and prices of buildShoppingList', () => {
  const summarizeItem = ({ name, packs, estPrice }) => ({ name, packs, estPrice });

  fc.assert(
    fc.property(weekArbitrary, (week) => {
      const { input, items } = shopGeneratedWeek(week);

      expect(items.map(summarizeItem)).toEqual(buildShoppingList(input).map(summarizeItem));
    }),
    { seed: 1, numRuns: 12, endOnFailure: true },
  );
});

test('after a list is put away, a meal lacks only what its line warned about', () => {
  fc.assert(
    fc.property(weekArbitrary, (week) => {
      const { input, items } = shopGeneratedWeek(week);
      const lines = listLines(items, 'main').map((line) => ({
        ...line,
        ...planLineStorage(line, { shoppingDate: TODAY }),
      }));
      const pantryItems = lines
        .flatMap((line) => toPantryDrafts(line, line.frozenShare))
        .map((draft) => createPantryItem(draft, { now: toLocalInstant(TODAY) }));
      const warnedFoodIds = lines.filter((line) => line.unavailableDate).map((line) => line.item.foodId);

      const missingFoodIds = allocateStock({ ...input, pantryItems })
        .filter((allocation) => allocation.isMissing)
        .map(({ ingredient }) => ingredient.foodId);

      expect(warnedFoodIds).toEqual(expect.arrayContaining(missingFoodIds));
    }),
    { seed: 1, numRuns: 12, endOnFailure: true },
  );
});

test('no sequence of adding, checking and unchecking loses a quantity', () => {
  const stepArbitrary = fc.oneof(
    fc.record({ qty: fc.integer({ min: 1, max: 9 }) }),
    fc.record({ isChecked: fc.boolean() }),
  );
  const applyStep = (listItems, { qty, isChecked }) =>
    qty
      ? addEntries([{ name: 'black beans', qty }], { ...LIST_CONTEXT, listItems })
      : listItems.map((item) => setItemChecked(item, isChecked));

  fc.assert(
    fc.property(fc.array(stepArbitrary), (steps) => {
      const lines = listLines(steps.reduce(applyStep, []), 'main');

      expect(sumBy(lines, (line) => line.amounts[0].amount)).toBe(sumBy(steps, (step) => step.qty ?? 0));
    }),
    { seed: 1 },
  );
});

test('every starter template names catalog foods', () => {
  const names = listStarterTemplates({ diets: [], allergies: [] }).flatMap(({ entries }) =>
    entries.map(({ name }) => name),
  );

  expect(names.map((name) => findFood(name)?.name)).toEqual(names);
});

test('starter templates omit foods that conflict with the profile', () => {
  const [basics] = listStarterTemplates({ diets: ['vegan'], allergies: ['gluten'] });

  expect(basics.entries.map(({ name }) => name)).toEqual(['banana', 'apple', 'carrot', 'onion']);
});
