import { createFakeClock } from '../../../dev/fakes/fakeClock';
import { openDatabase } from '../../src/database/openDatabase';
import { UndoConflictError } from '../../src/database/revertChanges';
import { createSqlJsDatabase } from '../support/sqlJsDatabase';

const NOW = '2027-01-11T12:00:00.000Z';

async function openTestDatabase({ commitHooks } = {}) {
  const clock = createFakeClock({ readBaseTime: () => Date.parse(NOW) });
  const database = await openDatabase({ connection: await createSqlJsDatabase().open(), clock, commitHooks });
  return {
    ...database,
    clock,
    saveList: (list) => database.runTransaction((repositories) => repositories.shoppingLists.save(list)),
    removeList: (id) => database.runTransaction((repositories) => repositories.shoppingLists.remove(id)),
    getList: (id) => database.runQuery((repositories) => repositories.shoppingLists.getById(id)),
  };
}

describe('saving', () => {
  test('gives omitted columns their defaults', async () => {
    const database = await openTestDatabase();

    await database.saveList({ id: 'party', name: 'Party' });

    expect(await database.getList('party')).toMatchObject({ isTemplate: false, budget: null, updatedAt: NOW });
  });

  test('merges fields into the row that has the id', async () => {
    const database = await openTestDatabase();
    await database.saveList({ id: 'party', name: 'Party' });

    await database.saveList({ id: 'party', budget: 40.5 });

    expect(await database.getList('party')).toMatchObject({ name: 'Party', budget: 40.5 });
  });

  test('stores quotes, SQL and emoji as text', async () => {
    const database = await openTestDatabase();
    const name = `Zoë's "list"'); DROP TABLE shoppingLists; -- \\ 🥑`;

    await database.saveList({ id: 'party', name });

    expect((await database.getList('party')).name).toBe(name);
  });

  test.each([['12'], [12], [false], [null], [{ names: ['a'] }]])('reads back the JSON value %j', async (value) => {
    const database = await openTestDatabase();

    await database.runTransaction((repositories) => repositories.settings.save({ id: 'field', value }));

    const row = await database.runQuery((repositories) => repositories.settings.getById('field'));
    expect(row.value).toEqual(value);
  });

  test('advances updatedAt when the clock has moved backward', async () => {
    const database = await openTestDatabase();
    await database.saveList({ id: 'party', name: 'Party' });
    database.clock.advance({ days: -1 });

    await database.saveList({ id: 'party', name: 'Picnic' });

    expect((await database.getList('party')).updatedAt).toBe('2027-01-11T12:00:00.001Z');
  });

  test('does not carry the fields of a removed row into a new row with its id', async () => {
    const database = await openTestDatabase();
    await database.saveList({ id: 'party', name: 'Party', budget: 40 });
    await database.removeList('party');

    await database.saveList({ id: 'party', name: 'Picnic' });

    expect((await database.getList('party')).budget).toBeNull();
  });
});

test('keeps a tombstone for a removed row of a shared table', async () => {
  const database = await openTestDatabase();
  await database.saveList({ id: 'party', name: 'Party' });

  await database.removeList('party');

  const [storedRow] = await database.runQuery((repositories) => repositories.shoppingLists.listStoredByIds(['party']));
  expect(storedRow.deletedAt).toBe(storedRow.updatedAt);
});

describe('a transaction that fails midway', () => {
  async function saveRowAndThrow(repositories) {
    await repositories.shoppingLists.save({ id: 'party', name: 'Party' });
    throw new Error('disk full');
  }

  test('stores nothing', async () => {
    const database = await openTestDatabase();

    await expect(database.runTransaction(saveRowAndThrow)).rejects.toThrow('disk full');

    expect(await database.getList('party')).toBeNull();
  });

  test('publishes nothing', async () => {
    const database = await openTestDatabase();
    const listener = jest.fn();
    database.subscribe(listener);

    await expect(database.runTransaction(saveRowAndThrow)).rejects.toThrow('disk full');

    expect(listener).not.toHaveBeenCalled();
  });

  test('does not roll back a concurrent transaction', async () => {
    const database = await openTestDatabase();

    await Promise.allSettled([
      database.runTransaction(saveRowAndThrow),
      database.saveList({ id: 'picnic', name: 'Picnic' }),
    ]);

    expect(await database.getList('picnic')).toMatchObject({ name: 'Picnic' });
  });
});

test('rolls back a transaction whose commit hook fails', async () => {
  const database = await openTestDatabase({ commitHooks: [() => Promise.reject(new Error('hook failed'))] });

  await expect(database.saveList({ id: 'party', name: 'Party' })).rejects.toThrow('hook failed');

  expect(await database.getList('party')).toBeNull();
});

test('publishes no change for a save that changes no field', async () => {
  const database = await openTestDatabase();
  await database.saveList({ id: 'party', name: 'Party' });
  const listener = jest.fn();
  database.subscribe(listener);

  await database.saveList({ id: 'party', name: 'Party' });

  expect(listener).not.toHaveBeenCalled();
});

describe('undo', () => {
  test('removes an inserted row', async () => {
    const database = await openTestDatabase();
    const { undo } = await database.saveList({ id: 'party', name: 'Party' });

    await undo();

    expect(await database.getList('party')).toBeNull();
  });

  test('restores a removed row', async () => {
    const database = await openTestDatabase();
    await database.saveList({ id: 'party', name: 'Party', budget: 40 });
    const { undo } = await database.removeList('party');

    await undo();

    expect(await database.getList('party')).toMatchObject({ name: 'Party', budget: 40 });
  });

  test('refuses to overwrite a later edit', async () => {
    const database = await openTestDatabase();
    const { undo } = await database.saveList({ id: 'party', name: 'Party' });
    await database.saveList({ id: 'party', name: 'Picnic' });

    await expect(undo()).rejects.toThrow(UndoConflictError);
  });
});
