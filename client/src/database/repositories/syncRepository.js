import { createTableRepository } from '../createTableRepository';

/**
 * A key is { tableName, recordId }. An entry's status is 'queued' until the server answers its push, and then
 * 'synced', 'rejected', or 'deferred' while the household's storage is full.
 */
export function createSyncRepository(session) {
  const table = createTableRepository(session, 'syncEntries');

  /** Returns the entry of each key, in the same order, with undefined for a key that has none. */
  async function listByKeys(keys) {
    const ids = keys.map(getEntryId);
    const entryById = new Map((await table.listByIds(ids)).map((entry) => [entry.id, entry]));
    return ids.map((id) => entryById.get(id));
  }

  async function countByStatus(status) {
    const [{ count }] = await session.runSql('SELECT count(*) AS count FROM syncEntries WHERE status = ?', [status]);
    return count;
  }

  async function requeueByStatus(status) {
    const entries = await table.listWhere('status = ?', [status]);
    await table.saveAll(entries.map((entry) => ({ ...entry, status: 'queued' })));
  }

  return {
    syncEntries: {
      ...table,
      listByKeys,
      countByStatus,
      requeueByStatus,
      listQueued: (limit) => table.listWhere("status = 'queued'", [], { orderBy: 'version, rowid', limit }),
      listQueuedAfter: (version) => table.listWhere("status = 'queued' AND version > ?", [version]),
      saveEntries: (entries) => table.saveAll(entries.map((entry) => ({ ...entry, id: getEntryId(entry) }))),
      clearEntries: async () => table.removeAll((await table.listAll()).map((entry) => entry.id)),
    },
  };
}

function getEntryId({ tableName, recordId }) {
  return `${tableName}/${recordId}`;
}
