import { once, union } from 'es-toolkit';
import { listFoodTerms } from './listFoodTerms.js';
import { memoizeBounded } from './memoizeBounded.js';
import { tokenizeFoodText } from './normalizeFoodName.js';

const CLAUSE_SEPARATOR = /[,;:.!?()[\]/\n]+/;
const CONTEXT_WORD_COUNT = 3;
const ANIMAL_ALLERGENS = ['milk', 'eggs', 'fish', 'crustaceans', 'molluscs'];
/** The allergens that "<word>-free" removes from the food that follows it. */
const ALLERGENS_BY_FREE_FROM_WORD = new Map([
  ['gluten', ['gluten']],
  ['dairy', ['milk']],
  ['egg', ['eggs']],
  ['nut', ['peanuts', 'tree_nuts']],
  ['peanut', ['peanuts']],
  ['soy', ['soy']],
]);
/** "Eggs free range" and "walnuts free of shell" do not mean egg-free and walnut-free. */
const NON_NEGATING_WORDS_AFTER_FREE = ['range', 'run', 'of', 'from'];

const createNode = () => ({ children: null, term: null });

function addTerm(trie, { words, food, allergens }) {
  let node = trie;
  for (const word of words) {
    node.children ??= new Map();
    if (!node.children.has(word)) {
      node.children.set(word, createNode());
    }
    node = node.children.get(word);
  }
  node.term = {
    words,
    phrase: words.join(' '),
    food: node.term?.food ?? food,
    allergens: union(node.term?.allergens ?? [], allergens),
  };
}

const getTermTrie = once(() => {
  const trie = createNode();
  listFoodTerms().forEach((term) => addTerm(trie, term));
  return trie;
});

function findLongestTerm(words, startIndex) {
  let term = null;
  let node = getTermTrie();
  for (let index = startIndex; node && index < words.length; index += 1) {
    node = node.children?.get(words[index]);
    term = node?.term ?? term;
  }
  return term;
}

function listNegatedAllergens(precedingWords) {
  if (precedingWords.at(-1) === 'vegan') {
    return ANIMAL_ALLERGENS;
  }
  return (precedingWords.at(-1) === 'free' && ALLERGENS_BY_FREE_FROM_WORD.get(precedingWords.at(-2))) || [];
}

/** Returns the term that shares its noun with the next one: "whole milk" in "whole or soy milk". */
function findEllipticalTerm(term, precedingWords) {
  if (precedingWords.at(-1) !== 'or' || term.words.length === 1) {
    return null;
  }

  const words = [precedingWords.at(-2), term.words.at(-1)];
  return findLongestTerm(words, 0) ?? findLongestTerm(words, 1);
}

function createMention({ words, phrase, food, allergens }, precedingWords) {
  const negatedAllergens = listNegatedAllergens(precedingWords);
  return {
    words,
    phrase,
    precedingWords,
    // A vegan substitute does not have the attributes of the food that it imitates.
    food: precedingWords.at(-1) === 'vegan' ? null : food,
    allergens: allergens.filter((allergen) => !negatedAllergens.includes(allergen)),
  };
}

function findClauseMentions(words) {
  const mentions = [];
  let endIndex = 0;
  for (let index = 0; index < words.length; index += 1) {
    const term = findLongestTerm(words, index);
    if (!term || index + term.words.length <= endIndex) {
      continue;
    }

    endIndex = index + term.words.length;
    if (words[endIndex] === 'free' && !NON_NEGATING_WORDS_AFTER_FREE.includes(words[endIndex + 1])) {
      continue;
    }

    const precedingWords = words.slice(Math.max(0, index - CONTEXT_WORD_COUNT), index);
    const ellipticalTerm = findEllipticalTerm(term, precedingWords);
    mentions.push(createMention(term, precedingWords));
    if (ellipticalTerm) {
      mentions.push(createMention(ellipticalTerm, precedingWords));
    }
  }
  return mentions;
}

/**
 * Returns every food name and allergen term in text as { phrase, precedingWords, food, allergens }. A term inside a
 * longer one is skipped ("butter" in "peanut butter"); overlapping terms both count ("almond milk chocolate").
 */
export function findFoodMentions(text) {
  const mentions = [];
  for (const clause of text.split(CLAUSE_SEPARATOR)) {
    for (const mention of findClauseMentions(tokenizeFoodText(clause))) {
      mentions.push(mention);
    }
  }
  return mentions;
}

/** findFoodMentions with a cache, for short texts that repeat. */
export const findNameMentions = memoizeBounded(findFoodMentions);
