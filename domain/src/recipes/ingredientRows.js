import { parseIngredientLines } from '../online/recipeText.js';
import { getSectionType } from '../online/sectionHeadings.js';
import { formatFraction } from '../units/formatFraction.js';
import { formatNumberInput } from '../units/formatNumberInput.js';
import { parseAmount } from '../units/parseAmount.js';
import { parseIngredientLine } from '../units/parseIngredientLine.js';
import { roundQuantity } from '../units/roundQuantity.js';
import { METRIC_UNITS } from '../units/units.js';

/** Enough for 1/16 to be exact. */
const AMOUNT_DECIMAL_COUNT = 4;
/** Bounds the parsing of a paste that is far beyond the ingredient limit of a recipe. */
const MAX_PARSED_LINE_COUNT = 1000;

/** A row of the editor. text is the name with its note, and original the ingredient that the row was filled from. */
export const EMPTY_INGREDIENT_ROW = { amount: '', unit: null, text: '', optional: false, original: null };

/** Uses a fraction only when it parses back to amount, so that saving does not round. */
function formatRowAmount({ amount, unit }, locale) {
  if (!amount) {
    return '';
  }
  const fraction = formatFraction(amount);
  const isExactFraction = roundQuantity(parseAmount(fraction) - amount) === 0;
  return isExactFraction && !METRIC_UNITS.includes(unit)
    ? fraction
    : formatNumberInput(amount, locale, AMOUNT_DECIMAL_COUNT);
}

function joinNameAndNote({ name, note }) {
  return [name, note].filter(Boolean).join(', ');
}

export function toIngredientRow(ingredient, locale) {
  const { name, unit = null, note = null, line = null, optional = false } = ingredient;
  const original = { name, note, line };
  return { amount: formatRowAmount(ingredient, locale), unit, text: joinNameAndNote(original), optional, original };
}

/** Returns one row for each ingredient line of text. Empty lines, list markers and headings are skipped. */
export function parseIngredientRows(text, locale) {
  const lines = text.split(/[\r\n]+/, MAX_PARSED_LINE_COUNT).map((line) => line.trim());
  const ingredients = parseIngredientLines(lines.filter((line) => getSectionType(line) !== 'ingredients'));
  return ingredients.map((ingredient) => toIngredientRow(ingredient, locale));
}

/** Parses the text of a row. A quantity that has its own fields is replaced by a placeholder of the same form. */
function parseRowText({ amount, unit, text }) {
  if (amount === null) {
    return parseIngredientLine(text);
  }
  return parseIngredientLine(unit === null ? `1 ${text}` : `1 g ${text}`);
}

/** Converts a row whose amount is a number or null. An amount or a unit in its text fills the field that is empty. */
export function toIngredient(row) {
  const parsed = parseRowText(row);
  const isTextUnchanged = Boolean(row.original?.name) && row.text === joinNameAndNote(row.original);
  const description = isTextUnchanged ? row.original : { name: parsed.name, note: parsed.note, line: row.text };

  return {
    ...description,
    amount: row.amount ?? parsed.amount,
    unit: row.unit ?? parsed.unit,
    optional: row.optional || parsed.optional,
  };
}

/** Returns parsedRow, in which each field that its line did not state keeps the value of currentRow. */
export function mergeIngredientRows(currentRow, parsedRow) {
  return {
    ...parsedRow,
    amount: parsedRow.amount || currentRow.amount,
    unit: parsedRow.unit ?? currentRow.unit,
    optional: parsedRow.optional || currentRow.optional,
  };
}
