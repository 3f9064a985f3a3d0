import { createPantryItem } from '@thyme-left/domain/pantry';

/** Returns a signed-in subscriber { token, user, householdId } who owns a new household. */
export async function createOwner(api) {
  const subscriber = await api.signInSubscriber();
  const { body } = await api.sendRequest('POST', '/household', subscriber);
  return { ...subscriber, householdId: body.household.id };
}

export async function createInviteCode(api, owner) {
  const { body } = await api.sendRequest('POST', '/household/invites', owner);
  return body.code;
}

export function sendJoin(api, { token }, code) {
  return api.sendRequest('POST', '/household/membership', { token, body: { code } });
}

/** Returns a signed-in user { token, user, householdId }, without a subscription, who has joined owner's household. */
export async function createMember(api, owner) {
  const member = await api.signInUser();
  await sendJoin(api, member, await createInviteCode(api, owner));
  return { ...member, householdId: owner.householdId };
}

export function sendPush(api, { token, householdId }, records) {
  return api.sendRequest('POST', '/sync/push', { token, body: { householdId, records } });
}

export function sendPull(api, { token, householdId }, since = 0) {
  return api.sendRequest('GET', '/sync/pull', { token, query: { householdId, since } });
}

export function buildPantryRecord({ id = 'milk', updatedAt = '2027-03-10T11:00:00.000Z', ...fields } = {}) {
  const { id: itemId, ...defaults } = createPantryItem({ id, name: 'Milk' }, { now: new Date(updatedAt) });
  return { table: 'pantryItems', id: itemId, updatedAt, fields: { ...defaults, ...fields } };
}

export function buildAllergyRecord({ user }) {
  return {
    table: 'sharedAllergies',
    id: user.id,
    updatedAt: '2027-03-10T11:00:00.000Z',
    fields: { allergies: ['peanuts'], avoidedFoods: [] },
  };
}
