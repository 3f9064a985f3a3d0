import { createPurchases, estimateTotal, listLines, planLineStorage } from '@thyme-left/domain/shopping';
import { createDomainContext, readFoodDefaults } from '../pantryWrites';
import { moveLinesToPantry } from './listWrites';

const RUN_STATE_ID = 'groceryRun';

export function createRunActions(context) {
  const { database, services } = context;

  function startRun(listId) {
    return database.runTransaction(async (repositories) => {
      if (!(await hasRunOfList(repositories, listId))) {
        const value = { id: services.createId(), listId, startedAt: services.clock.now().toISOString() };
        await repositories.deviceState.save({ id: RUN_STATE_ID, value });
      }
    });
  }

  /**
   * Moves the checked lines of a list to the pantry, records total (by default their estimate) and ends the run.
   * The items of unfrozenItemIds stay out of the freezer whatever the plan says.
   */
  function finishRun({ listId, total = null, unfrozenItemIds = [] }) {
    return database.runTransaction(async (repositories) => {
      const { today } = createDomainContext(context);
      const storageContext = { shoppingDate: today, foodDefaults: await readFoodDefaults(repositories) };
      const lines = listLines(await repositories.listItems.listByListId(listId), listId).filter((line) => line.checked);
      const transfers = lines.map((line) => ({
        line,
        frozenShare: unfrozenItemIds.includes(line.item.id) ? 0 : planLineStorage(line, storageContext).frozenShare,
      }));
      const purchases = createPurchases(lines, { total: total ?? estimateTotal(lines).total, date: today });

      await moveLinesToPantry(repositories, transfers, context);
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
  const row = await repositories.deviceState.getById(RUN_STATE_ID);
  return row?.value?.listId === listId;
}
