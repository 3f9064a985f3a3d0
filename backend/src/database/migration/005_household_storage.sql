-- The bytes that a record counts toward its household's limit. The constant covers its other columns and index entries.
CREATE FUNCTION count_record_bytes(id text, fields text) RETURNS integer LANGUAGE sql IMMUTABLE AS $$
  SELECT 200 + octet_length(id) + coalesce(octet_length(fields), 0)
$$;

-- Every push updates households first, so this statement's table lock delays pushes until the triggers exist.
ALTER TABLE households ADD COLUMN stored_bytes bigint NOT NULL DEFAULT 0;

UPDATE households SET stored_bytes = totals.byte_count
FROM (SELECT household_id, sum(count_record_bytes(id, fields)) AS byte_count FROM sync_records GROUP BY 1) totals
WHERE households.id = totals.household_id;

-- Triggers maintain stored_bytes because they see the version that a write replaced. The upsert's own snapshot
-- predates its lock on the household, so it can miss a concurrent push.
CREATE FUNCTION count_inserted_records() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE households SET stored_bytes = stored_bytes + totals.byte_count
  FROM (SELECT household_id, sum(count_record_bytes(id, fields)) AS byte_count FROM new_records GROUP BY 1) totals
  WHERE households.id = totals.household_id;
  RETURN NULL;
END
$$;

CREATE FUNCTION count_updated_records() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE households SET stored_bytes = stored_bytes + totals.byte_count
  FROM (
    SELECT household_id, sum(byte_count) AS byte_count FROM (
      SELECT household_id, count_record_bytes(id, fields) AS byte_count FROM new_records
      UNION ALL
      SELECT household_id, -count_record_bytes(id, fields) FROM old_records
    ) changes GROUP BY 1
  ) totals
  WHERE households.id = totals.household_id AND totals.byte_count <> 0;
  RETURN NULL;
END
$$;

CREATE TRIGGER sync_records_inserted AFTER INSERT ON sync_records
REFERENCING NEW TABLE AS new_records
FOR EACH STATEMENT EXECUTE FUNCTION count_inserted_records();

CREATE TRIGGER sync_records_updated AFTER UPDATE ON sync_records
REFERENCING OLD TABLE AS old_records NEW TABLE AS new_records
FOR EACH STATEMENT EXECUTE FUNCTION count_updated_records();
