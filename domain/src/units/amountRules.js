import { AMOUNT, MEASURE, NUMBER, SIZE_WORD, UNIT, createRule } from './linePatterns.js';
import { parseAmount } from './parseAmount.js';

const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const DENOMINATOR_BY_WORD = { third: 3, quarter: 4 };
const DOZEN = 12;

const LIST_MARKER = '[-–*•·▢□☐]+ ?|\\d{1,2}[.)] (?=\\d)';
const SECTION_LABEL = '(?:for [a-z ]+|to serve|garnish|topping): (?=\\d)';
const APPROXIMATION =
  '(?:about|approximately|approx\\.?|ca\\.|around|roughly|at least|up to|just (?:over|under)) |[~<] ?';
const INDEFINITE_MEASURE = '(?:pinch|dash|handful|knob|splash|glug|drizzle|dollop|squeeze|sprinkle|dusting)';

const parseNumberWord = (word) => NUMBER_WORDS.indexOf(word.toLowerCase()) + 1;

/** Rewrite rules, applied in order, that move the amount to the start of the line and write it in digits. */
export const AMOUNT_RULES = [
  // "- about 2 cups", "For the sauce: 2 tbsp"
  createRule(`^(?:${LIST_MARKER})?(?:${SECTION_LABEL})?(?:${APPROXIMATION})?`, ''),
  createRule('[–—]', '-', 'g'),
  // "1,5 l", "1,500 g"
  createRule('\\d+,\\d+', (number) => parseAmount(number) ?? number, 'g'),
  // "1 / 2 cup", "1/4th cup"
  createRule('^((?:\\d+ )?\\d) ?/ ?(\\d)(?:th|rd)?\\b', '$1/$2'),
  // "Juice of 1 lemon", "zest 1 lime"
  createRule('^([a-z ]*(?:juice|zest|rind|peel|(?:seeds|leaves)(?= from \\d))) (?:of|from) ([^,]+)', '$2 ($1)'),
  createRule(`^([a-z ]*(?:juice|zest)) (${AMOUNT} (?:lemon|lime|orange)s?)\\b`, '$2 ($1)'),
  // "a good pinch of salt" has no amount, like "pinch of salt".
  createRule(`^an? (?=(?:${SIZE_WORD} )?${INDEFINITE_MEASURE} )`, ''),
  // "three-quarters of a cup", "a quarter cup"
  createRule(
    `^(?:(one|two|three)[ -]|a )?(third|quarter)s? (?:(?:of )?an? |(?=${MEASURE}))`,
    (_, numerator = 'one', word) => `${parseNumberWord(numerator)}/${DENOMINATOR_BY_WORD[word.toLowerCase()]} `,
  ),
  // "half a lemon", "two eggs", "a dozen eggs", "an onion"
  createRule('^(?:a |one[ -])?half (?!and |& |fat )(?:of )?(?:an? )?', '1/2 '),
  createRule(`^(${NUMBER_WORDS.join('|')}) (?!spice)`, (_, word) => `${parseNumberWord(word)} `),
  createRule('^(?:a )?couple (?:of )?', '2 '),
  createRule('^(?:an? (?!few |little |bit )|(?=dozen ))', '1 '),
  createRule(`^(${NUMBER}) dozen\\b`, (_, count) => parseAmount(count) * DOZEN),
  // "1 and a half cups", "1-1/2 cups", "1 and 1/2 cups", "1/2 of a lemon"
  createRule('^(\\d+) and a half\\b', '$1 1/2'),
  createRule('^(\\d+)(?: ?- ?| and | & )(\\d/\\d)', '$1 $2'),
  createRule('^(\\d/\\d) (?:of )?an? ', '$1 '),
  // "2+ tbsp", "2 or more cups"
  createRule(`^(${AMOUNT})(?:\\+| or (?:more|so)) `, '$1 '),
  // "6-pack beer"
  createRule('^(?:1 )?(\\d+)-pack (?:of )?', '$1 '),
  // "milk x2", "chicken 500g", "eggs: 6", "olive oil 1/4 cup (40 g)"
  createRule(`^(.+?),? \\(?[x×] ?(${NUMBER})\\)?$`, '$2 x $1'),
  createRule(`^([^\\d,(]+?):? (${AMOUNT} ?${MEASURE} \\([^()]*\\))$`, '$2 $1'),
  createRule(`^(\\d+ x )?([^\\d,(]+?)(?:,|:| -)? \\(?((?!00)${AMOUNT}(?: ?${UNIT})?)x?\\)?$`, '$1$3 $2'),
];
