import { hasOnlyAdjectives } from '../foods/descriptors.js';
import { expandFractionGlyphs, parseAmount } from './parseAmount.js';
import { UNMODELED_UNIT_PATTERN, createUnitPattern } from './unitWords.js';

const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const DOZEN = 12;
const OUNCES_PER_POUND = 16;
const MILLILITERS_BY_PREFIX = { c: 10, d: 100 };

const NUMBER = '(?:\\d+ \\d+/\\d+|\\d+/\\d+|\\d+(?:\\.\\d+)?|\\.\\d+)';
const AMOUNT = `${NUMBER}(?:(?: ?- ?|-? to |-? or )${NUMBER})?`;
const MEASURE = createUnitPattern('mass', 'volume');
const PACK = createUnitPattern('pack');
const UNIT = createUnitPattern('count', 'mass', 'volume', 'pack', 'portion');
const LENGTH = `${AMOUNT}[ -]?(?:(?:inch(?:es)?|in|cm|mm)\\b\\.?|["”])(?:[ -](?:thick|long|wide))?`;
const CUT_OF_MEAT = '(?:fillet|steak|breast|chop|thigh|leg|shank)s';
const SIZE_WORD =
  '(?:extra[ -]large|large|medium|small|big|thin|thick|heaped|heaping|level|rounded|scant|generous|good|packed|whole|fresh|fat)(?:[ -]sized?)?';

const ALTERNATIVE_LIST = '((?:, [a-z-]+){1,3}),?(?= or [a-z -]+ (?:oil|stock|broth|vinegar|juice|flour|jam)\\b)';

const createRule = (source, replacement, flags = 'i') => ({ pattern: new RegExp(source, flags), replacement });

/** Applied in order. Text that is moved into parentheses becomes the note. */
const REWRITE_RULES = [
  // "- about 2 cups"
  createRule('^(?:[-–*•·▢□☐]+ ?)?(?:(?:about|approximately|approx\\.?|around|roughly|at least|up to) |~ ?)?', ''),
  createRule('[–—]', '-', 'g'),
  // "1,5 l", "1,500 g"
  createRule('\\d+,\\d+', (number) => parseAmount(number) ?? number, 'g'),
  // "Juice of 1 lemon"
  createRule('^([a-z ]*(?:juice|zest|rind|peel|(?:seeds|leaves)(?= from \\d))) (?:of|from) ([^,]+)', '$2 ($1)'),
  // "two eggs", "half a lemon", "a dozen eggs", "an onion"
  createRule(`^(${NUMBER_WORDS.join('|')}) (?!spice)`, (_, word) => `${NUMBER_WORDS.indexOf(word.toLowerCase()) + 1} `),
  createRule('^(?:a |one-)?half (?!and |& |fat )(?:of )?(?:an? )?', '1/2 '),
  createRule('^(?:a )?quarter (?:of )?an? ', '1/4 '),
  createRule('^(?:a )?couple (?:of )?', '2 '),
  createRule('^(?:an? (?!few |little |bit )|(?=dozen ))', '1 '),
  createRule(`^(${NUMBER}) dozen\\b`, (_, count) => parseAmount(count) * DOZEN),
  // "1-1/2 cups", "1 and 1/2 cups", "1/2 of a lemon"
  createRule('^(\\d+)(?: ?- ?| and | & )(\\d/\\d)', '$1 $2'),
  createRule('^(\\d/\\d) (?:of )?an? ', '$1 '),
  createRule('(\\d|\\b)(?:fl\\.? ?|fluid )(?:oz|ounces?)\\b', '$1floz', 'gi'),
  // "2 dl cream"
  createRule(
    `^(${NUMBER}) ?([cd])l\\b`,
    (_, amount, prefix) => `${parseAmount(amount) * MILLILITERS_BY_PREFIX[prefix.toLowerCase()]} ml`,
  ),
  // "milk x2", "chicken 500g", "eggs: 6"
  createRule(`^(.+?),? \\(?[x×] ?(${NUMBER})\\)?$`, '$2 x $1'),
  createRule(`^(\\d+ x )?([^\\d,(]+?)(?:,|:| -)? \\(?((?!00)${AMOUNT}(?: ?${UNIT})?)x?\\)?$`, '$1$3 $2'),
  // "2 x 500g pasta" is a total; "2 x 400g tins" and "4 x 150g salmon fillets" are counts.
  createRule(
    `^(\\d+) ?[x×] ?(${NUMBER})(?= ?${MEASURE} (?!${UNIT})(?!.*${CUT_OF_MEAT}))`,
    (_, count, size) => count * parseAmount(size),
  ),
  createRule(`^(${NUMBER}) ?[x×](?: |(?=\\d))`, '$1 '),
  // "100g/3 1/2oz butter"
  createRule(`(\\d ?${MEASURE})(?: ?/ ?${AMOUNT} ?${MEASURE}(?: ?${NUMBER} ?(?:oz|floz)\\b)?)+`, '$1'),
  // "1 lb 2 oz flour"
  createRule(
    '^(\\d+) ?(?:lb|pound)s?\\.?,? ?(\\d+) ?(?:oz|ounces?)\\b',
    (_, pounds, ounces) => `${pounds * OUNCES_PER_POUND + Number(ounces)} oz`,
  ),
  // "2 2% milk": "items" separates the count from the number in the name.
  createRule('^(\\d+) (?=[\\d.]+ ?%)', '$1 items '),
  // "2 8-ounce bags", "400g can"
  createRule(`^(${AMOUNT}) (?!\\d+/)(${AMOUNT}[ -]?${MEASURE})`, '$1 ($2)'),
  createRule(`^(${NUMBER})-(?=${MEASURE})`, '$1 '),
  createRule(`^(${AMOUNT} ?${MEASURE}(?: \\([^()]*\\))?) (?:can|tin)s? (?:of )?`, '$1 canned '),
  createRule(`^(${AMOUNT} ?${MEASURE}(?: \\([^()]*\\))?) ${PACK} (?:of )?`, '$1 '),
  // "1 2-inch piece ginger", "5cm/2in piece ginger"
  createRule(`^(${AMOUNT} )?(${LENGTH}(?: ?/ ?${LENGTH})?) `, '$1($2) '),
  // "vegetable, peanut or canola oil": these commas do not start the note.
  createRule(ALTERNATIVE_LIST, (text, options) => (hasOnlyAdjectives(options) ? text : options.replaceAll(',', ' or'))),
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
];

/** Rewrites line in the form "amount unit name, note", which is the only one that the parser library reads. */
export function normalizeIngredientLine(line) {
  return REWRITE_RULES.reduce(
    (text, { pattern, replacement }) => text.replace(pattern, replacement),
    expandFractionGlyphs(line),
  );
}
