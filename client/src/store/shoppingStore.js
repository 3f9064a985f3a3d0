import { createMirrorStore } from './createMirrorStore';

export function createShoppingStore(context) {
  return createMirrorStore(context, ['shoppingLists', 'listItems', 'packSizes']);
}
