import { createTableRepository } from '../createTableRepository';

const HAS_FEEDBACK = "feedback IN ('like', 'pass')";

export function createPlannerRepository(session) {
  const planSlots = createTableRepository(session, 'planSlots');

  return {
    mealPlans: createTableRepository(session, 'mealPlans'),
    planSlots: {
      ...planSlots,
      listFrom: (startDate) => planSlots.listWhere('date >= ?', [startDate], { orderBy: 'date' }),
      listWithFeedback: () => planSlots.listWhere(HAS_FEEDBACK, [], { orderBy: 'feedback' }),
    },
    rotations: createTableRepository(session, 'rotations'),
  };
}
