import { applyEntries, toEntries } from '@thyme-left/domain/shopping';
import { updateListItems } from './listWrites';
import { endRunOfList } from './runActions';

export function createListActions(context) {
  const { runTransaction } = context.database;

  function saveList(fields) {
    return runTransaction(async (repositories) => {
      await repositories.shoppingLists.save(fields);
      return fields.id;
    });
  }

  function writeEntries(repositories, listId, entries) {
    const updateItems = (listContext) => applyEntries(entries, listContext);
    return updateListItems(repositories, { listId, updateItems }, context);
  }

  function saveTemplate(listId, name) {
    return runTransaction(async (repositories) => {
      const id = context.services.createId();
      await repositories.shoppingLists.save({ id, name, isTemplate: true });
      await writeEntries(repositories, id, toEntries(await repositories.listItems.listByListId(listId)));
      return id;
    });
  }

  /** Removes every line. The list stops following the plan too, or it would offer to add the lines again. */
  function clearList(listId) {
    return runTransaction(async (repositories) => {
      await removeListContents(repositories, listId);
      await repositories.shoppingLists.save({ id: listId, planDates: [], dismissedNeedIds: [] });
    });
  }

  function deleteList(listId) {
    return runTransaction(async (repositories) => {
      await removeListContents(repositories, listId);
      await repositories.shoppingLists.remove(listId);
    });
  }

  return {
    saveTemplate,
    clearList,
    deleteList,
    createList: (name) => saveList({ id: context.services.createId(), name }),
    renameList: (listId, name) => saveList({ id: listId, name }),
    /** A budget of 0 or null turns it off. */
    setBudget: (listId, budget) => saveList({ id: listId, budget: budget || null }),
    applyTemplate: (entries, listId) => runTransaction((repositories) => writeEntries(repositories, listId, entries)),
  };
}

async function removeListContents(repositories, listId) {
  const items = await repositories.listItems.listByListId(listId);
  await repositories.listItems.removeAll(items.map((item) => item.id));
  await endRunOfList(repositories, listId);
}
