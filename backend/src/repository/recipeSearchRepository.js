export const SCAN_ROW_COUNT = 5000;

const MATCH_CONDITION = `
  ($1::tsquery IS NULL OR terms @@ $1)
  AND ($2::real IS NULL OR minutes <= $2)
  AND ($3::real IS NULL OR kcal <= $3)
  AND ($4::real IS NULL OR protein >= $4)`;

// OFFSET 0 keeps the condition out of the subquery, so that the rows are read in rank order until the page is full.
const SCAN_QUERY = `
  SELECT rank, recipe_id AS "recipeId"
  FROM (SELECT * FROM recipe_search WHERE rank > $5 AND rank <= $5 + ${SCAN_ROW_COUNT} ORDER BY rank OFFSET 0) AS next_rows
  WHERE ${MATCH_CONDITION} ORDER BY rank LIMIT $6`;

// OFFSET 0 keeps the rank out of the subquery, so that the matches come from the other indexes.
const INDEX_QUERY = `
  SELECT rank, recipe_id AS "recipeId"
  FROM (SELECT rank, recipe_id FROM recipe_search WHERE ${MATCH_CONDITION} OFFSET 0) AS matches
  WHERE rank > $5::integer + ${SCAN_ROW_COUNT} ORDER BY rank LIMIT $6`;

/**
 * Returns the first limit matches after afterRank as { rank, recipeId }. A common query fills the page from the next
 * SCAN_ROW_COUNT rows. Any other query usually has few matches, so reading all of them through the indexes is fast.
 */
export async function findMatches(database, { tsquery, maxMinutes, maxCalories, minProtein, afterRank, limit }) {
  const values = [tsquery || null, maxMinutes, maxCalories, minProtein, afterRank];
  const { rows: scannedRows } = await database.query(SCAN_QUERY, [...values, limit]);
  if (scannedRows.length === limit) {
    return scannedRows;
  }
  const { rows: indexedRows } = await database.query(INDEX_QUERY, [...values, limit - scannedRows.length]);
  return [...scannedRows, ...indexedRows];
}

export async function countSearchableRecipes(database) {
  const { rows } = await database.query('SELECT coalesce(max(rank), 0) AS "recipeCount" FROM recipe_search');
  return rows[0].recipeCount;
}
