import { getFoodKey } from '@thyme-left/domain/foods';
import {
  MAIN_LIST_ID,
  addEntries,
  getItemLine,
  isEmptyItem,
  listPlanNeedIds,
  removeLine,
  setItemChecked,
  setItemPack,
  setLineAmount,
} from '@thyme-left/domain/shopping';
import { union } from 'es-toolkit';
import { moveLinesToPantry, readList, saveListItems, updateListItems } from './listWrites';

export function createLineActions(context) {
  const { runTransaction } = context.database;

  /** entries is [{ name, foodId?, qty?, unit? }]. An entry without a qty asks for one pack, once. */
  function addFoods(entries, listId = MAIN_LIST_ID) {
    const updateItems = (listContext) => addEntries(entries, listContext);
    return runTransaction((repositories) => updateListItems(repositories, { listId, updateItems }, context));
  }

  /** An item that another phone has removed meanwhile is skipped. */
  function transformItem(itemId, transform) {
    return runTransaction(async (repositories) => {
      const items = await repositories.listItems.listByIds([itemId]);
      await saveListItems(repositories, items.map(transform));
    });
  }

  /** Runs write(repositories, storedLine) with the current state of line, unless it was removed. */
  function writeLine(line, write) {
    return runTransaction(async (repositories) => {
      const [storedLine] = await readLines(repositories, [line]);
      if (storedLine) {
        await write(repositories, storedLine);
      }
    });
  }

  function setAmount(line, amount) {
    return writeLine(line, (repositories, storedLine) =>
      saveListItems(repositories, [setLineAmount(storedLine, amount)]),
    );
  }

  function deleteLine(line) {
    return writeLine(line, async (repositories, storedLine) => {
      const item = removeLine(storedLine);
      await saveListItems(repositories, [item]);
      if (isEmptyItem(item)) {
        await dismissPlanNeeds(repositories, storedLine.item);
      }
    });
  }

  /** Moves lines that the user already has to the pantry, without recording a purchase. */
  function markLinesOwned(lines) {
    return runTransaction(async (repositories) => {
      const transfers = (await readLines(repositories, lines)).map((line) => ({ line }));
      await moveLinesToPantry(repositories, transfers, context);
    });
  }

  function checkAllLines(listId) {
    return runTransaction(async (repositories) => {
      const items = await repositories.listItems.listByListId(listId);
      const checkedItems = items.map((item) => setItemChecked(item, true));
      await saveListItems(repositories, checkedItems);
    });
  }

  /** Remembers pack for the food of item, and applies it to that food on every list. */
  function setPack(item, pack) {
    return runTransaction(async (repositories) => {
      const foodKey = getFoodKey(item);
      const items = (await repositories.listItems.listAll()).filter((other) => getFoodKey(other) === foodKey);
      const repackedItems = items.map((other) => setItemPack(other, pack));
      await repositories.packSizes.save({ id: foodKey, ...pack });
      await saveListItems(repositories, repackedItems);
    });
  }

  return {
    addFoods,
    setAmount,
    setPack,
    deleteLine,
    markLinesOwned,
    checkAllLines,
    setChecked: (itemId, isChecked) => transformItem(itemId, (item) => setItemChecked(item, isChecked)),
    setAisle: (itemId, aisle) => transformItem(itemId, (item) => ({ ...item, aisle })),
    setNote: (itemId, note) => transformItem(itemId, (item) => ({ ...item, note })),
  };
}

/** Returns the current state of each of lines that still exists. */
async function readLines(repositories, lines) {
  const items = await repositories.listItems.listByIds(lines.map((line) => line.item.id));
  return lines
    .flatMap((line) => items.filter((item) => item.id === line.item.id).map((item) => getItemLine(item, line.checked)))
    .filter((line) => line.amounts.length > 0);
}

async function dismissPlanNeeds(repositories, item) {
  const needIds = listPlanNeedIds(item);
  if (needIds.length > 0) {
    const list = await readList(repositories, item.listId);
    await repositories.shoppingLists.save({ id: list.id, dismissedNeedIds: union(list.dismissedNeedIds, needIds) });
  }
}
