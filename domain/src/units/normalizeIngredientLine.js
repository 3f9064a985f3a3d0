import { AMOUNT_RULES } from './amountRules.js';
import { NUMBER, createRule } from './linePatterns.js';
import { MEASURE_RULES } from './measureRules.js';
import { expandFractionGlyphs, parseAmount } from './parseAmount.js';
import { roundQuantity } from './roundQuantity.js';

const MILLILITERS_BY_PREFIX = { c: 10, d: 100 };

const UNIT_SPELLING_RULES = [
  createRule('(\\d|\\b)(?:fl\\.? ?|fluid )(?:oz|ounces?)\\b', '$1floz', 'gi'),
  createRule('\\b(tea|table|dessert) (?=spoon)', '$1'),
];

/** Converts "2 dl" and "33 centiliters", which have no unit id, to milliliters. */
const MILLILITER_RULE = createRule(
  `(${NUMBER})(?:-${NUMBER})? ?([cd])(?:l|(?:enti|eci)lit(?:er|re)s?)\\b`,
  (_, amount, prefix) => `${roundQuantity(parseAmount(amount) * MILLILITERS_BY_PREFIX[prefix.toLowerCase()])} ml`,
);

const REWRITE_RULES = [...UNIT_SPELLING_RULES, ...AMOUNT_RULES, MILLILITER_RULE, ...MEASURE_RULES];

/** Rewrites line in the form "amount unit name, note", which is the only one that the parser library reads. */
export function normalizeIngredientLine(line) {
  return REWRITE_RULES.reduce(
    (text, { pattern, replacement }) => text.replace(pattern, replacement),
    expandFractionGlyphs(line),
  );
}
