import { createMirrorStore } from './createMirrorStore';

export function createShoppingStore({ database }) {
  return createMirrorStore(database, ['shoppingLists', 'listItems', 'packSizes']);
}
