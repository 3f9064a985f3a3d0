export { FREE_ENTITLEMENT, PLANS, TRIAL_DAYS, getSubscriptionStatus } from './entitlement.js';
export { PAID_FEATURES, hasFeature } from './paidFeatures.js';
export {
  INVITE_CODE_ALPHABET,
  INVITE_CODE_HOURS,
  INVITE_CODE_LENGTH,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_MINUTES,
  codeRequestSchema,
  emailSchema,
  joinRequestSchema,
  verifyRequestSchema,
} from './requestSchemas.js';
