import { openDatabaseAsync } from 'expo-sqlite';

export const DATABASE_NAME = 'thyme-left.db';

export function createDatabaseService() {
  let connection = null;

  /**
   * Android can mount the app twice in one process. A second handle would share the native connection, which
   * expo-sqlite closes when the first handle is garbage collected.
   */
  async function open() {
    connection ??= await openDatabaseAsync(DATABASE_NAME);
    return connection;
  }

  return { open };
}
