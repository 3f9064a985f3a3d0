const SHORT_KEY_LENGTH = 8;
const LONG_KEY_LENGTH = 13;
const MAX_BARCODE_LENGTH = 14;
const TYPE_BY_LENGTH = { 8: 'ean8', 12: 'upc_a', 13: 'ean13', 14: 'itf14' };

/** The symbologies on food packs, as expo-camera names them. */
export const BARCODE_TYPES = ['ean13', 'ean8', 'upc_a', 'upc_e'];

function stripSeparators(code) {
  return code.replace(/[\s-]/g, '');
}

/** Restores the zeros that UPC-E omits from the manufacturer and product numbers. Its sixth digit says where. */
function expandUpcEBody(body) {
  const lastDigit = Number(body[5]);
  if (lastDigit <= 2) {
    return `${body.slice(0, 2)}${lastDigit}0000${body.slice(2, 5)}`;
  }
  if (lastDigit <= 4) {
    return `${body.slice(0, lastDigit)}00000${body.slice(lastDigit, 5)}`;
  }
  return `${body.slice(0, 5)}0000${lastDigit}`;
}

/** Returns the 12-digit UPC-A form of an 8-digit UPC-E code. */
function expandUpcE(digits) {
  return `${digits[0]}${expandUpcEBody(digits.slice(1, 7))}${digits[7]}`;
}

function hasValidCheckDigit(digits) {
  const weightedSum = [...digits].reverse().reduce((sum, digit, index) => sum + digit * (index % 2 === 0 ? 1 : 3), 0);
  return weightedSum % 10 === 0;
}

/**
 * Returns the lookup key of a barcode as Open Food Facts defines it, so that every symbology and platform gives one
 * product the same key. barcodeType is the type that expo-camera reports. Returns null when code is not a barcode.
 */
export function normalizeBarcode(code, barcodeType) {
  const digits = stripSeparators(code);
  if (!/^\d+$/.test(digits)) {
    return null;
  }
  const isUpcE = barcodeType === 'upc_e' && digits.length === SHORT_KEY_LENGTH;
  const significantDigits = (isUpcE ? expandUpcE(digits) : digits).replace(/^0+/, '');
  if (significantDigits.length === 0 || significantDigits.length > MAX_BARCODE_LENGTH) {
    return null;
  }
  const keyLength = significantDigits.length <= SHORT_KEY_LENGTH ? SHORT_KEY_LENGTH : LONG_KEY_LENGTH;
  return significantDigits.padStart(keyLength, '0');
}

/** Returns the type of a typed barcode from its length and check digit, or null when it is mistyped. */
export function inferBarcodeType(code) {
  const digits = stripSeparators(code);
  // EAN-8 codes that start with 0 are for use inside one company, so such a code on a pack is UPC-E.
  if (/^0\d{7}$/.test(digits) && hasValidCheckDigit(expandUpcE(digits))) {
    return 'upc_e';
  }
  return hasValidCheckDigit(digits) ? (TYPE_BY_LENGTH[digits.length] ?? null) : null;
}
