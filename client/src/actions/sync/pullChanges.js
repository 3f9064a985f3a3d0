import { MAX_CLOCK_SKEW_MS, parseSyncRecord } from '@thyme-left/domain/sync';
import { compact, groupBy, partition } from 'es-toolkit';
import { runWhileLinked, updateLink } from './syncLink';

/** Network latency moves the measured offset a little on every pull. Smaller changes are not stored. */
const CLOCK_OFFSET_TOLERANCE_MS = 1000;

/** Applies every page after link.cursor. Each page commits together with its cursor. */
export async function pullChanges({ database, services }, link) {
  const page = await services.apiClient.get('/sync/pull', {
    params: { householdId: link.householdId, since: link.cursor },
  });
  const serverTime = Date.parse(page.serverTime);
  const measuredOffsetMs = serverTime - services.clock.now().getTime();
  const hasClockMoved = Math.abs(measuredOffsetMs - link.clockOffsetMs) > CLOCK_OFFSET_TOLERANCE_MS;
  const progress = { cursor: page.cursor, clockOffsetMs: hasClockMoved ? measuredOffsetMs : link.clockOffsetMs };

  const hasMore = await runWhileLinked(database, link, async (repositories) => {
    await applyRecords(repositories, compact(page.records.map(parseSyncRecord)));
    await restampFutureEntries(repositories, serverTime);
    await updateLink(repositories, progress);
    return page.hasMore;
  });
  if (hasMore) {
    await pullChanges({ database, services }, { ...link, ...progress });
  }
}

async function applyRecords(repositories, pulledRecords) {
  const entries = await repositories.syncEntries.listByKeys(pulledRecords.map(toSyncedEntry));
  const records = pulledRecords.filter((record, index) => canOverwrite(record, entries[index]));
  for (const [tableName, tableRecords] of Object.entries(groupBy(records, (record) => record.table))) {
    const [liveRecords, tombstones] = partition(tableRecords, (record) => record.fields !== null);
    await repositories[tableName].saveAll(liveRecords.map(({ id, fields }) => ({ ...fields, id })));
    await repositories[tableName].removeAll(tombstones.map(({ id }) => id));
  }
  await repositories.syncEntries.saveEntries(records.map(toSyncedEntry));
}

/** A queued change is never overwritten. If its push loses, the server delivers the winning record again. */
function canOverwrite(record, entry) {
  if (entry?.status === 'rejected') {
    return Date.parse(record.updatedAt) > entry.version;
  }
  return entry?.status !== 'queued';
}

function toSyncedEntry({ table, id, updatedAt }) {
  return { tableName: table, recordId: id, version: Date.parse(updatedAt), status: 'synced' };
}

/** A change queued after the phone's clock jumped ahead gets the latest version that the server accepts. */
async function restampFutureEntries({ syncEntries }, serverTime) {
  const maxVersion = serverTime + MAX_CLOCK_SKEW_MS;
  const entries = await syncEntries.listQueuedAfter(maxVersion);
  await syncEntries.saveEntries(entries.map((entry) => ({ ...entry, version: maxVersion })));
}
