import { memoizeBounded } from '../foods/memoizeBounded.js';
import { parseIngredientLine } from '../units/parseIngredientLine.js';
import { isIngredientGroupHeading } from './sectionHeadings.js';

const MAX_INGREDIENT_WORD_COUNT = 12;
const LIST_MARKER = /^(?:[-–*•·▢☐□✓]+\s*)/;
const STEP_NUMBER = /^(?:step\s*\d+\s*[.):–-]?|\d+[.)](?!\d)|\d+- (?!\d)|\d+$)\s*/i;
const LEADING_AMOUNT = /^[\d¼-¾⅐-⅞]/;

/** Memoized, because a corpus repeats lines such as "1 teaspoon salt". */
const parseIngredient = memoizeBounded((line) => ({ ...parseIngredientLine(line), line }));

export function stripListMarker(line) {
  return line.replace(LIST_MARKER, '');
}

export function hasLeadingAmount(line) {
  const text = stripListMarker(line);
  return LEADING_AMOUNT.test(text) && !STEP_NUMBER.test(text);
}

/** Returns whether a line is a sentence or a numbered step, and so ends an ingredient list that no heading ends. */
export function isInstructionLine(line) {
  const wordCount = line.split(' ').length;
  const isSentence = wordCount > MAX_INGREDIENT_WORD_COUNT || (wordCount > 3 && /[.!]$/.test(line));
  return !hasLeadingAmount(line) && (isSentence || STEP_NUMBER.test(line));
}

/** Parses the lines of an ingredient list. Each ingredient keeps its original line, which allergen checks read. */
export function parseIngredientLines(lines) {
  return lines
    .map(stripListMarker)
    .filter((line) => /\p{L}/u.test(line) && !isIngredientGroupHeading(line))
    .map(parseIngredient);
}

export function stripStepMarker(line) {
  return stripListMarker(line).replace(STEP_NUMBER, '');
}
