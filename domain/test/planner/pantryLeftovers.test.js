import {
  explainSlot,
  generateWeekPlan,
  listLeftoverOptions,
  listThawNeeds,
  listWeekDays,
  reconcileLeftovers,
} from '../../src/planner/index.js';
import { buildShoppingList } from '../../src/shopping/index.js';
import { createItem } from './plannerFixtures.js';
import { MONDAY, PIZZA_ID, createLeftoverSlot, createMealSlot, createWeekInput } from './slotEditFixtures.js';

const PIZZA_SERVINGS = createItem('Pizza', 3, 'item', { recipeId: PIZZA_ID, expiresOn: '2027-01-13' });
const TUESDAY_LUNCH = createMealSlot('2027-01-12:lunch', PIZZA_ID, { kind: 'leftovers' });
const COOKED_DINNER = createMealSlot('2027-01-11:dinner', PIZZA_ID, { status: 'cooked' });

function createPantryInput(fields) {
  return createWeekInput({ pantryItems: [PIZZA_SERVINGS], ...fields });
}

function listOptions(cellId, fields) {
  const input = createPantryInput(fields);
  const cells = listWeekDays(input).flatMap((day) => day.cells);
  const cell = cells.find(({ id }) => id === cellId);
  return listLeftoverOptions(cell, input);
}

describe('the options of a cell', () => {
  test('include the servings that no other slot takes', () => {
    const { pantryLeftovers } = listOptions('2027-01-13:lunch', { slots: [TUESDAY_LUNCH] });

    expect(pantryLeftovers).toMatchObject([{ recipe: { id: PIZZA_ID }, servings: 1 }]);
  });

  test('exclude leftovers that expire before it', () => {
    expect(listOptions('2027-01-14:lunch').pantryLeftovers).toEqual([]);
  });

  test('exclude leftovers that conflict with an allergy', () => {
    const slots = [createMealSlot('2027-01-11:dinner', PIZZA_ID)];

    const options = listOptions('2027-01-12:lunch', { slots, today: '2027-01-12', profile: { allergies: ['milk'] } });

    expect(options).toMatchObject({ pantryLeftovers: [], sourceCells: [] });
  });

  test('exclude a cooked meal of which nothing is left', () => {
    expect(listOptions('2027-01-12:lunch', { slots: [COOKED_DINNER], pantryItems: [] }).sourceCells).toEqual([]);
  });
});

describe('a slot that is served from the pantry', () => {
  const slots = [TUESDAY_LUNCH];

  test('needs no purchase', () => {
    expect(buildShoppingList(createPantryInput({ slots }))).toEqual([]);
  });

  test('is unchanged by reconciliation', () => {
    expect(reconcileLeftovers(slots, MONDAY)).toEqual(slots);
  });

  test('is kept by the generator', () => {
    expect(generateWeekPlan(createPantryInput({ slots })).slots).toContainEqual({ ...TUESDAY_LUNCH, day: 1 });
  });

  test('needs thawing when its servings are frozen', () => {
    const input = createPantryInput({ pantryItems: [{ ...PIZZA_SERVINGS, location: 'freezer' }] });

    expect(listThawNeeds({ ...input, slots })).toMatchObject([{ slotId: TUESDAY_LUNCH.id, name: 'Pizza' }]);
  });

  test('lacks the servings that an earlier slot takes', () => {
    const laterSlot = createLeftoverSlot('2027-01-13:lunch', COOKED_DINNER);
    const input = createPantryInput({ slots: [COOKED_DINNER, TUESDAY_LUNCH, laterSlot] });

    expect(explainSlot({ ...input, slotId: laterSlot.id }).missingServings).toBe(1);
  });
});
