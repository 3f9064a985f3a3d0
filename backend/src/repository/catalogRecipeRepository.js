/** Inserts or updates rows of parseRecipeLine. An unchanged row is not rewritten. */
export async function upsertCatalogRecipes(database, rows) {
  await database.query(
    `INSERT INTO catalog_recipes AS stored (id, quality, minutes, kcal, protein, terms, recipe)
     SELECT id, quality, minutes, kcal, protein, array_to_tsvector(terms), recipe::json
     FROM json_to_recordset($1)
       AS loaded (id text, quality smallint, minutes real, kcal real, protein real, terms text[], recipe text)
     ON CONFLICT (id) DO UPDATE
     SET (quality, minutes, kcal, protein, terms, recipe) =
       (excluded.quality, excluded.minutes, excluded.kcal, excluded.protein, excluded.terms, excluded.recipe)
     WHERE stored::text <> excluded::text`,
    [JSON.stringify(rows)],
  );
}

/** Returns the recipes in the order of recipeIds. */
export async function findCatalogRecipes(database, recipeIds) {
  const { rows } = await database.query(
    'SELECT recipe FROM catalog_recipes WHERE id = ANY ($1) ORDER BY array_position($1, id)',
    [recipeIds],
  );
  return rows.map((row) => row.recipe);
}
