import { MAX_CLOCK_SKEW_MS, MAX_PULL_RECORDS, parseSyncRecord } from '@thyme-left/domain/sync';
import { orderBy, uniqBy } from 'es-toolkit';
import { listRecordsSince, upsertRecords } from '../repository/syncRecordRepository.js';
import { assertFeature } from './entitlementHandler.js';
import { assertMember } from './householdHandler.js';

const MAX_PULL_BYTES = 1024 * 1024;

/** Stores the valid records. Returns the index and the cause of each rejected one. */
export async function pushRecords({ pool, clock }, session, { householdId, records }) {
  assertSyncAllowed(session, householdId);
  const serverTime = clock.now();
  const accepted = [];
  const rejected = [];
  records.map(parseSyncRecord).forEach((record, index) => {
    const code = findRejectionCode(record, session, serverTime);
    if (code) {
      rejected.push({ index, code });
    } else {
      accepted.push(record);
    }
  });
  await upsertRecords(pool, householdId, selectLatestVersions(accepted));
  return { rejected, serverTime };
}

export async function pullRecords({ pool, clock }, session, { householdId = session.householdId, since }) {
  assertSyncAllowed(session, householdId);
  const page = await listRecordsSince(pool, householdId, {
    since,
    maxRecords: MAX_PULL_RECORDS,
    maxBytes: MAX_PULL_BYTES,
  });
  return { ...page, serverTime: clock.now() };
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

/** One upsert statement cannot change a row twice. */
function selectLatestVersions(records) {
  return uniqBy(orderBy(records, ['updatedAt'], ['desc']), ({ table, id }) => `${table}/${id}`);
}
