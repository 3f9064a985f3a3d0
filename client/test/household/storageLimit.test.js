import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { setUpTestBackend } from '../support/testBackend';
import { countEntries, getQuantities, saveItem, startHousehold, syncPhones } from '../support/householdPhones';
import { renderSignedInApp } from '../support/renderSignedInApp';
import { saveRows } from '../support/testRuntime';

const backend = setUpTestBackend({ HOUSEHOLD_STORAGE_MB: '1' });

/** About 300 KB each, so together they fill a household. */
const LARGE_RECIPES = range(4).map((index) => ({
  id: `soup-${index}`,
  source: 'user',
  title: 'Soup',
  servings: 2,
  ingredients: [],
  steps: range(100).map(() => '汤'.repeat(1000)),
}));

let owner;
let member;
beforeEach(async () => {
  ({ owner, member } = await startHousehold(backend));
  await saveItem(owner, 'milk');
  await syncPhones(owner);
  await saveRows(owner, { recipes: LARGE_RECIPES });
  await syncPhones(owner, member);
});

function deleteLargeRecipe(phone) {
  return phone.database.runTransaction(({ recipes }) => recipes.remove('soup-0'));
}

test('keeps a change that a full household refuses, and does not push it again while the household is full', async () => {
  await saveItem(owner, 'rice');
  await syncPhones(owner);
  const post = jest.spyOn(owner.services.apiClient, 'post');

  await syncPhones(owner);

  expect(getQuantities(owner)).toEqual({ milk: 1, rice: 1 });
  expect(await countEntries(owner, 'deferred')).toBe(1);
  expect(post).not.toHaveBeenCalled();
});

test('sends a deferred change after another member deletes data', async () => {
  await saveItem(owner, 'rice');
  await syncPhones(owner);

  await deleteLargeRecipe(member);
  await syncPhones(member, owner, member);

  expect(getQuantities(member)).toEqual({ milk: 1, rice: 1 });
});

test('sends a deletion that is queued behind a whole batch of refused changes', async () => {
  await saveRows(owner, { shoppingLists: range(201).map((index) => ({ id: `list-${index}` })) });
  await deleteLargeRecipe(owner);

  await syncPhones(owner, owner, member);

  expect(member.stores.shopping.getState().shoppingLists).toHaveLength(201);
});

test('replaces a deferred change with a later change by another member', async () => {
  await saveItem(owner, 'milk', { qty: 1000 });
  await syncPhones(owner);

  member.services.clock.advance({ seconds: 5 });
  await saveItem(member, 'milk', { qty: 2 });
  await syncPhones(member, owner);

  expect(getQuantities(owner)).toEqual({ milk: 2 });
});

test('keeps a deferred change when an earlier change by another member arrives', async () => {
  await saveItem(member, 'milk', { qty: 2 });
  owner.services.clock.advance({ seconds: 5 });
  await saveItem(owner, 'milk', { qty: 1000 });

  await syncPhones(owner, member, owner);

  expect(getQuantities(owner)).toEqual({ milk: 1000 });
});

test.each(['Household', 'Shopping'])('names the cause of a deferred change on the %s screen', async (route) => {
  await saveItem(owner, 'rice');

  await renderSignedInApp(owner, route);

  expect(await screen.findByText('Your household is out of room')).toBeOnTheScreen();
});
