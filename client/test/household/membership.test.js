import { setUpTestBackend } from '../support/testBackend';
import {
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

function getProfile(phone) {
  return phone.stores.profile.getState().profile;
}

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
});

describe('allergies', () => {
  let member;
  beforeEach(async () => {
    member = await startSignedInPhone(backend, { profile: { allergies: ['peanuts'] } });
  });

  test.each([
    [false, []],
    [true, ['peanuts']],
  ])("with sharesAllergies=%s the owner's phone applies %j", async (sharesAllergies, expectedAllergies) => {
    await joinHousehold(member, owner, { addsOwnItems: true, sharesAllergies });
    await syncPhones(owner);

    expect(getProfile(owner).allergies).toEqual(expectedAllergies);
  });

  test('a shared list follows later edits', async () => {
    await joinHousehold(member, owner, { addsOwnItems: true, sharesAllergies: true });

    await member.actions.settings.updateProfile({ allergies: ['sesame'], avoidedFoods: ['kiwi'] });
    await syncPhones(member, owner);

    expect(getProfile(owner)).toMatchObject({ allergies: ['sesame'], avoidedFoods: ['kiwi'] });
  });

  test('turning sharing off withdraws them', async () => {
    await joinHousehold(member, owner, { addsOwnItems: true, sharesAllergies: true });
    await syncPhones(owner);

    await member.actions.household.setAllergySharing(false);
    await syncPhones(member, owner);

    expect(getProfile(owner).allergies).toEqual([]);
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
  await secondPhone.actions.household.enableSync(secondPhone.stores.device.getState().household, {
    addsOwnItems: true,
  });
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
