import { uniq } from 'es-toolkit';
import { createPantryItem } from './itemDefaults.js';
import { getItemKey, groupBatchesByKey } from './itemFood.js';
import { copyLowThreshold, findThresholdBatch, getLowStockAlertInstant } from './lowStock.js';

/**
 * Returns { addedItems, replacedItems }: one new batch for each draft, and the "Out" rows that they replace.
 * A draft whose lowThreshold is undefined inherits the food's threshold.
 */
export function addBatches(pantryItems, drafts, context) {
  const batchesByKey = groupBatchesByKey(pantryItems);
  const listExistingBatches = (item) => batchesByKey.get(getItemKey(item)) ?? [];

  const addedItems = drafts.map((draft) => {
    const batches = listExistingBatches(draft);
    const item = { ...createPantryItem(draft, context), lowStockNotifiedAt: getLowStockAlertInstant(batches) };
    const thresholdBatch = draft.lowThreshold === undefined && findThresholdBatch(batches);
    return thresholdBatch ? copyLowThreshold(item, thresholdBatch) : item;
  });
  const replacedItems = uniq(addedItems.flatMap(listExistingBatches)).filter((batch) => batch.qty === 0);

  return { addedItems, replacedItems };
}
