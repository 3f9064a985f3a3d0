import { createMirrorStore } from './createMirrorStore';

export function createAccountStore({ database }) {
  return createMirrorStore(database, []);
}
