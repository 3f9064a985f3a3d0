import { setUpTestBackend } from '../support/testBackend';
import {
  deleteItem,
  enableSync,
  getProfile,
  getQuantities,
  getUser,
  joinHousehold,
  saveItem,
  startMemberPhone,
  startOwnerPhone,
  startSignedInPhone,
  syncPhones,
} from '../support/householdPhones';

const backend = setUpTestBackend();

let owner;
beforeEach(async () => {
  owner = await startOwnerPhone(backend, { profile: { householdSize: 4 } });
  await saveItem(owner, 'milk');
  await syncPhones(owner);
});

describe('joining', () => {
  test.each([
    [true, { milk: 1, rice: 1 }],
    [false, { milk: 1 }],
  ])('with addsOwnItems=%s leaves both phones with %j', async (addsOwnItems, expectedQuantities) => {
    const guest = await startSignedInPhone(backend);
    await saveItem(guest, 'rice');

    await joinHousehold(guest, owner, { addsOwnItems });
    await syncPhones(owner);

    expect([getQuantities(owner), getQuantities(guest)]).toEqual([expectedQuantities, expectedQuantities]);
  });

  test("adopts the household's settings instead of overwriting them", async () => {
    const member = await startMemberPhone(backend, owner, { profile: { householdSize: 1 } });
    await syncPhones(owner);

    expect([getProfile(owner).householdSize, getProfile(member).householdSize]).toEqual([4, 4]);
  });

  test('adopts a setting that the owner left at its default', async () => {
    const defaultOwner = await startOwnerPhone(backend);

    const member = await startMemberPhone(backend, defaultOwner, { profile: { householdSize: 1 } });

    expect(getProfile(member).householdSize).toBe(2);
  });

  test('keeps an added row whose id the household deleted earlier', async () => {
    await deleteItem(owner, 'milk');
    await syncPhones(owner);
    const guest = await startSignedInPhone(backend);
    await saveItem(guest, 'milk', { qty: 2 });

    await joinHousehold(guest, owner);
    await syncPhones(owner);

    expect([getQuantities(owner), getQuantities(guest)]).toEqual([{ milk: 2 }, { milk: 2 }]);
  });

  test('again does not restore a row that was deleted in the meantime', async () => {
    const member = await startMemberPhone(backend, owner);
    await member.actions.household.leaveHousehold();
    member.services.clock.advance({ days: 1 });
    await deleteItem(owner, 'milk');
    await syncPhones(owner);

    await joinHousehold(member, owner);
    await syncPhones(owner);

    expect([getQuantities(owner), getQuantities(member)]).toEqual([{}, {}]);
  });

  test("removes nothing from the phone while the household's rows cannot be pulled", async () => {
    const { code } = await owner.actions.household.createInvite();
    await owner.services.apiClient.delete('/dev/subscription');
    const guest = await startSignedInPhone(backend);
    await saveItem(guest, 'rice');

    const joinRequest = guest.actions.household.joinHousehold(code, { addsOwnItems: false });

    await expect(joinRequest).rejects.toMatchObject({ code: 'plus_required' });
    expect(getQuantities(guest)).toEqual({ rice: 1 });
  });

  test('keeps the queue of a phone that is already linked', async () => {
    await saveItem(owner, 'milk', { qty: 2 });

    await enableSync(owner, { addsOwnItems: true });
    await syncPhones(owner);

    expect(getQuantities(owner)).toEqual({ milk: 2 });
  });
});

describe('signing in again', () => {
  test('as the same user pushes the changes made while signed out', async () => {
    const member = await startMemberPhone(backend, owner);
    const { email } = getUser(member);
    await member.actions.account.signOut();
    await saveItem(member, 'rice');

    await backend.signIn(member, email);
    await syncPhones(member, owner);

    expect(getQuantities(owner)).toEqual({ milk: 1, rice: 1 });
  });

  test("as someone else uploads nothing to that user's household", async () => {
    const otherOwner = await startOwnerPhone(backend);
    await saveItem(owner, 'rice');
    await owner.actions.account.signOut();

    await backend.signIn(owner, getUser(otherOwner).email);
    await saveItem(owner, 'bread');
    await syncPhones(owner, otherOwner);

    expect(getQuantities(otherOwner)).toEqual({});
    expect(getQuantities(owner)).toEqual({ milk: 1, rice: 1, bread: 1 });
  });
});

test("a user's second phone uploads nothing after the first moved to another household", async () => {
  const firstPhone = await startMemberPhone(backend, owner);
  const secondPhone = await startSignedInPhone(backend, getUser(firstPhone));
  await enableSync(secondPhone, { addsOwnItems: true });
  const otherOwner = await startOwnerPhone(backend);
  await firstPhone.actions.household.leaveHousehold();
  await joinHousehold(firstPhone, otherOwner, { addsOwnItems: false });

  await saveItem(secondPhone, 'rice');
  await syncPhones(secondPhone, otherOwner);

  expect(getQuantities(otherOwner)).toEqual({});
});

test.each([
  ['leaving', (actions) => actions.household.leaveHousehold()],
  ['deleting the account', (actions) => actions.account.deleteAccount()],
])("%s keeps the phone's items and stops syncing them", async (description, endSync) => {
  const member = await startMemberPhone(backend, owner);

  await endSync(member.actions);
  await saveItem(member, 'rice');
  await syncPhones(member, owner);

  expect([getQuantities(owner), getQuantities(member)]).toEqual([{ milk: 1 }, { milk: 1, rice: 1 }]);
});

test.each([
  ['erasing a phone', (privacy) => privacy.eraseAllData()],
  ['restoring a backup', (privacy) => privacy.restoreBackup({ tables: { pantryItems: [] } })],
])("%s deletes none of the household's rows", async (description, replaceData) => {
  const member = await startMemberPhone(backend, owner);
  const { email } = getUser(member);

  await replaceData(member.actions.privacy);
  await backend.signIn(member, email);
  await enableSync(member, { addsOwnItems: true });
  await syncPhones(member, owner);

  expect([getQuantities(owner), getQuantities(member)]).toEqual([{ milk: 1 }, { milk: 1 }]);
});
