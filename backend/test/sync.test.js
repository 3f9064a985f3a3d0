import { MAX_PUSH_BYTES, MAX_PUSH_RECORDS } from '@thyme-left/domain/sync';
import { chunk, range } from 'es-toolkit';
import {
  buildAllergyRecord,
  buildPantryRecord,
  createMember,
  createOwner,
  sendPull,
  sendPush,
} from './support/households.js';
import { startTestServer } from './support/startTestServer.js';

const EARLIER = '2027-03-10T10:00:00.000Z';
const LATER = '2027-03-10T11:30:00.000Z';

let api;
let owner;
beforeAll(async () => {
  api = await startTestServer({ requestsPerMinute: 100_000 });
});
beforeEach(async () => {
  owner = await createOwner(api);
});
afterAll(() => api.stop());

async function pullRecords(since) {
  return (await sendPull(api, owner, since)).body.records;
}

function buildPantryRecords(count) {
  return range(count).map((index) => buildPantryRecord({ id: `item-${index}` }));
}

describe('conflicts', () => {
  const earlierRecord = buildPantryRecord({ qty: 1, updatedAt: EARLIER });
  const laterRecord = buildPantryRecord({ qty: 2, updatedAt: LATER });
  const laterTombstone = { ...laterRecord, fields: null };

  test.each([
    ['it arrives last', [[earlierRecord], [laterRecord]], laterRecord],
    ['it arrives first', [[laterRecord], [earlierRecord]], laterRecord],
    ['both are in one batch', [[earlierRecord, laterRecord, earlierRecord]], laterRecord],
    ['it is a tombstone', [[earlierRecord], [laterTombstone], [earlierRecord]], laterTombstone],
  ])('keeps the later write when %s', async (description, batches, expectedRecord) => {
    for (const batch of batches) {
      await sendPush(api, owner, batch);
    }

    expect(await pullRecords()).toEqual([expectedRecord]);
  });

  test('keeps the stored version on a tie and delivers it again to the phone that lost', async () => {
    await sendPush(api, owner, [laterRecord]);
    const { cursor } = (await sendPull(api, owner)).body;

    await sendPush(api, owner, [buildPantryRecord({ qty: 9, updatedAt: LATER })]);

    expect(await pullRecords(cursor)).toEqual([laterRecord]);
  });

  test('changes nothing when a push is repeated', async () => {
    await sendPush(api, owner, [laterRecord]);
    const { cursor } = (await sendPull(api, owner)).body;

    await sendPush(api, owner, [laterRecord]);

    expect((await sendPull(api, owner, cursor)).body).toMatchObject({ records: [], cursor, hasMore: false });
  });

  test('rejects a future updatedAt and reports the server time', async () => {
    const { body } = await sendPush(api, owner, [buildPantryRecord({ updatedAt: '2099-01-01T00:00:00.000Z' })]);

    expect(body).toEqual({
      rejected: [{ index: 0, code: 'future_timestamp' }],
      serverTime: '2027-03-10T12:00:00.000Z',
    });
    expect(await pullRecords()).toEqual([]);
  });
});

describe('validation', () => {
  const record = buildPantryRecord();

  test.each([
    ['a negative quantity', buildPantryRecord({ id: 'other', qty: -1 })],
    ['a table that is not shared', { ...record, table: 'foodLogs' }],
    ['a NUL character in its id', { ...record, id: 'a\0b' }],
    ['a lone surrogate in its id', { ...record, id: '\ud83e' }],
    ['a year that PostgreSQL lacks', { ...record, updatedAt: '0000-01-01T00:00:00.000Z' }],
    ['no fields', { ...record, fields: undefined }],
    ['no content', null],
  ])('rejects a record with %s and stores the rest of the batch', async (description, invalidRecord) => {
    const { body } = await sendPush(api, owner, [invalidRecord, record]);

    expect(body.rejected).toEqual([{ index: 0, code: 'invalid_record' }]);
    expect(await pullRecords()).toEqual([record]);
  });

  test('returns any text unchanged', async () => {
    const unusualRecord = buildPantryRecord({ id: '{"🥑",NULL}\\', name: `'); -- \0 \ud83e <b>` });

    await sendPush(api, owner, [unusualRecord]);

    expect(await pullRecords()).toEqual([unusualRecord]);
  });

  test('does not store unknown fields', async () => {
    await sendPush(api, owner, [buildPantryRecord({ deviceName: 'Phone' })]);

    expect(await pullRecords()).toEqual([record]);
  });

  test("rejects a write to another member's allergies", async () => {
    const member = await createMember(api, owner);

    const { body } = await sendPush(api, member, [{ ...buildAllergyRecord(owner), fields: null }]);

    expect(body.rejected).toEqual([{ index: 0, code: 'forbidden_record' }]);
  });

  test('rejects a batch of more than 200 records', async () => {
    expect((await sendPush(api, owner, buildPantryRecords(MAX_PUSH_RECORDS + 1))).status).toBe(400);
  });

  test('rejects a body of more than 1 MiB', async () => {
    expect((await sendPush(api, owner, ['x'.repeat(MAX_PUSH_BYTES)])).body.error.code).toBe('body_too_large');
  });
});

describe('paging', () => {
  test('returns 500 records a page', async () => {
    await Promise.all(chunk(buildPantryRecords(501), MAX_PUSH_RECORDS).map((batch) => sendPush(api, owner, batch)));

    const firstPage = (await sendPull(api, owner)).body;
    const secondPage = (await sendPull(api, owner, firstPage.cursor)).body;

    expect([firstPage.records.length, firstPage.hasMore]).toEqual([500, true]);
    expect([secondPage.records.length, secondPage.hasMore]).toEqual([1, false]);
  });

  test('ends a page with the record that reaches 1 MiB', async () => {
    const fields = { allergies: [], avoidedFoods: range(2400).map(() => 'x'.repeat(97)) };
    const members = await Promise.all(range(6).map(() => createMember(api, owner)));
    await Promise.all(members.map((member) => sendPush(api, member, [{ ...buildAllergyRecord(member), fields }])));

    const { body } = await sendPull(api, owner);

    expect([body.records.length, body.hasMore]).toEqual([5, true]);
  });

  test('skips no record while other phones push concurrently', async () => {
    let isPushing = true;
    const pushes = Promise.all(chunk(buildPantryRecords(300), 2).map((batch) => sendPush(api, owner, batch))).finally(
      () => {
        isPushing = false;
      },
    );

    const pulledRecords = [];
    let cursor = 0;
    while (isPushing) {
      const { body } = await sendPull(api, owner, cursor);
      pulledRecords.push(...body.records);
      cursor = body.cursor;
    }
    await pushes;

    expect([...pulledRecords, ...(await pullRecords(cursor))]).toHaveLength(300);
  });
});

test('keeps records with the same id apart in different households', async () => {
  const otherOwner = await createOwner(api);
  const record = buildPantryRecord({ updatedAt: EARLIER });
  await sendPush(api, owner, [record]);

  await sendPush(api, otherOwner, [buildPantryRecord({ qty: 9, updatedAt: LATER })]);

  expect((await sendPull(api, { token: owner.token })).body.records).toEqual([record]);
});
