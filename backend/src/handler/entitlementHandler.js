import { FREE_ENTITLEMENT, hasFeature } from '@thyme-left/domain/account';
import { ApiError } from '../ApiError.js';
import { deleteSubscription, upsertSubscription } from '../repository/subscriptionRepository.js';
import { upsertUser } from '../repository/userRepository.js';

/** The user's own subscription takes precedence over that of their household's owner. */
export function calculateEntitlement({ plan, trialEndsAt, expiresAt, ownerExpiresAt }, now) {
  if (expiresAt > now) {
    return { active: true, source: 'account', plan, trialEndsAt, expiresAt };
  }
  if (ownerExpiresAt > now) {
    return { ...FREE_ENTITLEMENT, active: true, source: 'household', expiresAt: ownerExpiresAt };
  }
  return FREE_ENTITLEMENT;
}

export function assertFeature(session, feature) {
  if (!hasFeature(session.entitlement, feature)) {
    throw new ApiError(403, 'plus_required', `feature=${feature} requires an active subscription`, { feature });
  }
}

/** Creates the account if email has not signed in yet. */
export async function grantSubscription({ pool }, { email, plan, trialEndsAt = null, expiresAt }) {
  const user = await upsertUser(pool, email);
  await upsertSubscription(pool, { userId: user.id, plan, trialEndsAt, expiresAt });
}

/** Returns false if email has no subscription. */
export function revokeSubscription({ pool }, email) {
  return deleteSubscription(pool, email);
}
