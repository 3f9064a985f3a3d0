import { setUpTestBackend } from '../support/testBackend';
import {
  countEntries,
  enableSync,
  getProfile,
  getUser,
  joinHousehold,
  startOwnerPhone,
  startSignedInPhone,
  syncPhones,
} from '../support/householdPhones';

const backend = setUpTestBackend();

let owner;
let member;
beforeEach(async () => {
  owner = await startOwnerPhone(backend);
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

test("sharing from a user's second phone keeps what their first phone shared", async () => {
  await joinHousehold(member, owner, { addsOwnItems: true, sharesAllergies: true });
  const secondPhone = await startSignedInPhone(backend, { ...getUser(member), profile: { allergies: ['sesame'] } });

  await enableSync(secondPhone, { addsOwnItems: true, sharesAllergies: true });
  await syncPhones(secondPhone, owner);

  expect(getProfile(owner).allergies).toEqual(['peanuts', 'sesame']);
});

describe('the allergies of a former household', () => {
  beforeEach(async () => {
    await joinHousehold(member, owner, { addsOwnItems: true, sharesAllergies: true });
    await syncPhones(owner);
    await owner.actions.household.leaveHousehold();
    await owner.actions.household.createHousehold();
    await syncPhones(owner);
  });

  test('still apply in the next household', () => {
    expect(getProfile(owner).allergies).toEqual(['peanuts']);
  });

  test('stop applying when the user removes them', async () => {
    await owner.actions.household.removeFormerAllergies();

    expect(getProfile(owner).allergies).toEqual([]);
  });

  test('are not queued when their removal is undone', async () => {
    const { undo } = await owner.actions.household.removeFormerAllergies();

    await undo();

    expect(await countEntries(owner, 'queued')).toBe(0);
  });
});
