import { startTestServer } from './support/startTestServer.js';

let api;
beforeAll(async () => {
  api = await startTestServer();
});
afterAll(() => api.stop());

function submitForm(url, fields) {
  return api.sendRequest('POST', url, { body: new URLSearchParams(fields) });
}

async function requestDeletionCode(email) {
  const { body } = await submitForm('/account/delete', { email });
  return { email, requestId: body.match(/name="requestId".*value="(.+?)"/)[1], code: api.inbox.messages[0].code };
}

async function countUsers(email) {
  return (await api.pool.query('SELECT FROM users WHERE email = $1', [email])).rowCount;
}

test('DELETE /account deletes the user and revokes their other sessions', async () => {
  const subscriber = await api.signInSubscriber();
  const otherSession = await api.signInUser(subscriber.user.email);

  await api.sendRequest('DELETE', '/account', subscriber);

  expect(await countUsers(subscriber.user.email)).toBe(0);
  expect((await api.sendRequest('GET', '/entitlement', otherSession)).status).toBe(401);
});

describe('the deletion page', () => {
  test('shows its form without a token', async () => {
    expect((await api.sendRequest('GET', '/account/delete')).body).toContain('Email me a code');
  });

  test('deletes the account with the emailed code', async () => {
    const { user } = await api.signInUser();

    const { body } = await submitForm('/account/confirm-deletion', await requestDeletionCode(user.email));

    expect(body).toContain('Your account is deleted');
    expect(await countUsers(user.email)).toBe(0);
  });

  test("does not delete an account with another email's code", async () => {
    const { user } = await api.signInUser();
    const form = await requestDeletionCode('other@example.com');

    const { body } = await submitForm('/account/confirm-deletion', { ...form, email: user.email });

    expect(body).toContain('That code has expired');
    expect(await countUsers(user.email)).toBe(1);
  });

  test('sends a code that cannot sign in', async () => {
    const form = await requestDeletionCode('ada@example.com');

    expect((await api.sendRequest('POST', '/auth/verify', { body: form })).status).toBe(400);
  });

  test.each(['/account/delete', '/account/confirm-deletion'])('POST %s escapes invalid input', async (url) => {
    const { status, body } = await submitForm(url, { email: '"><b>ada', requestId: '"><b>' });

    expect(status).toBe(400);
    expect(body).toContain('value="&quot;&gt;&lt;b&gt;ada"');
    expect(body).not.toContain('<b>');
  });
});
