import { attemptAsync } from 'es-toolkit';
import { createEntitlementActions } from './account/entitlementActions';
import { saveEntitlementReport } from './account/entitlementWrites';
import { readDeviceValue, saveDeviceValue } from './deviceValues';
import { unlinkPhone } from './sync/syncLink';

export function createAccountActions(context) {
  const { database, stores, services } = context;
  const { apiClient, tokenStore } = services;

  /** Resolves to the request { email, requestId, sentAt }. Passing it again resends the code. */
  async function requestCode({ email, requestId = services.createId() }) {
    await apiClient.post('/auth/code', { email, requestId }, { isAnonymous: true });
    return { email, requestId, sentAt: services.clock.now() };
  }

  async function verifyCode({ email, requestId }, code) {
    await startSession(await apiClient.post('/auth/verify', { email, requestId, code }, { isAnonymous: true }));
  }

  /** The same user resumes with their queue. Another user starts unlinked, so nothing is uploaded without consent. */
  async function startSession({ token, user }) {
    await tokenStore.setToken(token);
    await database.runTransaction(async (repositories) => {
      if ((await readDeviceValue(repositories, 'syncLink'))?.userId !== user.id) {
        await unlinkPhone(repositories);
        await clearAccount(repositories);
      }
      await repositories.deviceState.remove('accountPrompt');
      await saveDeviceValue(repositories, 'account', { user, isSessionExpired: false });
    });
  }

  /** Keeps the queue and the last known entitlement, and prompts for a new sign-in. */
  function expireSession() {
    return database.runTransaction(async (repositories) => {
      const account = await readDeviceValue(repositories, 'account');
      if (account && !account.isSessionExpired) {
        await saveDeviceValue(repositories, 'account', { ...account, isSessionExpired: true });
        await saveDeviceValue(repositories, 'accountPrompt', 'signIn');
      }
    });
  }

  /** Works offline too, in which case the token is erased from the phone but not revoked. */
  async function signOut() {
    if (stores.device.getState().account) {
      await attemptAsync(() => apiClient.delete('/auth/session'));
    }
    await tokenStore.clearToken();
    await database.runTransaction(clearAccount);
  }

  async function deleteAccount() {
    await apiClient.delete('/account');
    await tokenStore.clearToken();
    await database.runTransaction(async (repositories) => {
      await unlinkPhone(repositories);
      await clearAccount(repositories);
    });
  }

  function dismissPrompt() {
    return database.runTransaction((repositories) => repositories.deviceState.remove('accountPrompt'));
  }

  return {
    ...createEntitlementActions(context),
    requestCode,
    verifyCode,
    startSession,
    expireSession,
    signOut,
    deleteAccount,
    dismissPrompt,
  };
}

async function clearAccount(repositories) {
  await repositories.deviceState.removeAll(['account', 'household', 'accountPrompt']);
  await saveEntitlementReport(repositories, { server: null });
}
