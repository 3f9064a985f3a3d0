import { addDays } from '@thyme-left/domain/dates';
import { getFoodById } from '@thyme-left/domain/foods';
import { createFoodDraft } from '@thyme-left/domain/nutrition';
import { getSlotId } from '@thyme-left/domain/planner';
import { range } from 'es-toolkit';

const HISTORY_DAY_COUNT = 42;

// A portion is [servings, servingUnit, foodId].
const COFFEE = [1, 'cup', 'brewed_coffee'];
const BANANA = [1, 'item', 'banana'];
const SNACKS = [
  [1, 'item', 'apple'],
  [1, 'handful', 'almond'],
  [1, 'cup', 'greek_yogurt'],
  [2, 'item', 'cookie'],
  [40, 'g', 'dark_chocolate'],
  [1, 'cup', 'orange_juice'],
  [1, 'item', 'granola_bar'],
  [1, 'cup', 'ice_cream'],
];
const SNACKS_PER_DAY = 3;
const PORTION_BY_UNPLANNED_MEAL = {
  breakfast: [0.75, 'cup', 'granola'],
  lunch: [1, 'item', 'sandwich'],
  dinner: [2, 'slice', 'pizza'],
};

/** Logs coffee and snacks for each past day, a meal wherever the plan counts none, and today's morning. */
export function seedNutrition({ database }, { today, scale }) {
  return database.runTransaction(async ({ foodLogs, planSlots }) => {
    const dates = range(-HISTORY_DAY_COUNT * scale, 0).map((dayOffset) => addDays(today, dayOffset));
    const slots = await planSlots.listBetween(dates[0], today);
    const countedSlotIds = new Set(
      slots.filter((slot) => slot.recipeId && slot.status !== 'skipped').map((slot) => slot.id),
    );

    await foodLogs.saveAll([
      ...dates.flatMap((date, dayIndex) => [...listMealLogs(date, countedSlotIds), ...listSnackLogs(date, dayIndex)]),
      createSampleLog(today, 'breakfast', COFFEE),
      createSampleLog(today, 'snack', BANANA),
    ]);
  });
}

function listMealLogs(date, countedSlotIds) {
  const unplannedLogs = Object.entries(PORTION_BY_UNPLANNED_MEAL)
    .filter(([meal]) => !countedSlotIds.has(getSlotId(date, meal)))
    .map(([meal, portion]) => createSampleLog(date, meal, portion));
  return [createSampleLog(date, 'breakfast', COFFEE), ...unplannedLogs];
}

function listSnackLogs(date, dayIndex) {
  return range(SNACKS_PER_DAY).map((snackIndex) =>
    createSampleLog(date, 'snack', SNACKS[(dayIndex * SNACKS_PER_DAY + snackIndex) % SNACKS.length]),
  );
}

function createSampleLog(date, meal, [servings, servingUnit, foodId]) {
  const draft = createFoodDraft(getFoodById(foodId), { servings, servingUnit });
  return { ...draft, id: `sample_log_${date}_${foodId}`, date, meal };
}
