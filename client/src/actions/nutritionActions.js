import { createSlotOverride, getLogSlotId } from '@thyme-left/domain/nutrition';

/** An entry is a foodLogs row, or a planned serving, which has a planStatus. No action here writes to the plan. */
export function createNutritionActions({ database, services, t }) {
  /** Adds entry if it has no id. */
  function saveEntry(entry) {
    return database.runTransaction(async ({ foodLogs, slotOverrides }) => {
      if (entry.planStatus) {
        await slotOverrides.save(createSlotOverride(entry));
      } else {
        const name = entry.name || t('nutrition.unnamedEntry');
        await foodLogs.save({ ...entry, id: entry.id ?? services.createId(), name });
      }
    });
  }

  /** Also excludes the planned serving that entry counted, which would otherwise replace it. */
  function removeEntry(entry) {
    return database.runTransaction(async ({ foodLogs, planSlots, slotOverrides }) => {
      const slot = await planSlots.getById(getLogSlotId(entry));
      if (entry.recipeId && entry.recipeId === slot?.recipeId) {
        await slotOverrides.save(createSlotOverride({ ...entry, slotId: slot.id, servings: 0 }));
      }
      if (!entry.planStatus) {
        await foodLogs.remove(entry.id);
      }
    });
  }

  return { saveEntry, removeEntry };
}
