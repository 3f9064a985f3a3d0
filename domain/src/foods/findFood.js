import { getFoodById, isAssumedOnHand, listFoodNames } from './catalog.js';
import { FOODS } from './data/index.js';
import { matchAlternatives } from './matchAlternatives.js';
import { matchFoodName } from './matchFoodName.js';
import { memoizeBounded } from './memoizeBounded.js';
import { isNonFoodName } from './nonFoodNames.js';

const MAX_NAME_LENGTH = 300;
const QUALIFIER_SEPARATOR = /[,;()[\]]| - /;
const TRAILING_CLAUSE_STARTS = [
  'for|such as|like|if|from|about|that|which|per|between',
  'including|preferably|available|according|weighing|approximately|ideally',
  '(?:or )?(?:more )?(?:to (?!eat)|as (?:needed|required|desired))|of (?:your )?choice|on the (?:vine|bone)',
  '(?:cut|torn|broken|sliced|chopped|dissolved|soaked|separated|tied|dredged) (?:\\w+wise )?in(?:to)?',
  '(?:mixed|beaten|whisked|blended|tossed|thinned|combined|seasoned) with',
  '(?:packed )?in (?:\\w+ )?(?:oil|water|brine|shells?)',
  'with(?:out)? (?:their |its |the )?(?:juices?|liquid|skins?|leaves|tops?|bones?|seeds|stems?)',
  '(?:or )?[\\d/]+ ?(?:ml|g|oz|lb|kg|l)(?!.* and )',
];
const TRAILING_CLAUSE = new RegExp(` (?:${TRAILING_CLAUSE_STARTS.join('|')})\\b.*`);
/** The second term of a sum, which may be another food: "eggs plus 3 yolks". */
const ADDITION = / (?:plus|\+) .*/;
/** A brand that is marked as one: "Market Pantry™ pepper". */
const MARKED_BRAND = /^.*[®™] /;
/** A brand or a person, but not an animal: "Rao's marinara" is marinara, and "sheep's milk" is not milk. */
const POSSESSIVE_PREFIX = /^(?!.*\b(?:sheep|ewe|goat|buffalo|lamb|pig|calf|cow|bird|hen|bear)['’])[^,(]*['’]s /;
/** Only canned fruit and vegetables come in a liquid: "peaches in syrup". */
const PACKED_IN_LIQUID = /^(.+?) (?:packed )?(?:in|with) (?:\w+ ){0,2}(?:syrup|juices?|puree|liquid)$/;
const ABBREVIATED_WITH = / w\/ ?(?!o\b)/;
const LEADING_CAN = /^(?:can|tin)s? of /;
const LEFTOVER_MARKER = /\bleft[ -]?overs?\b/;
const CUT_OF_MEAT = /^(.+) of (beef|veal|pork|lamb|chicken|turkey|duck)$/;
const CONJUNCTION = / (?:and|&) /;
/** Qualifiers that change the food, so that it cannot be matched without them: "basil, dried". */
export const ESSENTIAL_QUALIFIER = /^ ?(?:dried|ground|canned|tinned|jarred|pickled|powdered|vegan)$/i;

/** Resolves the bundled recipes without building the name index at startup, and keeps "mints" apart from "mint". */
const FOOD_BY_EXACT_NAME = new Map(
  FOODS.flatMap((food) => listFoodNames(food).map((name) => [name.toLowerCase(), food])),
);

/** Matches "salt and pepper", black or white. Any other pair is two foods, and so has no single match. */
function matchSeasoningPair(text) {
  const foods = text.split(CONJUNCTION).map(matchFoodName);
  return foods.every((food) => isAssumedOnHand(food) || food?.id === 'white_pepper') ? foods[0] : null;
}

function matchText(text) {
  const [head, qualifier] = text.split(QUALIFIER_SEPARATOR);
  const subject = head.replace(TRAILING_CLAUSE, '');
  if (qualifier && ESSENTIAL_QUALIFIER.test(qualifier)) {
    return matchFoodName(`${qualifier} ${subject}`);
  }

  return (
    matchFoodName(text) ??
    // An inverted name: "milk (coconut)".
    (qualifier ? matchFoodName(`${qualifier} ${head}`) : null) ??
    matchFoodName(head.replace(PACKED_IN_LIQUID, 'canned $1')) ??
    matchFoodName(subject) ??
    matchFoodName(subject.replace(CUT_OF_MEAT, '$2 $1')) ??
    matchAlternatives(subject) ??
    matchSeasoningPair(subject)
  );
}

const matchInexactName = memoizeBounded((text) => {
  if (isNonFoodName(text)) {
    return null;
  }
  const food =
    matchText(text.replace(ABBREVIATED_WITH, ' with ')) ??
    matchText(text.replace(MARKED_BRAND, '').replace(POSSESSIVE_PREFIX, ''));
  // Leftover grains are cooked: "leftover stuffing" is not stuffing mix.
  const isLeftoverDish = LEFTOVER_MARKER.test(text) && (!food || food.category === 'grains');
  return isLeftoverDish ? getFoodById('leftovers') : food;
});

/**
 * Returns the catalog food that name refers to, or null. Ignores case, accents, plurals, known brands and preparation
 * words. It does not correct typos, and an unknown word means no match: "shea butter" is not butter.
 */
export function findFood(name) {
  if (!name || name.length > MAX_NAME_LENGTH) {
    return null;
  }
  const text = name.trim().toLowerCase().replace(LEADING_CAN, 'canned ').replace(ADDITION, '');
  return FOOD_BY_EXACT_NAME.get(text) ?? matchInexactName(text);
}
