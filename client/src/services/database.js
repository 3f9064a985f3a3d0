import { openDatabaseAsync } from 'expo-sqlite';

export const DATABASE_NAME = 'thyme-left.db';

export function createDatabaseService() {
  return { open: () => openDatabaseAsync(DATABASE_NAME) };
}
