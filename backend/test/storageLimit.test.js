import { range } from 'es-toolkit';
import { createTemporaryDatabase } from '../../dev/backend/localDatabase.mjs';
import { migrateDatabase } from '../src/database/migrateDatabase.js';
import { listRecordsSince } from '../src/repository/syncRecordRepository.js';
import { buildAllergyRecord, buildPantryRecord, createOwner, sendPull, sendPush } from './support/households.js';
import { startTestServer } from './support/startTestServer.js';

const EARLIER = '2027-03-10T10:00:00.000Z';
const LATER = '2027-03-10T11:30:00.000Z';
const MILK_RECORD = buildPantryRecord({ id: 'milk', qty: 1 });
const RECIPE_FIELDS = {
  source: 'user',
  externalId: null,
  isInMyRecipes: true,
  title: 'Soup',
  minutes: null,
  servings: 2,
  minimumServings: null,
  meals: [],
  cuisine: null,
  dishType: null,
  tags: [],
  picture: null,
  imageUrl: null,
  ingredients: [],
  nutritionPerServing: null,
  sourceUrl: null,
  creditText: null,
  license: null,
};

let api;
let owner;
beforeAll(async () => {
  api = await startTestServer({ requestsPerMinute: 100_000, householdStorageMegabytes: 1 });
});
beforeEach(async () => {
  owner = await createOwner(api);
});
afterAll(() => api.stop());

/** Returns a recipe of about 300 KB, so that the fourth one fills a household. */
function buildLargeRecord(index) {
  const steps = range(100).map(() => '汤'.repeat(1000));
  return {
    table: 'recipes',
    id: `soup-${index}`,
    updatedAt: EARLIER,
    fields: { ...RECIPE_FIELDS, steps },
  };
}

function pushLargeRecords(count) {
  return Promise.all(range(count).map((index) => sendPush(api, owner, [buildLargeRecord(index)])));
}

test('stores concurrent pushes only up to the one that reaches the limit', async () => {
  const responses = await pushLargeRecords(10);

  expect(responses.filter(({ body }) => body.rejected.length === 0)).toHaveLength(4);
});

test('keeps stored_bytes exact under concurrent insertions, edits and deletions', async () => {
  const records = range(120).map((index) => {
    const updatedAt = new Date(Date.parse(EARLIER) + index).toISOString();
    const record = buildPantryRecord({ id: `item-${index % 4}`, name: 'é'.repeat(1 + (index % 50)), updatedAt });
    return index % 7 === 0 ? { ...record, fields: null } : record;
  });

  await Promise.all(records.map((record) => sendPush(api, owner, [record])));

  const { rows } = await api.pool.query(
    `SELECT stored_bytes, (SELECT sum(count_record_bytes(id, fields)) FROM sync_records WHERE household_id = $1)
     FROM households WHERE id = $1`,
    [owner.householdId],
  );
  expect(rows[0].stored_bytes).toBe(rows[0].sum);
});

describe('a full household', () => {
  beforeEach(async () => {
    await sendPush(api, owner, [MILK_RECORD]);
    await pushLargeRecords(4);
  });

  async function pushAndPull(records) {
    const { cursor } = (await sendPull(api, owner)).body;
    const { rejected } = (await sendPush(api, owner, records)).body;
    return { rejected, pulledRecords: (await sendPull(api, owner, cursor)).body.records };
  }

  test.each([
    ['a new record', buildPantryRecord({ id: 'rice' })],
    ['a larger version', buildPantryRecord({ id: 'milk', name: 'Whole milk', updatedAt: LATER })],
    ['a tombstone for an id that it does not store', { ...MILK_RECORD, id: 'rice', fields: null }],
  ])('rejects %s', async (description, record) => {
    expect(await pushAndPull([record])).toEqual({ rejected: [{ index: 0, code: 'storage_full' }], pulledRecords: [] });
  });

  test.each([
    ['a deletion', { ...MILK_RECORD, updatedAt: LATER, fields: null }],
    ['a version of the same size', buildPantryRecord({ id: 'milk', qty: 2, updatedAt: LATER })],
  ])('stores %s from a batch with rejected records', async (description, record) => {
    expect(await pushAndPull([null, record, buildPantryRecord({ id: 'rice' })])).toEqual({
      rejected: [
        { index: 0, code: 'invalid_record' },
        { index: 2, code: 'storage_full' },
      ],
      pulledRecords: [record],
    });
  });

  test('stores shared allergies', async () => {
    const record = buildAllergyRecord(owner);

    expect(await pushAndPull([record])).toEqual({ rejected: [], pulledRecords: [record] });
  });

  test('delivers the winner again when a larger version loses', async () => {
    const record = buildPantryRecord({ id: 'milk', name: 'Whole milk', updatedAt: EARLIER });

    expect(await pushAndPull([record])).toEqual({ rejected: [], pulledRecords: [MILK_RECORD] });
  });

  test('reports isStorageFull in a pull', async () => {
    expect((await sendPull(api, owner)).body.isStorageFull).toBe(true);
  });

  test('accepts new records after a deletion takes it below the limit', async () => {
    await sendPush(api, owner, [{ ...buildLargeRecord(0), updatedAt: LATER, fields: null }]);

    expect((await sendPush(api, owner, [buildPantryRecord({ id: 'rice' })])).body.rejected).toEqual([]);
  });

  test('does not limit another household', async () => {
    expect((await sendPush(api, await createOwner(api), [MILK_RECORD])).body.rejected).toEqual([]);
  });
});

describe('a database of version 4', () => {
  const householdId = '00000000-0000-4000-8000-000000000001';
  const emptyHouseholdId = '00000000-0000-4000-8000-000000000002';
  let database;

  beforeAll(async () => {
    database = await createTemporaryDatabase({ migrationCount: 4 });
    await database.pool.query(`
      INSERT INTO users VALUES ('${householdId}', 'ada@example.com'), ('${emptyHouseholdId}', 'bo@example.com');
      INSERT INTO households SELECT id, id, 2 FROM users;
      INSERT INTO sync_records VALUES
        ('${householdId}', 'shoppingLists', 'main', 1, '${EARLIER}', '{"name":"Café"}'),
        ('${householdId}', 'pantryItems', 'milk', 2, '${LATER}', NULL);
    `);
    await migrateDatabase(database.databaseUrl);
  });
  afterAll(() => database.dropTemporaryDatabase());

  test('gets the size of its records and tombstones', async () => {
    const { rows } = await database.pool.query('SELECT id, stored_bytes::integer FROM households ORDER BY id');

    expect(rows).toEqual([
      { id: householdId, stored_bytes: 220 + 204 },
      { id: emptyHouseholdId, stored_bytes: 0 },
    ]);
  });

  test('keeps its records and revisions', async () => {
    const page = await listRecordsSince(database.pool, householdId, { since: 0, maxRecords: 10, maxBytes: 1000 });

    expect(page).toEqual({
      records: [
        { table: 'shoppingLists', id: 'main', updatedAt: new Date(EARLIER), fields: { name: 'Café' } },
        { table: 'pantryItems', id: 'milk', updatedAt: new Date(LATER), fields: null },
      ],
      cursor: 2,
      hasMore: false,
    });
  });
});
