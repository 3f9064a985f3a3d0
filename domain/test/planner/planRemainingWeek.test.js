import { planRemainingWeek } from '../../src/planner/index.js';
import { EGG_PANCAKES_ID, MONDAY, PIZZA_ID, createMealSlot, createWeekInput } from './slotEditFixtures.js';

function planSlotsAt(time, inputFields) {
  return planRemainingWeek({ ...createWeekInput(inputFields), now: new Date(`${MONDAY}T${time}`), seed: 1 }).slots;
}

test('plans 21 meals on the morning of the first day', () => {
  expect(planSlotsAt('07:00')).toHaveLength(21);
});

test("leaves today's breakfast and lunch empty in the late afternoon", () => {
  const todaySlots = planSlotsAt('17:00').filter((slot) => slot.date === MONDAY);

  expect(todaySlots.map((slot) => slot.meal)).toEqual(['dinner']);
});

test('plans all of a later week in the evening', () => {
  expect(planSlotsAt('22:00', { weekStart: '2027-01-18' })).toHaveLength(21);
});

test('keeps an elapsed meal of today unchanged', () => {
  const breakfast = createMealSlot('2027-01-11:breakfast', EGG_PANCAKES_ID);

  expect(planSlotsAt('17:00', { slots: [breakfast] })).toContainEqual(breakfast);
});

test('keepsPlannedMeals fills the gaps and locks nothing', () => {
  const dinner = createMealSlot('2027-01-13:dinner', PIZZA_ID);

  const slots = planSlotsAt('07:00', { slots: [dinner], keepsPlannedMeals: true });

  expect(slots).toHaveLength(21);
  expect(slots).toContainEqual(dinner);
});

test('keepsPlannedMeals does not keep an allergen', () => {
  const slots = planSlotsAt('07:00', {
    slots: [createMealSlot('2027-01-13:dinner', PIZZA_ID)],
    keepsPlannedMeals: true,
    profile: { allergies: ['milk'] },
  });

  expect(slots.map((slot) => slot.recipeId)).not.toContain(PIZZA_ID);
});
