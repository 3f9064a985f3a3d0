import { difference, sumBy, uniq } from 'es-toolkit';
import { groupToMap } from '../collections/groupToMap.js';
import { getFoodById, listSatisfiedFoodIds } from '../foods/catalog.js';
import { findFood } from '../foods/findFood.js';
import { normalizeFoodName, tokenizeFoodText } from '../foods/normalizeFoodName.js';

/** On their own, these words usually name something that the recipe makes or does: "until the sauce clings". */
const AMBIGUOUS_WORDS = new Set(
  'sauce paste powder juice leaf mix seasoning roast brown ground hot white green red sweet vegetable'.split(' '),
);

/** Water that a step uses in addition to the measured water of the ingredient list. */
const UNLISTED_PHRASES = [
  'cooking water',
  'pasta water',
  'salted water',
  'pan of water',
  'pot of water',
  'plenty of water',
  'volume of boiling water',
  'in boiling water',
  'in cold water',
  'under cold water',
];

/** Where several ingredients share a phrase, it means those for which these weights have the highest sum. */
const WEIGHTS = { name: 8, generalName: 4, nameSuffix: 2, alias: 1, nameWord: 0.5 };

/** Returns a Map from each phrase by which a step can refer to ingredients to the ingredients that it can mean. */
export function indexIngredientPhrases(ingredients) {
  const entriesByPhrase = groupToMap(ingredients.flatMap(listPhraseEntries), ({ phrase }) => phrase);
  const ingredientsByPhrase = new Map(
    [...entriesByPhrase].map(([phrase, entries]) => [phrase, listBestMatches(entries)]),
  );
  const ingredientNames = ingredients.map(({ name }) => normalizeFoodName(name));
  for (const phrase of difference(UNLISTED_PHRASES, ingredientNames)) {
    ingredientsByPhrase.set(phrase, []);
  }
  return ingredientsByPhrase;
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
