import { isAssumedOnHand, listFoodNames } from './catalog.js';
import { FOODS } from './data/index.js';
import { matchFoodName } from './matchFoodName.js';
import { memoizeBounded } from './memoizeBounded.js';

const MAX_NAME_LENGTH = 300;
const QUALIFIER_SEPARATOR = /[,;()[\]]| - /;
const TRAILING_CLAUSE_STARTS = [
  'for|plus|such as|like|if|from|about|that|including|preferably|available|according|per|weighing|mixed with',
  '(?:or )?(?:more )?(?:to (?!eat)|as (?:needed|required|desired))|of (?:your )?choice|on the (?:vine|bone)',
  '(?:cut|torn|broken|sliced|chopped|dissolved|soaked) in(?:to)?',
  '(?:packed )?in (?:\\w+ )?(?:oil|water|brine|syrup|juice|shells?)',
  'with(?:out)? (?:their |its |the )?(?:juices?|liquid|skins?|leaves|tops?|bones?|seeds|stems?)',
  '\\d+ ?(?:ml|g|oz|lb|kg|l)',
];
const TRAILING_CLAUSE = new RegExp(` (?:${TRAILING_CLAUSE_STARTS.join('|')})\\b.*`);
/** A brand that is marked as one: "Market Pantry™ pepper". */
const MARKED_BRAND = /^.*[®™] /;
const CUT_OF_MEAT = /^(.+) of (beef|veal|pork|lamb|chicken|turkey|duck)$/;
const ALTERNATIVE_SEPARATOR = / (?:and\/)?or |\//;
const CONJUNCTION = / (?:and|&) /;
/** Nouns that both alternatives share: "walnut or olive oil" does not offer walnuts. */
const SHARED_NOUN =
  / (?:oil|stock|broth|juice|vinegar|flour|extract|milk|jam|sauce|paste|powder|seeds|syrup|liqueur|suet|fat)$/;

const STANDALONE_OPTION = /\b(?:butter|ghee|lard|margarine|water|milk|cream|honey|sugar|wine)$/;
/** Qualifiers that change the food, so that it cannot be matched without them: "basil, dried". */
const ESSENTIAL_QUALIFIER = /^ ?(?:dried|ground|canned|tinned|pickled|powdered|vegan)$/;

/** Resolves the bundled recipes without building the name index at startup, and keeps "mints" apart from "mint". */
const FOOD_BY_EXACT_NAME = new Map(
  FOODS.flatMap((food) => listFoodNames(food).map((name) => [name.toLowerCase(), food])),
);

/** Matches the first known alternative: "chicken or vegetable stock" is chicken stock. */
function matchAlternatives(text) {
  const [firstOption, ...otherOptions] = text.split(ALTERNATIVE_SEPARATOR);
  if (otherOptions.length === 0) {
    return null;
  }

  const lastOption = otherOptions.at(-1).trim();
  const sharedWords = lastOption.split(' ').slice(1);
  const completedOptions = sharedWords.map((_, index) => [firstOption, ...sharedWords.slice(index)].join(' '));
  const isFirstComplete =
    STANDALONE_OPTION.test(firstOption) || SHARED_NOUN.test(firstOption) || !SHARED_NOUN.test(lastOption);
  const options = isFirstComplete ? [firstOption, ...otherOptions] : otherOptions;
  return [...completedOptions, ...options].map(matchFoodName).find(Boolean) ?? null;
}

/** Matches "salt and pepper". Any other pair is two foods, and so has no single match. */
function matchSeasoningPair(text) {
  const foods = text.split(CONJUNCTION).map(matchFoodName);
  return foods.every(isAssumedOnHand) ? foods[0] : null;
}

const matchText = memoizeBounded((text) => {
  const [head, qualifier] = text.split(QUALIFIER_SEPARATOR);
  if (qualifier && ESSENTIAL_QUALIFIER.test(qualifier)) {
    return matchFoodName(`${qualifier} ${head}`);
  }

  const subject = head.replace(TRAILING_CLAUSE, '');
  return (
    matchFoodName(text) ??
    // An inverted name: "milk (coconut)".
    (qualifier ? matchFoodName(`${qualifier} ${head}`) : null) ??
    matchFoodName(subject) ??
    matchFoodName(subject.replace(CUT_OF_MEAT, '$2 $1')) ??
    matchAlternatives(subject) ??
    matchSeasoningPair(subject)
  );
});

/**
 * Returns the catalog food that name refers to, or null. Ignores case, accents, plurals, known brands and preparation
 * words. It does not correct typos, and an unknown word means no match: "shea butter" is not butter.
 */
export function findFood(name) {
  if (!name || name.length > MAX_NAME_LENGTH) {
    return null;
  }
  const text = name.trim().toLowerCase();
  return FOOD_BY_EXACT_NAME.get(text) ?? matchText(text) ?? matchText(name.replace(MARKED_BRAND, '').toLowerCase());
}
