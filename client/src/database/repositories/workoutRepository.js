import { createTableRepository } from '../createTableRepository';

export function createWorkoutRepository(session) {
  return {};
}
