/** A word that needs one more edit must occur in this many times more recipes to be the better correction. */
const EDIT_PENALTY_FACTOR = 50;
/** Corrections come from this many of the most frequent words, which bounds their cost. */
const CORRECTABLE_WORD_COUNT = 10_000;

/** Returns the words that start with prefix as { word, recipeCount }: prefix itself, then the most frequent. */
export async function findCompletions(database, { prefix, limit }) {
  const { rows } = await database.query(
    `SELECT word, recipe_count AS "recipeCount" FROM recipe_lexicon
     WHERE starts_with(word, $1) ORDER BY word = $1 DESC, recipe_count DESC, word LIMIT $2`,
    [prefix, limit],
  );
  return rows;
}

/** Returns the most likely correction of word within maxDistance edits, or null. */
export async function findCorrection(database, { word, maxDistance, minRecipeCount }) {
  const { rows } = await database.query(
    `SELECT word FROM (SELECT * FROM recipe_lexicon ORDER BY recipe_count DESC, word LIMIT ${CORRECTABLE_WORD_COUNT}) AS words
     WHERE recipe_count >= $3 AND abs(length(word) - length($1)) <= $2 AND levenshtein_less_equal(word, $1, $2) <= $2
     ORDER BY recipe_count / power(${EDIT_PENALTY_FACTOR}, levenshtein(word, $1)) DESC, word LIMIT 1`,
    [word, maxDistance, minRecipeCount],
  );
  return rows[0]?.word ?? null;
}
