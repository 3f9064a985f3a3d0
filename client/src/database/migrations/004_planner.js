export const CREATE_PLANNER_TABLES = `
  -- status 'active' is a calendar week. status 'saved' is a named plan whose slots are in savedSlots.
  CREATE TABLE mealPlans (
    id TEXT PRIMARY KEY,
    status TEXT NOT NULL,
    weekStart TEXT,
    name TEXT,
    rating INTEGER,
    shoppingDate TEXT,
    generatedAt TEXT,
    savedSlots JSON_TEXT,
    updatedAt TEXT NOT NULL,
    deletedAt TEXT
  );

  -- id is '<date>:<meal>'. kind is 'recipe', 'leftovers' or 'eating_out'. status is 'planned', 'cooked' or 'skipped'.
  -- A leftovers slot has the recipeId of the slot sourceSlotId, which also cooks its servings.
  -- Without a sourceSlotId, it is served from leftovers that are in the pantry already.
  CREATE TABLE planSlots (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL,
    meal TEXT NOT NULL,
    kind TEXT NOT NULL DEFAULT 'recipe',
    recipeId TEXT,
    servings INTEGER NOT NULL,
    sourceSlotId TEXT,
    rotationId TEXT,
    isLocked BOOLEAN NOT NULL DEFAULT 0,
    status TEXT NOT NULL DEFAULT 'planned',
    feedback TEXT NOT NULL DEFAULT 'none',
    updatedAt TEXT NOT NULL,
    deletedAt TEXT
  );
  CREATE INDEX planSlotsByDate ON planSlots (date);
  CREATE INDEX planSlotsByFeedback ON planSlots (feedback);

  CREATE TABLE rotations (
    id TEXT PRIMARY KEY,
    recipeId TEXT NOT NULL,
    meal TEXT NOT NULL,
    every TEXT NOT NULL,
    nextDate TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    deletedAt TEXT
  );
`;
