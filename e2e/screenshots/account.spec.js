import { generateEmail, signIn } from '../support/account.js';
import { captureState } from '../support/captureState.js';
import { advanceClock, getVisibleText, pressControl, typeText } from '../support/preview.js';

function captureRoute(name, route, options, prepare) {
  captureState(name, { scenario: 'empty', route, ...options }, prepare);
}

/** Replaces the backend's answer to each POST, so that repeated runs do not use up its sign-in limits. */
function stubPostRequests(page, error) {
  return page.evaluate((failure) => {
    window.previewControls.getServices().apiClient.post = () => (failure ? Promise.reject(failure) : Promise.resolve());
  }, error);
}

async function submitEmail(page, error) {
  await stubPostRequests(page, error);
  await typeText(page, 'Email', 'ada.lovelace@example.com');
  await pressControl(page, 'Email me a code');
}

async function submitCode(page, error) {
  await submitEmail(page);
  await stubPostRequests(page, error);
  await typeText(page, '6-digit code', '481516');
}

async function expireSubscription(page) {
  await page.evaluate(() => window.previewControls.getServices().billing.expireSubscription());
  await advanceClock(page, { minutes: 1 });
}

captureRoute('paywall', 'Paywall', { params: { feature: 'learningPlanner' } });
captureRoute('paywall-full', 'Paywall', { height: 1800 });
captureRoute('paywall-refused', 'Paywall', { params: { feature: 'unlimitedScans' } }, async (page) => {
  await page.evaluate(() => window.previewControls.getServices().billing.setRefusing(true));
  await pressControl(page, 'Start 7-day free trial');
});
captureRoute('paywall-purchasing', 'Paywall', {}, async (page) => {
  await page.evaluate(() => {
    window.previewControls.getServices().billing.purchase = () => new Promise(() => {});
  });
  await pressControl(page, 'Start 7-day free trial');
});
captureRoute('paywall-trial-used', 'Subscription', { hasPlus: true }, async (page) => {
  await expireSubscription(page);
  await pressControl(page, 'See plans');
});
captureRoute('paywall-sync-stopped', 'Paywall', { params: { feature: 'householdSync', isSyncStopped: true } });
captureRoute('paywall-owned', 'Paywall', { hasPlus: true });

captureRoute('subscription-free', 'Subscription');
captureRoute('subscription-trial', 'Subscription', { hasPlus: true });
captureRoute('subscription-canceled', 'Subscription', { hasPlus: true }, (page) =>
  pressControl(page, /Manage or cancel/),
);
captureRoute('subscription-ended', 'Subscription', { hasPlus: true }, expireSubscription);
captureRoute('terms', 'Terms');

captureRoute('sign-in', 'SignIn');
captureRoute('sign-in-unreachable', 'SignIn', {}, (page) => submitEmail(page, { code: 'unreachable' }));
captureRoute('sign-in-code', 'SignIn', {}, (page) => submitEmail(page));
captureRoute('sign-in-wrong-code', 'SignIn', {}, (page) =>
  submitCode(page, { code: 'code_incorrect', details: { attemptsLeft: 4 } }),
);
captureRoute('sign-in-expired-code', 'SignIn', {}, async (page) => {
  await submitCode(page, { code: 'code_expired' });
  await advanceClock(page, { minutes: 11 });
});

captureRoute('account-signed-out', 'Account');
captureRoute('account-signed-in', 'Account', {}, (page) => signIn(page));
captureRoute('account-long-email', 'Account', {}, (page) =>
  signIn(page, generateEmail('maximiliana_featherstone1985+kitchen')),
);
captureRoute('account-sign-out', 'Account', {}, async (page) => {
  await signIn(page);
  await pressControl(page, 'Sign out');
});
captureRoute('account-delete', 'Account', {}, async (page) => {
  await signIn(page);
  await pressControl(page, 'Delete account');
  await getVisibleText(page, 'Delete for good').waitFor();
});
