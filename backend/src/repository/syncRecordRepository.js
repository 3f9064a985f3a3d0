/**
 * Writes records in one statement. The later updatedAt wins, and a tie keeps the stored version.
 * A stored version that wins also gets a new revision, so the phone whose write lost pulls it again.
 */
export async function upsertRecords(database, householdId, records) {
  await database.query({
    name: 'upsertRecords',
    text: `WITH household AS (
             UPDATE households SET revision = revision + $2 WHERE id = $1 RETURNING id, revision - $2 AS base_revision
           )
           INSERT INTO sync_records AS stored (household_id, revision, table_name, id, updated_at, fields)
           SELECT household.id, base_revision + position, table_name, pushed.id, updated_at, fields
           FROM household, unnest($3::text[], $4::text[], $5::timestamptz[], $6::text[])
             WITH ORDINALITY AS pushed (table_name, id, updated_at, fields, position)
           ON CONFLICT (household_id, table_name, id) DO UPDATE SET
             revision = excluded.revision,
             updated_at = greatest(stored.updated_at, excluded.updated_at),
             fields = CASE WHEN excluded.updated_at > stored.updated_at THEN excluded.fields ELSE stored.fields END
           WHERE (stored.updated_at, stored.fields) IS DISTINCT FROM (excluded.updated_at, excluded.fields)`,
    values: [
      householdId,
      records.length,
      records.map(({ table }) => table),
      records.map(({ id }) => id),
      records.map(({ updatedAt }) => updatedAt),
      records.map(({ fields }) => fields && JSON.stringify(fields)),
    ],
  });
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
