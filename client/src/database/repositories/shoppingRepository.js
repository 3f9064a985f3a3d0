import { createTableRepository } from '../createTableRepository';

export function createShoppingRepository(session) {
  const listItems = createTableRepository(session, 'listItems');
  const purchases = createTableRepository(session, 'purchases');

  return {
    shoppingLists: createTableRepository(session, 'shoppingLists'),
    listItems: { ...listItems, listByListId: (listId) => listItems.listWhere('listId = ?', [listId]) },
    packSizes: createTableRepository(session, 'packSizes'),
    purchases: { ...purchases, listByRunId: (runId) => purchases.listWhere('runId = ?', [runId]) },
  };
}
