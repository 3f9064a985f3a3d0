import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { jest } from '@jest/globals';
import { readServerConfig } from '../src/config.js';
import { runTransaction } from '../src/database/runTransaction.js';
import { purgeExpiredData } from '../src/handler/maintenanceHandler.js';
import { MAIN_PATH, startServerProcess } from './support/startServerProcess.js';
import { startTestServer } from './support/startTestServer.js';

const SUBSCRIPTION_PATH = fileURLToPath(new URL('../src/commands/subscription.js', import.meta.url));
const REQUESTS_PER_MINUTE = 20;

const logLines = [];
let api;
beforeAll(async () => {
  api = await startTestServer({
    logLevel: 'info',
    logStream: { write: (line) => logLines.push(line) },
    requestsPerMinute: REQUESTS_PER_MINUTE,
  });
});
afterEach(() => jest.restoreAllMocks());
afterAll(() => api.stop());

function runNode(args, env) {
  return promisify(execFile)(process.execPath, args, { env });
}

describe('configuration', () => {
  test('the server exits and names each missing variable', async () => {
    await expect(runNode([MAIN_PATH], { SMTP_URL: '' })).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/DATABASE_URL: is required\s+SMTP_URL: is required\s+MAIL_FROM/),
    });
  });

  test.each([
    ['host', '127.0.0.1'],
    ['port', 4000],
    ['trustedProxies', undefined],
  ])('%s defaults to %s', (field, expectedValue) => {
    const config = readServerConfig({
      DATABASE_URL: api.databaseUrl,
      SMTP_URL: api.inbox.smtpUrl,
      MAIL_FROM: 'a@example.com',
    });

    expect(config).toHaveProperty(field, expectedValue);
  });
});

test('the production entry point serves requests and exits with code 0 on SIGTERM', async () => {
  const serverProcess = await startServerProcess(api);

  const { body } = await api.sendRequest('GET', `${serverProcess.baseUrl}/health`);
  const exitCode = await serverProcess.stop('SIGTERM');

  expect(body).toEqual({ status: 'ok' });
  expect(exitCode).toBe(0);
});

test('GET /health responds with 503 when PostgreSQL is unreachable', async () => {
  jest.spyOn(api.pool, 'query').mockRejectedValue(new Error('connect ECONNREFUSED'));

  expect((await api.sendRequest('GET', '/health')).status).toBe(503);
});

test('keeps serving after PostgreSQL closes the connection of a transaction', async () => {
  const transaction = runTransaction(api.pool, (connection) =>
    connection.query('SELECT pg_terminate_backend(pg_backend_pid())'),
  );

  await expect(transaction).rejects.toThrow(/connection/i);
  expect((await api.sendRequest('GET', '/health')).status).toBe(200);
});

test('forbids caching of responses', async () => {
  const { headers } = await api.sendRequest('GET', '/household', await api.signInUser());

  expect(headers['cache-control']).toBe('no-store');
});

test('hides the message of an unexpected error', async () => {
  jest.spyOn(api.pool, 'query').mockRejectedValue(new Error('relation "sessions" does not exist'));

  const { body } = await api.sendRequest('GET', '/entitlement', { token: 'token' });

  expect(body).toEqual({ error: { code: 'internal_error', message: 'Internal server error' } });
});

test('limits the requests of one address', async () => {
  const requests = Array.from({ length: REQUESTS_PER_MINUTE + 1 }, () =>
    api.sendRequest('GET', '/entitlement', { token: 'unknown', remoteAddress: '192.0.2.9' }),
  );

  expect((await Promise.all(requests)).filter(({ status }) => status === 429)).toHaveLength(1);
});

test('logs no email, token, address, query or body', async () => {
  const { token } = await api.signInUser('confidential@example.com');
  jest.spyOn(api.services.mailer, 'sendMail').mockRejectedValue(new Error('550 confidential@example.com unknown'));
  const options = { token, remoteAddress: '192.0.2.77', query: { q: 'confidential' } };

  await api.sendRequest('POST', '/auth/code', {
    ...options,
    body: { email: 'confidential@example.com', requestId: randomUUID() },
  });
  await api.sendRequest('DELETE', '/household/members/confidential', options);
  await api.sendRequest('GET', '/confidential', options);
  await api.sendRequest('DELETE', '/household/members/confidential%zz', options);

  const log = logLines.join('');
  expect(log).toContain('"route":"/household/members/:userId"');
  expect(log).toContain('request failed');
  expect(log).not.toMatch(new RegExp(`confidential|192\\.0\\.2\\.77|${token}`));
});

test('purges expired rows and keeps valid sessions', async () => {
  const user = await api.signInUser();
  await api.sendRequest('POST', '/auth/code', { body: { email: 'ada@example.com', requestId: randomUUID() } });
  api.clock.advanceMinutes(24 * 60);

  await purgeExpiredData(api.services);

  expect((await api.pool.query('SELECT FROM sign_in_codes UNION ALL SELECT FROM rate_limits')).rowCount).toBe(0);
  expect((await api.sendRequest('GET', '/entitlement', user)).status).toBe(200);
});

describe('the subscription command', () => {
  function runSubscriptionCommand(...args) {
    return runNode([SUBSCRIPTION_PATH, ...args], { ...process.env, DATABASE_URL: api.databaseUrl });
  }

  test('grants Plus to an email before its first sign-in', async () => {
    await runSubscriptionCommand('grant', 'New@Example.com', '--plan', 'monthly', '--days', '3650');

    const { body } = await api.sendRequest('GET', '/entitlement', await api.signInUser('new@example.com'));

    expect(body).toMatchObject({ active: true, source: 'account', plan: 'monthly', trialEndsAt: null });
  });

  test('revokes Plus', async () => {
    const subscriber = await api.signInSubscriber();

    await runSubscriptionCommand('revoke', subscriber.user.email);

    expect((await api.sendRequest('GET', '/entitlement', subscriber)).body.active).toBe(false);
  });

  test('names an invalid argument and prints the usage', async () => {
    await expect(runSubscriptionCommand('grant', 'ada@example.com', '--days', 'many')).rejects.toMatchObject({
      stderr: expect.stringContaining('Invalid days: "many"\nUsage:'),
    });
  });
});
