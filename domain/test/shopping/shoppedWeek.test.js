import { assert, integer, property } from 'fast-check';
import { toLocalInstant } from '../../src/dates/index.js';
import { createPantryItem } from '../../src/pantry/index.js';
import { generateWeekPlan, summarizePlan } from '../../src/planner/index.js';
import { buildShoppingList, estimateTotal, toPantryDrafts } from '../../src/shopping/index.js';
import { dinnersArbitrary, householdSizeArbitrary, pantryArbitrary } from '../planner/plannerArbitraries.js';
import {
  createDinner,
  createInput,
  createItem,
  createRecipe,
  getDate,
  WEEK_START,
} from '../planner/plannerFixtures.js';
import { listStoredLines } from './shoppedWeekFixtures.js';

function createPurchasedItems({ name, foodId, pack, packs, freeze }) {
  const frozenPacks = freeze?.packs ?? 0;
  const context = { now: toLocalInstant(WEEK_START), createId: () => foodId };
  return [{ qty: packs - frozenPacks }, { qty: frozenPacks, location: 'freezer' }]
    .filter(({ qty }) => qty > 0)
    .map((fields) => createPantryItem({ name, foodId, unit: pack.name, openedOn: null, ...fields }, context));
}

function buildListAfterPurchase(input) {
  const purchasedItems = buildShoppingList(input).flatMap(createPurchasedItems);
  return buildShoppingList({ ...input, pantryItems: [...input.pantryItems, ...purchasedItems] });
}

test("the total of the stored list equals the planner's cost", () => {
  assert(
    property(dinnersArbitrary, pantryArbitrary, (slots, pantryItems) => {
      const input = createInput({ slots, pantryItems });

      expect(estimateTotal(listStoredLines(input)).total).toBe(summarizePlan(input).cost);
    }),
    { seed: 7, numRuns: 100 },
  );
});

test('the stored list and the planner both buy 2 packs of 500 g for 501 g', () => {
  const input = createInput({
    recipes: [createRecipe('pilaf', [[501, 'g', 'rice']])],
    slots: [createDinner(0, 'pilaf')],
    packSizes: [{ id: 'rice', name: 'bag', size: 500, unit: 'g', price: 1 }],
  });

  expect(listStoredLines(input)).toMatchObject([{ item: { packs: 2 } }]);
  expect(buildShoppingList(input)).toMatchObject([{ packs: 2 }]);
});

test('nothing is missing from a generated week once its list is bought', () => {
  assert(
    property(householdSizeArbitrary, pantryArbitrary, integer(), (householdSize, pantryItems, seed) => {
      const input = createInput({ profile: { householdSize }, pantryItems, seed });

      expect(buildListAfterPurchase({ ...input, plan: generateWeekPlan(input) })).toEqual([]);
    }),
    { seed: 7, numRuns: 25, endOnFailure: true },
  );
});

test('Monday uses the surplus of expiring red onions, not the onion bought for Sunday', () => {
  const input = createInput({
    recipes: [createRecipe('hash', [[1, 'item', 'onion']]), createRecipe('salad', [[1, 'item', 'red onion']])],
    slots: [createDinner(0, 'hash'), createDinner(1, 'salad'), createDinner(6, 'hash')],
    pantryItems: [createItem('red onion', 2, 'item', { expiresOn: getDate(1) })],
  });

  expect(buildShoppingList(input)).toMatchObject([{ foodId: 'onion', packs: 1 }]);
  expect(buildListAfterPurchase(input)).toEqual([]);
});

test('Monday uses the whole milk that expires on Friday, not the milk bought for Sunday', () => {
  const input = createInput({
    recipes: [createRecipe('pudding', [[1, 'carton', 'milk']])],
    slots: [createDinner(0, 'pudding'), createDinner(6, 'pudding')],
    pantryItems: [createItem('whole milk', 1, 'carton', { expiresOn: getDate(4) })],
  });

  expect(buildShoppingList(input)).toMatchObject([{ foodId: 'milk', packs: 1 }]);
  expect(buildListAfterPurchase(input)).toEqual([]);
});

test('purchased garlic is stored in heads', () => {
  const recipes = [createRecipe('aioli', [[20, 'clove', 'garlic']])];

  const [line] = listStoredLines(createInput({ recipes, slots: [createDinner(0, 'aioli')] }));

  expect(toPantryDrafts(line)).toMatchObject([{ qty: 2, unit: 'head' }]);
});

test("buying red onions does not release the one in stock to Monday's meal", () => {
  const input = createInput({
    recipes: [createRecipe('hash', [[1, 'item', 'onion']]), createRecipe('salad', [[1, 'item', 'red onion']])],
    slots: [createDinner(0, 'hash'), createDinner(1, 'salad'), createDinner(6, 'salad')],
    pantryItems: [createItem('onion', 1, 'item'), createItem('red onion', 1, 'item', { expiresOn: getDate(1) })],
  });

  expect(buildListAfterPurchase(input)).toEqual([]);
});
