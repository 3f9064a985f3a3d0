import { createTableRepository } from '../createTableRepository';

export function createBackupRepository(session) {
  return {};
}
