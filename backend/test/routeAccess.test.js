import { randomUUID } from 'node:crypto';
import { createServer } from '../src/createServer.js';
import { buildPantryRecord, createMember, createOwner, sendPull, sendPush } from './support/households.js';
import { startTestServer } from './support/startTestServer.js';

const PUBLIC_ROUTES = [
  'GET /health',
  'POST /auth/code',
  'POST /auth/verify',
  'GET /account/delete',
  'POST /account/delete',
  'POST /account/confirm-deletion',
  'GET /barcode/:code',
];

/** Reads the routes from the server, so that a new route is tested without being listed here. */
async function listRoutes() {
  const routes = [];
  const server = createServer({});
  server.addHook('onRoute', ({ method, url, schema }) =>
    routes.push({ method, url, schema, name: `${method} ${url}` }),
  );
  await server.ready();
  await server.close();
  return routes.filter(({ method }) => method !== 'HEAD');
}

const routes = await listRoutes();

let api;
beforeAll(async () => {
  api = await startTestServer();
});
afterAll(() => api.stop());

function fillParameters(url, value = randomUUID()) {
  return url.replace(/:\w+/, value);
}

async function sendRawJson(method, url, json) {
  const { token } = await createOwner(api);
  return api.sendRequest(method, fillParameters(url), {
    token,
    body: Buffer.from(json),
    headers: { 'content-type': 'application/json' },
  });
}

test('the production server has no dev route', () => {
  expect(routes.filter(({ url }) => url.includes('dev'))).toEqual([]);
});

test('a new production database has no login', async () => {
  expect((await api.pool.query('SELECT FROM users')).rowCount).toBe(0);
});

test.each(routes)('$name requires a valid token unless it is public', async ({ method, url, name }) => {
  const withoutToken = await api.sendRequest(method, fillParameters(url));
  const withUnknownToken = await api.sendRequest(method, fillParameters(url), { token: 'unknown' });

  const isProtected = !PUBLIC_ROUTES.includes(name);
  expect([withoutToken.status === 401, withUnknownToken.status === 401]).toEqual([isProtected, isProtected]);
});

test.each(routes)(
  "$name with another household's token neither reads nor changes a household",
  async ({ method, url }) => {
    const owner = await createOwner(api);
    const member = await createMember(api, owner);
    const record = buildPantryRecord({ name: 'Private cheese' });
    await sendPush(api, owner, [record]);
    const { token } = await createOwner(api);
    const { householdId } = owner;
    const records = [buildPantryRecord({ updatedAt: api.clock.now().toISOString() })];

    const response = await api.sendRequest(method, fillParameters(url, member.user.id), {
      token,
      query: { householdId },
      body: method === 'POST' ? { householdId, records } : undefined,
    });

    expect(response.status).toBeLessThan(500);
    expect(JSON.stringify(response.body)).not.toMatch(new RegExp(`Private cheese|${owner.user.email}`));
    expect((await sendPull(api, member)).body.records).toEqual([record]);
  },
);

test.each(routes.filter(({ method }) => method !== 'GET'))('$name rejects truncated JSON', async ({ method, url }) => {
  expect((await sendRawJson(method, url, '{"email":')).status).toBe(400);
});

describe.each(routes.filter(({ schema }) => schema?.body))('$name', ({ url }) => {
  test.each([
    ['null', 'null'],
    ['fields of the wrong types', '{"email":{},"requestId":[],"code":1,"url":true,"householdId":0,"records":""}'],
    ['deeply nested arrays', '['.repeat(5000) + ']'.repeat(5000)],
  ])('rejects %s', async (description, json) => {
    expect((await sendRawJson('POST', url, json)).status).toBe(400);
  });
});

test.each(routes.filter(({ url }) => url.includes(':')))(
  '$name rejects a malformed parameter',
  async ({ method, url }) => {
    const { body } = await api.sendRequest(method, fillParameters(url, '%00%27'), await createOwner(api));

    expect(body.error.code).toBe('invalid_request');
  },
);

test.each(['since=-1', 'since=yesterday', 'since=1e30', 'since=1&since=2', 'householdId=%00'])(
  'GET /sync/pull rejects %s',
  async (query) => {
    const { body } = await api.sendRequest('GET', `/sync/pull?${query}`, await createOwner(api));

    expect(body.error.code).toBe('invalid_request');
  },
);
