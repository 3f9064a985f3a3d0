import { randomInt, randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { createServer } from '../src/createServer.js';
import { generateEmail, startTestServer } from './support/startTestServer.js';

let api;
beforeAll(async () => {
  api = await startTestServer();
});
afterAll(() => api.stop());

function generateAddress() {
  return `2001:db8:${randomInt(9999)}:${randomInt(9999)}::1`;
}

function postCodeRequest({
  email = generateEmail(),
  requestId = randomUUID(),
  remoteAddress = generateAddress(),
} = {}) {
  return api.sendRequest('POST', '/auth/code', { body: { email, requestId }, remoteAddress });
}

async function requestCode({ email = generateEmail(), requestId = randomUUID() } = {}) {
  await postCodeRequest({ email, requestId });
  return { email, requestId, code: api.inbox.messages[0].code };
}

function verifyCode(body) {
  return api.sendRequest('POST', '/auth/verify', { body });
}

function withIncorrectCode(credentials) {
  return { ...credentials, code: credentials.code === '000000' ? '000001' : '000000' };
}

describe('sign-in codes', () => {
  test('exchanges an emailed code for a session token', async () => {
    const credentials = await requestCode({ email: 'ada@example.com' });

    const { body } = await verifyCode(credentials);

    expect(api.inbox.messages[0].to).toBe('ada@example.com');
    expect(body).toEqual({ token: expect.any(String), user: { id: expect.any(String), email: 'ada@example.com' } });
  });

  test('ignores case and spaces in the email and the code', async () => {
    const { user } = await api.signInUser('grace@example.com');
    const credentials = await requestCode({ email: ' Grace@Example.COM ' });

    const { body } = await verifyCode({ ...credentials, code: credentials.code.replace(/^.../, '$& ') });

    expect(body.user).toEqual(user);
  });

  test('responds identically whether or not the account exists', async () => {
    const { user } = await api.signInUser();

    const responses = [await postCodeRequest({ email: user.email }), await postCodeRequest()];

    expect(responses).toMatchObject([
      { status: 204, body: '' },
      { status: 204, body: '' },
    ]);
  });

  test('reports the remaining attempts after an incorrect code', async () => {
    const { status, body } = await verifyCode(withIncorrectCode(await requestCode()));

    expect(status).toBe(400);
    expect(body.error).toMatchObject({ code: 'code_incorrect', attemptsLeft: 4 });
  });

  test('compares at most 5 attempts, also when they are concurrent', async () => {
    const credentials = await requestCode();

    const responses = await Promise.all(range(12).map(() => verifyCode(withIncorrectCode(credentials))));

    expect(responses.filter(({ body }) => body.error.code === 'code_incorrect')).toHaveLength(5);
    expect((await verifyCode(credentials)).body.error.code).toBe('code_expired');
  });

  test('accepts a code once, also when the attempts are concurrent', async () => {
    const credentials = await requestCode();

    const responses = await Promise.all(range(4).map(() => verifyCode(credentials)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400]);
  });

  test.each([
    [9, 200],
    [10, 400],
  ])('responds to a code of %i minutes ago with %i', async (minutes, expectedStatus) => {
    const credentials = await requestCode();
    api.clock.advanceMinutes(minutes);

    expect((await verifyCode(credentials)).status).toBe(expectedStatus);
  });

  test.each([
    ['requestId', randomUUID()],
    ['email', 'other@example.com'],
  ])('rejects a code that was sent for another %s', async (field, value) => {
    const credentials = await requestCode();

    expect((await verifyCode({ ...credentials, [field]: value })).body.error.code).toBe('code_expired');
  });

  test('accepts a resent code after the attempts are exhausted', async () => {
    const credentials = await requestCode();
    await Promise.all(range(5).map(() => verifyCode(withIncorrectCode(credentials))));

    expect((await verifyCode(await requestCode(credentials))).status).toBe(200);
  });

  test('stores neither codes nor tokens in plain text', async () => {
    const { code } = await requestCode();
    const { token } = await api.signInUser();

    const { rows } = await api.pool.query(
      'SELECT code_hash AS hash FROM sign_in_codes UNION SELECT token_hash FROM sessions',
    );

    expect(
      rows.filter(({ hash }) => hash.includes(code) || hash.toString('base64url') === token || hash.includes(token)),
    ).toEqual([]);
  });
});

describe('sign-in rate limits', () => {
  async function requestCodes(count, createOptions) {
    const responses = await Promise.all(range(count).map((index) => postCodeRequest(createOptions(index))));
    return responses.filter(({ status }) => status === 204).length;
  }

  test('sends one email 5 codes in 15 minutes and states when to retry', async () => {
    const email = generateEmail();
    await requestCodes(5, () => ({ email }));

    const response = await postCodeRequest({ email });

    expect(response).toMatchObject({
      status: 429,
      headers: { 'retry-after': '900' },
      body: { error: { code: 'rate_limited' } },
    });
  });

  test('sends one email 20 codes a day', async () => {
    const email = generateEmail();
    const sentCounts = [];
    while (sentCounts.length < 5) {
      sentCounts.push(await requestCodes(5, () => ({ email })));
      api.clock.advanceMinutes(15);
    }

    expect(sentCounts).toEqual([5, 5, 5, 5, 0]);
  });

  test('sends 30 codes an hour for one IPv6 prefix', async () => {
    expect(await requestCodes(32, (index) => ({ remoteAddress: `2001:db8:aaaa:1::${index + 1}` }))).toBe(30);
  });

  test('ignores addresses that the client prepends to X-Forwarded-For', async () => {
    expect(await requestCodes(32, (index) => ({ remoteAddress: `198.51.100.${index}, 192.0.2.1` }))).toBe(30);
  });

  test('shares the counters between server instances', async () => {
    const email = generateEmail();
    await requestCodes(5, () => ({ email }));
    const secondServer = createServer(api.services);
    const secondUrl = await secondServer.listen({ host: '127.0.0.1', port: 0 });

    const { status } = await api.sendRequest('POST', `${secondUrl}/auth/code`, {
      body: { email, requestId: randomUUID() },
    });
    await secondServer.close();

    expect(status).toBe(429);
  });
});

describe('sessions', () => {
  test('signing out revokes only the token that was sent', async () => {
    const first = await api.signInUser();
    const second = await api.signInUser(first.user.email);

    await api.sendRequest('DELETE', '/auth/session', { token: first.token });

    expect((await api.sendRequest('DELETE', '/auth/session', { token: first.token })).status).toBe(401);
    expect((await api.sendRequest('DELETE', '/auth/session', { token: second.token })).status).toBe(204);
  });

  test('a token expires after a year', async () => {
    const { token } = await api.signInUser();
    api.clock.advanceMinutes(366 * 24 * 60);

    expect((await api.sendRequest('DELETE', '/auth/session', { token })).status).toBe(401);
  });
});
