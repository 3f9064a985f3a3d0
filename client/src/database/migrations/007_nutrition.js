export const CREATE_NUTRITION_TABLES = `
  -- Nutrients are for one serving, and null when unknown. One serving of a catalog food is one servingUnit of it.
  -- A log of a slot's recipe replaces that slot's planned serving.
  CREATE TABLE foodLogs (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL,
    meal TEXT NOT NULL,
    name TEXT NOT NULL,
    recipeId TEXT,
    foodId TEXT,
    slotId TEXT,
    servings REAL NOT NULL,
    servingUnit TEXT,
    kcal REAL,
    protein REAL,
    carbs REAL,
    fat REAL,
    updatedAt TEXT NOT NULL
  );
  CREATE INDEX foodLogsByDate ON foodLogs (date);

  -- The user's own meal and servings for the plan slot that has the same id. 0 servings excludes it from their day.
  CREATE TABLE slotOverrides (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL,
    recipeId TEXT NOT NULL,
    meal TEXT NOT NULL,
    servings REAL NOT NULL,
    updatedAt TEXT NOT NULL
  );
  CREATE INDEX slotOverridesByDate ON slotOverrides (date);
`;
