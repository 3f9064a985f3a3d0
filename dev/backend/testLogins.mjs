import { grantSubscription } from '@thyme-left/backend/src/handler/entitlementHandler.js';
import { addYears } from 'date-fns/addYears';

export const TEST_EMAIL_SUFFIX = '@example.com';
export const SUBSCRIBER_EMAIL = `plus${TEST_EMAIL_SUFFIX}`;

export function seedTestLogins(services) {
  return grantSubscription(services, {
    email: SUBSCRIBER_EMAIL,
    plan: 'yearly',
    expiresAt: addYears(services.clock.now(), 1),
  });
}
