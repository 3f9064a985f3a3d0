import { Mutex } from 'async-mutex';
import { intersectionBy, memoize } from 'es-toolkit';
import { createSession, getChangeKey } from './createSession';
import { migrateDatabase } from './migrateDatabase';
import { MIGRATIONS } from './migrations';
import { createRepositories } from './repositories';
import { revertChanges } from './revertChanges';
import { readTableSchemas } from './tableSchema';

// Overlapping transactions on one expo-sqlite connection roll each other back. The mutex belongs to the connection,
// because a remounted app opens it again while a write of the previous mount may still be running.
const getConnectionMutex = memoize(() => new Mutex(), { cache: new WeakMap() });

/**
 * Migrates the database and returns the only way to read and write it.
 * A change is { tableName, id, before, after }, where before is null for an insertion and after for a removal.
 * Each commit hook runs inside the transaction as hook(repositories, { changes, origin, now }).
 */
export async function openDatabase({ connection, clock, commitHooks = [] }) {
  const mutex = getConnectionMutex(connection);
  const tableSchemas = await mutex.runExclusive(async () => {
    await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;');
    await migrateDatabase(connection, MIGRATIONS);
    return readTableSchemas(connection);
  });
  const listeners = new Set();

  function openSession() {
    return createSession({ connection, tableSchemas, now: clock.now() });
  }

  function runQuery(read) {
    return mutex.runExclusive(() => read(createRepositories(openSession())));
  }

  /**
   * Runs write(repositories) atomically, publishes the changes, and resolves to { result, undo }.
   * write must not call runQuery or runTransaction, which would wait for it forever.
   */
  function runTransaction(write, { origin = 'user', hooks = commitHooks } = {}) {
    return mutex.runExclusive(async () => {
      const session = openSession();
      const repositories = createRepositories(session);
      let result;
      let ownChanges;
      await connection.withTransactionAsync(async () => {
        result = await write(repositories);
        ownChanges = session.listChanges();
        for (const runHook of hooks) {
          await runHook(repositories, { changes: session.listChanges(), origin, now: session.now });
        }
      });
      const changes = session.listChanges();
      publishChanges(changes, origin);
      // Undo restores the rows that write changed. The hooks run on the undo too, and correct their own rows.
      const undoableChanges = intersectionBy(changes, ownChanges, getChangeKey);
      const undo = () => runTransaction((current) => revertChanges(current, undoableChanges), { origin: 'undo' });
      return { result, undo };
    });
  }

  function publishChanges(changes, origin) {
    if (changes.length > 0) {
      listeners.forEach((listener) => listener({ changes, origin }));
    }
  }

  /** Rewrites the database file and empties its log, so that no deleted row remains in either. */
  function compact() {
    return mutex.runExclusive(() => connection.execAsync('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);'));
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return { runQuery, runTransaction, subscribe, compact, tableSchemas, waitUntilIdle: () => mutex.waitForUnlock() };
}
