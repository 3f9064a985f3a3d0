export class DatabaseVersionError extends Error {
  constructor(storedVersion, supportedVersion) {
    super(`database version ${storedVersion} is newer than supported version ${supportedVersion}`);
    this.name = 'DatabaseVersionError';
  }
}

/** Applies the pending migrations in one transaction, so that a failure leaves the database as it was. */
export async function migrateDatabase(connection, migrations) {
  const [{ user_version: storedVersion }] = await connection.getAllAsync('PRAGMA user_version', []);
  if (storedVersion > migrations.length) {
    throw new DatabaseVersionError(storedVersion, migrations.length);
  }
  if (storedVersion === migrations.length) {
    return;
  }
  const statements = [...migrations.slice(storedVersion), `PRAGMA user_version = ${migrations.length};`];
  await connection.withTransactionAsync(() => connection.execAsync(statements.join('\n')));
}
