import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { loadRecipeCatalog } from '../../src/catalog/loadRecipeCatalog.js';
import { MAX_LINE_LENGTH } from '../../src/catalog/parseBatch.js';
import { readFileLines } from '../../src/catalog/readFileLines.js';
import { createRecipeLine } from '../support/catalogFixtures.js';
import { startTestServer } from '../support/startTestServer.js';

const RECIPE_URL = 'https://example.com/soup';

let api;
let token;
let directory;

const requestSearch = (query) => api.sendRequest('GET', '/recipes', { token, query });
const listRecipes = async () => (await requestSearch()).body.recipes;

async function loadFile(fileName, content, listeners) {
  const filePath = path.join(directory, fileName);
  await writeFile(filePath, content);
  return loadRecipeCatalog(api.pool, readFileLines(filePath), listeners);
}

beforeAll(async () => {
  api = await startTestServer({ requestsPerMinute: 100_000 });
  directory = await mkdtemp(path.join(tmpdir(), 'thyme-left-test-'));
  ({ token } = await api.signInSubscriber());
});
beforeEach(() => api.pool.query('TRUNCATE catalog_recipes'));
afterAll(async () => {
  await api.stop();
  await rm(directory, { recursive: true });
});

test('loads a gzipped file with its credit and license', async () => {
  const source = { creditText: 'Example Kitchen', license: 'https://unlicense.org/' };

  await loadFile('recipes.jsonl.gz', gzipSync(createRecipeLine({ url: RECIPE_URL, ...source })));

  expect(await listRecipes()).toMatchObject([{ source: 'online', sourceUrl: RECIPE_URL, ...source }]);
});

test('updates a recipe that is loaded again', async () => {
  await loadRecipeCatalog(api.pool, [createRecipeLine({ url: RECIPE_URL })]);

  await loadRecipeCatalog(
    api.pool,
    ['Draft', 'Final'].map((name) => createRecipeLine({ url: RECIPE_URL, name })),
  );

  expect(await listRecipes()).toMatchObject([{ title: 'Final' }]);
});

test('reports each skipped line with its number and cause', async () => {
  const skippedLines = [];
  const lines = [
    '{"name":',
    '',
    createRecipeLine({ name: '' }),
    '[]',
    'x'.repeat(MAX_LINE_LENGTH * 2),
    createRecipeLine(),
  ];

  const result = await loadFile('recipes.jsonl', `\ufeff${lines.join('\r\n')}`, {
    onSkip: ({ lineNumber, cause }) => skippedLines.push(`${lineNumber}: ${cause}`),
  });

  expect(result).toEqual({ loadedCount: 1, skippedCount: 4, catalogSize: 1 });
  expect(skippedLines).toEqual([
    expect.stringMatching(/^1: invalid JSON/),
    '3: name is missing or empty',
    '4: expected one JSON object on each line',
    '5: line exceeds maxLineLength=1000000',
  ]);
});

test('stores text with NUL and lone surrogates', async () => {
  await loadRecipeCatalog(api.pool, [createRecipeLine({ name: 'Leek\0soup \ud800' })]);

  expect(await listRecipes()).toMatchObject([{ title: 'Leek soup \ufffd' }]);
});

test('calculates nutrition only from a stated yield', async () => {
  const recipeIngredient = ['200 g rice'];
  await loadRecipeCatalog(api.pool, [
    createRecipeLine({ name: 'Stated', recipeIngredient, recipeYield: 2 }),
    createRecipeLine({ name: 'Unstated', recipeIngredient }),
  ]);

  expect((await requestSearch({ maxCalories: 1000 })).body.recipes).toMatchObject([{ title: 'Stated' }]);
});

test('rejects a truncated file and keeps the catalog', async () => {
  await loadRecipeCatalog(api.pool, [createRecipeLine()]);

  await expect(loadFile('cut.gz', gzipSync(createRecipeLine()).subarray(0, 40))).rejects.toThrow(
    'unexpected end of file',
  );
  expect(await listRecipes()).toHaveLength(1);
});

test('answers every search during a load', async () => {
  await loadRecipeCatalog(api.pool, [createRecipeLine()]);
  const resultCounts = new Set();
  let isLoading = true;

  const load = loadRecipeCatalog(api.pool, [createRecipeLine()]).finally(() => {
    isLoading = false;
  });
  while (isLoading) {
    resultCounts.add((await requestSearch({ q: 'sou' })).body.recipes?.length);
  }
  await load;

  expect([...resultCounts]).toEqual([1]);
});
