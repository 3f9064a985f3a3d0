import { MAX_CLOCK_SKEW_MS, MAX_PULL_RECORDS, parseSyncRecord } from '@thyme-left/domain/sync';
import { difference, orderBy, uniqBy } from 'es-toolkit';
import { listGrowingRecords, listRecordsSince, upsertRecords } from '../repository/syncRecordRepository.js';
import { assertFeature } from './entitlementHandler.js';
import { assertMember } from './householdHandler.js';

const MAX_PULL_BYTES = 1024 * 1024;

/** Stores the valid records. Returns the index and the cause of each rejected one. */
export async function pushRecords({ pool, clock }, session, { householdId, records: wireRecords }, maxStoredBytes) {
  assertSyncAllowed(session, householdId);
  const serverTime = clock.now();
  const records = wireRecords.map(parseSyncRecord);
  const validationCodes = records.map((record) => findRejectionCode(record, session, serverTime));
  const validRecords = selectLatestVersions(records.filter((record, index) => !validationCodes[index]));
  const refusedKeys = (await storeWithinLimit(pool, householdId, validRecords, maxStoredBytes)).map(getRecordKey);
  const rejected = records.flatMap((record, index) => {
    const code = validationCodes[index] ?? (refusedKeys.includes(getRecordKey(record)) ? 'storage_full' : null);
    return code ? [{ index, code }] : [];
  });
  return { rejected, serverTime };
}

export async function pullRecords(
  { pool, clock },
  session,
  { householdId = session.householdId, since },
  maxStoredBytes,
) {
  assertSyncAllowed(session, householdId);
  const page = await listRecordsSince(pool, householdId, {
    since,
    maxRecords: MAX_PULL_RECORDS,
    maxBytes: MAX_PULL_BYTES,
  });
  return { ...page, isStorageFull: session.storedBytes >= maxStoredBytes, serverTime: clock.now() };
}

/** Checks the membership first, so that a removed member learns of the removal instead of seeing the paywall. */
function assertSyncAllowed(session, householdId) {
  assertMember(session, householdId);
  assertFeature(session, 'householdSync');
}

function findRejectionCode(record, session, serverTime) {
  if (!record) {
    return 'invalid_record';
  }
  if (record.table === 'sharedAllergies' && record.id !== session.user.id) {
    return 'forbidden_record';
  }
  // Clamping updatedAt instead would give a replayed request a later time, and let it overwrite a newer write.
  return Date.parse(record.updatedAt) - serverTime > MAX_CLOCK_SKEW_MS ? 'future_timestamp' : null;
}

/**
 * Returns the records that it did not store. A full household accepts only records that do not grow its data, and
 * shared allergies, of which each member has one row.
 */
async function storeWithinLimit(pool, householdId, records, maxStoredBytes) {
  if (await upsertRecords(pool, householdId, records, maxStoredBytes)) {
    return [];
  }
  const limitedRecords = records.filter(({ table }) => table !== 'sharedAllergies');
  const refusedRecords = await listGrowingRecords(pool, householdId, limitedRecords);
  await upsertRecords(pool, householdId, difference(records, refusedRecords));
  return refusedRecords;
}

/** One upsert statement cannot change a row twice. */
function selectLatestVersions(records) {
  return uniqBy(orderBy(records, ['updatedAt'], ['desc']), getRecordKey);
}

function getRecordKey({ table, id }) {
  return `${table}/${id}`;
}
