import { createTableRepository } from '../createTableRepository';

export function createSyncRepository(session) {
  return {};
}
