export const CREATE_SYNC_TABLES = `
  -- One row for each shared row that sync knows. id is '<tableName>/<recordId>'.
  -- version is the row's updatedAt by the server's clock, in milliseconds.
  -- status is 'queued' until the server answers a push, and then 'synced' or 'rejected'.
  -- unknownFields holds the pulled fields that this release has no column for, which a push sends back.
  CREATE TABLE syncEntries (
    id TEXT PRIMARY KEY,
    tableName TEXT NOT NULL,
    recordId TEXT NOT NULL,
    version REAL NOT NULL,
    status TEXT NOT NULL,
    unknownFields JSON_TEXT,
    updatedAt TEXT NOT NULL
  );
  CREATE INDEX syncEntriesByStatus ON syncEntries (status, version);
`;
