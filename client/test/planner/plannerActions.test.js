import { PLANNER_RECORD_SCHEMAS, hasKnownConflict, parseSlotId } from '@thyme-left/domain/planner';
import { findRecipe } from '../../src/store/recipeSelectors';
import { getPlanInput } from '../../src/utils/planInput';
import { TODAY, createTestServices, saveRows, startTestRuntime } from '../support/testRuntime';
import { NEXT_WEEK, PANCAKES, PIZZA, PLAIN_RICE, createMealSlot, getSlot } from './plannerFixtures';

async function startPlanner(rows = {}, profile) {
  const services = createTestServices();
  const runtime = await startTestRuntime({ services, profile });
  await runtime.actions.account.purchasePlan('yearly');
  await saveRows(runtime, rows);
  return runtime;
}

function listRecipeIds({ stores }, weekStart) {
  return getPlanInput(stores, weekStart).plan.slots.map((slot) => slot.recipeId);
}

describe('generateWeek', () => {
  test('refuses without Plus', async () => {
    const { actions } = await startTestRuntime();

    await expect(actions.planner.generateWeek(TODAY)).rejects.toThrow('learningPlanner');
  });

  test('gives another week the second time', async () => {
    const runtime = await startPlanner();
    await runtime.actions.planner.generateWeek(NEXT_WEEK);
    const firstRecipeIds = listRecipeIds(runtime, NEXT_WEEK);

    await runtime.actions.planner.generateWeek(NEXT_WEEK);

    expect(firstRecipeIds).toHaveLength(21);
    expect(listRecipeIds(runtime, NEXT_WEEK)).not.toEqual(firstRecipeIds);
  });

  test('keeps locked and cooked meals', async () => {
    const planSlots = [
      createMealSlot('2027-01-11:lunch', PANCAKES, { status: 'cooked', feedback: 'like' }),
      createMealSlot('2027-01-13:dinner', PIZZA, { isLocked: true }),
    ];
    const runtime = await startPlanner({ planSlots });

    await runtime.actions.planner.generateWeek(TODAY);

    expect(planSlots.map((slot) => getSlot(runtime, slot.id))).toMatchObject(planSlots);
  });

  test('undo restores the earlier week', async () => {
    const runtime = await startPlanner({ planSlots: [createMealSlot('2027-01-13:dinner', PIZZA)] });
    const { undo } = await runtime.actions.planner.generateWeek(TODAY);

    await undo();

    expect(listRecipeIds(runtime, TODAY)).toEqual([PIZZA.id]);
  });

  test('plans one of My Recipes when only it uses the food that is expiring', async () => {
    const ingredients = [{ name: 'duck breast', amount: 400, unit: 'g' }, ...PLAIN_RICE.ingredients];
    const runtime = await startPlanner({ recipes: [{ ...PLAIN_RICE, id: 'duck_rice', ingredients }] });
    await runtime.actions.pantry.addItems([{ name: 'Duck breast', qty: 400, unit: 'g', expiresOn: '2027-01-13' }]);

    await runtime.actions.planner.generateWeek(TODAY);

    expect(listRecipeIds(runtime, TODAY)).toContain('duck_rice');
  });
});

