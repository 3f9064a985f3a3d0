import { isAssumedOnHand } from './catalog.js';
import { FOODS } from './data/index.js';
import { matchFoodName } from './matchFoodName.js';
import { memoizeBounded } from './memoizeBounded.js';

const MAX_NAME_LENGTH = 300;
const QUALIFIER_SEPARATOR = /[,;()[\]]| - /;
const TRAILING_CLAUSE =
  / (?:for|to (?!eat)|plus|such as|like|as needed|if|from|(?:cut|torn|broken|sliced|chopped) in(?:to)?|(?:packed |dissolved )?in (?:\w+ )?(?:oil|water|brine|syrup|juice)|with (?:their |its )?(?:juices?|liquid))\b.*/;
const ALTERNATIVE_SEPARATOR = / (?:and\/)?or |\//;
const CONJUNCTION = / (?:and|&) /;
/** Nouns that both alternatives share: "walnut or olive oil" does not offer walnuts. */
const SHARED_NOUN = / (?:oil|stock|broth|juice|vinegar|flour|extract|milk|jam|sauce|paste|powder|seeds|syrup|liqueur)$/;

/** Resolves the exact names in bundled recipes without building the name index at startup. */
const FOOD_BY_EXACT_NAME = new Map(FOODS.map((food) => [food.name.toLowerCase(), food]));

/** Matches the first known alternative: "chicken or vegetable stock" is chicken stock. */
function matchAlternatives(text) {
  const [firstOption, ...otherOptions] = text.split(ALTERNATIVE_SEPARATOR);
  if (otherOptions.length === 0) return null;

  const lastOption = otherOptions.at(-1).trim();
  const sharedWords = lastOption.split(' ').slice(1);
  const completedOptions = sharedWords.map((_, index) => [firstOption, ...sharedWords.slice(index)].join(' '));
  const isFirstComplete = firstOption.includes(' ') || !SHARED_NOUN.test(lastOption);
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
  const subject = head.replace(TRAILING_CLAUSE, '');
  return (
    matchFoodName(text) ??
    // An inverted name: "milk (coconut)".
    (qualifier ? matchFoodName(`${qualifier} ${head}`) : null) ??
    matchFoodName(subject) ??
    matchAlternatives(subject) ??
    matchSeasoningPair(subject)
  );
});

/**
 * Returns the catalog food that name refers to, or null. Ignores case, accents, plurals, known brands and preparation
 * words. It does not correct typos, and an unknown word means no match: "shea butter" is not butter.
 */
export function findFood(name) {
  if (!name || name.length > MAX_NAME_LENGTH) return null;
  const text = name.trim().toLowerCase();
  return FOOD_BY_EXACT_NAME.get(text) ?? matchText(text);
}
