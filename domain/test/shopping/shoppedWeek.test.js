import { assert, integer, property } from 'fast-check';
import { toLocalInstant } from '../../src/dates/index.js';
import { createPantryItem } from '../../src/pantry/index.js';
import { generateWeekPlan } from '../../src/planner/index.js';
import { buildShoppingList } from '../../src/shopping/index.js';
import { householdSizeArbitrary, pantryArbitrary } from '../planner/plannerArbitraries.js';
import { createInput, WEEK_START } from '../planner/plannerFixtures.js';

function createPurchasedItems({ name, foodId, pack, packs, freeze }) {
  const frozenPacks = freeze?.packs ?? 0;
  const context = { now: toLocalInstant(WEEK_START), createId: () => foodId };
  return [{ qty: packs - frozenPacks }, { qty: frozenPacks, location: 'freezer' }]
    .filter(({ qty }) => qty > 0)
    .map((fields) => createPantryItem({ name, foodId, unit: pack.name, ...fields }, context));
}

test('nothing is missing from a generated week once its list is bought', () => {
  assert(
    property(householdSizeArbitrary, pantryArbitrary, integer(), (householdSize, pantryItems, seed) => {
      const input = createInput({ profile: { householdSize }, pantryItems, seed });
      const plan = generateWeekPlan(input);

      const purchasedItems = buildShoppingList({ ...input, plan }).flatMap(createPurchasedItems);

      expect(buildShoppingList({ ...input, plan, pantryItems: [...pantryItems, ...purchasedItems] })).toEqual([]);
    }),
    { seed: 7, numRuns: 25, endOnFailure: true },
  );
});
