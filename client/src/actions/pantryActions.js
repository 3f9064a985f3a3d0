import {
  copyLowThreshold,
  extendExpiry,
  findCorrections,
  getItemKey,
  learnFoodDefaults,
  moveBatch,
  openBatch,
  thawBatchPart,
  updatePantryItem,
} from '@thyme-left/domain/pantry';
import { compact, partition, uniqBy } from 'es-toolkit';
import {
  addPantryBatches,
  consumePantryBatches,
  createDomainContext,
  readFoodDefaults,
  recordPantryEvents,
} from './pantryWrites';

export function createPantryActions(context) {
  const { runTransaction } = context.database;

  /** Remembers each food outside the catalog as the user entered it. */
  function addItems(drafts) {
    return runTransaction(async (repositories) => {
      const items = await addPantryBatches(repositories, drafts, context);
      const foodDefaults = await readFoodDefaults(repositories);
      const ownFoods = uniqBy(items, getItemKey).filter((item) => item.foodId === null);
      const rows = ownFoods.map((item) => learnFoodDefaults(item, findCorrections(item, foodDefaults), foodDefaults));
      await repositories.foodDefaults.saveAll(compact(rows));
      return items;
    });
  }

  /** corrections are the fields to remember as the food's defaults. */
  function addItem(draft, corrections = {}) {
    return runTransaction(async (repositories) => {
      const [item] = await addPantryBatches(repositories, [draft], context);
      await saveFoodSettings(repositories, item, { corrections, hasNewThreshold: draft.lowThreshold !== undefined });
      return item;
    });
  }

  function updateItem(itemId, changes, corrections = {}) {
    return runTransaction(async (repositories) => {
      const storedItem = await repositories.pantryItems.getById(itemId);
      if (!storedItem) {
        throw new Error(`pantry item ${itemId} does not exist`);
      }
      const foodDefaults = await readFoodDefaults(repositories);
      const item = updatePantryItem(storedItem, changes, { ...createDomainContext(context), foodDefaults });
      await repositories.pantryItems.save(item);
      await removeRenamedFoodDefaults(repositories, storedItem);
      await saveFoodSettings(repositories, item, { corrections, hasNewThreshold: changes.lowThreshold !== undefined });
      return item;
    });
  }

  function consumeItems(uses) {
    return runTransaction((repositories) => consumePantryBatches(repositories, uses, context));
  }

  /** Records items as 'used' or 'discarded' and removes them. A staple stays as "Out", which keeps its threshold. */
  function finishItems(itemIds, eventType) {
    return runTransaction(async (repositories) => {
      const items = await repositories.pantryItems.listByIds(itemIds);
      const removals = items.filter((item) => item.qty > 0).map((item) => ({ type: eventType, item }));
      const [staples, otherItems] = partition(items, (item) => item.lowThreshold !== null);

      await repositories.pantryItems.saveAll(staples.map((item) => ({ ...item, qty: 0 })));
      await repositories.pantryItems.removeAll(otherItems.map((item) => item.id));
      await recordPantryEvents(repositories, removals, context);
    });
  }

  /** Removes items without an event. The hidden empty batches of their foods go too, or one would appear as "Out". */
  function deleteItems(itemIds) {
    return runTransaction(async ({ pantryItems }) => {
      const batches = await pantryItems.listBatchesOf(await pantryItems.listByIds(itemIds));
      const emptyBatchIds = batches.filter((batch) => batch.qty === 0).map((batch) => batch.id);
      await pantryItems.removeAll([...itemIds, ...emptyBatchIds]);
    });
  }

  /** Saves the row or rows that transformItem(item, domainContext) returns for each item, and returns them. */
  function transformItems(itemIds, transformItem) {
    return runTransaction(async ({ pantryItems }) => {
      const domainContext = createDomainContext(context);
      const rows = (await pantryItems.listByIds(itemIds)).flatMap((item) => transformItem(item, domainContext));
      await pantryItems.saveAll(rows);
      return rows;
    });
  }

  return {
    addItem,
    addItems,
    updateItem,
    consumeItems,
    finishItems,
    deleteItems,
    moveItems: (itemIds, location) => transformItems(itemIds, (item, { today }) => moveBatch(item, location, today)),
    thawItemPart: (itemId, qty) =>
      transformItems([itemId], (item, domainContext) => thawBatchPart(item, qty, domainContext)),
    openItem: (itemId) => transformItems([itemId], openBatch),
    extendItem: (itemId) => transformItems([itemId], (item, { today }) => extendExpiry(item, today)),
  };
}

/** Saves what applies to the food of item as a whole: its remembered defaults and its low-stock threshold. */
async function saveFoodSettings(repositories, item, { corrections, hasNewThreshold }) {
  const defaultsRow = learnFoodDefaults(item, corrections, await readFoodDefaults(repositories));
  if (defaultsRow) {
    await repositories.foodDefaults.save(defaultsRow);
  }
  if (hasNewThreshold) {
    const batches = await repositories.pantryItems.listBatchesOf([item]);
    await repositories.pantryItems.saveAll(batches.map((batch) => copyLowThreshold(batch, item)));
  }
}

/** Renaming the last batch of the user's own food corrects a typo, which must not stay among the suggestions. */
async function removeRenamedFoodDefaults({ pantryItems, foodDefaults }, previousItem) {
  const batches = await pantryItems.listBatchesOf([previousItem]);
  if (previousItem.foodId === null && batches.length === 0) {
    await foodDefaults.remove(getItemKey(previousItem));
  }
}
