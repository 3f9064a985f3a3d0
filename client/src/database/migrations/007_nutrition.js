export const CREATE_NUTRITION_TABLES = `
  -- Nutrients are for one serving, and null when unknown. A log with a slotId replaces that slot's planned serving.
  CREATE TABLE foodLogs (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL,
    meal TEXT NOT NULL,
    name TEXT NOT NULL,
    recipeId TEXT,
    foodId TEXT,
    slotId TEXT,
    servings REAL NOT NULL,
    kcal REAL,
    protein REAL,
    carbs REAL,
    fat REAL,
    updatedAt TEXT NOT NULL
  );
  CREATE INDEX foodLogsByDate ON foodLogs (date);
`;
