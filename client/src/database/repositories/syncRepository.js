import { createTableRepository } from '../createTableRepository';

/** A key is { tableName, recordId }. */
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

  return {
    syncEntries: {
      ...table,
      listByKeys,
      countByStatus,
      listQueued: (limit) => table.listWhere("status = 'queued'", [], { orderBy: 'version, rowid', limit }),
      listQueuedAfter: (version) => table.listWhere("status = 'queued' AND version > ?", [version]),
      listRejected: () => table.listWhere("status = 'rejected'"),
      saveEntries: (entries) => table.saveAll(entries.map((entry) => ({ ...entry, id: getEntryId(entry) }))),
      clearEntries: async () => table.removeAll((await table.listAll()).map((entry) => entry.id)),
    },
  };
}

function getEntryId({ tableName, recordId }) {
  return `${tableName}/${recordId}`;
}
