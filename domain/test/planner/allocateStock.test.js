import { allocateStock, getCookedServings, getPartialThawQty, listThawNeeds } from '../../src/planner/index.js';
import {
  createDinner,
  createInput,
  createItem,
  createLeftoverLunch,
  createRecipe,
  getDate,
} from './plannerFixtures.js';

const RECIPES = [
  createRecipe('pilaf', [[100, 'g', 'rice']]),
  createRecipe('fish', [[300, 'g', 'cod']]),
  createRecipe('beans', [[0.5, 'can', 'black beans']]),
  createRecipe('peas', [[100, 'g', 'frozen peas']]),
  createRecipe('bowl', [[100, 'g', 'brown rice']]),
];

function listMissingAmounts(fields) {
  return allocateStock(createInput({ recipes: RECIPES, ...fields })).map((allocation) => allocation.missingAmount);
}

describe('allocateStock', () => {
  test('leaves four meals of 100 g 150 g short with 250 g in stock', () => {
    const slots = [3, 2, 1, 0].map((day) => createDinner(day, 'pilaf'));

    expect(listMissingAmounts({ slots, pantryItems: [createItem('rice', 250, 'g')] })).toEqual([0, 0, 50, 100]);
  });

  test('does not give Saturday the fish that expires on Tuesday', () => {
    const pantryItems = [createItem('cod', 600, 'g', { expiresOn: getDate(1) })];
    const slots = [createDinner(1, 'fish'), createDinner(5, 'fish')];

    expect(listMissingAmounts({ slots, pantryItems })).toEqual([0, 300]);
  });

  test('takes the batch that expires first', () => {
    const pantryItems = [2, 1].map((day) => createItem('cod', 200, 'g', { expiresOn: getDate(day) }));

    const [{ stockUses }] = allocateStock(
      createInput({ recipes: RECIPES, slots: [createDinner(0, 'fish')], pantryItems }),
    );

    expect(stockUses).toEqual([
      { item: pantryItems[1], qty: 200 },
      { item: pantryItems[0], qty: 100 },
    ]);
  });

  test('leaves a substitute to the meal that needs it when the food itself is in stock', () => {
    const pantryItems = [createItem('brown rice', 100, 'g', { expiresOn: getDate(90) }), createItem('rice', 100, 'g')];
    const slots = [createDinner(0, 'pilaf'), createDinner(1, 'bowl')];

    expect(listMissingAmounts({ slots, pantryItems })).toEqual([0, 0]);
  });

  test('does not keep the rest of a can opened on Monday for Sunday', () => {
    const pantryItems = [createItem('black beans', 1, 'can', { location: 'cupboard', expiresOn: getDate(300) })];
    const slots = [createDinner(0, 'beans'), createDinner(6, 'beans')];

    expect(listMissingAmounts({ slots, pantryItems })).toEqual([0, 0.5]);
  });

  test('serves the uncooked meals of an earlier week first, from today on', () => {
    const recentPlans = [{ weekStart: getDate(-7), slots: [createDinner(-3, 'pilaf'), createDinner(-1, 'pilaf')] }];
    const fields = { slots: [createDinner(0, 'pilaf')], pantryItems: [createItem('rice', 130, 'g')] };

    expect(listMissingAmounts({ ...fields, recentPlans, today: getDate(-2) })).toEqual([70]);
  });

  test.each([
    ['is cooked', createDinner(3, 'pilaf', { status: 'cooked' })],
    ['is skipped', createDinner(3, 'pilaf', { status: 'skipped' })],
    ['is past', createDinner(0, 'pilaf')],
    ['has a deleted recipe', createDinner(3, 'deleted')],
  ])('ignores a slot that %s', (_, slot) => {
    expect(listMissingAmounts({ slots: [slot], today: getDate(1) })).toEqual([]);
  });

  test('counts leftovers once, with the meal that cooks them', () => {
    const dinner = createDinner(0, 'pilaf');

    expect(listMissingAmounts({ slots: [dinner, createLeftoverLunch(dinner)] })).toEqual([200]);
  });
});

describe('getCookedServings', () => {
  const dinner = createDinner(0, 'pilaf');

  test('is at least the minimum servings of the recipe', () => {
    expect(getCookedServings(dinner, [dinner], { minimumServings: 6 })).toBe(6);
  });

  test('excludes skipped leftovers', () => {
    expect(getCookedServings(dinner, [dinner, createLeftoverLunch(dinner, { status: 'skipped' })], {})).toBe(2);
  });
});

describe('listThawNeeds', () => {
  const pantryItems = ['cod', 'frozen peas'].map((name) => createItem(name, 300, 'g', { location: 'freezer' }));
  const input = { today: getDate(0), recipes: RECIPES, pantryItems };

  test('names frozen stock for the meal that gets it, in any week', () => {
    const needs = listThawNeeds({ ...input, slots: [createDinner(9, 'fish'), createDinner(10, 'fish')] });

    expect(needs).toMatchObject([{ date: getDate(9), meal: 'dinner', recipeId: 'fish', name: 'cod', itemId: 'cod' }]);
  });

  test('omits food that is cooked from frozen', () => {
    expect(listThawNeeds({ ...input, slots: [createDinner(1, 'peas')] })).toEqual([]);
  });
});

describe('getPartialThawQty', () => {
  const salmon = createItem('salmon', 400, 'g', { location: 'freezer' });
  const input = createInput({ recipes: [createRecipe('fish', [[200, 'g', 'salmon']])], pantryItems: [salmon] });

  test.each([
    ["the qty of tomorrow's meal", [1, 4], 200],
    ['null when no meal is due by tomorrow', [4], null],
    ['null when the meals due by tomorrow use the whole batch', [0, 1], null],
  ])('returns %s', (_, days, expectedQty) => {
    const slots = days.map((day) => createDinner(day, 'fish'));

    expect(getPartialThawQty(salmon, { ...input, slots })).toBe(expectedQty);
  });
});
