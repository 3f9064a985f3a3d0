import { splitWords } from './normalizeFoodName.js';

const NON_FOOD_PATTERNS = [
  // Whom or what a product is for.
  '(?:cat|kitten|(?<!hot |corn )dog|pet|hamster)s?|puppy|car|pool|road|toy|gift',
  '(?<!by |on )hands?|face|body|(?<!angel )hair|bath|shower|dishwasher|softener|laundry|cleaning|smelling',
  'soap|shampoo|lotion|detergent|antibacterial|epsom',
  // Products whose name consists of a food and a word that otherwise only describes it.
  '(?:plastic|cling|saran|foil|bubble|food|beeswax) wraps?',
  '(?:sandwich|ice cube|bread|bean) bags?|(?:bread|pizza|cake|sandwich) box(?:es)?',
  'cookie (?:sheet|jar)s?|pizza wheels?|(?:popsicle|lollipop|lolly|orange) sticks?',
  '(?:wine|beer|champagne|water) glass(?:es)?$|(?:coffee|tea|soup|ice cream) (?:mug|spoon|ladle|scoop)s?$',
  'tea lights?|hot water bottles?|shaving cream|christmas crackers?|^(?:\\w+ )?roses$',
];
const NON_FOOD = new RegExp(`\\b(?:${NON_FOOD_PATTERNS.join('|')})\\b`);

/** Returns true for a household, toiletry or pet product whose name contains a food: "sandwich bags", "hand cream". */
export function isNonFoodName(name) {
  return NON_FOOD.test(splitWords(name).join(' '));
}
