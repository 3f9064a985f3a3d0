import { createTableRepository } from '../createTableRepository';

export function createProgressRepository(session) {
  return {};
}
