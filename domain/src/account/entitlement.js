export const PLANS = ['yearly', 'monthly'];
export const TRIAL_DAYS = 7;

/** source is 'store' for a purchase on this phone, 'account' for the user's subscription and 'household' for the owner's. */
export const FREE_ENTITLEMENT = { active: false, source: null, plan: null, trialEndsAt: null, expiresAt: null };
