import { FREE_ENTITLEMENT } from '@thyme-left/domain/account';
import { Linking, Platform } from 'react-native';

const SUBSCRIPTION_PAGES = {
  ios: 'https://apps.apple.com/account/subscriptions',
  android: 'https://play.google.com/store/account/subscriptions',
};

/** code is 'store_unavailable' or 'purchase_refused'. */
export class BillingError extends Error {
  constructor(code) {
    super(`billing request failed with code=${code}`);
    this.name = 'BillingError';
    this.code = code;
  }
}

/**
 * getEntitlement(), purchase(plan) and restore() resolve to the store's entitlement. An active one also has willRenew,
 * and one that has ended has isTrialUsed.
 * No store is connected, so there is never a purchase, and Plus comes only from the user's account.
 */
export function createBilling() {
  return {
    getEntitlement: async () => FREE_ENTITLEMENT,
    purchase: () => Promise.reject(new BillingError('store_unavailable')),
    restore: async () => FREE_ENTITLEMENT,
    manage: () => Linking.openURL(SUBSCRIPTION_PAGES[Platform.OS]),
  };
}
