import { createTableRepository } from '../createTableRepository';

export function createShoppingRepository(session) {
  return {
    shoppingLists: createTableRepository(session, 'shoppingLists'),
    listItems: createTableRepository(session, 'listItems'),
    packSizes: createTableRepository(session, 'packSizes'),
    purchases: createTableRepository(session, 'purchases'),
  };
}
