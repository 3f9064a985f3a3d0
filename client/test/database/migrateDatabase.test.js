import { DatabaseVersionError, migrateDatabase } from '../../src/database/migrateDatabase';
import { createSqlJsDatabase } from '../support/sqlJsDatabase';

const CREATE_NOTES = "CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('kept');";
const ADD_COLOR = 'ALTER TABLE notes ADD COLUMN color TEXT;';

async function openAtFirstVersion() {
  const connection = await createSqlJsDatabase().open();
  await migrateDatabase(connection, [CREATE_NOTES]);
  return connection;
}

test('applies only the pending migrations and keeps the stored rows', async () => {
  const connection = await openAtFirstVersion();

  await migrateDatabase(connection, [CREATE_NOTES, ADD_COLOR]);

  expect(await connection.getAllAsync('SELECT * FROM notes', [])).toEqual([{ text: 'kept', color: null }]);
});

test('leaves the database as it was when a later migration fails', async () => {
  const connection = await openAtFirstVersion();

  await expect(migrateDatabase(connection, [CREATE_NOTES, ADD_COLOR, 'INVALID SQL;'])).rejects.toThrow('syntax error');

  expect(await connection.getAllAsync('SELECT * FROM notes', [])).toEqual([{ text: 'kept' }]);
});

test('refuses a database that a newer release wrote', async () => {
  const connection = await openAtFirstVersion();

  await expect(migrateDatabase(connection, [])).rejects.toThrow(DatabaseVersionError);
});
