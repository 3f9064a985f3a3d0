export const CREATE_SETTINGS_TABLES = `
  -- One row for each profile field that stays on the phone. id is the field's name.
  CREATE TABLE settings (
    id TEXT PRIMARY KEY,
    value JSON_TEXT,
    updatedAt TEXT NOT NULL
  );

  -- One row for each profile field that a household shares. id is the field's name.
  CREATE TABLE householdSettings (
    id TEXT PRIMARY KEY,
    value JSON_TEXT,
    updatedAt TEXT NOT NULL,
    deletedAt TEXT
  );

  -- One row for each household member who shares allergies.
  CREATE TABLE sharedAllergies (
    id TEXT PRIMARY KEY,
    allergies JSON_TEXT NOT NULL,
    avoidedFoods JSON_TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    deletedAt TEXT
  );

  -- State of this installation, such as an unfinished cook or the sync cursor. A backup omits it.
  CREATE TABLE deviceState (
    id TEXT PRIMARY KEY,
    value JSON_TEXT,
    updatedAt TEXT NOT NULL
  );

  CREATE TABLE errorReports (
    id TEXT PRIMARY KEY,
    at TEXT NOT NULL,
    message TEXT NOT NULL,
    stack TEXT,
    updatedAt TEXT NOT NULL
  );
`;
