import { getFoodById, tokenizeFoodText } from '@thyme-left/domain/foods';
import { uniq } from 'es-toolkit';

const MAX_WORD_LENGTH = 40;
const MIN_PARTIAL_STOP_WORD_LENGTH = 3;
const WORD = /^[^\p{C}'\\:]+$/u;
const STOP_WORDS = new Set('a an and as for in of on or recipe the to with'.split(' '));
/** A word is indexed as it is. Every other term has a prefix, so one GIN index intersects words and filters. */
const TERM_PREFIXES = { word: '', title: 't:', diet: 'd:', cuisine: 'c:', meal: 'm:' };

function toTerms(kind, values) {
  return values.map((value) => TERM_PREFIXES[kind] + value);
}

/** Returns the distinct searchable words of text: lowercase, singular, without accents, and safe inside a tsquery. */
export function listSearchWords(text) {
  return uniq(tokenizeFoodText(text)).filter(
    (word) => word.length <= MAX_WORD_LENGTH && WORD.test(word) && !STOP_WORDS.has(word),
  );
}

/** Returns whether word is the start of a stop word, such as "wit". The index has no completion for it. */
export function isPartialStopWord(word) {
  return word.length >= MIN_PARTIAL_STOP_WORD_LENGTH && [...STOP_WORDS].some((stopWord) => stopWord.startsWith(word));
}

/** Returns the index terms of an analyzed recipe. Catalog names are included, so "eggplant" finds "aubergine". */
export function listRecipeTerms({ title, ingredients, cuisine, meals, diets }) {
  const cuisines = cuisine ? [cuisine] : [];
  const ingredientNames = ingredients.flatMap(({ name, foodId }) => [name, getFoodById(foodId)?.name]);
  return [
    ...listSearchWords([title, ...ingredientNames, ...cuisines, ...meals].join(' ')),
    ...toTerms('title', listSearchWords(title)),
    ...toTerms('diet', diets),
    ...toTerms('cuisine', cuisines),
    ...toTerms('meal', meals),
  ];
}

function matchAny(kind, values) {
  const lexemes = toTerms(kind, values).map((term) => `'${term}'`);
  return lexemes.length > 0 ? `(${lexemes.join(' | ')})` : null;
}

function matchAll(clauses) {
  return clauses.filter(Boolean).join(' & ');
}

/** Also matches a title that names the diet, so that a search for a recipe's exact title finds it. */
function matchTypedDiet(dietId) {
  const titleQuery = matchAll(listSearchWords(dietId).map((word) => matchAny('title', [word])));
  return `(${matchAny('diet', [dietId])} | ${titleQuery})`;
}

/**
 * Returns one tsquery for each tier of results: recipes with every word in the title, then the other recipes with
 * every word. wordGroups has the alternatives of each query word, and typedDiets the diets in the query text.
 */
export function buildTierQueries({ wordGroups, typedDiets = [], diet, cuisine, meal }) {
  const filters = [
    ...diet.map((id) => matchAny('diet', [id])),
    ...typedDiets.map(matchTypedDiet),
    matchAny('cuisine', cuisine),
    matchAny('meal', meal),
  ];
  if (wordGroups.length === 0) {
    return [matchAll(filters)];
  }
  const titleQuery = matchAll(wordGroups.map((words) => matchAny('title', words)));
  const wordQuery = matchAll(wordGroups.map((words) => matchAny('word', words)));
  return [matchAll([titleQuery, ...filters]), matchAll([wordQuery, `!(${titleQuery})`, ...filters])];
}
