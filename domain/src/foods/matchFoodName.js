import { groupBy, maxBy, once } from 'es-toolkit';
import { listFoodNames, listSatisfiedFoodIds } from './catalog.js';
import { FOODS } from './data/index.js';
import { isExcludedByDescriptor, separateDescriptors } from './descriptors.js';

/** Foods for which an unknown word before the name is a variety: "Jonagold apple". */
const FOOD_IDS_WITH_VARIETIES = [
  'apple',
  'pear',
  'avocado',
  'mango',
  'potato',
  'tomato',
  'onion',
  'lettuce',
  'mushroom',
  'olive',
  'chili_pepper',
];
const MAX_VARIETY_WORD_COUNT = 2;
/** Connectives and participles ("pickled", "stuffed") are never variety names. */
const NOT_A_VARIETY = /^(?:and|or|with|in|on|no|not|without|free|for|sea)$|ed$/;

const getNameIndex = once(() => {
  const entries = FOODS.flatMap((food) => listFoodNames(food).map((name) => ({ food, ...separateDescriptors(name) })));
  return new Map(Object.entries(groupBy(entries, (entry) => entry.coreWords.join(' '))));
});

/** Returns the food that has the same core words and accounts for the most descriptors. */
function findByCoreWords(coreWords, descriptors) {
  const candidates = (getNameIndex().get(coreWords.join(' ')) ?? []).filter(
    (entry) =>
      entry.descriptors.every((word) => descriptors.includes(word)) &&
      descriptors.every((word) => entry.descriptors.includes(word) || !isExcludedByDescriptor(entry.food, word)),
  );
  return maxBy(candidates, (entry) => entry.descriptors.length)?.food ?? null;
}

/** Matches a name that ends with its general food: "fusilli pasta", "Jonagold apple". */
function findByGeneralFood(coreWords, descriptors) {
  const leadingWords = coreWords.slice(0, -1);
  const generalFood = findByCoreWords(coreWords.slice(-1), descriptors);
  if (!generalFood || leadingWords.length > MAX_VARIETY_WORD_COUNT) return null;

  const specificFood = findByCoreWords(leadingWords, descriptors);
  if (listSatisfiedFoodIds(specificFood).includes(generalFood.id)) return specificFood;

  const isVariety =
    !specificFood && leadingWords.every((word) => !NOT_A_VARIETY.test(word) && !getNameIndex().has(word));
  return isVariety && FOOD_IDS_WITH_VARIETIES.includes(generalFood.id) ? generalFood : null;
}

/** Matches the name of a single food. Every word must belong to the food's name or be a known descriptor. */
export function matchFoodName(name) {
  // In the plural, "peppers" is never the spice.
  const { coreWords, descriptors } = separateDescriptors(name.replace(/\bpeppers\b/i, 'sweet peppers'));
  return findByCoreWords(coreWords, descriptors) ?? findByGeneralFood(coreWords, descriptors);
}
