import { anything, assert, constantFrom, object, property } from 'fast-check';
import { SHARED_TABLES, parseSyncRecord, toSyncRecord } from '../../src/sync/index.js';

const updatedAt = '2027-01-11T12:00:00.000Z';

test('omits the content of a deleted row', () => {
  const record = toSyncRecord('shoppingLists', { id: 'party', name: 'Party', updatedAt, deletedAt: updatedAt });

  expect(record).toEqual({ table: 'shoppingLists', id: 'party', updatedAt, fields: null });
});

test.each([
  ['currency', 'euros'],
  ['householdSize', 0],
  ['weekStartsOn', 7],
  ['allergies', []],
])('rejects the household setting %s with value %j', (id, value) => {
  expect(parseSyncRecord({ table: 'householdSettings', id, updatedAt, fields: { value } })).toBeNull();
});

test('returns null instead of throwing on arbitrary input', () => {
  assert(
    property(anything(), constantFrom(...SHARED_TABLES), object(), (value, table, fields) => {
      expect(parseSyncRecord(value)).toBeNull();
      expect(parseSyncRecord({ table, id: 'id', updatedAt, fields })).toBeNull();
    }),
    { seed: 1 },
  );
});
