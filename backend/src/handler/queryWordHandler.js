import { findFood } from '@thyme-left/domain/foods';
import { listSearchWords } from '../catalog/searchTerms.js';
import { findCompletions, findCorrection } from '../repository/recipeLexiconRepository.js';

const MAX_COMPLETION_COUNT = 8;
const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 5;
/** A word in the lexicon also matches completions and corrections that occur in this many times more recipes. */
const ALTERNATIVE_FREQUENCY_RATIO = 20;
/** A word in at most this many recipes may be a publisher's typo. */
const MAX_TYPO_RECIPE_COUNT = 2;

/** Returns word, and the catalog's name of its food when that is one word too: "aubergine" also matches "eggplant". */
function listSynonyms(word, food) {
  const nameWords = listSearchWords(food.name);
  return nameWords.length === 1 && nameWords[0] !== word ? [word, ...nameWords] : [word];
}

/**
 * Returns { alternatives, correction }: the lexicon words that a query word matches as a word, a prefix or a typo.
 * The name of a food is taken as complete and correct, so "pea" does not match "peanut", nor "beet" "beef".
 */
export async function expandQueryWord({ pool }, word) {
  const food = findFood(word);
  if (food) {
    return { alternatives: listSynonyms(word, food), correction: null };
  }
  const entries = await findCompletions(pool, { prefix: word, limit: MAX_COMPLETION_COUNT });
  const recipeCount = entries[0]?.word === word ? entries[0].recipeCount : 0;
  const minRecipeCount = recipeCount * ALTERNATIVE_FREQUENCY_RATIO;
  const completions = entries.filter((entry) => entry.recipeCount >= minRecipeCount).map((entry) => entry.word);
  if (completions.length > 0 || recipeCount > MAX_TYPO_RECIPE_COUNT || word.length < MIN_LENGTH_FOR_ONE_EDIT) {
    return { alternatives: [word, ...completions], correction: null };
  }
  const maxDistance = word.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1;
  const correction = await findCorrection(pool, {
    word,
    maxDistance: recipeCount > 0 ? 1 : maxDistance,
    minRecipeCount,
  });
  return { alternatives: correction ? [word, correction] : [word], correction };
}
