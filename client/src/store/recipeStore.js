import { createMirrorStore } from './createMirrorStore';

export function createRecipeStore(context) {
  return createMirrorStore(context, ['recipes', 'recipeFeedback']);
}
