import { createMirrorStore } from './createMirrorStore';

export function createPantryStore(context) {
  return createMirrorStore(context, ['pantryItems', 'foodDefaults']);
}
