import { maxBy, memoize, once, uniq } from 'es-toolkit';
import { getFoodById, listFoodNames, listSatisfiedFoodIds } from './catalog.js';
import { FOODS } from './data/index.js';
import { isExcludedByDescriptor, separateDescriptors } from './descriptors.js';

/** Foods for which unknown words before the name are a variety: "Jonagold apple", "Cheshire cheese". */
const FOOD_IDS_WITH_VARIETIES = `apple pear plum peach grape cherry avocado mango potato tomato onion lettuce mushroom
  olive chili_pepper dried_chili winter_squash radish cheese wine red_wine white_wine sherry rum whiskey honey salt
  olive_oil ham lentils`.split(/\s+/);
/** Foods for which other foods before the name are a flavor: "banana yogurt", "garlic croutons". */
const FOOD_IDS_WITH_FLAVORS = `yogurt greek_yogurt ice_cream sorbet jam liqueur tea pesto hummus salsa marinara_sauce
  crouton croutons cracker bagel muffin cookie granola cereal`.split(/\s+/);
const MAX_PREFIX_WORD_COUNT = 3;
/** Connectives, participles ("pickled") and words that mark a substitute are never variety names. */
const NOT_A_VARIETY =
  /^(?:and|or|with|in|on|no|not|non|without|free|for|sea|prickly|epsom|bath|dishwasher|vegan|fake|mock|imitation)$|ed$/;

/** Indexes catalog names by their core words, joined without spaces so that "egg plant" equals "eggplant". */
export const getNameIndex = once(() => {
  const index = new Map();
  for (const food of FOODS) {
    for (const name of uniq(listFoodNames(food))) {
      const entry = { food, ...separateDescriptors(name) };
      const key = entry.coreWords.join('');
      index.set(key, [...(index.get(key) ?? []), entry]);
    }
  }
  return index;
});

/** Returns the core words of every name of food and of its more general foods. */
const listOwnCoreWords = memoize((food) =>
  listSatisfiedFoodIds(food)
    .flatMap((foodId) => listFoodNames(getFoodById(foodId)))
    .map((name) => separateDescriptors(name).coreWords),
);

/** Returns the food that has the same core words and accounts for the most descriptors. */
function findByCoreWords(coreWords, descriptors) {
  const candidates = (getNameIndex().get(coreWords.join('')) ?? []).filter(
    (entry) =>
      entry.descriptors.every((word) => descriptors.includes(word)) &&
      descriptors.every((word) => entry.descriptors.includes(word) || !isExcludedByDescriptor(entry.food, word)),
  );
  return maxBy(candidates, (entry) => entry.descriptors.length)?.food ?? null;
}

/** Matches a name followed by more words for the same food: "fusilli pasta", "chicken breast cutlets". */
function findWithSynonymSuffix(leadingWords, suffixWords, descriptors) {
  const food = findByCoreWords(leadingWords, descriptors);
  if (!food) {
    return null;
  }

  const ownNames = listOwnCoreWords(food);
  const endsLikeOwnName = ownNames.some((words) => words.at(-1) === suffixWords.at(-1));
  return endsLikeOwnName && suffixWords.every((word) => ownNames.flat().includes(word)) ? food : null;
}

function findWithVarietyPrefix(prefixWords, trailingWords, descriptors) {
  const food = prefixWords.length <= MAX_PREFIX_WORD_COUNT ? findByCoreWords(trailingWords, descriptors) : null;
  if (!food) {
    return null;
  }

  const isFoodWord = (word) => getNameIndex().has(word);
  if (FOOD_IDS_WITH_FLAVORS.includes(food.id)) {
    return prefixWords.every(isFoodWord) ? food : null;
  }

  const isVariety = ![...prefixWords, prefixWords.join('')].some(
    (word) => NOT_A_VARIETY.test(word) || isFoodWord(word),
  );
  return isVariety && FOOD_IDS_WITH_VARIETIES.includes(food.id) ? food : null;
}

function findAtAnySplit({ coreWords, descriptors }, findFromParts) {
  for (let index = 1; index < coreWords.length; index += 1) {
    const food = findFromParts(coreWords.slice(0, index), coreWords.slice(index), descriptors);
    if (food) {
      return food;
    }
  }
  return null;
}

/** Matches the name of a single food. Every word must name the food, describe it, or give its variety or flavor. */
export function matchFoodName(name) {
  // In the plural, "peppers" is never the spice.
  const words = separateDescriptors(name.replace(/\bpeppers\b/i, 'sweet peppers'));
  return (
    findByCoreWords(words.coreWords, words.descriptors) ??
    findAtAnySplit(words, findWithSynonymSuffix) ??
    findAtAnySplit(words, findWithVarietyPrefix)
  );
}
