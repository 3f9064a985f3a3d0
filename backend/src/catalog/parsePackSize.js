import { convertAmount, getUnitKind, parseAmount, parseIngredientLine } from '@thyme-left/domain/units';
import { round } from 'es-toolkit';

const MAX_QUANTITY_LENGTH = 100;
const MAX_PACK_SIZE = 100_000;
const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
const MULTIPLIER = String.raw`(?:(\d+) ?[x×*] ?)?`;
const METRIC_UNITS = [
  { pattern: 'kg|kilo\\p{L}*', unit: 'g', factor: 1000 },
  { pattern: 'g|gr|gram\\p{L}*', unit: 'g', factor: 1 },
  { pattern: 'ml', unit: 'ml', factor: 1 },
  { pattern: 'cl', unit: 'ml', factor: 10 },
  { pattern: 'dl', unit: 'ml', factor: 100 },
  { pattern: 'l|lt|lit\\p{L}*', unit: 'ml', factor: 1000 },
];
const METRIC_UNIT_GROUPS = METRIC_UNITS.map(({ pattern }) => `(${pattern})`).join('|');
// A trailing "e" is the estimated sign, as in "500ge".
const METRIC_QUANTITY = new RegExp(
  `${MULTIPLIER}(${NUMBER}) *(?:${METRIC_UNIT_GROUPS})e?(?!\\p{L})(?: ?[x×] ?(\\d+)$)?`,
  'iu',
);

function parseMetricQuantity(text) {
  const match = METRIC_QUANTITY.exec(text);
  if (!match) {
    return null;
  }
  const [, leadingCount, amountText, ...unitGroups] = match;
  const trailingCount = unitGroups.pop();
  const { unit, factor } = METRIC_UNITS[unitGroups.findIndex(Boolean)];
  // No pack weighs 1,500 kg or 1.500 g: a separator is decimal before a large unit, and groups thousands before a small
  // one.
  const amount =
    factor > 1 ? Number(amountText.replace(',', '.')) : parseAmount(amountText.replace(/\.(?=\d{3}$)/, ''));
  return { size: amount * factor * (leadingCount ?? trailingCount ?? 1), unit };
}

/** Reads US measures and counts, such as "16 fl oz" and "6 eggs". A number without a unit or a noun is ambiguous. */
function parseOtherQuantity(text) {
  const [, count = 1, remainder] = new RegExp(`^${MULTIPLIER}(.*)`, 'is').exec(text);
  const { amount, unit, name } = parseIngredientLine(remainder);
  const packUnit = { mass: 'g', volume: 'ml', count: name ? 'item' : null }[getUnitKind(unit)];
  return packUnit ? { size: convertAmount(amount, unit, packUnit, null) * count, unit: packUnit } : null;
}

/** Returns { size, unit } in g, ml or item for a label's quantity, such as "6 x 1,5 l", or null. */
export function parsePackSize(quantity) {
  const text = quantity.slice(0, MAX_QUANTITY_LENGTH).trim();
  const pack = /\d/.test(text) ? (parseMetricQuantity(text) ?? parseOtherQuantity(text)) : null;
  const size = round(pack?.size ?? 0, 1);
  return size > 0 && size <= MAX_PACK_SIZE ? { size, unit: pack.unit } : null;
}
