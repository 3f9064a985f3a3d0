import { createCookDraft } from '../../src/cooking/index.js';
import { toLocalInstant } from '../../src/dates/index.js';
import { allocateStock } from '../../src/planner/index.js';
import { DEFAULT_PROFILE } from '../../src/profile/index.js';
import { analyzeRecipe } from '../../src/recipes/index.js';
import { createDinner, createInput, createItem, createRecipe, getDate } from './plannerFixtures.js';

const HASH = analyzeRecipe(createRecipe('hash', [[1, 'item', 'onion']]));
const SALAD = analyzeRecipe(createRecipe('salad', [[1, 'item', 'red onion']]));
const PANTRY_ITEMS = [
  createItem('onion', 1, 'item', { expiresOn: getDate(30) }),
  createItem('red onion', 1, 'item', { expiresOn: getDate(1) }),
];

function createOnionInput(saladDay) {
  const slots = [createDinner(0, 'hash'), createDinner(saladDay, 'salad')];
  return createInput({ slots, recipes: [HASH, SALAD], pantryItems: PANTRY_ITEMS, profile: DEFAULT_PROFILE });
}

test('an expiring substitute is allocated to the meal that names it', () => {
  const allocations = allocateStock(createOnionInput(1));

  expect(allocations.map((allocation) => allocation.isMissing)).toEqual([false, false]);
});

test('a substitute that does not last until that meal is allocated first', () => {
  const [allocation] = allocateStock(createOnionInput(6));

  expect(allocation.stockUses).toMatchObject([{ item: { name: 'red onion' } }]);
});

test('a cook does not deduct a substitute that a later meal names', () => {
  const input = createOnionInput(1);

  const draft = createCookDraft(
    { recipe: HASH },
    { ...input, slots: input.plan.slots, now: toLocalInstant(getDate(0), '18:00') },
  );

  expect(draft.deductions).toMatchObject([{ item: { name: 'onion' } }]);
});

test("lunch does not reserve a substitute against the same day's dinner", () => {
  const slots = [createDinner(0, 'salad', { meal: 'lunch', servings: 1 }), createDinner(0, 'hash', { servings: 1 })];

  const [, dinnerAllocation] = allocateStock(createInput({ slots, recipes: [HASH, SALAD], pantryItems: PANTRY_ITEMS }));

  expect(dinnerAllocation.stockUses).toMatchObject([{ item: { name: 'red onion' } }]);
});

test('the exact food is allocated before a substitute with the same date', () => {
  const pantryItems = ['red onion', 'onion'].map((name) => createItem(name, 1, 'item', { expiresOn: getDate(1) }));

  const [allocation] = allocateStock(createInput({ slots: [createDinner(0, 'hash')], recipes: [HASH], pantryItems }));

  expect(allocation.stockUses).toMatchObject([{ item: { name: 'onion' } }]);
});
