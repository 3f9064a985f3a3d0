export const CREATE_PANTRY_TABLES = `
  -- One row for each batch. recipeId is set on leftovers, whose qty counts servings.
  CREATE TABLE pantryItems (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    foodId TEXT,
    barcode TEXT,
    qty REAL NOT NULL CHECK (qty >= 0),
    unit TEXT NOT NULL,
    category TEXT NOT NULL,
    location TEXT NOT NULL,
    expiresOn TEXT,
    isExpiryEstimated BOOLEAN NOT NULL DEFAULT 0,
    openedOn TEXT,
    thawedOn TEXT,
    daysLeftWhenFrozen INTEGER,
    lowThreshold REAL,
    lowStockNotifiedAt TEXT,
    labelAllergens JSON_TEXT NOT NULL DEFAULT '[]',
    recipeId TEXT,
    addedAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    deletedAt TEXT
  );

  -- The user's own foods and corrections to a catalog food's defaults. id is the food key.
  CREATE TABLE foodDefaults (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    category TEXT,
    unit TEXT,
    qty REAL,
    location TEXT,
    shelfDays INTEGER,
    updatedAt TEXT NOT NULL,
    deletedAt TEXT
  );

  -- type is 'added', 'used' or 'discarded'. value is the estimated price of qty.
  -- daysLeft is null for an undated item, and daysHeld counts the days since the item was added.
  CREATE TABLE pantryEvents (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL,
    type TEXT NOT NULL,
    itemId TEXT NOT NULL,
    name TEXT NOT NULL,
    foodKey TEXT NOT NULL,
    category TEXT NOT NULL,
    qty REAL NOT NULL,
    unit TEXT NOT NULL,
    value REAL,
    daysLeft INTEGER,
    daysHeld INTEGER NOT NULL DEFAULT 0,
    updatedAt TEXT NOT NULL
  );
  CREATE INDEX pantryEventsByDate ON pantryEvents (date);
`;
