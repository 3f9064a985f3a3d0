import { readDatabaseUrl } from '../config.js';
import { createPool } from '../database/createPool.js';
import { migrateDatabase } from '../database/migrateDatabase.js';

/** Runs the entry point main. A failure prints its message and sets the exit code to 1. */
export async function runCommand(main) {
  try {
    await main();
  } catch (error) {
    // A refused connection to a host with several addresses is an AggregateError, whose message is empty.
    console.error(error.message || error.code);
    process.exitCode = 1;
  }
}

/** Migrates the database at DATABASE_URL, calls operation(pool) and closes the pool. */
export async function runWithDatabase(operation) {
  const databaseUrl = readDatabaseUrl(process.env);
  await migrateDatabase(databaseUrl);
  const pool = createPool(databaseUrl);
  try {
    return await operation(pool);
  } finally {
    await pool.end();
  }
}
