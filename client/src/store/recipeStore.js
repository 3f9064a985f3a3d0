import { createMirrorStore } from './createMirrorStore';

export function createRecipeStore({ database }) {
  return createMirrorStore(database, ['recipes', 'recipeFeedback']);
}