describe('cell edits', () => {
  test('planning a recipe changes only its cell', async () => {
    const runtime = await startPlanner({
      planSlots: [createMealSlot('2027-01-12:dinner', PANCAKES), createMealSlot('2027-01-13:dinner', PANCAKES)],
    });
    const listener = jest.fn();
    runtime.database.subscribe(listener);

    await runtime.actions.planner.planRecipe(parseSlotId('2027-01-13:dinner'), { recipe: PIZZA });

    const slotChanges = listener.mock.calls[0][0].changes.filter((change) => change.tableName === 'planSlots');
    expect(slotChanges).toMatchObject([{ id: '2027-01-13:dinner', after: { recipeId: PIZZA.id } }]);
  });

  test('a cooked meal cannot be replaced', async () => {
    const cookedSlot = createMealSlot('2027-01-11:lunch', PANCAKES, { status: 'cooked' });
    const { actions } = await startPlanner({ planSlots: [cookedSlot] });

    await expect(actions.planner.planRecipe(cookedSlot, { recipe: PIZZA })).rejects.toThrow('past or cooked');
  });

  test('planning an online recipe stores it outside My Recipes', async () => {
    const { actions, stores } = await startPlanner();
    const recipe = { ...PLAIN_RICE, id: 'online_7', source: 'online' };

    await actions.planner.planRecipe(parseSlotId('2027-01-13:dinner'), { recipe });

    expect(findRecipe(stores.recipes.getState(), 'online_7').isInMyRecipes).toBe(false);
  });

  test('swapping conflicts gives each a different allowed recipe and keeps leftovers linked', async () => {
    const planSlots = [
      createMealSlot('2027-01-12:dinner', PIZZA),
      createMealSlot('2027-01-13:lunch', PIZZA, { kind: 'leftovers', sourceSlotId: '2027-01-12:dinner' }),
      createMealSlot('2027-01-14:dinner', PIZZA),
    ];
    const runtime = await startPlanner({ planSlots }, { allergies: ['milk'] });

    const { result: recipes } = await runtime.actions.planner.swapForBestAlternatives(planSlots);

    expect(recipes.map((recipe) => hasKnownConflict(recipe, { allergies: ['milk'] }))).toEqual([false, false]);
    expect(recipes[0].id).not.toBe(recipes[1].id);
    expect(getSlot(runtime, '2027-01-13:lunch')).toMatchObject({ kind: 'leftovers', recipeId: recipes[0].id });
  });
});

describe('history', () => {
  const OLD_SLOTS = [
    createMealSlot('2024-03-04:dinner', PIZZA, { status: 'cooked', feedback: 'pass' }),
    createMealSlot('2024-03-05:breakfast', PANCAKES, { status: 'cooked' }),
  ];

  async function restartWithRows(rows) {
    const { services, stop } = await startPlanner(rows);
    stop();
    return startTestRuntime({ services });
  }

  test('loads an old slot at start only if it has feedback', async () => {
    const { stores } = await restartWithRows({ planSlots: OLD_SLOTS });

    expect(stores.planner.getState().planSlots).toMatchObject([{ id: '2024-03-04:dinner' }]);
  });

  test('a pass from years ago still outranks a rotation', async () => {
    const rotation = { id: PIZZA.id, recipeId: PIZZA.id, meal: 'dinner', every: 'week', nextDate: '2027-01-15' };
    const { actions } = await restartWithRows({ planSlots: OLD_SLOTS, rotations: [rotation] });

    const { result } = await actions.planner.generateWeek(TODAY);

    expect(result.notices).toContainEqual({ type: 'rotationSkipped', recipeId: PIZZA.id });
  });

  test('a like replaces an earlier pass of the recipe', async () => {
    const recentSlot = createMealSlot('2027-01-10:dinner', PIZZA, { status: 'cooked' });
    const runtime = await startPlanner({ planSlots: [...OLD_SLOTS, recentSlot] });

    await runtime.actions.planner.setFeedback(recentSlot, 'like');

    expect(getSlot(runtime, '2024-03-04:dinner').feedback).toBe('none');
  });
});

test('every stored row satisfies its record schema', async () => {
  const { actions, stores } = await startPlanner({}, { hasLeftoverLunches: true });
  await actions.planner.saveRotation(PIZZA, { meal: 'dinner', every: 'month', nextDate: '2027-01-15' });
  await actions.planner.planEatingOut(parseSlotId('2027-01-16:dinner'));
  await actions.planner.setShoppingDate(TODAY, '2027-01-12');
  await actions.planner.generateWeek(TODAY);
  await actions.planner.savePlan(TODAY, 'Winter');

  for (const [tableName, schema] of Object.entries(PLANNER_RECORD_SCHEMAS)) {
    const rows = stores.planner.getState()[tableName].map(({ updatedAt, deletedAt, ...row }) => row);
    expect(schema.array().nonempty().parse(rows)).toEqual(rows);
  }
});
