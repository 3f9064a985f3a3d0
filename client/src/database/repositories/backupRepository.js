import { chunk } from 'es-toolkit';
import { createTableRepository } from '../createTableRepository';

// Bounds the size of one statement, since a row of recipePhotos holds a whole photo.
const ROWS_PER_STATEMENT = 200;

export function createBackupRepository(session) {
  async function readTables(tableNames) {
    const tables = {};
    for (const tableName of tableNames) {
      const rows = await createTableRepository(session, tableName).listAll();
      tables[tableName] = rows.map(({ updatedAt, deletedAt, ...fields }) => fields);
    }
    return tables;
  }

  /** Empties every table, tombstones included, and then stores the rows of tables. */
  async function replaceAllTables(tables) {
    for (const tableName of Object.keys(session.tableSchemas)) {
      const repository = createTableRepository(session, tableName);
      const storedRows = await session.runSql(`SELECT id FROM ${tableName}`);
      await repository.purgeAll(storedRows.map((row) => row.id));
      for (const rows of chunk(tables[tableName] ?? [], ROWS_PER_STATEMENT)) {
        await repository.saveAll(rows);
      }
    }
  }

  return { backup: { readTables, replaceAllTables } };
}
