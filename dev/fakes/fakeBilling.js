import { BillingError } from '@thyme-left/client/src/services/billing';
import { FREE_ENTITLEMENT, TRIAL_DAYS } from '@thyme-left/domain/account';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { attemptAsync, delay } from 'es-toolkit';
import { createFakeStore } from './createFakeStore';

const MONTHS_BY_PLAN = { monthly: 1, yearly: 12 };
// The dev backend runs on real time and the app on a fake clock, so the fake ends a subscription explicitly.
const SERVER_EXPIRY = '2100-01-01T00:00:00.000Z';

/**
 * A store that grants one 7-day trial and then renews. manage() acts as a user who turns renewal off, or on again.
 * Once the user is signed in, it reports the subscription to the dev backend, as a store's server would.
 */
export function createFakeBilling({ clock, apiClient, tokenStore, storage }) {
  const store = createFakeStore(
    'billing',
    { subscription: null, lastReport: null, delayMs: 0, isRefusing: false },
    storage,
  );

  function updateSubscription(fields) {
    store.setState(({ subscription }) => ({ subscription: { ...subscription, ...fields } }));
  }

  function readEntitlement() {
    const { subscription } = store.getState();
    if (subscription && new Date(subscription.expiresAt) > clock.now()) {
      return { active: true, source: 'store', ...subscription };
    }
    if (!subscription?.willRenew) {
      return { ...FREE_ENTITLEMENT, isTrialUsed: subscription !== null };
    }
    updateSubscription({
      expiresAt: addMonths(subscription.expiresAt, MONTHS_BY_PLAN[subscription.plan]).toISOString(),
    });
    return readEntitlement();
  }

  async function reportToBackend({ active, plan, trialEndsAt }) {
    const token = await tokenStore.getToken();
    const report = `${token}/${plan}`;
    const { subscription, lastReport } = store.getState();
    if (token && subscription && report !== lastReport) {
      await (active
        ? apiClient.put('/dev/subscription', { plan, trialEndsAt, expiresAt: SERVER_EXPIRY })
        : apiClient.delete('/dev/subscription'));
      store.setState({ lastReport: report });
    }
  }

  async function getEntitlement() {
    await attemptAsync(() => reportToBackend(readEntitlement()));
    return readEntitlement();
  }

  async function waitForApproval() {
    const { delayMs, isRefusing } = store.getState();
    if (delayMs > 0) {
      await delay(delayMs);
    }
    if (isRefusing) {
      throw new BillingError('purchase_refused');
    }
  }

  async function purchase(plan) {
    await waitForApproval();
    const trialEndsAt = readEntitlement().isTrialUsed ? null : addDays(clock.now(), TRIAL_DAYS).toISOString();
    updateSubscription({ plan, trialEndsAt, expiresAt: trialEndsAt ?? clock.now().toISOString(), willRenew: true });
    return getEntitlement();
  }

  async function restore() {
    await waitForApproval();
    return getEntitlement();
  }

  async function manage() {
    const { active, willRenew } = readEntitlement();
    if (active) {
      updateSubscription({ willRenew: !willRenew });
    }
  }

  return {
    getEntitlement,
    purchase,
    restore,
    manage,
    expireSubscription: () => updateSubscription({ expiresAt: clock.now().toISOString(), willRenew: false }),
    setDelay: (delayMs) => store.setState({ delayMs }),
    setRefusing: (isRefusing) => store.setState({ isRefusing }),
    store,
  };
}
