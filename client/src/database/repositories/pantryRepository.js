import { createTableRepository } from '../createTableRepository';

export function createPantryRepository(session) {
  return {
    pantryItems: createTableRepository(session, 'pantryItems'),
    foodDefaults: createTableRepository(session, 'foodDefaults'),
    pantryEvents: createTableRepository(session, 'pantryEvents'),
  };
}
