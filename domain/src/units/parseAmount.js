const MAX_AMOUNT_LENGTH = 24;
const FRACTION_GLYPH = /[¼-¾⅐-⅞]/g;
const IRREGULAR_WHITESPACE = /\s{2,}|[^\S ]/g;
const FRACTION = /^(?:(\d+)[ -]+)?(\d+) ?\/ ?(\d+)$/;
const DECIMAL = /^(?:\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_NUMBER = /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

/** Rewrites fraction glyphs in ASCII and collapses whitespace: '1½' becomes '1 1/2'. */
export function expandFractionGlyphs(text) {
  return text
    .replace(FRACTION_GLYPH, (glyph) => ` ${glyph.normalize('NFKD')}`)
    .replace(/⁄/g, '/')
    .replace(IRREGULAR_WHITESPACE, ' ')
    .trim();
}

function parseFraction([, integerPart = 0, numerator, denominator]) {
  return Number(denominator) === 0 ? null : Number(integerPart) + Number(numerator) / Number(denominator);
}

function parseDecimal(text, decimalSeparator) {
  const decimalValue = DECIMAL.test(text) ? Number(text.replace(',', '.')) : null;
  const groupedMatch = GROUPED_NUMBER.exec(text);
  if (!groupedMatch) {
    return decimalValue;
  }

  const [, integerPart, groupSeparator, decimalPart = 0] = groupedMatch;
  if (decimalValue !== null && groupSeparator === decimalSeparator) {
    return decimalValue;
  }
  return Number(`${integerPart.replace(/\D/g, '')}.${decimalPart}`);
}

/**
 * Parses '1.5', '1,5', '1 1/2' or '1½'. Returns null unless text is a non-negative number.
 * decimalSeparator decides only the ambiguous forms '1,500' and '1.500'.
 */
export function parseAmount(text, { decimalSeparator = '.' } = {}) {
  const amountText = expandFractionGlyphs(String(text ?? ''));
  if (amountText.length > MAX_AMOUNT_LENGTH) {
    return null;
  }

  const fractionMatch = FRACTION.exec(amountText);
  return fractionMatch ? parseFraction(fractionMatch) : parseDecimal(amountText, decimalSeparator);
}
