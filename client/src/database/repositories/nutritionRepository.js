import { createTableRepository } from '../createTableRepository';

export function createNutritionRepository(session) {
  const foodLogs = createTableRepository(session, 'foodLogs');

  return {
    foodLogs: {
      ...foodLogs,
      /** Returns the logs that were added last, latest first. */
      listLatest: (limit) => foodLogs.listWhere('true', [], { orderBy: 'rowid DESC', limit }),
    },
    slotOverrides: createTableRepository(session, 'slotOverrides'),
  };
}
