import { range, takeRightWhile, uniq } from 'es-toolkit';
import { tokenizeFoodText } from '../foods/normalizeFoodName.js';

const CLAUSE_SEPARATOR = /[,;:.!?()]/;
const MAX_PHRASE_WORD_COUNT = 4;
const PARTITIVE_WORD_DISTANCE = 4;
const PARTITIVE_WORDS = new Set(['half', 'remaining', 'rest', 'some', 'of', 'little', 'reserved']);
const PREPOSITIONS = new Set(['in', 'into', 'on', 'onto', 'over', 'to', 'with']);

/**
 * Returns { ingredient, isPartial } for each ingredient that text mentions, in order of mention.
 * isPartial is true when text may use only a part of it, as in "half of the oil".
 */
export function findStepIngredients(text, ingredientsByPhrase) {
  const mentions = text
    .split(CLAUSE_SEPARATOR)
    .flatMap((clause) => findClauseMentions(tokenizeFoodText(clause), ingredientsByPhrase));
  return uniq(mentions.flatMap((mention) => mention.ingredients)).map((ingredient) => ({
    ingredient,
    isPartial: mentions.some((mention) => mention.isPartial && mention.ingredients.includes(ingredient)),
  }));
}

/** The longest phrase wins, so that "peanut butter" mentions neither peanuts nor butter. */
function findClauseMentions(words, ingredientsByPhrase) {
  const mentions = [];
  let index = 0;
  while (index < words.length) {
    const getPhrase = (wordCount) => words.slice(index, index + wordCount).join(' ');
    const wordCount = range(MAX_PHRASE_WORD_COUNT, 0, -1).find((count) => ingredientsByPhrase.has(getPhrase(count)));
    if (wordCount) {
      const precedingWords = words.slice(Math.max(0, index - PARTITIVE_WORD_DISTANCE), index);
      mentions.push({
        ingredients: ingredientsByPhrase.get(getPhrase(wordCount)),
        isPartial: hasPartitive(precedingWords),
      });
    }
    index += wordCount ?? 1;
  }
  return mentions;
}

/** A preposition ends the scope of a partitive: "stir half of the salt into the tofu" uses all of the tofu. */
function hasPartitive(precedingWords) {
  return takeRightWhile(precedingWords, (word) => !PREPOSITIONS.has(word)).some((word) => PARTITIVE_WORDS.has(word));
}
