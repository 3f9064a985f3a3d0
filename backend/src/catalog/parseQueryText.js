import { tokenizeFoodText } from '@thyme-left/domain/foods';
import { DIETARY_FILTER_IDS } from '@thyme-left/domain/recipes';
import { difference } from 'es-toolkit';
import { isPartialStopWord, listSearchWords } from './searchTerms.js';

const MAX_WORD_COUNT = 8;

function toPhrase(text) {
  return ` ${tokenizeFoodText(text).join(' ')} `;
}

/** Returns the phrases that name a diet: no_eggs is also typed as "egg-free" and "without eggs". */
function listDietPhrases(dietId) {
  const excludedFood = /^no_(.+)/.exec(dietId)?.[1];
  const names = excludedFood ? [dietId, `${excludedFood} free`, `without ${excludedFood}`] : [dietId];
  return names.map((name) => ({ dietId, phrase: toPhrase(name) }));
}

const DIET_PHRASES = DIETARY_FILTER_IDS.flatMap(listDietPhrases);

/** Splits search text into the ids of the diets that it names, as in "gluten-free bread", and its other words. */
export function parseQueryText(text) {
  const queryPhrase = toPhrase(text);
  const dietMatches = DIET_PHRASES.filter(({ phrase }) => queryPhrase.includes(phrase));
  const dietWords = dietMatches.flatMap(({ phrase }) => listSearchWords(phrase));
  const words = difference(listSearchWords(text), dietWords).filter(
    (word, index) => index === 0 || !isPartialStopWord(word),
  );
  return { typedDiets: dietMatches.map(({ dietId }) => dietId), words: words.slice(0, MAX_WORD_COUNT) };
}
