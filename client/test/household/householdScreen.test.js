import { screen, waitFor } from '@testing-library/react-native';
import { setUpTestBackend } from '../support/testBackend';
import {
  countEntries,
  getQuantities,
  getUser,
  saveItem,
  startHousehold,
  startMemberPhone,
  startOwnerPhone,
  startSignedInPhone,
  syncPhones,
} from '../support/householdPhones';
import { pressControl, runInAct, typeText } from '../support/renderApp';
import { renderSignedInApp } from '../support/renderSignedInApp';

const backend = setUpTestBackend();

test('turning on sync passes through the paywall and asks before uploading', async () => {
  await renderSignedInApp(await startSignedInPhone(backend), 'Household');

  await pressControl('Turn on sync');
  await pressControl('Start 7-day free trial');
  await pressControl('Upload and sync');

  expect(await screen.findByText('Up to date')).toBeOnTheScreen();
});

test('inviting shares a code', async () => {
  const app = await renderSignedInApp(await startOwnerPhone(backend), 'Household');

  await pressControl('Invite someone');
  await pressControl('Send invite');

  expect(app.services.sharing.getLastCall().text).toMatch(/ \w{4}-\w{4}$/);
});

test('inviting offers to share allergies, unchecked by default', async () => {
  await renderSignedInApp(await startOwnerPhone(backend), 'Household');

  await pressControl('Invite someone');
  await pressControl('Send invite');

  expect(screen.getAllByRole('switch', { name: 'Share my allergies' }).at(-1)).not.toBeChecked();
});

test("joining asks about allergies and brings the household's items and Plus", async () => {
  const owner = await startOwnerPhone(backend);
  await saveItem(owner, 'milk');
  await syncPhones(owner);
  const { code } = await owner.actions.household.createInvite();
  const app = await renderSignedInApp(await startSignedInPhone(backend), 'Household');

  await pressControl('Join with an invite');
  await typeText('Invite code', code.toLowerCase());
  await pressControl('Yes', 'radio');
  await pressControl('Sesame', 'checkbox');
  await pressControl('Join household');

  await waitFor(() => expect(getQuantities(app)).toEqual({ milk: 1 }));
  await waitFor(() => expect(app.stores.device.getState().entitlement.source).toBe('household'));
  expect(app.stores.profile.getState()).toMatchObject({ profile: { allergies: ['sesame'] }, sharedAllergies: [] });
});

test('an unknown invite shows an error and removes nothing from the phone', async () => {
  const guest = await startSignedInPhone(backend);
  await saveItem(guest, 'rice');
  const app = await renderSignedInApp(guest, 'JoinHousehold');

  await typeText('Invite code', 'AAAA-AAAA');
  await pressControl(/Use only the household's/, 'radio');
  await pressControl('Join household');

  expect(await screen.findByText(/That invite is wrong, used or expired/)).toBeOnTheScreen();
  expect(getQuantities(app)).toEqual({ rice: 1 });
});

test('the owner removes a member after confirming', async () => {
  const owner = await startOwnerPhone(backend);
  const { email } = getUser(await startMemberPhone(backend, owner));
  await renderSignedInApp(owner, 'Household');

  await pressControl(`Remove ${email}`);
  await pressControl('Remove');

  expect(await screen.findByText('Just you')).toBeOnTheScreen();
});

test('Settings shows that sync is offline, and how many changes wait', async () => {
  const owner = await startOwnerPhone(backend);
  owner.services.networkMonitor.setOnline(false);
  await saveItem(owner, 'milk');
  await renderSignedInApp(owner, 'Settings');

  await pressControl(/You're offline/);

  expect(await screen.findByText('1 change waiting')).toBeOnTheScreen();
});

test('an open shopping list shows a line that another member checked', async () => {
  const owner = await startOwnerPhone(backend);
  await owner.actions.shopping.addFoods([{ name: 'Milk' }]);
  await syncPhones(owner);
  await renderSignedInApp(await startMemberPhone(backend, owner), 'Shopping');
  await screen.findByRole('checkbox', { name: /milk/i, checked: false });

  await owner.actions.shopping.setChecked(owner.stores.shopping.getState().listItems[0].id, true);
  await runInAct(() => syncPhones(owner));

  expect(await screen.findByRole('checkbox', { name: /milk/i, checked: true })).toBeOnTheScreen();
});

test('a pulled item gets its expiry reminder', async () => {
  const { owner, member } = await startHousehold(backend);
  await saveItem(owner, 'milk');
  await syncPhones(owner);

  const app = await renderSignedInApp(member);

  await waitFor(() => expect(JSON.stringify(app.services.notifier.listPending())).toMatch(/milk/i));
});

describe('when the server refuses a sync', () => {
  test('a 401 prompts for a sign-in and keeps the queue', async () => {
    const owner = await startOwnerPhone(backend);
    await saveItem(owner, 'milk');
    await owner.services.apiClient.delete('/auth/session');
    const app = await renderSignedInApp(owner);

    await pressControl('Sign in');

    expect(await screen.findByLabelText('Email')).toHaveDisplayValue(getUser(owner).email);
    expect(await countEntries(app, 'queued')).toBe(1);
  });

  test('a 403 shows the paywall once', async () => {
    const { owner, member } = await startHousehold(backend);
    owner.services.billing.expireSubscription();
    await owner.actions.account.refreshEntitlement();
    const app = await renderSignedInApp(member);
    await screen.findByText('How your trial works');

    await pressControl('Close');
    await runInAct(() => syncPhones(app));

    expect(screen.queryByText('How your trial works')).not.toBeOnTheScreen();
  });

  test('the paywall that a 403 opens states the cause', async () => {
    const { owner, member } = await startHousehold(backend);
    owner.services.billing.expireSubscription();
    await owner.actions.account.refreshEntitlement();

    await renderSignedInApp(member);

    expect(await screen.findByText('Plus has ended, so sync has stopped')).toBeOnTheScreen();
  });

  test('a 401 shows a notice on the open shopping list', async () => {
    const app = await renderSignedInApp(await startOwnerPhone(backend), 'Shopping');

    await runInAct(() => app.services.apiClient.delete('/auth/session'));
    await runInAct(() => syncPhones(app));

    expect(await screen.findByText(/your changes stay on this phone/)).toBeOnTheScreen();
  });

  test('a 403 shows a notice on the open shopping list', async () => {
    const { owner, member } = await startHousehold(backend);
    const app = await renderSignedInApp(member, 'Shopping');

    owner.services.billing.expireSubscription();
    await runInAct(() => owner.actions.account.refreshEntitlement());
    await runInAct(() => syncPhones(app));

    expect(await screen.findByText('Sync needs Plus')).toBeOnTheScreen();
  });

  test('a removed member is told so and keeps their items', async () => {
    const { owner, member } = await startHousehold(backend);
    await saveItem(member, 'rice');
    await owner.actions.household.removeMember(getUser(member).id);

    const app = await renderSignedInApp(member);

    expect(await screen.findByText("You're no longer in the household")).toBeOnTheScreen();
    expect(getQuantities(app)).toEqual({ rice: 1 });
  });
});
