import { generateWeekPlan, isSuitableForLeftovers } from '../../src/planner/index.js';
import { BUILT_IN_RECIPES } from '../../src/recipes/index.js';
import {
  createDinner,
  createInput,
  createLeftoverLunch,
  createRecipe,
  getBuiltInRecipe,
  getDate,
  getSlot,
} from './plannerFixtures.js';

const SATAY = createRecipe('satay', [[100, 'g', 'peanut butter']], { isInMyRecipes: false });
const PIE = createRecipe('pie', [[900, 'g', 'potato']], { servings: 6, minimumServings: 6, isInMyRecipes: false });
const SATAY_ROTATION = { id: 'weekly', recipeId: 'satay', meal: 'dinner', every: 'week', nextDate: getDate(-5) };

function generate(fields) {
  return generateWeekPlan(createInput({ recipes: [...BUILT_IN_RECIPES, SATAY, PIE], ...fields }));
}

describe('existing slots', () => {
  test.each([
    ['locked', createDinner(4, 'satay', { isLocked: true, servings: 5 })],
    ['cooked', createDinner(4, 'satay', { status: 'cooked' })],
    ['past', createDinner(0, 'satay')],
    ['eating out', createDinner(4, null, { kind: 'eating_out' })],
    ['locked, and its recipe is deleted', createDinner(4, 'deleted', { isLocked: true })],
  ])('keeps a slot that is %s', (_, slot) => {
    expect(generate({ slots: [slot], today: getDate(2) }).slots).toContainEqual(expect.objectContaining(slot));
  });

  test('replaces an unlocked slot', () => {
    expect(getSlot(generate({ slots: [createDinner(4, 'satay')] }), 4).recipeId).not.toBe('satay');
  });

  test('replaces a locked slot that conflicts with an allergy, and says so', () => {
    const slot = createDinner(4, 'satay', { isLocked: true });

    const plan = generate({ slots: [slot], profile: { allergies: ['peanuts'] } });

    expect(getSlot(plan, 4).recipeId).not.toBe('satay');
    expect(plan.notices).toEqual([{ type: 'lockedSlotReplaced', slotId: slot.id, recipeId: 'satay' }]);
  });

  test('plans only the chosen meals from today on', () => {
    const plan = generate({ today: getDate(5), profile: { plannedMeals: ['dinner'] } });

    expect(plan.slots.map((slot) => slot.id)).toEqual(['2027-01-16:dinner', '2027-01-17:dinner']);
  });
});

describe('leftovers', () => {
  test('dinners that keep well make the next lunches', () => {
    const plan = generate({ profile: { hasLeftoverLunches: true } });

    for (const day of [0, 1, 2, 3, 4, 5]) {
      const dinner = getSlot(plan, day);
      expect(getSlot(plan, day + 1, 'lunch')).toMatchObject(createLeftoverLunch(dinner));
      expect(isSuitableForLeftovers(getBuiltInRecipe(dinner))).toBe(true);
    }
  });

  test('keeps the leftovers of a cooked dinner', () => {
    const dinner = createDinner(0, 'satay', { status: 'cooked' });
    const lunch = createLeftoverLunch(dinner);

    expect(getSlot(generate({ slots: [dinner, lunch] }), 1, 'lunch')).toMatchObject(lunch);
  });

  test('keeps the dinner that makes a locked leftover lunch', () => {
    const dinner = createDinner(0, 'satay');

    const plan = generate({ slots: [dinner, createLeftoverLunch(dinner, { isLocked: true })] });

    expect(getSlot(plan, 0)).toMatchObject(dinner);
  });

  test('serves the surplus of an indivisible recipe as the next lunches', () => {
    const dinner = createDinner(0, 'pie', { isLocked: true });

    const leftoverSlots = generate({ slots: [dinner] }).slots.filter((slot) => slot.sourceSlotId === dinner.id);

    expect(leftoverSlots).toMatchObject(
      [1, 2].map((day) => ({ day, meal: 'lunch', kind: 'leftovers', recipeId: 'pie' })),
    );
  });
});

describe('rotations', () => {
  const listSatayDays = (plan) => plan.slots.filter((slot) => slot.recipeId === 'satay').map((slot) => slot.day);

  test('moves to the nearest day when its slot is locked', () => {
    const slots = [createDinner(1, null, { kind: 'eating_out' }), createDinner(2, 'pie', { isLocked: true })];

    expect(listSatayDays(generate({ rotations: [SATAY_ROTATION], slots }))).toEqual([3]);
  });

  test('is not placed again when the week has already cooked it', () => {
    const slots = [createDinner(2, 'satay', { status: 'cooked', rotationId: 'weekly' })];

    expect(listSatayDays(generate({ rotations: [SATAY_ROTATION], slots, today: getDate(3) }))).toEqual([2]);
  });

  test('is skipped with a notice when it conflicts with an allergy', () => {
    const plan = generate({ rotations: [SATAY_ROTATION], profile: { allergies: ['peanuts'] } });

    expect(listSatayDays(plan)).toEqual([]);
    expect(plan.notices).toEqual([{ type: 'rotationSkipped', recipeId: 'satay' }]);
  });
});
