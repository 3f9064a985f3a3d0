import { listMissingRotationSlots, resolveSavedPlan, toSavedSlots } from '../../src/planner/index.js';
import { EGG_PANCAKES_ID, PIZZA_ID, createLeftoverSlot, createMealSlot, createWeekInput } from './slotEditFixtures.js';

const PIZZA_DINNER = createMealSlot('2027-01-05:dinner', PIZZA_ID);
const SAVED_SLOTS = toSavedSlots([
  createMealSlot('2027-01-04:breakfast', EGG_PANCAKES_ID, { status: 'cooked', feedback: 'like' }),
  PIZZA_DINNER,
  createLeftoverSlot('2027-01-06:lunch', PIZZA_DINNER),
]);
const WEEK_WITH_PASSED_PIZZA = { weekStart: '2027-01-04', slots: [{ ...PIZZA_DINNER, feedback: 'pass' }] };

function resolveSlots(inputFields) {
  return resolveSavedPlan({ ...createWeekInput(inputFields), savedSlots: SAVED_SLOTS });
}

describe('resolveSavedPlan', () => {
  test('dates each meal by its weekday, for the current household and without history', () => {
    expect(resolveSlots({ profile: { householdSize: 4 } }).slots).toMatchObject([
      { id: '2027-01-11:breakfast', servings: 4, status: 'planned', feedback: 'none' },
      { id: '2027-01-12:dinner', recipeId: PIZZA_ID },
      { id: '2027-01-13:lunch', kind: 'leftovers', sourceSlotId: '2027-01-12:dinner' },
    ]);
  });

  test('keeps weekdays when the week starts on Sunday', () => {
    expect(resolveSlots({ weekStart: '2027-01-17' }).slots[0].date).toBe('2027-01-18');
  });

  test('leaves out a recipe that conflicts with a current allergy', () => {
    const { slots, exclusions } = resolveSlots({ profile: { allergies: ['eggs'] } });

    expect(exclusions).toEqual([{ recipeId: EGG_PANCAKES_ID, reason: 'conflict' }]);
    expect(slots.map((slot) => slot.recipeId)).toEqual([PIZZA_ID, PIZZA_ID]);
  });

  test('leaves out a passed recipe with its leftovers', () => {
    const { slots, exclusions } = resolveSlots({ recentPlans: [WEEK_WITH_PASSED_PIZZA] });

    expect(exclusions).toEqual([{ recipeId: PIZZA_ID, reason: 'passed' }]);
    expect(slots).toHaveLength(1);
  });

  test('leaves out deleted recipes', () => {
    expect(resolveSlots({ recipes: [] })).toMatchObject({
      slots: [],
      exclusions: [{ reason: 'deleted' }, { reason: 'deleted' }],
    });
  });

  test('plans nothing in the past', () => {
    expect(resolveSlots({ today: '2027-01-13' })).toMatchObject({ keptCount: 2, slots: [{ id: '2027-01-13:lunch' }] });
  });

  test('cooks a leftovers meal in its own slot when a locked meal holds the cell of its source', () => {
    const { slots } = resolveSlots({ slots: [createMealSlot('2027-01-12:dinner', 'stew', { isLocked: true })] });

    expect(slots).toMatchObject([{ meal: 'breakfast' }, { kind: 'recipe', recipeId: PIZZA_ID, sourceSlotId: null }]);
  });
});

describe('listMissingRotationSlots', () => {
  const rotations = [{ id: 'friday', recipeId: PIZZA_ID, meal: 'dinner', every: 'week', nextDate: '2027-01-01' }];

  test('returns a slot for a rotation that is due in an empty cell', () => {
    expect(listMissingRotationSlots(createWeekInput({ rotations }))).toMatchObject([
      { id: '2027-01-15:dinner', recipeId: PIZZA_ID, rotationId: 'friday' },
    ]);
  });

  test.each([
    ['its cell is taken', { slots: [createMealSlot('2027-01-15:dinner', 'stew')] }],
    ['its meal was moved within the week', { slots: [createMealSlot('2027-01-16:dinner', PIZZA_ID)] }],
    ['its day has passed', { today: '2027-01-16' }],
    ['it breaks the diet', { profile: { diets: ['vegan'] } }],
    ['its recipe was passed', { recentPlans: [WEEK_WITH_PASSED_PIZZA] }],
  ])('returns nothing when %s', (_, inputFields) => {
    expect(listMissingRotationSlots(createWeekInput({ rotations, ...inputFields }))).toEqual([]);
  });
});

test('a due rotation takes its cell before the saved meal', () => {
  const savedSlots = toSavedSlots([createMealSlot('2027-01-15:dinner', EGG_PANCAKES_ID)]);
  const rotations = [{ id: PIZZA_ID, recipeId: PIZZA_ID, meal: 'dinner', every: 'week', nextDate: '2027-01-15' }];

  const { slots } = resolveSavedPlan({ ...createWeekInput({ rotations }), savedSlots });

  expect(slots).toMatchObject([{ id: '2027-01-15:dinner', recipeId: PIZZA_ID, rotationId: PIZZA_ID }]);
});
