import { lowerFirst } from 'es-toolkit';
import { normalizeFoodName } from '../foods/normalizeFoodName.js';
import { resolveFood } from '../foods/resolveFood.js';
import { parseItemList } from '../pantry/parseItemList.js';

/**
 * Parses typed or pasted text into { entries, error }. error is null, or the { key, text? } of the first problem,
 * in which case there are no entries.
 */
export function parseEntries(text, locale) {
  const { rows, error } = parseItemList(text, locale);
  const invalidRow = rows.find((row) => row.error || normalizeFoodName(row.draft.name) === '');
  if (invalidRow) {
    return { entries: [], error: { key: invalidRow.error ?? 'common.nameRequired', text: invalidRow.text } };
  }
  if (rows.length === 0) {
    return { entries: [], error: { key: error ?? 'shopping.errors.entryRequired' } };
  }
  return { entries: rows.map(toEntry), error: null };
}

/** A name follows its amount on the list, so it is capitalized only if the user typed it so. */
function toEntry({ text, draft }) {
  return { ...draft, name: text.includes(draft.name) ? draft.name : lowerFirst(draft.name) };
}

/** Returns entry for the suggested food, with its typed amount. "2 mil" counts cartons once it is known to be milk. */
export function applySuggestion(entry, suggestion) {
  const food = resolveFood(suggestion);
  const countsPacks = entry.unit === 'item' && food !== null && !food.pieceGrams;
  return { ...entry, ...suggestion, unit: countsPacks ? null : entry.unit };
}
