import {
  FREE_ENTITLEMENT,
  emailSchema,
  getSubscriptionStatus,
  hasFeature,
  joinRequestSchema,
} from '../../src/account/index.js';

const NOW = new Date('2027-01-11T12:00:00Z');
const TOMORROW = '2027-01-12T12:00:00.000Z';
const YESTERDAY = '2027-01-10T12:00:00.000Z';

test.each([
  ['free', FREE_ENTITLEMENT],
  ['ended', { active: false, isTrialUsed: true }],
  ['household', { active: true, source: 'household' }],
  ['trial', { active: true, trialEndsAt: TOMORROW, willRenew: true }],
  ['canceled', { active: true, trialEndsAt: TOMORROW, willRenew: false }],
  ['renewing', { active: true, trialEndsAt: YESTERDAY, willRenew: true }],
  ['granted', { active: true, source: 'account', trialEndsAt: null }],
])('reports the subscription status %s', (expectedStatus, entitlement) => {
  expect(getSubscriptionStatus(entitlement, NOW)).toBe(expectedStatus);
});

test('throws on a gate that names no paid feature', () => {
  expect(() => hasFeature(FREE_ENTITLEMENT, 'workouts')).toThrow('received workouts');
});

test.each(['', 'ada', 'ada@example.com, sam@example.com', 'ada@example.com\nBcc: sam@example.com'])(
  'rejects the email %j',
  (email) => {
    expect(emailSchema.safeParse(email).success).toBe(false);
  },
);

test.each(['ABCD2345', 'abcd-2345', ' ABCD 2345\n'])('normalizes the invite code %j', (code) => {
  expect(joinRequestSchema.parse({ code })).toEqual({ code: 'ABCD2345' });
});
