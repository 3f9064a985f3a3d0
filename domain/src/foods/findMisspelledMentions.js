import { groupBy, once } from 'es-toolkit';
import { isDescriptor } from './descriptors.js';
import { listFoodTerms } from './listFoodTerms.js';
import { memoizeBounded } from './memoizeBounded.js';
import { tokenizeFoodText } from './normalizeFoodName.js';

/** A shorter key is shared by too many ordinary words: "better" and "butter". */
const MIN_KEY_LENGTH = 4;
const MIN_WORD_LENGTH = 5;
/** An inflected word is correct English, not a misspelled noun: "cured" is not curd. */
const INFLECTED_WORD = /(?:ed|ing|est)$/;
const PREFIX_LENGTH = 2;
const VOWELS_AND_H = /[aeiouyh]/g;
const REPEATED_LETTER = /(.)\1+/g;

/** Returns the first letters and the later consonants, which a misspelling usually keeps: "mozrl" for "mozarela". */
function getPhoneticKey(word) {
  const key = word.slice(0, PREFIX_LENGTH) + word.slice(PREFIX_LENGTH).replace(VOWELS_AND_H, '');
  return key.replace(REPEATED_LETTER, '$1');
}

const getKnownWords = once(() => new Set(listFoodTerms().flatMap((term) => term.words)));

function isPossibleMisspelling(word) {
  const isKnown = isDescriptor(word) || getKnownWords().has(word);
  return !isKnown && word.length >= MIN_WORD_LENGTH && !INFLECTED_WORD.test(word);
}

/** Terms are indexed without their spaces, so that "eggwhite" finds "egg white". */
const getTermsByKey = once(() => {
  const terms = listFoodTerms().filter((term) => term.allergens.length > 0);
  return new Map(Object.entries(groupBy(terms, (term) => getPhoneticKey(term.words.join('')))));
});

/** Returns { allergens } for each term that an unknown word of name may be a misspelling of. It identifies no food. */
export const findMisspelledMentions = memoizeBounded((name) =>
  tokenizeFoodText(name)
    .filter(isPossibleMisspelling)
    .map(getPhoneticKey)
    .filter((key) => key.length >= MIN_KEY_LENGTH)
    .flatMap((key) => getTermsByKey().get(key) ?? [])
    .map(({ allergens }) => ({ allergens })),
);
