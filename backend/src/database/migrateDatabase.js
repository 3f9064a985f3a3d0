import { fileURLToPath } from 'node:url';
import { noop } from 'es-toolkit';
import { runner } from 'node-pg-migrate';

const MIGRATION_DIRECTORY = fileURLToPath(new URL('migration', import.meta.url));

/**
 * Applies the pending migrations, or only the first migrationCount of them. Instances that start together wait for
 * each other on an advisory lock.
 */
export async function migrateDatabase(databaseUrl, migrationCount = Infinity) {
  await runner({
    databaseUrl,
    dir: MIGRATION_DIRECTORY,
    direction: 'up',
    count: migrationCount,
    migrationsTable: 'migrations',
    advisoryLockMode: 'wait',
    singleTransaction: true,
    log: noop,
  });
}
