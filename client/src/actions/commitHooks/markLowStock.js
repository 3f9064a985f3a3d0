import { listLowStockUpdates } from '@thyme-left/domain/pantry';
import { compact } from 'es-toolkit';

/** Keeps lowStockNotifiedAt true to the stock of each changed food. The phone that made a synced change has done so. */
export async function markLowStock(repositories, { changes, origin, now }) {
  const changedItems = changes
    .filter((change) => change.tableName === 'pantryItems')
    .flatMap(({ before, after }) => compact([before, after]));

  if (changedItems.length > 0 && origin !== 'sync') {
    await updateLowStockMarks(repositories, changedItems, now);
  }
}

export async function updateLowStockMarks({ pantryItems }, items, now) {
  await pantryItems.saveAll(listLowStockUpdates(await pantryItems.listBatchesOf(items), now));
}
