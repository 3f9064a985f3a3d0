export const CREATE_SHOPPING_TABLES = `
  -- The main list has the id 'main' on every phone. Its budget is the weekly budget.
  CREATE TABLE shoppingLists (
    id TEXT PRIMARY KEY,
    name TEXT,
    isTemplate BOOLEAN NOT NULL DEFAULT 0,
    budget REAL,
    updatedAt TEXT NOT NULL,
    deletedAt TEXT
  );

  CREATE TABLE listItems (
    id TEXT PRIMARY KEY,
    listId TEXT NOT NULL,
    name TEXT NOT NULL,
    foodId TEXT,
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
