import { screen } from '@testing-library/react-native';
import { setUpTestBackend } from '../support/testBackend';
import { updateLink } from '../../src/actions/sync/syncLink';
import { getQuantities, interceptNextResponse, saveItem, startHousehold, syncPhones } from '../support/householdPhones';
import { renderSignedInApp } from '../support/renderSignedInApp';

const backend = setUpTestBackend();

let owner;
let member;
beforeEach(async () => {
  ({ owner, member } = await startHousehold(backend));
  await saveItem(owner, 'milk');
  await saveItem(owner, 'rice');
  await syncPhones(owner);
});

/** Syncs the member, with the milk's record changed as a newer release would have written it. */
async function pullNewerRecord({ table = 'pantryItems', fields }) {
  interceptNextResponse(member, 'get', (page) => {
    const milkRecord = page.records.find(({ id }) => id === 'milk');
    Object.assign(milkRecord, { table, fields: { ...milkRecord.fields, ...fields } });
  });
  await syncPhones(member);
}

test.each([
  ['an unknown table', { table: 'coupons' }],
  ['an unknown value', { fields: { location: 'cellar' } }],
])('skips a record with %s and applies the rest of its page', async (description, changes) => {
  await pullNewerRecord(changes);

  expect(getQuantities(member)).toEqual({ rice: 1 });
});

test('asks for an update after skipping a record', async () => {
  await pullNewerRecord({ table: 'coupons' });

  await renderSignedInApp(member, 'Household');
  await screen.findByText('Up to date');

  expect(screen.getByText(/Update the app to see them/)).toBeOnTheScreen();
});

test('pulls a skipped record again after an update', async () => {
  await pullNewerRecord({ fields: { location: 'cellar' } });
  const pullState = { ...member.stores.device.getState().syncLink.pullState, appVersion: '0.9.0' };
  await member.database.runTransaction((repositories) => updateLink(repositories, { pullState }));

  await syncPhones(member);

  expect(getQuantities(member)).toEqual({ milk: 1, rice: 1 });
  expect(member.stores.device.getState().syncLink.pullState.hasSkippedRecords).toBe(false);
});

test('sends an unknown field back with an edit of its record', async () => {
  await pullNewerRecord({ fields: { brand: 'Meadow' } });
  const sendPush = jest.spyOn(member.services.apiClient, 'post');

  await saveItem(member, 'milk', { qty: 2 });
  await syncPhones(member);

  const [, { records }] = sendPush.mock.lastCall;
  expect(records).toMatchObject([{ id: 'milk', fields: { qty: 2, brand: 'Meadow' } }]);
});
