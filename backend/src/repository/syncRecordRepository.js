// Parameters $2 to $5 are the result of toColumnArrays. position counts from 1.
const PUSHED_RECORDS = `unnest($2::text[], $3::text[], $4::timestamptz[], $5::text[])
  WITH ORDINALITY AS pushed (table_name, id, updated_at, fields, position)`;

/**
 * Writes records in one statement. The later updatedAt wins, and a tie keeps the stored version.
 * A stored version that wins also gets a new revision, so the phone whose write lost pulls it again.
 * Returns false, and writes nothing, if the household already stores maxStoredBytes or more.
 */
export async function upsertRecords(database, householdId, records, maxStoredBytes = Number.MAX_SAFE_INTEGER) {
  const { rowCount } = await database.query({
    name: 'upsertRecords',
    text: `WITH household AS (
             UPDATE households SET revision = revision + $6 WHERE id = $1 AND stored_bytes < $7
             RETURNING id, revision - $6 AS base_revision
           ), upsert AS (
             INSERT INTO sync_records AS stored (household_id, revision, table_name, id, updated_at, fields)
             SELECT household.id, base_revision + position, table_name, pushed.id, updated_at, fields
             FROM household, ${PUSHED_RECORDS}
             ON CONFLICT (household_id, table_name, id) DO UPDATE SET
               revision = excluded.revision,
               updated_at = greatest(stored.updated_at, excluded.updated_at),
               fields = CASE WHEN excluded.updated_at > stored.updated_at THEN excluded.fields ELSE stored.fields END
             WHERE (stored.updated_at, stored.fields) IS DISTINCT FROM (excluded.updated_at, excluded.fields)
           )
           SELECT FROM household`,
    values: [householdId, ...toColumnArrays(records), records.length, maxStoredBytes],
  });
  return rowCount > 0;
}

/** Returns the records that would add to the household's stored bytes: new ones, and larger versions that would win. */
export async function listGrowingRecords(database, householdId, records) {
  const { rows } = await database.query(
    `SELECT position::integer FROM ${PUSHED_RECORDS}
     LEFT JOIN sync_records stored ON (household_id, stored.table_name, stored.id) = ($1, pushed.table_name, pushed.id)
     WHERE stored.id IS NULL OR (
       pushed.updated_at > stored.updated_at
       AND count_record_bytes(pushed.id, pushed.fields) > count_record_bytes(stored.id, stored.fields)
     )`,
    [householdId, ...toColumnArrays(records)],
  );
  return rows.map(({ position }) => records[position - 1]);
}

function toColumnArrays(records) {
  return [
    records.map(({ table }) => table),
    records.map(({ id }) => id),
    records.map(({ updatedAt }) => updatedAt),
    records.map(({ fields }) => fields && JSON.stringify(fields)),
  ];
}

/**
 * Returns { records, cursor, hasMore } for the revisions after since. The page ends with the record that reaches
 * maxBytes.
 */
export async function listRecordsSince(database, householdId, { since, maxRecords, maxBytes }) {
  const { rows } = await database.query({
    name: 'listRecordsSince',
    text: `SELECT * FROM (
             SELECT table_name AS "table", id, updated_at AS "updatedAt", fields, revision,
               lead(revision) OVER by_revision IS NOT NULL AS "hasMore",
               sum(octet_length(fields)) OVER by_revision - coalesce(octet_length(fields), 0) AS preceding_bytes
             FROM sync_records WHERE household_id = $1 AND revision > $2
             WINDOW by_revision AS (ORDER BY revision)
             ORDER BY revision LIMIT $3
           ) page WHERE coalesce(preceding_bytes, 0) < $4 ORDER BY revision`,
    values: [householdId, since, maxRecords, maxBytes],
  });
  const { revision, hasMore } = rows.at(-1) ?? { revision: since, hasMore: false };
  return {
    records: rows.map(({ table, id, updatedAt, fields }) => ({ table, id, updatedAt, fields: JSON.parse(fields) })),
    cursor: Number(revision),
    hasMore,
  };
}

/** Returns the updatedAt of a record that is not a tombstone, or null. */
export async function findRecordTime(database, householdId, { table, id }) {
  const { rows } = await database.query(
    'SELECT updated_at FROM sync_records WHERE household_id = $1 AND table_name = $2 AND id = $3 AND fields IS NOT NULL',
    [householdId, table, id],
  );
  return rows[0]?.updated_at ?? null;
}
