import { range, sumBy, uniq } from 'es-toolkit';
import { getFoodById, listSatisfiedFoodIds } from '../foods/catalog.js';
import { findFood } from '../foods/findFood.js';
import { normalizeFoodName, tokenizeFoodText } from '../foods/normalizeFoodName.js';
import { indexByKeys } from '../pantry/indexByKeys.js';

const CLAUSE_SEPARATOR = /[,;:.!?()]/;
const MAX_PHRASE_WORD_COUNT = 4;
const PARTITIVE_WORD_DISTANCE = 4;
const PARTITIVE_WORDS = new Set(['half', 'remaining', 'rest', 'some', 'of', 'little', 'reserved']);

/** On their own, these words usually name something that the recipe makes or does: "until the sauce clings". */
const AMBIGUOUS_WORDS = new Set(
  'sauce paste powder juice leaf mix seasoning roast brown ground hot white green red sweet'.split(' '),
);

/** Where several ingredients share a phrase, it means those for which these weights have the highest sum. */
const WEIGHTS = { name: 8, generalName: 4, nameSuffix: 2, alias: 1, nameWord: 0.5 };

/** Returns a Map from each phrase by which a step can refer to ingredients to the ingredients that it can mean. */
export function indexIngredientPhrases(ingredients) {
  const entriesByPhrase = indexByKeys(ingredients.flatMap(listPhraseEntries), ({ phrase }) => [phrase]);
  return new Map([...entriesByPhrase].map(([phrase, entries]) => [phrase, listBestMatches(entries)]));
}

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

function listBestMatches(entries) {
  const ingredients = uniq(entries.map((entry) => entry.ingredient));
  const sumWeights = (ingredient) => sumBy(entries, (entry) => (entry.ingredient === ingredient ? entry.weight : 0));
  const maxWeight = Math.max(...ingredients.map(sumWeights));
  return ingredients.filter((ingredient) => sumWeights(ingredient) === maxWeight);
}

function listPhraseEntries(ingredient) {
  const food = getFoodById(ingredient.foodId);
  const words = tokenizeFoodText(ingredient.name);
  const generalNames = listSatisfiedFoodIds(food).map((foodId) => getFoodById(foodId).name);
  const isUnambiguous = (phrase) => !AMBIGUOUS_WORDS.has(phrase);
  const suffixes = words.map((_, index) => words.slice(index).join(' ')).filter(isUnambiguous);
  const foodWords = words.filter((word) => isUnambiguous(word) && findFood(word));
  const toEntries = (names, weight) =>
    uniq(names.map(normalizeFoodName)).map((phrase) => ({ phrase, weight, ingredient }));

  return [
    ...toEntries([ingredient.name], WEIGHTS.name),
    ...toEntries(generalNames, WEIGHTS.generalName),
    ...toEntries(suffixes, WEIGHTS.nameSuffix),
    ...toEntries(food?.aliases ?? [], WEIGHTS.alias),
    ...toEntries(foodWords, WEIGHTS.nameWord),
  ];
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
        isPartial: precedingWords.some((word) => PARTITIVE_WORDS.has(word)),
      });
    }
    index += wordCount ?? 1;
  }
  return mentions;
}
