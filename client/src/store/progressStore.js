import { createMirrorStore } from './createMirrorStore';

export function createProgressStore({ database }) {
  return createMirrorStore(database, []);
}
