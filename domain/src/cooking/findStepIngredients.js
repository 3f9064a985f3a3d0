import { range, takeRightWhile, takeWhile, uniq } from 'es-toolkit';
import { tokenizeFoodText } from '../foods/normalizeFoodName.js';

const CLAUSE_SEPARATOR = /[,;:.!?()]/;
const DISTRIBUTED_LIST = /\beach of\b[^;:.!?]*/gi;
const MAX_PHRASE_WORD_COUNT = 4;
const PARTITIVE_WORD_DISTANCE = 4;
const PARTITIVE_WORDS = new Set(['half', 'remaining', 'some', 'of', 'little', 'reserved']);
const PREPOSITIONS = new Set(['in', 'into', 'on', 'onto', 'over', 'to', 'with']);

/**
 * Returns { ingredient, isPartial } for each ingredient that text mentions, in order of mention.
 * isPartial is true when text may use only a part of it, as in "half of the oil".
 */
export function findStepIngredients(text, ingredientsByPhrase) {
  const clauseMentions = text
    .split(CLAUSE_SEPARATOR)
    .flatMap((clause) => findClauseMentions(tokenizeFoodText(clause), ingredientsByPhrase));
  const mentions = [...clauseMentions, ...findDistributedMentions(text, ingredientsByPhrase)];
  return uniq(mentions.flatMap((mention) => mention.ingredients)).map((ingredient) => ({
    ingredient,
    isPartial: mentions.some((mention) => mention.isPartial && mention.ingredients.includes(ingredient)),
  }));
}

/** In "half each of the garlic, ginger and salt", the partitive applies to the whole list, across its commas. */
function findDistributedMentions(text, ingredientsByPhrase) {
  return (text.match(DISTRIBUTED_LIST) ?? [])
    .map((listText) => takeWhile(tokenizeFoodText(listText), (word) => !PREPOSITIONS.has(word)))
    .flatMap((words) => findClauseMentions(words, ingredientsByPhrase))
    .map((mention) => ({ ...mention, isPartial: true }));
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
