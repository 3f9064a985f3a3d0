import { once, sortBy, uniq } from 'es-toolkit';
import SearchableMap from 'minisearch/SearchableMap';
import { listFoodNames } from './catalog.js';
import { getPopularityRank } from './commonFoods.js';
import { FOODS } from './data/index.js';
import { isDescriptor } from './descriptors.js';
import { findFood } from './findFood.js';
import { listSpellings } from './listSpellings.js';
import { getNameIndex } from './matchFoodName.js';
import { splitWords } from './normalizeFoodName.js';

const DEFAULT_LIMIT = 8;
const MAX_QUERY_LENGTH = 80;
const MAX_QUERY_WORD_COUNT = 6;
const MIN_LENGTH_FOR_EXACT_MATCH = 3;

/** One entry a food, most common first. Each word in `names` is preceded by a space, which marks its start. */
const getEntries = once(() =>
  sortBy(
    FOODS.map((food) => ({
      food,
      rank: getPopularityRank(food),
      nameLength: food.name.length,
      name: ` ${splitWords(food.name).join(' ')}`,
      names: ` ${splitWords(listFoodNames(food).join(' ')).join(' ')}`,
    })),
    ['rank', 'nameLength'],
  ),
);

const getVocabulary = once(() => {
  const words = uniq(getEntries().flatMap((entry) => entry.names.trim().split(' ')));
  return SearchableMap.from(words.map((word) => [word, true]));
});

/** Returns the foods that have a word starting with one prefix of each group: name matches first, then aliases. */
function searchByPrefixes(prefixGroups) {
  const patterns = prefixGroups.map((prefixes) => new RegExp(` (?:${prefixes.join('|')})`));
  const matchesAll = (text) => patterns.every((pattern) => pattern.test(text));
  const matches = getEntries().filter((entry) => matchesAll(entry.names));
  const nameMatches = matches.filter((entry) => matchesAll(entry.name));
  const leadingMatches = nameMatches.filter((entry) => entry.name.search(patterns[0]) === 0);
  return [...leadingMatches, ...nameMatches, ...matches].map((entry) => entry.food);
}

/** Tolerates typos, and ignores descriptors before the word that is being typed: "organic spin". */
function searchApproximately(words) {
  const significantWords = words.filter((word, index) => index === words.length - 1 || !isDescriptor(word));
  const foods = searchByPrefixes(significantWords.map((word) => [word]));
  return foods.length > 0
    ? foods
    : searchByPrefixes(significantWords.map((word) => listSpellings(word, getVocabulary())));
}

/** Returns foods for partly typed text: the exact match, then prefix matches. Typos are tried when there are none. */
export function suggestFoods(text, { limit = DEFAULT_LIMIT } = {}) {
  const words = splitWords(text.slice(0, MAX_QUERY_LENGTH)).slice(0, MAX_QUERY_WORD_COUNT);
  if (words.length === 0) {
    return [];
  }

  const exactMatch = text.length >= MIN_LENGTH_FOR_EXACT_MATCH ? findFood(text) : null;
  const foods = [exactMatch, ...searchByPrefixes(words.map((word) => [word]))].filter(Boolean);
  return uniq(foods.length > 0 ? foods : searchApproximately(words)).slice(0, limit);
}

/** Builds the search indexes. Call it when a food field opens, so that no keystroke pays for them. */
export function prepareFoodSuggestions() {
  getNameIndex();
  getVocabulary();
}
