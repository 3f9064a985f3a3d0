import { COOKING_RECORD_SCHEMAS } from '@thyme-left/domain/cooking';
import { TODAY, saveRows } from '../support/testRuntime';
import { findItem, listRows, startRiceRuntime } from './cookingFixtures';

const DINNER_ID = `${TODAY}:dinner`;
const LEFTOVER_LUNCH = { date: '2027-01-12', meal: 'lunch', kind: 'leftovers', sourceSlotId: DINNER_ID };

describe('a recipe', () => {
  test('logs one serving, however many were cooked', async () => {
    const { runtime, recipe, cooking } = await startRiceRuntime();

    await cooking.finishCook({ recipe, servings: 4 });

    expect(await listRows(runtime, 'foodLogs')).toMatchObject([{ date: TODAY, meal: 'lunch', servings: 1, kcal: 360 }]);
  });

  test('records the cook as feedback and as an event that a backup accepts', async () => {
    const { runtime, recipe, cooking } = await startRiceRuntime();

    await cooking.finishCook({ recipe });

    const [event] = await listRows(runtime, 'cookEvents');
    expect(COOKING_RECORD_SCHEMAS.cookEvents.parse(event)).toEqual({ ...event, updatedAt: undefined });
    expect(await listRows(runtime, 'recipeFeedback')).toMatchObject([{ cooked: 1, lastCookedOn: TODAY }]);
  });

  test('keeps the servings beyond the household size as dated leftovers', async () => {
    const { runtime, recipe, cooking } = await startRiceRuntime();

    await cooking.finishCook({ recipe, servings: 5 });

    expect(findItem(runtime, 'Rice bowl')).toMatchObject({ qty: 3, category: 'leftovers', expiresOn: '2027-01-14' });
  });

  test('leaves an exhausted item at 0', async () => {
    const { runtime, recipe, cooking } = await startRiceRuntime();

    await cooking.finishCook({ recipe, servings: 12 });

    expect(findItem(runtime, 'Rice').qty).toBe(0);
  });

  test('is undone as a whole', async () => {
    const { runtime, recipe, cooking } = await startRiceRuntime([{}]);
    const { undo } = await cooking.finishCook({ recipe, servings: 4 });

    await undo();

    expect(await listRows(runtime, 'pantryItems')).toMatchObject([{ name: 'Rice', qty: 500 }]);
    expect(await listRows(runtime, 'planSlots')).toMatchObject([{ status: 'planned' }]);
    expect(await listRows(runtime, 'foodLogs')).toEqual([]);
    expect(await listRows(runtime, 'cookEvents')).toEqual([]);
  });

  test('deducts nothing when a later write of the transaction fails', async () => {
    const { runtime, recipe, cooking } = await startRiceRuntime();
    const connection = await runtime.services.database.open();
    await connection.execAsync('DROP TABLE foodLogs');

    await expect(cooking.finishCook({ recipe })).rejects.toThrow('foodLogs');

    expect(await listRows(runtime, 'pantryItems')).toMatchObject([{ qty: 500 }]);
  });

  test('counts again when it is made for a later meal', async () => {
    const { runtime, recipe, cooking } = await startRiceRuntime();
    await cooking.finishCook({ recipe });
    runtime.services.clock.advance({ hours: 6 });

    await cooking.finishCook({ recipe });

    expect(findItem(runtime, 'Rice').qty).toBe(100);
  });

  test('confirms the slot that plans it today', async () => {
    const { runtime, recipe, cooking } = await startRiceRuntime([{}]);

    await cooking.finishCook({ recipe });

    expect(await listRows(runtime, 'planSlots')).toMatchObject([{ status: 'cooked' }]);
    expect(await listRows(runtime, 'foodLogs')).toMatchObject([{ slotId: DINNER_ID, meal: 'dinner' }]);
  });
});

describe('a planned meal', () => {
  test('also cooks the servings of its leftovers slots and keeps them', async () => {
    const { runtime, cooking } = await startRiceRuntime([{}, LEFTOVER_LUNCH]);

    await cooking.confirmSlot(DINNER_ID);

    expect(findItem(runtime, 'Rice').qty).toBe(100);
    expect(findItem(runtime, 'Rice bowl').qty).toBe(2);
  });

  test('takes leftovers, not ingredients, for a leftovers slot', async () => {
    const { runtime, cooking } = await startRiceRuntime([{}, LEFTOVER_LUNCH]);
    await cooking.confirmSlot(DINNER_ID);

    await cooking.confirmSlot('2027-01-12:lunch');

    expect(findItem(runtime, 'Rice').qty).toBe(100);
    expect(findItem(runtime, 'Rice bowl').qty).toBe(0);
    expect(await listRows(runtime, 'cookEvents')).toHaveLength(1);
  });

  test('is confirmed by eating its leftovers', async () => {
    const { runtime, cooking } = await startRiceRuntime([{}, LEFTOVER_LUNCH]);
    await cooking.confirmSlot(DINNER_ID);
    runtime.services.clock.advance({ days: 1 });

    await cooking.eatLeftovers(findItem(runtime, 'Rice bowl').id);

    expect(await listRows(runtime, 'foodLogs')).toMatchObject([{ slotId: DINNER_ID }, { slotId: '2027-01-12:lunch' }]);
  });

  test('dates the log and the leftovers of a past slot from its own day', async () => {
    const { runtime, recipe, cooking } = await startRiceRuntime([{ date: '2027-01-09' }]);

    await cooking.finishCook({ recipe, servings: 4, slotId: '2027-01-09:dinner' });

    expect(await listRows(runtime, 'foodLogs')).toMatchObject([{ date: '2027-01-09' }]);
    expect(findItem(runtime, 'Rice bowl').expiresOn).toBe('2027-01-12');
  });

  test('keeps no leftovers that would have expired since a past slot', async () => {
    const { runtime, recipe, cooking } = await startRiceRuntime([{ date: '2027-01-07' }]);

    await cooking.finishCook({ recipe, servings: 4, slotId: '2027-01-07:dinner' });

    expect(findItem(runtime, 'Rice bowl')).toBeUndefined();
  });

  test('is not confirmed by a recipe that it no longer has', async () => {
    const { runtime, recipe, cooking } = await startRiceRuntime([{ recipeId: 'vegetable_khichdi' }]);

    await cooking.finishCook({ recipe, slotId: DINNER_ID });

    expect(await listRows(runtime, 'planSlots')).toMatchObject([{ status: 'planned' }]);
  });
});

test('reports that the serving of an excluded meal is not logged', async () => {
  const { runtime, recipe, cooking } = await startRiceRuntime([{}]);
  await saveRows(runtime, {
    slotOverrides: [{ id: DINNER_ID, date: TODAY, meal: 'dinner', recipeId: recipe.id, servings: 0 }],
  });

  const { result } = await cooking.confirmSlot(DINNER_ID);

  expect(result).toMatchObject({ status: 'recorded', isExcluded: true });
});
