import { createMirrorStore } from './createMirrorStore';

export function createPantryStore({ database }) {
  return createMirrorStore(database, ['pantryItems', 'foodDefaults']);
}
