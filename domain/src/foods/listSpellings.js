const MIN_LENGTH_FOR_ONE_TYPO = 4;
const MIN_LENGTH_FOR_TWO_TYPOS = 7;

function listTranspositions(word) {
  return [...word.slice(1)].map((letter, index) => word.slice(0, index) + letter + word[index] + word.slice(index + 2));
}

/** Returns word, its transpositions, and the keys of vocabulary (a SearchableMap) that it may be a typo of. */
export function listSpellings(word, vocabulary) {
  if (word.length < MIN_LENGTH_FOR_ONE_TYPO) {
    return [word];
  }
  const maxEditDistance = word.length < MIN_LENGTH_FOR_TWO_TYPOS ? 1 : 2;
  return [word, ...listTranspositions(word), ...vocabulary.fuzzyGet(word, maxEditDistance).keys()];
}
