-- revision is incremented under this row's lock by each push, so revisions become visible in ascending order.
CREATE TABLE households (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
  revision bigint NOT NULL DEFAULT 0
);

CREATE TABLE household_members (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  household_id uuid NOT NULL REFERENCES households ON DELETE CASCADE,
  joined_at timestamptz NOT NULL
);
CREATE INDEX household_members_by_household ON household_members (household_id);

CREATE TABLE household_invites (
  code_hash bytea PRIMARY KEY,
  household_id uuid NOT NULL REFERENCES households ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);

-- fields is JSON, or NULL for a tombstone. Its type is text because jsonb rejects NUL characters and lone surrogates.
CREATE TABLE sync_records (
  household_id uuid NOT NULL REFERENCES households ON DELETE CASCADE,
  table_name text COLLATE "C" NOT NULL,
  id text COLLATE "C" NOT NULL,
  revision bigint NOT NULL,
  updated_at timestamptz NOT NULL,
  fields text,
  PRIMARY KEY (household_id, table_name, id)
);
CREATE INDEX sync_records_by_revision ON sync_records (household_id, revision);
