import { upperFirst } from 'es-toolkit';
import { findFood } from '../foods/index.js';
import { parseAmount, parseIngredientLine } from '../units/index.js';
import { itemNameSchema, quantitySchema } from './itemFormSchema.js';
import { splitDictation } from './splitDictation.js';

export const MAX_LIST_ROWS = 200;
const MAX_LIST_LENGTH = 20_000;

/** Splitting a dictation parses each word several times, so longer text is split only at its separators. */
const MAX_DICTATION_LENGTH = 2000;

/** A comma separates entries unless it is between digits ("1,5 l") or inside parentheses. */
const ENTRY_SEPARATOR = /[\r\n;|•·▪◦、，]|(?:(?<!\d),|,(?!\d))(?![^()\n]{0,80}\))|(?<=[a-z]{4})(?<!tbsp)\. /i;
/** Bullets, numbers, checkboxes, and an emoji before a name. */
const LIST_MARKER = /^(?:[-–—*+>☐☑✓✔✅]|\d+[.)](?!\d)|\[[ x]?\]|[\ud800-\udfff]+(?= ?\w)|\s)+/i;
const SPOKEN_PREFIX = /^(?:(?:and|some|a few|(?:i|we) (?:bought|got|have|need)) )+/i;
const TRAILING_PRICE = / (?:- )?[$£€] ?\d+(?:[.,]\d\d)?\s*$/;
const HEADING_OR_PUNCTUATION = /:$|^[\s.,!?_=#-]*$/;
/** "6 pack" is one pack of 6, whereas "6 packs" and "2 pack" count packs. "2 6-packs" is 12. */
const MULTIPACK = /\b(?:an? )?([3-9]|\d\d|four|six|eight|twelve)[ -]?(?:pack|pk)\b(?: of)?/gi;
const COUNTED_MULTIPACKS = /\b(\d+)(?: ?[x×] ?| )(\d+)[ -]?(?:pack|pk)s?\b(?: of)?/gi;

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
    .map(normalizeEntry)
    .filter((entry) => !HEADING_OR_PUNCTUATION.test(entry))
    .slice(0, MAX_LIST_ROWS + 1)
    .flatMap((entry) => (text.length > MAX_DICTATION_LENGTH ? [entry] : splitDictation(entry)));

  if (entries.length > MAX_LIST_ROWS) {
    return { rows: [], error: 'pantry.errors.listTooLong' };
  }
  return { rows: entries.map((entry) => parseEntry(entry, decimalSeparator)), error: null };
}

/** Returns draft with the unit of its bare count, so that "2 rice" is 2 bags even if the remembered unit is grams. */
export function assignPackUnit(draft) {
  const food = findFood(draft.name);
  return food && draft.qty && !draft.unit ? { ...draft, unit: food.pack.name } : draft;
}

function normalizeEntry(entry) {
  return entry
    .replace(LIST_MARKER, '')
    .replace(SPOKEN_PREFIX, '')
    .replace(TRAILING_PRICE, '')
    .replace(COUNTED_MULTIPACKS, (_, packCount, packSize) => packCount * packSize)
    .replace(MULTIPACK, '$1')
    .trim();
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
  // "2 milk" and "6 beers" count the usual packs, since neither has pieces.
  if (unit === 'item' && food && (!food.pieceGrams || food.category === 'drinks')) {
    return { name: upperFirst(name), qty: amount ?? 1 };
  }
  // "2 cans tomatoes" must not get the date of fresh ones.
  const cannedFood = unit === 'can' ? findFood(`canned ${name}`) : null;
  const draftName = cannedFood && cannedFood !== food ? cannedFood.pluralName : name;
  return { name: upperFirst(draftName), qty: amount ?? 1, unit };
}
