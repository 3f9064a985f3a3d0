export const CREATE_RECIPE_TABLES = `
  -- source is 'user', 'imported' or 'online'. Built-in recipes are bundled, not stored.
  -- isInMyRecipes is false for a recipe that is stored only because a plan or a log refers to it.
  CREATE TABLE recipes (
    id TEXT PRIMARY KEY,
    source TEXT NOT NULL,
    externalId TEXT,
    isInMyRecipes BOOLEAN NOT NULL DEFAULT 1,
    title TEXT NOT NULL,
    minutes INTEGER,
    servings INTEGER NOT NULL CHECK (servings > 0),
    minimumServings INTEGER,
    meals JSON_TEXT NOT NULL DEFAULT '[]',
    cuisine TEXT,
    dishType TEXT,
    tags JSON_TEXT NOT NULL DEFAULT '[]',
    picture TEXT,
    imageUrl TEXT,
    ingredients JSON_TEXT NOT NULL,
    steps JSON_TEXT NOT NULL,
    nutritionPerServing JSON_TEXT,
    sourceUrl TEXT,
    creditText TEXT,
    license TEXT,
    updatedAt TEXT NOT NULL,
    deletedAt TEXT
  );

  -- What this user thinks of a recipe. id is the recipe's id.
  CREATE TABLE recipeFeedback (
    id TEXT PRIMARY KEY,
    cooked INTEGER NOT NULL DEFAULT 0,
    skipped INTEGER NOT NULL DEFAULT 0,
    lastCookedOn TEXT,
    lastSkippedOn TEXT,
    isFavorite BOOLEAN NOT NULL DEFAULT 0,
    isHidden BOOLEAN NOT NULL DEFAULT 0,
    updatedAt TEXT NOT NULL
  );

  -- The user's photo of a recipe, which is never synced. id is the recipe's id.
  CREATE TABLE recipePhotos (
    id TEXT PRIMARY KEY,
    dataUri TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  );
`;
