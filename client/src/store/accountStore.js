import { createStore } from 'zustand';

/**
 * Holds what does not outlive the process. The account, entitlement, household and syncLink are in the device store.
 */
export function createAccountStore() {
  return createStore(() => ({
    /** The callback that was deferred when the paywall opened. */
    onUnlocked: null,
    /** The number of focused screens that show other members' changes as they happen. */
    liveScreenCount: 0,
    lastSyncedAt: null,
    syncError: null,
  }));
}
