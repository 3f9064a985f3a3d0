import { minBy } from 'es-toolkit';

const FRACTIONS = [
  { value: 0, glyph: '' },
  { value: 1 / 8, glyph: '⅛' },
  { value: 1 / 4, glyph: '¼' },
  { value: 1 / 3, glyph: '⅓' },
  { value: 3 / 8, glyph: '⅜' },
  { value: 1 / 2, glyph: '½' },
  { value: 5 / 8, glyph: '⅝' },
  { value: 2 / 3, glyph: '⅔' },
  { value: 3 / 4, glyph: '¾' },
  { value: 7 / 8, glyph: '⅞' },
  { value: 1, glyph: '' },
];
const SMALLEST_FRACTION = FRACTIONS[1];

/** Formats amount to the nearest eighth or third: '1⅓'. A positive amount never formats as '0'. */
export function formatFraction(amount) {
  if (amount <= 0) {
    return '0';
  }
  if (amount < SMALLEST_FRACTION.value) {
    return SMALLEST_FRACTION.glyph;
  }

  const fraction = minBy(FRACTIONS, ({ value }) => Math.abs((amount % 1) - value));
  const integerPart = Math.floor(amount) + Math.floor(fraction.value);
  return `${integerPart || ''}${fraction.glyph}`;
}
