export const CREATE_BARCODE_TABLES = `
  -- What the user last saved for a barcode, which fills the next scan of it. id is the barcode's lookup key.
  CREATE TABLE rememberedProducts (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    foodId TEXT,
    qty REAL NOT NULL,
    unit TEXT NOT NULL,
    category TEXT NOT NULL,
    location TEXT NOT NULL,
    labelAllergens JSON_TEXT NOT NULL DEFAULT '[]',
    updatedAt TEXT NOT NULL
  );
`;
