import { tokenizeFoodText } from '@thyme-left/domain/foods';
import { DIETARY_FILTER_IDS } from '@thyme-left/domain/recipes';
import { difference } from 'es-toolkit';
import { listSearchWords } from './searchTerms.js';

const MAX_WORD_COUNT = 8;

function toPhrase(text) {
  return ` ${tokenizeFoodText(text).join(' ')} `;
}

/** Splits search text into the ids of the diets that it names, as in "gluten-free bread", and its other words. */
export function parseQueryText(text) {
  const phrase = toPhrase(text);
  const typedDiets = DIETARY_FILTER_IDS.filter((dietId) => phrase.includes(toPhrase(dietId)));
  const words = difference(listSearchWords(text), typedDiets.flatMap(listSearchWords));
  return { typedDiets, words: words.slice(0, MAX_WORD_COUNT) };
}
