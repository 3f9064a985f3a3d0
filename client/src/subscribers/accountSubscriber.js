import { subscribeToValue } from './subscribeToValue';

/** Keeps the entitlement and the household current. Without a signed-in user it makes no request to the backend. */
export function startAccountSubscriber({ actions, services, stores }) {
  function refreshAccount() {
    actions.account.refreshEntitlement();
    actions.household.refreshHousehold();
  }

  function handleRequestError({ code }) {
    if (code === 'unauthorized') {
      actions.account.expireSession();
    } else if (code === 'plus_required') {
      actions.account.refreshEntitlement();
    }
  }

  // On iOS the token survives an uninstall, and the database does not.
  if (!stores.device.getState().account) {
    services.tokenStore.clearToken();
  }
  refreshAccount();

  const stopFunctions = [
    services.apiClient.subscribe(handleRequestError),
    stores.clock.subscribe(refreshAccount),
    subscribeToValue(stores.network, (state) => state.isOnline, refreshAccount),
    subscribeToValue(stores.device, (state) => state.account, refreshAccount),
    subscribeToValue(stores.device, (state) => state.household?.id, refreshAccount),
    subscribeToValue(stores.device, (state) => state.syncLink?.isPlusRequired, actions.account.refreshEntitlement),
  ];
  return () => stopFunctions.forEach((stopListening) => stopListening());
}
