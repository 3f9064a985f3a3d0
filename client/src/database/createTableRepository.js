import { isEqual, pick } from 'es-toolkit';
import { decodeRow } from './tableSchema';

// Takes one parameter, a JSON array of ids.
const HAS_LISTED_ID = 'id IN (SELECT entry.value FROM json_each(?) AS entry)';

/**
 * Returns the reads and writes that every table has. A shared table keeps a removed row as a tombstone,
 * which only listStoredByIds and writeRows see.
 */
export function createTableRepository(session, tableName) {
  const tableSchema = session.tableSchemas[tableName];
  const liveCondition = tableSchema.isShared ? 'deletedAt IS NULL' : 'true';

  async function queryRows(sql, parameters) {
    const storedRows = await session.runSql(sql, parameters);
    return storedRows.map((storedRow) => decodeRow(storedRow, tableSchema));
  }

  /** condition and orderBy are SQL written in a repository. Values go in parameters. */
  function listWhere(condition, parameters = [], { orderBy = 'rowid', limit = -1 } = {}) {
    const sql = `SELECT * FROM ${tableName} WHERE ${liveCondition} AND (${condition}) ORDER BY ${orderBy} LIMIT ?`;
    return queryRows(sql, [...parameters, limit]);
  }

  function listStoredByIds(ids) {
    return queryRows(`SELECT * FROM ${tableName} WHERE ${HAS_LISTED_ID}`, [JSON.stringify(ids)]);
  }

  async function getById(id) {
    const [row = null] = await listWhere('id = ?', [id]);
    return row;
  }

  async function indexStoredRows(rows) {
    const storedRows = await listStoredByIds(rows.map((row) => row.id));
    return new Map(storedRows.map((row) => [row.id, row]));
  }

  async function upsertRows(rows, storedRowById) {
    const writtenRows = rows.length === 0 ? [] : await queryRows(tableSchema.upsertSql, [JSON.stringify(rows)]);
    for (const row of writtenRows) {
      const before = toLiveRow(storedRowById.get(row.id));
      session.recordChange({ tableName, id: row.id, before, after: toLiveRow(row) });
    }
  }

  /** Inserts each row, or merges its fields into the row that has its id. Unchanged rows are not written. */
  async function saveAll(rows) {
    if (rows.length === 0) {
      return;
    }
    const storedRowById = await indexStoredRows(rows);
    const changedRows = rows.flatMap((row) => {
      const storedRow = storedRowById.get(row.id);
      const liveRow = toLiveRow(storedRow);
      const { updatedAt, deletedAt, ...fields } = pick(row, tableSchema.columnNames);
      const mergedRow = { ...liveRow, ...fields };
      return isEqual(mergedRow, liveRow) ? [] : [{ ...mergedRow, updatedAt: getNextUpdatedAt(storedRow, session.now) }];
    });
    await upsertRows(changedRows, storedRowById);
  }

  /** Deletes rows and leaves no tombstone. */
  async function purgeAll(ids) {
    const sql = `DELETE FROM ${tableName} WHERE ${HAS_LISTED_ID} RETURNING *`;
    for (const row of await queryRows(sql, [JSON.stringify(ids)])) {
      session.recordChange({ tableName, id: row.id, before: toLiveRow(row), after: null });
    }
  }

  async function writeTombstones(ids) {
    const rows = await listWhere(HAS_LISTED_ID, [JSON.stringify(ids)]);
    const tombstones = rows.map((row) => {
      const updatedAt = getNextUpdatedAt(row, session.now);
      return { ...row, updatedAt, deletedAt: updatedAt };
    });
    await upsertRows(tombstones, new Map(rows.map((row) => [row.id, row])));
  }

  async function removeAll(ids) {
    if (ids.length > 0) {
      await (tableSchema.isShared ? writeTombstones(ids) : purgeAll(ids));
    }
  }

  return {
    getById,
    listWhere,
    listStoredByIds,
    listAll: () => listWhere('true'),
    listByIds: (ids) => listWhere(HAS_LISTED_ID, [JSON.stringify(ids)]),
    /** For tables with a date column. Both ends are inclusive. */
    listBetween: (startDate, endDate) =>
      listWhere('date BETWEEN ? AND ?', [startDate, endDate], { orderBy: 'date, rowid' }),
    save: (row) => saveAll([row]),
    saveAll,
    remove: (id) => removeAll([id]),
    removeAll,
    purgeAll,
    /** Stores complete rows with the updatedAt and deletedAt that they carry. */
    writeRows: async (rows) => upsertRows(rows, await indexStoredRows(rows)),
  };
}

function toLiveRow(storedRow) {
  return storedRow && !storedRow.deletedAt ? storedRow : null;
}

/** An edit is always newer than the version that it replaces, even when the phone's clock is behind. */
function getNextUpdatedAt(storedRow, now) {
  const earliestTime = storedRow ? Date.parse(storedRow.updatedAt) + 1 : 0;
  return new Date(Math.max(now.getTime(), earliestTime)).toISOString();
}
