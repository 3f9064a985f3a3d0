import { uniq } from 'es-toolkit';
import { findFood } from '../foods/findFood.js';
import { listSpellings } from '../foods/listSpellings.js';
import { getNameIndex } from '../foods/matchFoodName.js';
import { normalizeFoodName, splitWords } from '../foods/normalizeFoodName.js';
import { getSearchTexts, getSearchVocabulary } from './searchIndex.js';

const MAX_QUERY_LENGTH = 100;
const MAX_QUERY_WORD_COUNT = 8;
const STOP_WORDS = ['a', 'and', 'for', 'in', 'n', 'of', 'on', 'or', 'recipe', 'recipes', 'the', 'with'];

/**
 * Returns the recipes whose title, ingredients or categories contain every word of query. Whole words rank before
 * prefixes ("egg" before "eggplant") and titles before ingredients; ties keep the order of recipes.
 * corpus is a superset of recipes. A word that occurs in it is never treated as a typo.
 */
export function searchRecipes(recipes, query, corpus = recipes) {
  const words = listQueryWords(query);
  if (words.length === 0) {
    return recipes;
  }

  const vocabulary = getSearchVocabulary(corpus);
  const termGroups = words.map((word) => listSearchTerms(word, vocabulary));
  const matches = searchTerms(recipes, termGroups);
  // An alias of several words, such as "spring onion", matches only as a whole.
  const food = matches.length === 0 ? findFood(words.join(' ')) : null;
  return food ? searchTerms(recipes, [[toCompleteTerm(food.name)]]) : matches;
}

/** Builds the search index of corpus. Call it when a search field gets the focus, so that no keystroke builds it. */
export function prepareRecipeSearch(corpus) {
  getSearchVocabulary(corpus);
  getNameIndex();
}

function listQueryWords(query) {
  const words = splitWords(query.slice(0, MAX_QUERY_LENGTH));
  const significantWords = words.filter((word) => !STOP_WORDS.includes(word));
  return (significantWords.length > 0 ? significantWords : words).slice(0, MAX_QUERY_WORD_COUNT);
}

/** The trailing space prevents a prefix match: "peas" does not find peanuts. */
function toCompleteTerm(text) {
  return `${normalizeFoodName(text)} `;
}

/** Returns the terms that word can stand for: itself, its singular, the food that it is an alias of, or corrections. */
function listSearchTerms(word, vocabulary) {
  if (vocabulary.has(word)) {
    return [word, toCompleteTerm(word)];
  }
  if (vocabulary.get(normalizeFoodName(word))?.isWord) {
    return [toCompleteTerm(word)];
  }
  const food = findFood(word);
  return food ? [toCompleteTerm(food.name)] : listSpellings(word, vocabulary).filter((term) => vocabulary.has(term));
}

/** Returns the recipes that contain one term of each group, best first. */
function searchTerms(recipes, termGroups) {
  const hasPrefixes = createTextMatcher(termGroups, (term) => ` ${term}`);
  const hasWholeWords = createTextMatcher(termGroups, (term) => ` ${term.trim()} `);
  const prefixMatches = recipes.filter((recipe) => hasPrefixes(getSearchTexts(recipe).fullText));
  const wordMatches = prefixMatches.filter((recipe) => hasWholeWords(getSearchTexts(recipe).fullText));

  return uniq([
    ...wordMatches.filter((recipe) => hasWholeWords(getSearchTexts(recipe).titleText)),
    ...wordMatches,
    ...prefixMatches.filter((recipe) => hasPrefixes(getSearchTexts(recipe).titleText)),
    ...prefixMatches,
  ]);
}

function createTextMatcher(termGroups, toSubstring) {
  const substringGroups = termGroups.map((terms) => terms.map(toSubstring));
  return (text) => substringGroups.every((substrings) => substrings.some((substring) => text.includes(substring)));
}
