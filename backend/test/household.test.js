import { range } from 'es-toolkit';
import {
  buildAllergyRecord,
  buildPantryRecord,
  createInviteCode,
  createMember,
  createOwner,
  sendJoin,
  sendPull,
  sendPush,
} from './support/households.js';
import { SUBSCRIPTION_DAYS, startTestServer } from './support/startTestServer.js';

let api;
let owner;
beforeAll(async () => {
  api = await startTestServer();
});
beforeEach(async () => {
  owner = await createOwner(api);
});
afterAll(() => api.stop());

function removeMember(caller, member) {
  return api.sendRequest('DELETE', `/household/members/${member.user.id}`, caller);
}

async function getErrorCode(responsePromise) {
  return (await responsePromise).body.error.code;
}

describe('creating', () => {
  test('requires Plus', async () => {
    const response = await api.sendRequest('POST', '/household', await api.signInUser());

    expect(response).toMatchObject({
      status: 403,
      body: { error: { code: 'plus_required', feature: 'householdSync' } },
    });
  });

  test('rejects a second household', async () => {
    expect(await getErrorCode(api.sendRequest('POST', '/household', owner))).toBe('already_a_member');
  });
});

describe('joining', () => {
  test('accepts a code in lower case with a hyphen', async () => {
    const guest = await api.signInUser();
    const code = await createInviteCode(api, owner);

    const { body } = await sendJoin(api, guest, ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase());

    expect(body.household.id).toBe(owner.householdId);
  });

  test('lists the owner first in the joined household', async () => {
    const guest = await api.signInUser();

    const { body } = await sendJoin(api, guest, await createInviteCode(api, owner));

    expect(body.household).toEqual({
      id: owner.householdId,
      members: [
        { ...owner.user, isOwner: true },
        { ...guest.user, isOwner: false },
      ],
    });
  });

  test("gives a member the owner's Plus and records", async () => {
    await sendPush(api, owner, [buildPantryRecord()]);

    const member = await createMember(api, owner);

    expect((await api.sendRequest('GET', '/entitlement', member)).body).toMatchObject({
      active: true,
      source: 'household',
      trialEndsAt: null,
    });
    expect((await sendPull(api, member)).body.records).toEqual([buildPantryRecord()]);
  });

  test('accepts a code once', async () => {
    const code = await createInviteCode(api, owner);
    await sendJoin(api, await api.signInUser(), code);

    expect(await getErrorCode(sendJoin(api, await api.signInUser(), code))).toBe('invite_not_found');
  });

  test('rejects a code after 48 hours', async () => {
    const code = await createInviteCode(api, owner);
    api.clock.advanceMinutes(48 * 60);

    expect(await getErrorCode(sendJoin(api, await api.signInUser(), code))).toBe('invite_not_found');
  });

  test('rejects a member of another household without consuming the code', async () => {
    const code = await createInviteCode(api, owner);

    expect(await getErrorCode(sendJoin(api, await createOwner(api), code))).toBe('already_a_member');
    expect((await sendJoin(api, await api.signInUser(), code)).status).toBe(200);
  });

  test('allows a user 10 attempts an hour', async () => {
    const guest = await api.signInUser();
    await Promise.all(range(10).map(() => sendJoin(api, guest, 'AAAAAAAA')));

    expect((await sendJoin(api, guest, await createInviteCode(api, owner))).status).toBe(429);
  });

  test('admits at most 12 members, also when they join concurrently', async () => {
    await Promise.all(range(14).map(() => createMember(api, owner)));

    expect((await api.sendRequest('GET', '/household', owner)).body.household.members).toHaveLength(12);
  });
});

describe('permissions', () => {
  test('only the owner invites', async () => {
    const member = await createMember(api, owner);

    expect(await getErrorCode(api.sendRequest('POST', '/household/invites', member))).toBe('owner_required');
  });

  test('only the owner removes members', async () => {
    expect(await getErrorCode(removeMember(await createMember(api, owner), owner))).toBe('owner_required');
  });

  test('the owner cannot be removed', async () => {
    expect(await getErrorCode(removeMember(owner, owner))).toBe('member_not_found');
  });

  test("sync stops for everyone when the owner's subscription expires", async () => {
    const member = await createMember(api, owner);

    api.clock.advanceMinutes((SUBSCRIPTION_DAYS + 1) * 24 * 60);

    expect(await getErrorCode(sendPush(api, owner, []))).toBe('plus_required');
    expect(await getErrorCode(sendPull(api, member))).toBe('plus_required');
  });
});

describe.each([
  ['is removed', (member) => removeMember(owner, member)],
  ['leaves', (member) => api.sendRequest('DELETE', '/household/membership', member)],
  ['deletes their account', (member) => api.sendRequest('DELETE', '/account', member)],
])('when a member %s', (description, endMembership) => {
  test('the household keeps their items and loses their allergies', async () => {
    const member = await createMember(api, owner);
    await sendPush(api, member, [buildPantryRecord(), buildAllergyRecord(member)]);

    await endMembership(member);

    expect((await sendPull(api, owner)).body.records).toMatchObject([
      buildPantryRecord(),
      { table: 'sharedAllergies', fields: null },
    ]);
    expect((await api.sendRequest('GET', '/household', owner)).body.household.members).toHaveLength(1);
  });
});

test('tells a removed member of the removal, not that Plus is required', async () => {
  const member = await createMember(api, owner);

  await removeMember(owner, member);

  expect(await sendPull(api, member)).toMatchObject({ status: 403, body: { error: { code: 'not_a_member' } } });
});

test('removing a member revokes the unused invites', async () => {
  const member = await createMember(api, owner);
  const unusedCode = await createInviteCode(api, owner);

  await removeMember(owner, member);

  expect(await getErrorCode(sendJoin(api, member, unusedCode))).toBe('invite_not_found');
});

test.each(['/household/membership', '/account'])(
  "the owner's DELETE %s deletes the household's records",
  async (url) => {
    const member = await createMember(api, owner);
    await sendPush(api, member, [buildPantryRecord()]);

    await api.sendRequest('DELETE', url, owner);

    const { rowCount } = await api.pool.query('SELECT FROM sync_records WHERE household_id = $1', [owner.householdId]);
    expect(rowCount).toBe(0);
    expect(await getErrorCode(sendPull(api, member))).toBe('not_a_member');
  },
);
