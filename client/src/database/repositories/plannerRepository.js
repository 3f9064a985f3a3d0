import { createTableRepository } from '../createTableRepository';

export function createPlannerRepository(session) {
  return {
    mealPlans: createTableRepository(session, 'mealPlans'),
    planSlots: createTableRepository(session, 'planSlots'),
    rotations: createTableRepository(session, 'rotations'),
  };
}
