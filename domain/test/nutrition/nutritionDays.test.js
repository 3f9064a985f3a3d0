import { CURRY, STEW, TODAY, buildDays, createDinnerSlot, createLog } from './nutritionFixtures.js';

const DINNER_ID = createDinnerSlot().id;
const OVERRIDE = { id: DINNER_ID, date: TODAY, recipeId: CURRY.id, meal: 'dinner' };

describe('a planned meal', () => {
  test('counts one serving, whatever the household cooks', () => {
    const [day] = buildDays({ planSlots: [createDinnerSlot({ servings: 4 })] });

    expect(day).toMatchObject({ plannedKcal: 600, totals: { kcal: { amount: 600 }, protein: { amount: 30 } } });
  });

  test('counts once when another member cooked it', () => {
    const [day] = buildDays({ planSlots: [createDinnerSlot({ status: 'cooked' })] });

    expect(day).toMatchObject({ plannedKcal: 0, entries: [{ planStatus: 'cooked', servings: 1 }] });
  });

  test.each([
    ['that confirmed it, even in another meal', { slotId: DINNER_ID, meal: 'lunch' }],
    ['of its recipe in its meal', { slotId: null, meal: 'dinner' }],
  ])('is replaced by a log %s', (_, fields) => {
    const foodLogs = [createLog({ recipeId: CURRY.id, ...fields })];

    const [day] = buildDays({ planSlots: [createDinnerSlot()], foodLogs });

    expect(day.entries).toEqual(foodLogs);
  });

  test('adds to other food in its meal', () => {
    const [day] = buildDays({ planSlots: [createDinnerSlot()], foodLogs: [createLog({ kcal: 100 })] });

    expect(day.totals.kcal.amount).toBe(700);
  });

  test.each([
    ['was skipped', { status: 'skipped' }],
    ['is eaten out', { kind: 'eating_out', recipeId: null }],
  ])('does not count when it %s', (_, fields) => {
    expect(buildDays({ planSlots: [createDinnerSlot(fields)] })[0].entries).toEqual([]);
  });

  test('counts the servings of its override', () => {
    const [day] = buildDays({ planSlots: [createDinnerSlot()], slotOverrides: [{ ...OVERRIDE, servings: 1.5 }] });

    expect(day.totals.kcal.amount).toBe(900);
  });

  test('is excluded by an override of 0 servings', () => {
    const [day] = buildDays({ planSlots: [createDinnerSlot()], slotOverrides: [{ ...OVERRIDE, servings: 0 }] });

    expect(day).toMatchObject({ entries: [], excludedEntries: [{ name: 'Curry' }] });
  });

  test('ignores the override of a recipe that was swapped out', () => {
    const planSlots = [createDinnerSlot({ recipeId: STEW.id })];

    const [day] = buildDays({ planSlots, slotOverrides: [{ ...OVERRIDE, servings: 0 }] });

    expect(day.entries).toMatchObject([{ name: 'Stew', servings: 1 }]);
  });
});

describe('totals', () => {
  test('are 0 on a day without entries', () => {
    expect(buildDays({})[0].totals.kcal).toEqual({ amount: 0, unknownCount: 0 });
  });

  test('are null when no entry states the nutrient', () => {
    const [day] = buildDays({ planSlots: [createDinnerSlot({ recipeId: STEW.id })] });

    expect(day.totals.kcal).toEqual({ amount: null, unknownCount: 1 });
  });

  test('count the entries that they omit', () => {
    const [day] = buildDays({ planSlots: [createDinnerSlot()], foodLogs: [createLog({ kcal: 100, fat: null })] });

    expect(day.totals.fat).toEqual({ amount: 20, unknownCount: 1 });
  });

  test('equal the sum of the whole calories that rows show', () => {
    const [day] = buildDays({ foodLogs: [createLog({ kcal: 10.4 }), createLog({ kcal: 10.4 })] });

    expect(day.totals.kcal.amount).toBe(20);
  });
});
