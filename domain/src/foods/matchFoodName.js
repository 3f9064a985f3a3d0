import { maxBy, memoize, once, uniq } from 'es-toolkit';
import { getFoodById, listFoodNames, listSatisfiedFoodIds } from './catalog.js';
import { FOODS } from './data/index.js';
import { isExcludedByDescriptor, isUncuredMeat } from './descriptorExclusions.js';
import { separateDescriptors } from './descriptors.js';
import { RED_MEAT } from './exclusionDiets.js';

/** Foods for which unknown words before the name are a variety or brand: "Jonagold apple", "Sabra hummus". */
const FOOD_IDS_WITH_VARIETIES = `apple pear plum peach grape cherry avocado mango potato tomato onion lettuce mushroom
  olive chili_pepper dried_chili winter_squash radish cheese wine red_wine white_wine sherry rum whiskey honey salt
  olive_oil ham lentils orange grapefruit melon fig date carrot beet cabbage kale cucumber eggplant zucchini asparagus
  basil clam mussel shrimp crab salmon trout bacon salami sausage mustard vinegar mayonnaise ketchup hummus salsa pesto
  marinara_sauce paprika miso chocolate coffee tea beer vodka gin brandy tequila vermouth port liqueur bitters bagel
  bread flatbread cracker cookie granola breakfast_cereal pizza pickle yogurt tortilla coffee_creamer`.split(/\s+/);
/** Foods for which other foods before the name are a flavor: "banana yogurt", "garlic croutons". */
const FOOD_IDS_WITH_FLAVORS = `yogurt greek_yogurt ice_cream sorbet jam liqueur tea pesto hummus salsa marinara_sauce
  croutons cracker bagel muffin cookie granola breakfast_cereal cake cheesecake doughnut scone frosting cream_cheese
  pizza sandwich curry stew casserole quiche smoothie vinaigrette salad_dressing bitters flavored_gelatin
  tortellini ravioli almond_milk soy_milk oat_milk coffee_creamer protein_powder sparkling_water flavored_yogurt
  chutney marmalade pie_filling cheese_spread`.split(/\s+/);
/** Foods that name what a product is made of, not its flavor: "almond milk yogurt", "crab cake". */
const SUBSTITUTE_BASE_WORDS = 'milk soy oat cashew rice tofu veggie cauliflower potato crab salmon yeast'.split(' ');
const COOKED_DESCRIPTORS = ['cooked', 'leftover', 'steamed', 'grilled', 'baked', 'poached'];
const MAX_PREFIX_WORD_COUNT = 3;
/** Connectives, and words that mark a substitute or a different food: "winter melon". */
const NON_VARIETY_WORDS = `and or with in on from no not non without free for
  vegan vegetarian meatless nondairy plant keto nonalcoholic diet quorn tofutti fake mock imitation
  sea prickly african winter durum curing tree husk palm birch monkey duchess dauphinoise seed bubble cactus
  rye gluten`.split(/\s+/);
/** A participle names a process, not a variety: "pickled onions". */
const PARTICIPLE = /[^e]ed$/;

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

const isFoodWord = (word) => getNameIndex().has(word);
const isFlavorWord = (word) => isFoodWord(word) && !SUBSTITUTE_BASE_WORDS.includes(word);
const isVarietyWord = (word) => !isFoodWord(word) && !NON_VARIETY_WORDS.includes(word) && !PARTICIPLE.test(word);

function findWithVarietyPrefix(prefixWords, trailingWords, descriptors) {
  const food = prefixWords.length <= MAX_PREFIX_WORD_COUNT ? findByCoreWords(trailingWords, descriptors) : null;
  if (!food) {
    return null;
  }

  const isFlavor = FOOD_IDS_WITH_FLAVORS.includes(food.id) && prefixWords.every(isFlavorWord);
  // A name of several words is specific enough for any food: "Silk almond milk".
  const hasVarieties =
    trailingWords.length > 1 || listSatisfiedFoodIds(food).some((foodId) => FOOD_IDS_WITH_VARIETIES.includes(foodId));
  // A named salad has more than leaves: "Waldorf salad".
  const isDishName = trailingWords.join(' ') === 'salad';
  const isVariety = hasVarieties && [...prefixWords, prefixWords.join('')].every(isVarietyWord);
  return isFlavor || (isVariety && !isDishName) ? food : null;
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

function isRawRedMeat(food) {
  return isUncuredMeat(food) && food.attributes.some((attribute) => RED_MEAT.includes(attribute));
}

/** Returns the cooked form of food or of a more general food, if the catalog has one: penne gives cooked pasta. */
function findCookedForm(food) {
  if (isRawRedMeat(food)) {
    return getFoodById('cooked_meat');
  }
  return listSatisfiedFoodIds(food)
    .map((foodId) => getFoodById(`cooked_${foodId}`))
    .find(Boolean);
}

/** Matches the name of a single food. Every word must name the food, describe it, or give its variety or flavor. */
export function matchFoodName(name) {
  // In the plural, "peppers" is never the spice.
  const words = separateDescriptors(/\bpeppers\b/i.test(name) ? `sweet ${name}` : name);
  const food =
    findByCoreWords(words.coreWords, words.descriptors) ??
    findAtAnySplit(words, findWithSynonymSuffix) ??
    findAtAnySplit(words, findWithVarietyPrefix);
  const isCooked = words.descriptors.some((word) => COOKED_DESCRIPTORS.includes(word));
  return food && isCooked ? (findCookedForm(food) ?? food) : food;
}
