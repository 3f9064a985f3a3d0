import { createTableRepository } from '../createTableRepository';

export function createNutritionRepository(session) {
  return {
    foodLogs: createTableRepository(session, 'foodLogs'),
  };
}
