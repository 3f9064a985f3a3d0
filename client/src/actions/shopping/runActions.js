import {
  createPurchases,
  estimateTotal,
  listLines,
  listNonFoodItemIds,
  planLineStorage,
} from '@thyme-left/domain/shopping';
import { partition } from 'es-toolkit';
import { readDeviceValue, saveDeviceValue } from '../deviceValues';
import { createDomainContext, readFoodDefaults } from '../pantryWrites';
import { moveLinesToPantry, removeLines } from './listWrites';

const RUN_STATE_ID = 'groceryRun';

export function createRunActions(context) {
  const { database, services } = context;

  function startRun(listId) {
    return database.runTransaction(async (repositories) => {
      if (!(await hasRunOfList(repositories, listId))) {
        const value = { id: services.createId(), listId, startedAt: services.clock.now().toISOString() };
        await saveDeviceValue(repositories, RUN_STATE_ID, value);
      }
    });
  }

  /**
   * Moves the checked lines of a list to the pantry, records total (by default their estimate) and ends the run.
   * The items of unfrozenItemIds stay out of the freezer whatever the plan says. Those of nonFoodItemIds, by default
   * the ones whose names are not food, stay out of the pantry.
   */
  function finishRun({ listId, total = null, unfrozenItemIds = [], nonFoodItemIds }) {
    return database.runTransaction(async (repositories) => {
      const { today } = createDomainContext(context);
      const storageContext = { shoppingDate: today, foodDefaults: await readFoodDefaults(repositories) };
      const lines = listLines(await repositories.listItems.listByListId(listId), listId).filter((line) => line.checked);
      const excludedIds = nonFoodItemIds ?? listNonFoodItemIds(lines);
      const [nonFoodLines, foodLines] = partition(lines, (line) => excludedIds.includes(line.item.id));
      const transfers = foodLines.map((line) => ({
        line,
        frozenShare: unfrozenItemIds.includes(line.item.id) ? 0 : planLineStorage(line, storageContext).frozenShare,
      }));
      const purchases = createPurchases(lines, { total: total ?? estimateTotal(lines).total, date: today });

      await moveLinesToPantry(repositories, transfers, context);
      await removeLines(repositories, nonFoodLines, context);
      await repositories.purchases.saveAll(purchases);
      await endRunOfList(repositories, listId);
      return { count: lines.length };
    });
  }

  /** Removes the spending of a finished run. Its food stays in the pantry. */
  function deletePurchase(runId) {
    return database.runTransaction(async ({ purchases }) => {
      const rows = await purchases.listByRunId(runId);
      await purchases.removeAll(rows.map((row) => row.id));
    });
  }

  return {
    startRun,
    finishRun,
    deletePurchase,
    cancelRun: () => database.runTransaction(({ deviceState }) => deviceState.remove(RUN_STATE_ID)),
  };
}

export async function endRunOfList(repositories, listId) {
  if (await hasRunOfList(repositories, listId)) {
    await repositories.deviceState.remove(RUN_STATE_ID);
  }
}

async function hasRunOfList(repositories, listId) {
  const run = await readDeviceValue(repositories, RUN_STATE_ID);
  return run?.listId === listId;
}
