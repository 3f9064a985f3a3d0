export const CREATE_SHOPPING_TABLES = `
  -- The main list has the id 'main' on every phone. Its budget is the weekly budget.
  -- planDates are the days whose meals it covers, and dismissedNeedIds the needs of those meals that the user removed.
  CREATE TABLE shoppingLists (
    id TEXT PRIMARY KEY,
    name TEXT,
    isTemplate BOOLEAN NOT NULL DEFAULT 0,
    budget REAL,
    planDates JSON_TEXT NOT NULL DEFAULT '[]',
    dismissedNeedIds JSON_TEXT NOT NULL DEFAULT '[]',
    updatedAt TEXT NOT NULL,
    deletedAt TEXT
  );

  -- One row for each food of a list. needs says why it is listed, amounts what is left to get, and cartAmounts what
  -- is checked. qty and the columns after it are derived from these. batchId prefixes the ids of its pantry batches.
  CREATE TABLE listItems (
    id TEXT PRIMARY KEY,
    listId TEXT NOT NULL,
    name TEXT NOT NULL,
    foodId TEXT,
    aisle TEXT NOT NULL DEFAULT 'other',
    note TEXT,
    pack JSON_TEXT,
    needs JSON_TEXT NOT NULL DEFAULT '[]',
    amounts JSON_TEXT NOT NULL DEFAULT '[]',
    cartAmounts JSON_TEXT NOT NULL DEFAULT '[]',
    batchId TEXT,
    qty REAL,
    unit TEXT,
    packs INTEGER,
    estPrice REAL,
    checked BOOLEAN NOT NULL DEFAULT 0,
    sourceRecipeIds JSON_TEXT NOT NULL DEFAULT '[]',
    updatedAt TEXT NOT NULL,
    deletedAt TEXT
  );

  -- The user's correction to a food's pack. id is the food key, and name is the pack's unit, such as 'bottle'.
  CREATE TABLE packSizes (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    size REAL NOT NULL CHECK (size > 0),
    unit TEXT NOT NULL,
    price REAL,
    updatedAt TEXT NOT NULL,
    deletedAt TEXT
  );

  -- One row for each category of a grocery run.
  CREATE TABLE purchases (
    id TEXT PRIMARY KEY,
    runId TEXT NOT NULL,
    date TEXT NOT NULL,
    category TEXT NOT NULL,
    total REAL NOT NULL,
    updatedAt TEXT NOT NULL,
    deletedAt TEXT
  );
  CREATE INDEX purchasesByDate ON purchases (date);
`;
