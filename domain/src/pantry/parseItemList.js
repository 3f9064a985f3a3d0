import { upperFirst } from 'es-toolkit';
import { findFood, normalizeFoodName } from '../foods/index.js';
import { parseAmount, parseIngredientLine } from '../units/index.js';
import { itemNameSchema, quantitySchema } from './itemFormSchema.js';

export const MAX_LIST_ROWS = 200;
const MAX_LIST_LENGTH = 20_000;

/** A comma separates entries unless it is between digits ("1,5 l") or inside parentheses. */
const ENTRY_SEPARATOR = /[\r\n;|•·▪◦、，]|(?:(?<!\d),|,(?!\d))(?![^()\n]{0,80}\))|(?<=[a-z]{4})(?<!tbsp)\. /i;
const LIST_MARKER = /^(?:[-–—*+>☐☑✓✔]|\d+[.)](?!\d)|\[[ x]?\]|and |some |\s)+/i;
const HEADING_OR_PUNCTUATION = /:$|^[\s.,!?_=#-]*$/;
const CONJUNCTION = / (?:and|&|plus) |(?<!\d)\//i;
const SPACE_BEFORE_AMOUNT = /(?<=[a-z]) (?=\d|(?:an?|one|two|three|four|five|six|seven|eight|nine|ten|twelve) )/i;

/**
 * Parses a typed, pasted or dictated list into { rows, error }. A row is { text, draft, error }, where draft omits
 * the qty and unit that text does not state. Each error is an i18n key or null; with a list error there are no rows.
 */
export function parseItemList(text, { decimalSeparator } = {}) {
  if (text.length > MAX_LIST_LENGTH) {
    return { rows: [], error: 'pantry.errors.listTooLong' };
  }
  const entries = text
    .split(ENTRY_SEPARATOR)
    .map((entry) => entry.replace(LIST_MARKER, '').trim())
    .filter((entry) => !HEADING_OR_PUNCTUATION.test(entry))
    .slice(0, MAX_LIST_ROWS + 1)
    .flatMap(splitDictatedEntry);

  if (entries.length > MAX_LIST_ROWS) {
    return { rows: [], error: 'pantry.errors.listTooLong' };
  }
  return { rows: entries.map((entry) => parseEntry(entry, decimalSeparator)), error: null };
}

/** Splits "milk and 6 eggs two lemons", but not "mac and cheese": each part must be the exact name of a food. */
function splitDictatedEntry(entry) {
  const clauses = entry.split(CONJUNCTION);
  if (clauses.length === 1 && !SPACE_BEFORE_AMOUNT.test(entry)) {
    return [entry];
  }
  const parts = clauses.flatMap((clause) => (namesFoodExactly(clause) ? [clause] : clause.split(SPACE_BEFORE_AMOUNT)));
  return !namesFoodExactly(entry) && parts.every(namesFoodExactly) ? parts : [entry];
}

function namesFoodExactly(entry) {
  const { name } = parseIngredientLine(entry);
  const food = findFood(name);
  return food !== null && [food.name, ...food.aliases].map(normalizeFoodName).includes(normalizeFoodName(name));
}

function parseEntry(text, decimalSeparator) {
  const line = text.replace(/\d+[.,]\d+/g, (number) => parseAmount(number, { decimalSeparator }) ?? number);
  const draft = toDraft(parseIngredientLine(line.replace('(', ' (')));
  const error = itemNameSchema.safeParse(draft.name).error ?? quantitySchema.safeParse(draft.qty ?? 1).error;
  return { text, draft, error: error?.issues[0].message ?? null };
}

function toDraft({ amount, unit, name }) {
  if (!unit) {
    return { name: upperFirst(name) };
  }
  const food = findFood(name);
  // "2 milk" counts the usual packs, since milk has no pieces.
  if (unit === 'item' && food && !food.pieceGrams) {
    return { name: upperFirst(name), qty: amount ?? 1 };
  }
  // "2 cans tomatoes" must not get the date of fresh ones.
  const cannedFood = unit === 'can' ? findFood(`canned ${name}`) : null;
  const draftName = cannedFood && cannedFood !== food ? cannedFood.pluralName : name;
  return { name: upperFirst(draftName), qty: amount ?? 1, unit };
}
