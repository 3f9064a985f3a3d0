import { applySlotOverride, isServingLogged } from '@thyme-left/domain/nutrition';

/**
 * Logs the serving of a confirmed slot with the user's edits, unless it is logged already or the user excluded it.
 * Resolves to { isExcluded }.
 */
export async function logPlannedServing({ foodLogs, slotOverrides }, serving) {
  const dayLogs = await foodLogs.listBetween(serving.date, serving.date);
  const log = applySlotOverride(serving, await slotOverrides.getById(serving.slotId));
  const isExcluded = log.servings === 0;
  if (!isExcluded && !isServingLogged(serving, dayLogs)) {
    await foodLogs.save(log);
  }
  return { isExcluded };
}
