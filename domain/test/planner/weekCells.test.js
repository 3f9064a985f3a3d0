import {
  explainPlan,
  listCellMarks,
  listLeftoverOptions,
  listRatableSlots,
  listUnconfirmedSlots,
  listWeekDays,
  listWeekPlans,
} from '../../src/planner/index.js';
import { MONDAY, PIZZA_ID, createLeftoverSlot, createMealSlot, createWeekInput } from './slotEditFixtures.js';

const ROAST_CHICKEN = {
  id: 'roast',
  source: 'user',
  title: 'Roast chicken',
  servings: 2,
  ingredients: [{ name: 'chicken breast', amount: 400, unit: 'g' }],
};

const listIds = (records) => records.map((record) => record.id);

function findCell(input, cellId) {
  const days = listWeekDays(input, { explanations: explainPlan(input) });
  return days.flatMap((day) => day.cells).find((cell) => cell.id === cellId);
}

test('flags a meal to come that conflicts with an allergy', () => {
  const input = createWeekInput({
    slots: [createMealSlot('2027-01-12:dinner', PIZZA_ID)],
    profile: { allergies: ['milk'] },
  });

  expect(listCellMarks(findCell(input, '2027-01-12:dinner'))[0]).toBe('conflict');
});

test('marks a past meal that is neither cooked nor skipped', () => {
  const input = createWeekInput({ slots: [createMealSlot('2027-01-11:dinner', PIZZA_ID)], today: '2027-01-12' });

  expect(listCellMarks(findCell(input, '2027-01-11:dinner'))).toEqual(['unconfirmed']);
});

test.each([
  ['freeze', []],
  ['thaw', [{ id: 'a', name: 'chicken breast', qty: 500, unit: 'g', location: 'freezer', expiresOn: '2027-06-01' }]],
  ['rescues', [{ id: 'a', name: 'chicken breast', qty: 500, unit: 'g', location: 'fridge', expiresOn: '2027-01-17' }]],
])("marks Sunday's chicken with %s according to the stock", (mark, pantryItems) => {
  const slots = [createMealSlot('2027-01-17:dinner', 'roast')];
  const input = createWeekInput({ slots, recipes: [ROAST_CHICKEN], pantryItems });

  expect(listCellMarks(findCell(input, '2027-01-17:dinner'))).toEqual([mark]);
});

test("offers last week's Sunday dinner as leftovers for Monday's lunch", () => {
  const slots = [createMealSlot('2027-01-07:dinner', PIZZA_ID), createMealSlot('2027-01-10:dinner', PIZZA_ID)];
  const input = createWeekInput({ recentPlans: [{ weekStart: '2027-01-04', slots }] });

  const { sourceCells } = listLeftoverOptions(findCell(input, '2027-01-11:lunch'), input);

  expect(listIds(sourceCells)).toEqual(['2027-01-10:dinner']);
});

test('lists only the unconfirmed meals of the last 7 days', () => {
  const dinner = createMealSlot('2027-01-04:dinner', 'stew');
  const slots = [
    createMealSlot('2027-01-03:dinner', 'soup'),
    dinner,
    createLeftoverSlot('2027-01-05:lunch', dinner),
    createMealSlot('2027-01-09:dinner', 'tacos', { status: 'cooked' }),
    createMealSlot('2027-01-11:breakfast', 'toast'),
  ];

  expect(listIds(listUnconfirmedSlots(slots, MONDAY))).toEqual(['2027-01-04:dinner', '2027-01-05:lunch']);
});

test('offers each eaten recipe for rating once', () => {
  const dinner = createMealSlot('2027-01-11:dinner', 'stew');
  const slots = [
    dinner,
    createLeftoverSlot('2027-01-12:lunch', dinner),
    createMealSlot('2027-01-12:dinner', 'tacos', { status: 'skipped' }),
    createMealSlot('2027-01-14:dinner', 'soup'),
  ];

  expect(listIds(listRatableSlots(slots, '2027-01-13'))).toEqual(['2027-01-11:dinner']);
});

test("a week keeps its rating and meals when the week's first day changes", () => {
  const weekPlans = listWeekPlans({
    mealPlans: [{ id: `week:${MONDAY}`, status: 'active', weekStart: MONDAY, rating: 5 }],
    planSlots: [createMealSlot('2027-01-12:dinner', 'stew')],
    weekStartsOn: 0,
  });

  expect(weekPlans).toMatchObject([{ weekStart: '2027-01-10', rating: 5, slots: [{ recipeId: 'stew' }] }]);
});
