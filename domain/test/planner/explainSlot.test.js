import { explainSlot, generateWeekPlan, rankSwapAlternatives, summarizePlan } from '../../src/planner/index.js';
import {
  createDinner,
  createInput,
  createItem,
  createLeftoverLunch,
  createRecipe,
  getDate,
  listCookedRecipeIds,
} from './plannerFixtures.js';

const RECIPES = [
  createRecipe(
    'guacamole',
    [
      [1, 'item', 'avocado'],
      [0.5, 'bunch', 'cilantro'],
    ],
    { minutes: 10 },
  ),
  createRecipe(
    'chicken',
    [
      [400, 'g', 'chicken breast'],
      [0.5, 'bunch', 'cilantro'],
    ],
    { cuisine: 'thai' },
  ),
];
const AVOCADO = createItem('Avocados', 1, 'item', { expiresOn: getDate(1) });
const GUACAMOLE_DINNER = createDinner(0, 'guacamole');
const CHICKEN_DINNER = createDinner(3, 'chicken');

function explainFirstSlot(slots, fields = {}) {
  return explainSlot({ ...createInput({ recipes: RECIPES, slots, ...fields }), slotId: slots[0].id });
}

describe('explainSlot', () => {
  test('names the rescued food before the other reasons', () => {
    expect(explainFirstSlot([GUACAMOLE_DINNER], { pantryItems: [AVOCADO] }).reasons).toEqual([
      { type: 'rescues', names: ['avocado'], items: [AVOCADO] },
      { type: 'usesPantry', count: 1, total: 2 },
      { type: 'quick', minutes: 10 },
    ]);
  });

  test('names the pack that the meal shares with another', () => {
    expect(explainFirstSlot([CHICKEN_DINNER, GUACAMOLE_DINNER]).reasons).toEqual([
      { type: 'sharesPack', names: ['cilantro'], slotIds: [GUACAMOLE_DINNER.id] },
    ]);
  });

  test('names the rotation and the like', () => {
    const slot = { ...CHICKEN_DINNER, rotationId: 'monthly', feedback: 'like' };

    const { reasons } = explainFirstSlot([slot], { rotations: [{ id: 'monthly', every: 'month' }] });

    expect(reasons).toEqual([{ type: 'rotation', every: 'month' }, { type: 'liked' }]);
  });

  test('names a cuisine that no other meal has when there is no other reason', () => {
    expect(explainFirstSlot([CHICKEN_DINNER]).reasons).toEqual([{ type: 'variety', cuisine: 'thai' }]);
  });

  test('refers leftovers to their source and buys nothing for them', () => {
    expect(explainFirstSlot([createLeftoverLunch(CHICKEN_DINNER), CHICKEN_DINNER])).toMatchObject({
      reasons: [{ type: 'leftovers', sourceSlotId: CHICKEN_DINNER.id }],
      cookedServings: 0,
      missingNames: [],
    });
  });

  test('lists what to buy and what to freeze', () => {
    expect(explainFirstSlot([CHICKEN_DINNER])).toMatchObject({
      missingNames: ['chicken breast', 'cilantro'],
      freezeNames: ['chicken breast'],
    });
  });

  test('returns null for an empty slot', () => {
    expect(explainSlot({ ...createInput(), slotId: CHICKEN_DINNER.id })).toBeNull();
  });
});

describe('summarizePlan', () => {
  test('counts rescued foods, the pantry share and the cost', () => {
    const milk = createItem('milk', 1, 'carton', { expiresOn: getDate(4) });
    const pantryItems = [
      AVOCADO,
      milk,
      createItem('rice', 500, 'g'),
      createItem('ham', 1, 'pack', { expiresOn: getDate(-1) }),
    ];
    const packSizes = [{ id: 'cilantro', name: 'bunch', size: 60, unit: 'g', price: 1.25 }];

    const summary = summarizePlan(createInput({ recipes: RECIPES, slots: [GUACAMOLE_DINNER], pantryItems, packSizes }));

    expect(summary).toMatchObject({
      rescuedItems: [AVOCADO],
      expiringItems: [AVOCADO, milk],
      pantryShare: 0.5,
      cost: 1.25,
    });
  });

  test('has zero figures for an empty week', () => {
    expect(summarizePlan(createInput())).toMatchObject({ rescuedItems: [], pantryShare: 0, cost: 0, unpricedCount: 0 });
  });
});

describe('rankSwapAlternatives', () => {
  test('offers recipes for the meal that the week does not have', () => {
    const plan = generateWeekPlan(createInput());

    const alternatives = rankSwapAlternatives({ ...createInput({ plan }), date: getDate(2), meal: 'breakfast' });

    expect(alternatives).toHaveLength(8);
    for (const { recipe } of alternatives) {
      expect(recipe.meals).toContain('breakfast');
      expect(listCookedRecipeIds(plan)).not.toContain(recipe.id);
    }
  });

  test('ranks a rescue first for an empty slot, with its reason and missing foods', () => {
    const pantryItems = [createItem('chicken breast', 400, 'g', { expiresOn: getDate(0) })];
    const input = createInput({ recipes: RECIPES, pantryItems });

    const [first] = rankSwapAlternatives({ ...input, date: getDate(0), meal: 'dinner' });

    expect(first).toMatchObject({ recipe: { id: 'chicken' }, missingNames: ['cilantro'] });
    expect(first.reasons[0]).toMatchObject({ type: 'rescues', names: ['chicken breast'] });
  });

  test('does not count stock that an earlier meal takes', () => {
    const input = createInput({
      recipes: RECIPES,
      pantryItems: [AVOCADO],
      slots: [GUACAMOLE_DINNER, createDinner(1, 'chicken')],
    });

    const alternatives = rankSwapAlternatives({ ...input, date: getDate(1), meal: 'dinner' });

    expect(alternatives).toMatchObject([{ recipe: { id: 'guacamole' }, missingNames: ['avocado', 'cilantro'] }]);
  });
});
