import { createTableRepository } from '../createTableRepository';

export function createCookingRepository(session) {
  return {
    cookEvents: createTableRepository(session, 'cookEvents'),
  };
}
