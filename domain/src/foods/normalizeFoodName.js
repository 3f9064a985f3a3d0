import pluralize from 'pluralize';
import { memoizeBounded } from './memoizeBounded.js';

const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f]|['’‘`®™]/g;
/** ASCII, Latin-1 and general punctuation. Letters of every script and emoji are kept. */
const SEPARATORS = /[\s!-/:-@[-`{-~\u00a0-\u00bf\u2000-\u206f]+/g;
/** Plurals whose singular is a different thing: "mustard greens" are not green mustard. */
const INVARIANT_PLURALS = new Set(['greens', 'grounds', 'bitters', 'sweets', 'crisps', 'crumbles']);
const CANONICAL_SPELLINGS = new Map([
  ...['chile', 'chilli', 'chily', 'chilly'].map((spelling) => [spelling, 'chili']),
  ['yoghurt', 'yogurt'],
  ['dhal', 'dal'],
  ['filet', 'fillet'],
  ['whisky', 'whiskey'],
  ['soya', 'soy'],
  ['avocadoe', 'avocado'],
  ['cooky', 'cookie'],
  ['hoagy', 'hoagie'],
  ['choc', 'chocolate'],
  ['chkn', 'chicken'],
  ['mozz', 'mozzarella'],
  ['yog', 'yogurt'],
]);

/** Splits text into lowercase words without accents or punctuation. */
export function splitWords(text) {
  const foldedText = text.toLowerCase().normalize('NFD').replace(ACCENTS_AND_APOSTROPHES, '');
  return foldedText.split(SEPARATORS).filter(Boolean);
}

const singularizeWord = memoizeBounded((word) =>
  INVARIANT_PLURALS.has(word) ? word : pluralize.singular(word) || word,
);

function normalizeWord(word) {
  const singularWord = word.endsWith('s') ? singularizeWord(word) : word;
  return CANONICAL_SPELLINGS.get(singularWord) ?? singularWord;
}

/** Splits text into words as splitWords does, each in its singular and canonical spelling. */
export function tokenizeFoodText(text) {
  return splitWords(text).map(normalizeWord);
}

export function normalizeFoodName(name) {
  return tokenizeFoodText(name).join(' ');
}
