import { attemptAsync } from 'es-toolkit';
import { selectEntitlement, selectIsSignedIn } from '../../store/accountSelectors';
import { saveEntitlementReport } from './entitlementWrites';

export function createEntitlementActions({ database, stores, services }) {
  const { apiClient, billing } = services;

  function saveStoreReport(store) {
    return database.runTransaction((repositories) => saveEntitlementReport(repositories, { store }));
  }

  async function refreshServerReport() {
    const deviceState = stores.device.getState();
    if (!selectIsSignedIn(deviceState)) {
      return;
    }
    const server = await apiClient.get('/entitlement');
    await database.runTransaction(async (repositories) => {
      // The user may have signed out during the request.
      if (stores.device.getState().account === deviceState.account) {
        await saveEntitlementReport(repositories, { server });
      }
    });
  }

  /** After a 401 the server cannot report a renewal or an end, so its last report applies only until its expiresAt. */
  async function discardExpiredServerReport() {
    const { account, entitlementReports } = stores.device.getState();
    const report = entitlementReports?.server;
    if (account?.isSessionExpired && report?.active && new Date(report.expiresAt) <= services.clock.now()) {
      await database.runTransaction((repositories) => saveEntitlementReport(repositories, { server: null }));
    }
  }

  /** A source that does not answer keeps its last report. */
  async function refreshEntitlement() {
    await attemptAsync(async () => saveStoreReport(await billing.getEntitlement()));
    await attemptAsync(refreshServerReport);
    await attemptAsync(discardExpiredServerReport);
  }

  async function purchasePlan(plan) {
    await saveStoreReport(await billing.purchase(plan));
  }

  /** Resolves to true if the store or the user's account has Plus. */
  async function restorePurchase() {
    await saveStoreReport(await billing.restore());
    await attemptAsync(refreshServerReport);
    return selectEntitlement(stores.device.getState()).active;
  }

  async function manageSubscription() {
    await billing.manage();
    await refreshEntitlement();
  }

  return { refreshEntitlement, purchasePlan, restorePurchase, manageSubscription };
}
