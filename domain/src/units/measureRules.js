import { hasOnlyAdjectives } from '../foods/descriptors.js';
import { SHARED_NOUNS } from '../foods/matchAlternatives.js';
import { AMOUNT, LENGTH, MEASURE, NUMBER, PACK, SIZE_WORD, UNIT, createRule } from './linePatterns.js';
import { parseAmount } from './parseAmount.js';
import { UNMODELED_UNIT_PATTERN } from './unitWords.js';

const OUNCES_PER_POUND = 16;

const MEASURE_OR_STICK = `(?:${MEASURE}|sticks?\\b)`;
const CUT_OF_MEAT = '(?:fillet|steak|breast|chop|thigh|leg|shank)s';
const PREPARATION = '(?:[a-z]+ly )?(?:minced|crushed|chopped|sliced|diced|grated|peeled|cut)\\b';
/** A participle is not an alternative: "butter, melted, or olive oil". */
const ALTERNATIVE = '(?!beaten|[a-z]{2,}[^e]ed\\b)[a-z-]+';
const ALTERNATIVE_LIST = `((?:, ${ALTERNATIVE}){1,3}),?(?= or [a-z -]+ (?:${SHARED_NOUNS.join('|')})\\b)`;

/** Rewrite rules, applied in order, that leave one unit directly after the amount. Parentheses become the note. */
export const MEASURE_RULES = [
  // "12- ounce can"
  createRule(`(\\d)- (?=${MEASURE})`, '$1-'),
  // "2 x 500g pasta" is a total; "2 x 400g tins" and "4 x 150g salmon fillets" are counts.
  createRule(
    `^(\\d+) ?[x×] ?(${NUMBER})(?= ?${MEASURE} (?!${UNIT})(?!.*${CUT_OF_MEAT}))`,
    (_, count, size) => count * parseAmount(size),
  ),
  createRule(`^(${NUMBER}) ?[x×](?: |(?=\\d))`, '$1 '),
  // "100g/3 1/2oz butter", "1 stick/113g butter"
  createRule(
    `(\\d ?${MEASURE_OR_STICK})(?: ?/ ?~?${AMOUNT} ?${MEASURE_OR_STICK}(?: ?${NUMBER} ?(?:oz|floz)\\b)?)+`,
    '$1',
  ),
  // "100g-150g sugar", "1 tsp to 1 tbsp chili"
  createRule(`^(${NUMBER} ?([a-z]+))-${NUMBER} ?\\2\\b`, '$1'),
  createRule(`^(${NUMBER} ?${MEASURE}) (?:-|to) ${NUMBER} ?${MEASURE}`, '$1'),
  // "1 lb 2 oz flour"
  createRule(
    '^(\\d+) ?(?:lb|pound)s?\\.?,? ?(\\d+) ?(?:oz|ounces?)\\b',
    (_, pounds, ounces) => `${pounds * OUNCES_PER_POUND + Number(ounces)} oz`,
  ),
  // "2 2% milk": "items" separates the count from the number in the name.
  createRule('^(\\d+) (?=[\\d.]+ ?%)', '$1 items '),
  // "2-15 oz cans" is a count and a size, not a range.
  createRule(`^([1-3]) ?- ?((?=[6-9]|\\d\\d)${NUMBER}[ -]?${MEASURE}) (?=${PACK})`, '$1 ($2) '),
  // "4 ea. 6 oz steaks"
  createRule(`^(${AMOUNT}) ea\\.? (${LENGTH}|${AMOUNT}[ -]?${MEASURE})`, '$1 ($2)'),
  // "2 8-ounce bags", "4 to 5-pound roast", "400g can"
  createRule(`^(${AMOUNT}) (?!\\d+/)(${AMOUNT}[ -]?${MEASURE})`, '$1 ($2)'),
  createRule(`^(${AMOUNT})-(?=${MEASURE})`, '$1 '),
  createRule(`^(${AMOUNT} ?${MEASURE}(?: \\([^()]*\\))?) (?:can|tin)s? (?:of )?`, '$1 canned '),
  createRule(`^(${AMOUNT} ?${MEASURE}(?: \\([^()]*\\))?) ${PACK} (?:of )?`, '$1 '),
  // "1 2-inch piece ginger", "5cm/2in piece ginger"
  createRule(`^(${AMOUNT} )?(${LENGTH}(?: ?/ ?${LENGTH})?) `, '$1($2) '),
  // "vegetable, peanut or canola oil": these commas do not start the note.
  createRule(ALTERNATIVE_LIST, (_, options) => options.replaceAll(',', ' or')),
  // "4 cloves, garlic"
  createRule('\\b(cloves?), (?=garlic)', '$1 '),
  // "2 ribs celery", "1 celery stick"
  createRule('\\brib(s? (?:of )?celery)', 'stalk$1'),
  createRule('\\bcelery rib', 'celery stalk'),
  createRule(`^(${AMOUNT} (?:${SIZE_WORD} )?)celery (sticks?)`, '$1$2 celery'),
  // "2 heaped tbsp", "scant 1 cup"
  createRule(`^(${SIZE_WORD}) (${AMOUNT} )`, '$2($1) '),
  createRule(
    `^(${AMOUNT} )?(${SIZE_WORD}(?:,? ${SIZE_WORD})?|(?:a )?few|several) (?=(?:${UNIT}|${UNMODELED_UNIT_PATTERN}) )`,
    '$1($2) ',
  ),
  // "4 very thin slices ham", "2 loosely packed cups basil"
  createRule(`^(${AMOUNT} )((?:[a-z-]+,? ){1,3}?)(?=${UNIT} (?!or |and |for |with )[a-z])`, (text, amount, words) =>
    hasOnlyAdjectives(words) ? `${amount}(${words}) ` : text,
  ),
  // "3 garlic cloves minced"
  createRule(`^(${AMOUNT} [a-z]+ (?:clove|stalk|slice|sprig)s?) (?=${PREPARATION})`, '$1, '),
];
