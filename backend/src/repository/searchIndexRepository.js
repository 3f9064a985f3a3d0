import { runTransaction } from '../database/runTransaction.js';

// The lock makes concurrent rebuilds run in sequence. It does not block searches.
const PREPARE_REBUILD = `
  LOCK TABLE catalog_recipes IN SHARE ROW EXCLUSIVE MODE;
  SET LOCAL work_mem = '64MB';
  SET LOCAL maintenance_work_mem = '128MB'`;

const BUILD_SEARCH_TABLE = `
  CREATE TABLE next_recipe_search (LIKE recipe_search);
  INSERT INTO next_recipe_search (rank, minutes, kcal, protein, recipe_id, terms)
    SELECT row_number() OVER (ORDER BY quality DESC, id), minutes, kcal, protein, id, terms
    FROM catalog_recipes ORDER BY quality DESC, id;
  CREATE UNIQUE INDEX ON next_recipe_search (rank);
  CREATE INDEX ON next_recipe_search USING gin (terms);
  CREATE INDEX ON next_recipe_search (minutes, kcal, protein);
  CREATE INDEX ON next_recipe_search (kcal, protein);
  CREATE INDEX ON next_recipe_search (protein);
  ANALYZE next_recipe_search`;

// Terms with a colon are title words and filter values: see catalog/searchTerms.js.
const BUILD_LEXICON = `
  CREATE TABLE next_recipe_lexicon (LIKE recipe_lexicon);
  INSERT INTO next_recipe_lexicon (word, recipe_count)
    SELECT word, ndoc FROM ts_stat('SELECT terms FROM next_recipe_search') WHERE word NOT LIKE '%:%'
    ORDER BY ndoc DESC, word;
  CREATE INDEX ON next_recipe_lexicon (recipe_count DESC, word);
  CREATE UNIQUE INDEX ON next_recipe_lexicon (word);
  ANALYZE next_recipe_lexicon`;

const REPLACE_TABLES = `
  DROP TABLE recipe_search, recipe_lexicon;
  ALTER TABLE next_recipe_search RENAME TO recipe_search;
  ALTER TABLE next_recipe_lexicon RENAME TO recipe_lexicon`;

/** Rebuilds the search tables from catalog_recipes. Searches use the previous tables until the commit. */
export function rebuildSearchIndex(pool) {
  return runTransaction(pool, async (connection) => {
    for (const statements of [PREPARE_REBUILD, BUILD_SEARCH_TABLE, BUILD_LEXICON, REPLACE_TABLES]) {
      await connection.query(statements);
    }
  });
}
