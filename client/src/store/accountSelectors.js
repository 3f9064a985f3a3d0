import { FREE_ENTITLEMENT } from '@thyme-left/domain/account';

export function selectEntitlement(deviceState) {
  return deviceState.entitlement ?? FREE_ENTITLEMENT;
}

export function selectIsSignedIn({ account }) {
  return Boolean(account) && !account.isSessionExpired;
}

/** Returns why this phone does not sync, or null if it does. */
export function selectSyncBlocker(deviceState) {
  const { syncLink } = deviceState;
  if (!syncLink) {
    return 'off';
  }
  if (!selectIsSignedIn(deviceState)) {
    return 'signedOut';
  }
  return syncLink.isPaused ? 'paused' : null;
}

export function selectIsOwner({ account, household }) {
  return Boolean(household?.members.some((member) => member.isOwner && member.id === account.user.id));
}
