import { loadProductCatalog } from '../../src/catalog/loadProductCatalog.js';
import { parsePackSize } from '../../src/catalog/parsePackSize.js';
import { startTestServer } from '../support/startTestServer.js';

const REQUESTS_PER_MINUTE = 30;
const HEADER = 'product_name\tcode\tbrands\tquantity\tcategories_tags\tallergens\ttraces_tags';
const MILK_LINE =
  'Lait &quot;entier&quot;\t42100005264\tExample,Other\t1,5 L\ten:dairies,en:milks,fr:laits\ten:milk\ten:nuts,en:oats';

let api;

beforeAll(async () => {
  api = await startTestServer({ requestsPerMinute: REQUESTS_PER_MINUTE });
  await loadProductCatalog(api.pool, [HEADER, MILK_LINE]);
});
afterAll(() => api.stop());

describe('GET /barcode/:code', () => {
  test('returns the name, pack, label allergens, food and credit without a token', async () => {
    expect((await api.sendRequest('GET', '/barcode/0042100005264')).body).toMatchObject({
      name: 'Lait "entier"',
      brand: 'Example',
      pack: { size: 1500, unit: 'ml' },
      allergens: ['milk'],
      traces: ['tree_nuts', 'gluten'],
      foodId: 'milk',
      creditText: 'Open Food Facts',
    });
  });

  test.each(['042100005264', '04252614?type=upc_e'])('finds the same product by %s', async (code) => {
    expect((await api.sendRequest('GET', `/barcode/${code}`)).body.barcode).toBe('0042100005264');
  });

  test.each([
    ['96385074', 404],
    ['0000', 404],
    ['milk', 400],
  ])('responds to the code %s with %i', async (code, expectedStatus) => {
    expect((await api.sendRequest('GET', `/barcode/${code}`)).status).toBe(expectedStatus);
  });

  test('responds 429 beyond the limit for one address', async () => {
    const requestProduct = () => api.sendRequest('GET', '/barcode/96385074', { remoteAddress: '192.0.2.1' });
    await Promise.all(Array.from({ length: REQUESTS_PER_MINUTE }, requestProduct));

    expect((await requestProduct()).status).toBe(429);
  });
});

describe('loadProductCatalog', () => {
  test('adds no duplicate when a file is loaded again', async () => {
    expect(await loadProductCatalog(api.pool, [HEADER, MILK_LINE, MILK_LINE])).toMatchObject({ catalogSize: 1 });
  });

  test.each([
    ['Milk\t4.21E+10\t\t\t\t\t', 'code must have 1 to 14 digits, received "4.21E+10"'],
    ['\t96385074\t\t\t\t\t', 'product_name is empty'],
    ['Milk\t96385074', 'row has 2 fields, expected 7'],
  ])('skips the row %j', async (line, cause) => {
    const skippedLines = [];

    await loadProductCatalog(api.pool, [HEADER, line], { onSkip: (skippedLine) => skippedLines.push(skippedLine) });

    expect(skippedLines).toEqual([{ lineNumber: 2, cause }]);
  });

  test('rejects a file that is not tab-separated', async () => {
    await expect(loadProductCatalog(api.pool, ['code,product_name'])).rejects.toThrow('tab-separated header');
  });
});

test.each([
  ['400 g e', { size: 400, unit: 'g' }],
  ['1,500 kg', { size: 1500, unit: 'g' }],
  ['1.000 ml', { size: 1000, unit: 'ml' }],
  ['6 x 33cl', { size: 1980, unit: 'ml' }],
  ['125g x 4', { size: 500, unit: 'g' }],
  ['16 oz (454 g)', { size: 454, unit: 'g' }],
  ['2 x 8 oz', { size: 453.6, unit: 'g' }],
  ['12 eggs', { size: 12, unit: 'item' }],
  ['450', null],
  ['0 g', null],
  ['', null],
])('parses the pack size "%s"', (quantity, expectedPack) => {
  expect(parsePackSize(quantity)).toEqual(expectedPack);
});
