import { buildShoppingList, listRequiredStock } from '../../src/shopping/index.js';
import { createDinner, createInput, createItem, createRecipe, getDate } from '../planner/plannerFixtures.js';

/** Returns the input for one dinner on each day of ingredientsByDay, whose values are [amount, unit, name]. */
function createDinnersInput(ingredientsByDay, fields = {}) {
  const days = Object.keys(ingredientsByDay).map(Number);
  const recipes = days.map((day) => createRecipe(`recipe-${day}`, [ingredientsByDay[day]]));
  return createInput({ recipes, slots: days.map((day) => createDinner(day, `recipe-${day}`)), ...fields });
}

function buildList(ingredientsByDay, fields) {
  return buildShoppingList(createDinnersInput(ingredientsByDay, fields));
}

describe('amounts', () => {
  test('buys one bottle of oil for a household of 4', () => {
    const fields = { profile: { householdSize: 4 }, slots: [{ day: 0, meal: 'dinner', recipeId: 'recipe-0' }] };

    const items = buildList({ 0: [2, 'tbsp', 'olive oil'] }, fields);

    expect(items).toMatchObject([{ qty: expect.closeTo(59.15), unit: 'ml', packs: 1, pack: { name: 'bottle' } }]);
  });

  test('makes 2 lemons of two recipes that each lack one', () => {
    const items = buildList({ 0: [1, 'item', 'lemon'], 1: [1, 'item', 'Lemons'] });

    expect(items).toMatchObject([{ name: 'lemon', packs: 2, sourceRecipeIds: ['recipe-0', 'recipe-1'] }]);
  });

  test('sums the week across units and subtracts stock before applying a corrected pack', () => {
    const packSizes = [{ id: 'rice', name: 'bag', size: 250, unit: 'g', price: 1.1 }];
    const pantryItems = [createItem('rice', 200, 'g')];

    const items = buildList({ 0: [0.5, 'kg', 'rice'], 1: [400, 'g', 'rice'] }, { packSizes, pantryItems });

    expect(items).toMatchObject([{ qty: 700, unit: 'g', packs: 3, estPrice: 3.3 }]);
  });

  test('a pack of 340 g covers 12 oz', () => {
    expect(buildList({ 0: [12, 'oz', 'salmon'] })).toMatchObject([{ packs: 1, pack: { size: 340 } }]);
  });

  test('buys another pack when the pack size tolerance would leave a small need short', () => {
    const items = buildList({ 0: [1998, 'ml', 'olive oil'], 1: [1, 'tsp', 'olive oil'] });

    expect(items).toMatchObject([{ packs: 5, pack: { size: 500 }, unavailableSlotIds: [] }]);
  });

  test('keeps amounts that cannot be converted on one unpriced line', () => {
    expect(buildList({ 0: [200, 'g', 'zorblat'], 1: [1, 'cup', 'zorblat'] })).toMatchObject([
      { qty: 200, unit: 'g', extraAmounts: [{ amount: 1, unit: 'cup' }], packs: null, estPrice: null },
    ]);
  });

  test('buys one pack of an ingredient without an amount', () => {
    expect(buildList({ 0: [null, null, 'olive oil'] })).toMatchObject([{ qty: null, packs: 1 }]);
  });

  test('lists a food whose name is a property of Object', () => {
    expect(buildList({ 0: [1, 'item', 'constructor'] })).toMatchObject([{ name: 'constructor', qty: 1 }]);
  });

  test('buys salt only when the pantry flags it as out', () => {
    const ingredientsByDay = { 0: [1, 'tsp', 'salt'] };

    expect(buildList(ingredientsByDay)).toEqual([]);
    expect(buildList(ingredientsByDay, { pantryItems: [createItem('salt', 0, 'g')] })).toMatchObject([{ packs: 1 }]);
  });
});

describe('storage', () => {
  const HALF_PACK_OF_CHICKEN = [0.5, 'pack', 'chicken breast'];

  test('freezes chicken that is bought on Saturday for Tuesday', () => {
    const [item] = buildList({ 1: HALF_PACK_OF_CHICKEN }, { today: getDate(-2) });

    expect(item.freeze).toEqual({ packs: 1, slotIds: ['2027-01-12:dinner'] });
  });

  test('freezes nothing when a later shopping date lets it last', () => {
    const [item] = buildList({ 1: [1, 'pack', 'chicken breast'] }, { today: getDate(-2), shoppingDate: getDate(0) });

    expect(item.freeze).toBeNull();
  });

  test("keeps Monday's share fresh and freezes Friday's", () => {
    const [item] = buildList({ 0: HALF_PACK_OF_CHICKEN, 4: HALF_PACK_OF_CHICKEN });

    expect(item).toMatchObject({ packs: 1, freeze: { packs: 0.5, slotIds: ['2027-01-15:dinner'] } });
  });

  test("freezes Saturday's share of a pack that lasts a week sealed but is opened on Monday", () => {
    const [item] = buildList({ 0: [0.5, 'pack', 'ham'], 5: [0.5, 'pack', 'ham'] });

    expect(item.freeze).toEqual({ packs: 0.5, slotIds: ['2027-01-16:dinner'] });
  });

  test('freezes a surplus that would spoil', () => {
    expect(buildList({ 0: HALF_PACK_OF_CHICKEN })[0].freeze).toEqual({ packs: 0.5, slotIds: [] });
  });

  test('flags a meal whose food neither lasts nor freezes', () => {
    const [item] = buildList({ 6: [100, 'g', 'bean sprouts'] });

    expect(item).toMatchObject({ freeze: null, unavailableSlotIds: ['2027-01-17:dinner'] });
  });

  test("flags Sunday's meal when its half of a lime is cut on Monday", () => {
    const [item] = buildList({ 0: [0.5, 'item', 'lime'], 6: [0.5, 'item', 'lime'] });

    expect(item.unavailableSlotIds).toEqual(['2027-01-17:dinner']);
  });

  test('flags a meal before the shopping date', () => {
    const [item] = buildList({ 0: [100, 'g', 'rice'], 3: [100, 'g', 'rice'] }, { shoppingDate: getDate(2) });

    expect(item.unavailableSlotIds).toEqual(['2027-01-11:dinner']);
  });
});

describe('listRequiredStock', () => {
  test("sums what the week takes from each pantry food, in the recipes' unit", () => {
    const pantryItems = [createItem('rice', 1, 'kg'), createItem('milk', 1, 'carton')];

    const stock = listRequiredStock(
      createDinnersInput({ 0: [100, 'g', 'rice'], 1: [200, 'g', 'rice'] }, { pantryItems }),
    );

    expect(stock).toEqual([
      {
        batches: [pantryItems[0]],
        amounts: [{ amount: 300, unit: 'g' }],
        slotIds: ['2027-01-11:dinner', '2027-01-12:dinner'],
      },
    ]);
  });

  test('reports stock that cannot be compared with the need without a quantity', () => {
    const input = createDinnersInput({ 0: [200, 'g', 'zorblat'] }, { pantryItems: [createItem('zorblat', 1, 'jar')] });

    expect(listRequiredStock(input)).toMatchObject([{ amounts: [] }]);
  });

  test('merges the batches of one food across units', () => {
    const pantryItems = [createItem('rice', 100, 'g'), createItem('Rice', 1, 'kg')];

    const stock = listRequiredStock(createDinnersInput({ 0: [350, 'g', 'rice'] }, { pantryItems }));

    expect(stock).toMatchObject([{ batches: pantryItems, amounts: [{ amount: 350, unit: 'g' }] }]);
  });
});
