import { jest } from '@jest/globals';
import { IMPORTS_PER_MINUTE } from '../../src/controller/importController.js';
import { createJsonLdPage, createSchemaRecipe } from '../support/catalogFixtures.js';
import { startTestServer } from '../support/startTestServer.js';

const fetchPage = jest.fn();
let api;
let token;

const requestImport = (url, options) => api.sendRequest('POST', '/import', { token, body: { url }, ...options });

beforeAll(async () => {
  api = await startTestServer({ fetchPage });
  ({ token } = await api.signInSubscriber());
});
beforeEach(() => {
  fetchPage.mockReset().mockImplementation(async (url) => ({ html: createJsonLdPage(createSchemaRecipe()), url }));
});
afterAll(() => api.stop());

test.each([
  'https://example.com/soup',
  ' example.com/soup ',
  'Try this! https://example.com/soup so good',
  'See https://example.com/soup.',
])('returns the draft of "%s"', async (url) => {
  const { body } = await requestImport(url);

  expect(body).toMatchObject({ source: 'imported', title: 'Leek soup', sourceUrl: 'https://example.com/soup' });
});

test.each(['', 'leek soup', 'ftp://example.com/soup', 'data:text/html,page'])(
  'responds 400 to the url "%s"',
  async (url) => {
    expect((await requestImport(url)).status).toBe(400);
    expect(fetchPage).not.toHaveBeenCalled();
  },
);

test('responds 422 to a page without a recipe', async () => {
  fetchPage.mockResolvedValue({ html: '<h1>News</h1>', url: 'https://example.com/' });

  expect(await requestImport('https://example.com/')).toMatchObject({
    status: 422,
    body: { error: { code: 'import_failed' } },
  });
});

test('does not reveal why a fetch failed', async () => {
  fetchPage.mockRejectedValue(new Error('127.0.0.1 is not allowed'));

  const { status, body } = await requestImport('https://example.com/');

  expect(status).toBe(422);
  expect(JSON.stringify(body)).not.toContain('127.0.0.1');
});

test('responds 403 to a user without Plus', async () => {
  const freeUser = await api.signInUser();

  expect((await requestImport('https://example.com/', { token: freeUser.token })).status).toBe(403);
});

test('responds 429 beyond the imports allowed in a minute', async () => {
  const sendImport = () => requestImport('https://example.com/', { remoteAddress: '192.0.2.1' });
  await Promise.all(Array.from({ length: IMPORTS_PER_MINUTE }, sendImport));

  expect((await sendImport()).status).toBe(429);
});
