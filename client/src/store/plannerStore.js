import { createMirrorStore } from './createMirrorStore';

export function createPlannerStore({ database }) {
  return createMirrorStore(database, ['mealPlans', 'planSlots', 'rotations']);
}
