import { getList, isEmptyItem, removeLine, toPantryDrafts } from '@thyme-left/domain/shopping';
import { isEqual, partition } from 'es-toolkit';
import { addPantryBatches } from '../pantryWrites';

/** Returns the list with listId, or the main list if there is none. */
export async function readList(repositories, listId) {
  return getList(await repositories.shoppingLists.listAll(), listId);
}

/**
 * Saves the items that updateItems(listContext) returns for a list, and returns { count }: the number of them that
 * have something new to get.
 */
export async function updateListItems(repositories, { listId, updateItems }, { services }) {
  const listItems = await repositories.listItems.listByListId(listId);
  const packSizes = await repositories.packSizes.listAll();
  const items = updateItems({ listId, listItems, packSizes, createId: services.createId });
  await saveListItems(repositories, items);

  const storedAmountsById = new Map(listItems.map((item) => [item.id, item.amounts]));
  const hasNewAmounts = ({ id, amounts }) => amounts.length > 0 && !isEqual(amounts, storedAmountsById.get(id));
  return { count: items.filter(hasNewAmounts).length };
}

/** Saves items, and removes those that have nothing left. */
export async function saveListItems(repositories, items) {
  const [emptyItems, otherItems] = partition(items, isEmptyItem);
  await repositories.listItems.saveAll(otherItems);
  await repositories.listItems.removeAll(emptyItems.map((item) => item.id));
}

/** Moves the line of each transfer, { line, frozenShare? }, from its list to the pantry. */
export async function moveLinesToPantry(repositories, transfers, context) {
  const drafts = transfers.flatMap(({ line, frozenShare }) => toPantryDrafts(line, frozenShare));
  const lines = transfers.map((transfer) => transfer.line);
  await addPantryBatches(repositories, drafts, context);
  await removeLines(repositories, lines, context);
}

export async function removeLines(repositories, lines, { services }) {
  // What stays of an item takes a new batchId, or its later purchase would overwrite the rows of this one.
  const remainingItems = lines.map((line) => ({ ...removeLine(line), batchId: services.createId() }));
  await saveListItems(repositories, remainingItems);
}
