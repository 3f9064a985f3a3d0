export const CREATE_COOKING_TABLES = `
  -- rescuedCount is the number of foods that the meal used within 3 days of their expiry.
  CREATE TABLE cookEvents (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL,
    meal TEXT NOT NULL,
    cookedAt TEXT NOT NULL,
    recipeId TEXT NOT NULL,
    title TEXT NOT NULL,
    cuisine TEXT,
    servings INTEGER NOT NULL,
    slotId TEXT,
    rescuedCount INTEGER NOT NULL DEFAULT 0,
    updatedAt TEXT NOT NULL
  );
  CREATE INDEX cookEventsByDate ON cookEvents (date);
`;
