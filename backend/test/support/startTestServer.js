import { randomUUID } from 'node:crypto';
import { create } from 'axios';
import { addDays } from 'date-fns/addDays';
import { createTemporaryDatabase } from '../../../dev/backend/localDatabase.mjs';
import { startSmtpInbox } from '../../../dev/backend/smtpInbox.mjs';
import { createMailer } from '../../src/createMailer.js';
import { createServer } from '../../src/createServer.js';
import { grantSubscription } from '../../src/handler/entitlementHandler.js';
import { createSession } from '../../src/handler/sessionHandler.js';

export const SUBSCRIPTION_DAYS = 30;

const START_TIME = Date.parse('2027-03-10T12:00:00Z');

function createTestClock() {
  let time = START_TIME;
  return {
    now: () => new Date(time),
    advanceMinutes(minutes) {
      time += minutes * 60_000;
    },
  };
}

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

/** Starts the production server on a temporary database and a loopback SMTP inbox. options go to createServer. */
export async function startTestServer({ fetchPage, clock = createTestClock(), ...options } = {}) {
  const { pool, databaseUrl, dropTemporaryDatabase } = await createTemporaryDatabase();
  const inbox = await startSmtpInbox();
  const mailer = createMailer({ smtpUrl: inbox.smtpUrl, mailFrom: 'hello@example.com' });
  const services = { pool, mailer, clock, fetchPage };
  const server = createServer(services, { trustedProxies: 'loopback', ...options });
  const baseUrl = await server.listen({ host: '127.0.0.1', port: 0 });
  const httpClient = create({ baseURL: baseUrl, proxy: false, validateStatus: null });

  /** Returns { status, headers, body }. remoteAddress is sent as a reverse proxy would send it. */
  async function sendRequest(method, url, { token, query, body, remoteAddress, headers } = {}) {
    const response = await httpClient.request({
      method,
      url,
      params: query,
      // axios labels a POST without a body as a form, which the API refuses.
      data: body ?? (method === 'POST' ? {} : undefined),
      headers: { authorization: token && `Bearer ${token}`, 'x-forwarded-for': remoteAddress, ...headers },
    });
    return { status: response.status, headers: { ...response.headers }, body: response.data };
  }

  function signInUser(email = generateEmail()) {
    return createSession(services, email);
  }

  async function signInSubscriber(email = generateEmail()) {
    await grantSubscription(services, { email, plan: 'monthly', expiresAt: addDays(clock.now(), SUBSCRIPTION_DAYS) });
    return signInUser(email);
  }

  async function stop() {
    await server.close();
    await inbox.close();
    await dropTemporaryDatabase();
  }

  return {
    server,
    baseUrl,
    services,
    pool,
    databaseUrl,
    clock,
    inbox,
    sendRequest,
    signInUser,
    signInSubscriber,
    stop,
  };
}
