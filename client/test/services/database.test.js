import { openDatabaseAsync } from 'expo-sqlite';
import { createDatabaseService } from '../../src/services/database';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(async (name) => ({ name })) }));

test('returns the same connection when the app mounts again', async () => {
  const database = createDatabaseService();

  expect(await database.open()).toBe(await database.open());
});

test('opens the database again after a failure', async () => {
  const database = createDatabaseService();
  openDatabaseAsync.mockRejectedValueOnce(new Error('disk I/O error'));

  await expect(database.open()).rejects.toThrow('disk I/O error');

  expect(await database.open()).toEqual({ name: 'thyme-left.db' });
});
