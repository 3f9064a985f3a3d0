export const PLANS = ['yearly', 'monthly'];
export const TRIAL_DAYS = 7;

/**
 * source is 'store' for a purchase on this phone, 'account' for the user's subscription and 'household' for the
 * owner's.
 */
export const FREE_ENTITLEMENT = { active: false, source: null, plan: null, trialEndsAt: null, expiresAt: null };

/**
 * Returns 'free', 'ended', 'household', 'canceled', 'trial', 'renewing' or 'granted'.
 * Only a store reports willRenew and isTrialUsed.
 */
export function getSubscriptionStatus({ active, source, trialEndsAt, willRenew, isTrialUsed }, now) {
  if (!active) {
    return isTrialUsed ? 'ended' : 'free';
  }
  if (source === 'household') {
    return 'household';
  }
  if (willRenew === false) {
    return 'canceled';
  }
  if (trialEndsAt && new Date(trialEndsAt) > now) {
    return 'trial';
  }
  return willRenew ? 'renewing' : 'granted';
}
