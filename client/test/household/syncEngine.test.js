import { range } from 'es-toolkit';
import { setUpTestBackend } from '../support/testBackend';
import {
  countEntries,
  deleteItem,
  getQuantities,
  interceptNextResponse,
  saveItem,
  startHousehold,
  startPhone,
  syncPhones,
} from '../support/householdPhones';
import { TODAY, saveRows } from '../support/testRuntime';

const backend = setUpTestBackend();

let owner;
let member;
beforeEach(async () => {
  ({ owner, member } = await startHousehold(backend));
});

function buildRecipe(id, stepCount) {
  return {
    id,
    source: 'user',
    title: id,
    servings: 2,
    ingredients: [],
    steps: range(stepCount).map(() => '汤'.repeat(1000)),
  };
}

test('delivers an addition, an edit and a deletion to another member', async () => {
  await saveItem(owner, 'milk');
  await saveItem(owner, 'rice');
  await syncPhones(owner, member);

  await saveItem(member, 'milk', { qty: 2 });
  await deleteItem(member, 'rice');
  await syncPhones(member, owner);

  expect(getQuantities(owner)).toEqual({ milk: 2 });
});

test('delivers the undoing of a deletion', async () => {
  await saveItem(owner, 'milk');
  const { undo } = await deleteItem(owner, 'milk');
  await syncPhones(owner, member);

  await undo();
  await syncPhones(owner, member);

  expect(getQuantities(member)).toEqual({ milk: 1 });
});

describe('the queue', () => {
  test('rolls back with a transaction that fails', async () => {
    const transaction = owner.database.runTransaction(async ({ shoppingLists }) => {
      await shoppingLists.save({ id: 'main' });
      throw new Error('disk full');
    });

    await expect(transaction).rejects.toThrow('disk full');
    expect(await countEntries(owner, 'queued')).toBe(0);
  });

  test('survives a restart', async () => {
    await saveItem(owner, 'milk');

    await syncPhones(await startPhone(owner.services), member);

    expect(getQuantities(member)).toEqual({ milk: 1 });
  });

  test('omits pulled rows, food logs and unshared allergies', async () => {
    await saveItem(owner, 'milk');
    await syncPhones(owner, member);

    await saveRows(member, { foodLogs: [{ id: 'log', date: TODAY, meal: 'lunch', name: 'Soup', servings: 1 }] });
    await member.actions.settings.updateProfile({ allergies: ['peanuts'] });

    expect(await countEntries(member, 'queued')).toBe(0);
  });

  test('keeps an edit made while its earlier version is being pushed', async () => {
    await saveItem(owner, 'milk');
    interceptNextResponse(owner, 'post', () => saveItem(owner, 'milk', { qty: 2 }));

    await syncPhones(owner, member);

    expect([getQuantities(owner), getQuantities(member)]).toEqual([{ milk: 2 }, { milk: 2 }]);
  });

  test('is not overwritten by a pull of an older version', async () => {
    await saveItem(owner, 'milk');
    await syncPhones(owner);
    member.services.clock.advance({ seconds: 5 });
    interceptNextResponse(member, 'get', () => saveItem(member, 'milk', { qty: 2 }));

    await syncPhones(member, owner);

    expect([getQuantities(owner), getQuantities(member)]).toEqual([{ milk: 2 }, { milk: 2 }]);
  });

  test('is not blocked by an invalid or an oversized record', async () => {
    await saveItem(owner, 'invalid', { location: 'attic' });
    await saveRows(owner, { recipes: [buildRecipe('oversized', 500)] });
    await saveItem(owner, 'milk');

    await syncPhones(owner, member);

    expect(getQuantities(member)).toEqual({ milk: 1 });
    expect(getQuantities(owner)).toEqual({ invalid: 1, milk: 1 });
    expect(await countEntries(owner, 'rejected')).toBe(2);
  });

  test('is split by record count and by size', async () => {
    const recipes = [
      ...range(600).map((index) => buildRecipe(`short-${index}`, 1)),
      ...range(20).map((index) => buildRecipe(`long-${index}`, 40)),
    ];
    await saveRows(owner, { recipes });

    await syncPhones(owner, member);

    expect(await member.database.runQuery((repositories) => repositories.recipes.listAll())).toHaveLength(620);
  });

  test('waits while sync is paused', async () => {
    await owner.actions.household.setPaused(true);
    await saveItem(owner, 'milk');

    await syncPhones(owner, member);

    expect(getQuantities(member)).toEqual({});
    expect(await countEntries(owner, 'queued')).toBe(1);
  });
});

test.each([
  ['ahead', 3650],
  ['behind', -3650],
])('edits keep alternating between phones when one clock is 10 years %s', async (description, days) => {
  await saveItem(owner, 'milk');
  await syncPhones(owner, member);
  member.services.clock.advance({ days });

  await saveItem(member, 'milk', { qty: 2 });
  await syncPhones(member, owner);
  expect(getQuantities(owner)).toEqual({ milk: 2 });

  await saveItem(owner, 'milk', { qty: 3 });
  await syncPhones(owner, member);
  expect(getQuantities(member)).toEqual({ milk: 3 });
});

test('discards a pull that was in flight when the member left', async () => {
  await saveItem(owner, 'milk');
  await syncPhones(owner);
  interceptNextResponse(member, 'get', () => member.actions.household.leaveHousehold());

  await syncPhones(member);

  expect(getQuantities(member)).toEqual({});
  expect(member.stores.device.getState()).not.toHaveProperty('syncLink');
});
