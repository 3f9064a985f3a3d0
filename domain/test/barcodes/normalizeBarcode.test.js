import { inferBarcodeType, normalizeBarcode } from '../../src/barcodes/index.js';

describe('normalizeBarcode', () => {
  test.each([
    ['UPC-A from Android', '025000044984', 'upc_a', '0025000044984'],
    ['UPC-A from iOS', '025000044984', 'ean13', '0025000044984'],
    ['EAN-13', '4006381333931', 'ean13', '4006381333931'],
    ['EAN-8', '96385074', 'ean8', '96385074'],
    ['EAN-8 with a leading zero', '04252614', 'ean8', '04252614'],
    ['GTIN-14 with a leading zero', '04006381333931', undefined, '4006381333931'],
    ['a code with separators', '4 006381-333931', undefined, '4006381333931'],
  ])('returns the lookup key of %s', (_, code, barcodeType, expectedKey) => {
    expect(normalizeBarcode(code, barcodeType)).toBe(expectedKey);
  });

  test.each([
    ['04252614', '0042100005264'],
    ['01234531', '0012300000451'],
    ['01234543', '0012340000053'],
    ['01234565', '0012345000065'],
  ])('expands the UPC-E code %s to %s', (code, expectedKey) => {
    expect(normalizeBarcode(code, 'upc_e')).toBe(expectedKey);
  });

  test.each(['', '0000', 'https://example.com', '3.01762E+12', '123456789012345'])('returns null for "%s"', (code) => {
    expect(normalizeBarcode(code)).toBeNull();
  });
});

describe('inferBarcodeType', () => {
  test.each([
    ['96385074', 'ean8'],
    ['04252614', 'upc_e'],
    ['0 25000 04498 4', 'upc_a'],
    ['4006381333931', 'ean13'],
  ])('identifies %s as %s', (code, expectedType) => {
    expect(inferBarcodeType(code)).toBe(expectedType);
  });

  test.each(['4006381333932', '12345', 'abcdefgh', ''])('returns null for the mistyped code "%s"', (code) => {
    expect(inferBarcodeType(code)).toBeNull();
  });
});
