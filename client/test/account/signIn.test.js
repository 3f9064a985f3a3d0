import { screen } from '@testing-library/react-native';
import { generateEmail, getLatestCode, setUpTestBackend } from '../support/testBackend';
import { ApiRequestError } from '../../src/services/apiClient';
import { startSignedInPhone } from '../support/householdPhones';
import { pressControl, renderApp, runInAct, typeText } from '../support/renderApp';
import { renderSignedInApp } from '../support/renderSignedInApp';
import { createTestServices, startTestRuntime } from '../support/testRuntime';

const backend = setUpTestBackend();

function openSignIn() {
  return renderApp({ services: createTestServices(backend), route: 'SignIn' });
}

async function submitEmail(email = generateEmail()) {
  await typeText('Email', email);
  await pressControl('Email me a code');
}

async function openCodeStep(email) {
  const app = await openSignIn();
  await submitEmail(email);
  await screen.findByText('Check your email');
  return app;
}

function failNextPost({ services }, code) {
  jest.spyOn(services.apiClient, 'post').mockRejectedValueOnce(new ApiRequestError({ code }));
}

test('signs in as soon as the emailed code is complete', async () => {
  const app = await openCodeStep(' Ada@Example.com ');

  await typeText('6-digit code', getLatestCode(app));

  expect(await screen.findByText("You're signed in")).toBeOnTheScreen();
  expect(app.stores.device.getState().account.user.email).toBe('ada@example.com');
});

test('explains an invalid email', async () => {
  await openSignIn();

  await submitEmail('ada.example.com');

  expect(await screen.findByText('Enter an email address, like name@example.com.')).toBeOnTheScreen();
});

test('reports the remaining attempts after an incorrect code', async () => {
  const app = await openCodeStep();

  await typeText('6-digit code', getLatestCode(app) === '000000' ? '000001' : '000000');

  expect(await screen.findByText("That code isn't right. You have 4 more tries.")).toBeOnTheScreen();
});

test('signs in with a new code after the first has expired', async () => {
  const app = await openCodeStep();
  failNextPost(app, 'code_expired');
  await runInAct(() => app.services.clock.advance({ minutes: 11 }));
  await typeText('6-digit code', getLatestCode(app));
  await screen.findByText('That code has expired. Send a new one.');

  await pressControl('Send a new code');
  await screen.findByText('New code sent');
  await typeText('6-digit code', getLatestCode(app));

  expect(await screen.findByText("You're signed in")).toBeOnTheScreen();
});

test('keeps the email and stays signed out when the server is unreachable', async () => {
  const app = await openSignIn();
  failNextPost(app, 'unreachable');

  await submitEmail('ada@example.com');

  expect(await screen.findByText(/We couldn't reach the server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('ada@example.com');
  expect(await app.services.tokenStore.getToken()).toBeNull();
});

test.each([
  ['Sign out', 'Yes, sign out'],
  ['Delete account', 'Delete for good'],
])('"%s" erases the token and revokes it', async (label, confirmLabel) => {
  const { services } = await startSignedInPhone(backend);
  const headers = { Authorization: `Bearer ${await services.tokenStore.getToken()}` };
  await renderSignedInApp({ services }, 'Account');

  await pressControl(label);
  await pressControl(confirmLabel);

  expect(await screen.findByText('No account needed')).toBeOnTheScreen();
  expect(await services.tokenStore.getToken()).toBeNull();
  await runInAct(() =>
    expect(services.apiClient.get('/entitlement', { headers })).rejects.toMatchObject({ status: 401 }),
  );
});

test('erases a token that an earlier installation left in the keychain', async () => {
  const services = createTestServices(backend);
  await services.tokenStore.setToken('stale');

  await startTestRuntime({ services });

  expect(await services.tokenStore.getToken()).toBeNull();
});

test('prompts for a sign-in on a phone that was restored without its keychain', async () => {
  const { services } = await startSignedInPhone(backend);
  await services.tokenStore.clearToken();

  await renderSignedInApp({ services });

  expect(await screen.findByText('Please sign in again')).toBeOnTheScreen();
});

test("keeps the account's Plus offline, across a restart", async () => {
  const { services } = await startSignedInPhone(backend, { email: 'plus@example.com' });
  services.networkMonitor.setOnline(false);

  const runtime = await startTestRuntime({ services });
  await runtime.actions.account.refreshEntitlement();

  expect(runtime.stores.device.getState().entitlement).toMatchObject({ active: true, source: 'account' });
});

test.each([
  [1, true],
  [3650, false],
])("%i days after the session expired, the account's yearly Plus has active=%s", async (days, active) => {
  const { actions, services, stores } = await startSignedInPhone(backend, { email: 'plus@example.com' });
  services.clock.setNow(new Date().toISOString());
  await actions.account.expireSession();

  services.clock.advance({ days });
  await actions.account.refreshEntitlement();

  expect(stores.device.getState().entitlement.active).toBe(active);
});
