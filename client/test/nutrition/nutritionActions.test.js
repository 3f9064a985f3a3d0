import { getFoodById } from '@thyme-left/domain/foods';
import {
  NUTRITION_RECORD_SCHEMAS,
  buildNutritionDays,
  createFoodDraft,
  createPlainDraft,
  createRecipeDraft,
} from '@thyme-left/domain/nutrition';
import { omit } from 'es-toolkit';
import { findRecipe } from '../../src/store/recipeSelectors';
import { listRows, startRiceRuntime } from '../cooking/cookingFixtures';
import { TODAY } from '../support/testRuntime';

const DINNER_ID = `${TODAY}:dinner`;

/** Plans a dinner of 360 kcal a serving for today. */
async function startWithPlannedDinner() {
  const { runtime, recipe, cooking } = await startRiceRuntime([{}]);
  const [plannedEntry] = await listEntries(runtime);
  return { runtime, recipe, cooking, nutrition: runtime.actions.nutrition, plannedEntry };
}

async function listEntries(runtime) {
  const records = {
    foodLogs: await listRows(runtime, 'foodLogs'),
    planSlots: await listRows(runtime, 'planSlots'),
    slotOverrides: await listRows(runtime, 'slotOverrides'),
  };
  const findStoredRecipe = (recipeId) => findRecipe(runtime.stores.recipes.getState(), recipeId);
  return buildNutritionDays({ startDate: TODAY, endDate: TODAY, records, findRecipe: findStoredRecipe })[0].entries;
}

test('cooking confirms the planned entry instead of adding another', async () => {
  const { runtime, cooking } = await startWithPlannedDinner();

  await cooking.confirmSlot(DINNER_ID);

  expect(await listEntries(runtime)).toMatchObject([{ kcal: 360, servings: 1 }]);
  expect(await listRows(runtime, 'foodLogs')).toHaveLength(1);
});

test('cooking keeps the servings that the user chose', async () => {
  const { runtime, cooking, nutrition, plannedEntry } = await startWithPlannedDinner();
  await nutrition.saveEntry({ ...plannedEntry, servings: 1.5 });

  await cooking.confirmSlot(DINNER_ID);

  expect(await listRows(runtime, 'foodLogs')).toMatchObject([{ servings: 1.5 }]);
});

test('cooking logs nothing for a meal that the user excluded', async () => {
  const { runtime, cooking, nutrition, plannedEntry } = await startWithPlannedDinner();
  await nutrition.removeEntry(plannedEntry);

  await cooking.confirmSlot(DINNER_ID);

  expect(await listEntries(runtime)).toEqual([]);
});

test('a planned recipe that is logged by hand and then cooked counts once', async () => {
  const { runtime, recipe, cooking, nutrition } = await startWithPlannedDinner();
  await nutrition.saveEntry({ ...createRecipeDraft(recipe), date: TODAY, meal: 'dinner' });

  await cooking.confirmSlot(DINNER_ID);

  expect(await listEntries(runtime)).toHaveLength(1);
});

test('editing and excluding a planned entry leave the plan unchanged', async () => {
  const { runtime, nutrition, plannedEntry } = await startWithPlannedDinner();
  const expectedSlots = await listRows(runtime, 'planSlots');

  await nutrition.saveEntry({ ...plannedEntry, servings: 2, meal: 'lunch' });
  await nutrition.removeEntry(plannedEntry);

  expect(await listRows(runtime, 'planSlots')).toEqual(expectedSlots);
});

test('deleting the log of a cooked slot does not restore its planned serving', async () => {
  const { runtime, cooking, nutrition } = await startWithPlannedDinner();
  await cooking.confirmSlot(DINNER_ID);
  const [log] = await listEntries(runtime);

  await nutrition.removeEntry(log);

  expect(await listEntries(runtime)).toEqual([]);
});

test.each(Object.keys(NUTRITION_RECORD_SCHEMAS))('the %s schema keeps every stored column', async (tableName) => {
  const { runtime, cooking, nutrition, plannedEntry } = await startWithPlannedDinner();
  const milk = createFoodDraft(getFoodById('milk'), { servings: 250, servingUnit: 'ml' });
  await nutrition.saveEntry({ ...milk, date: TODAY, meal: 'snack' });
  await nutrition.saveEntry({ ...createPlainDraft(''), kcal: 0, date: TODAY, meal: 'lunch' });
  await nutrition.saveEntry({ ...plannedEntry, servings: 0.5 });
  await cooking.confirmSlot(DINNER_ID);

  const records = (await listRows(runtime, tableName)).map((row) => omit(row, ['updatedAt']));

  expect(NUTRITION_RECORD_SCHEMAS[tableName].array().min(1).parse(records)).toEqual(records);
});
