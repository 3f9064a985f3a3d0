import { MAX_PUSH_RECORDS, MAX_RECORD_LENGTH, toSyncRecord } from '@thyme-left/domain/sync';
import { groupBy, takeWhile } from 'es-toolkit';
import { runWhileLinked } from './syncLink';

const STATUS_BY_REJECTION_CODE = { future_timestamp: 'queued', storage_full: 'deferred' };

/** Pushes the queue in batches, oldest first. Resolves to false if it was empty. */
export async function pushChanges(context, link) {
  const batch = await runWhileLinked(context.database, link, readNextBatch);
  if (!batch?.length) {
    return false;
  }
  const rejected = await sendRecords(
    context.services.apiClient,
    link,
    batch.map(({ record }) => record),
  );
  const statuses = batch.map((item, index) =>
    getStatusAfterPush(rejected.find((rejection) => rejection.index === index)),
  );
  await runWhileLinked(context.database, link, (repositories) => saveStatuses(repositories, batch, statuses));
  // An entry that stays queued waits for the next pull, which corrects its version.
  if (!statuses.includes('queued')) {
    await pushChanges(context, link);
  }
  return true;
}

/** Returns [{ entry, record }] for as many queued entries as fit in one request, and at least one. */
async function readNextBatch(repositories) {
  const entries = await repositories.syncEntries.listQueued(MAX_PUSH_RECORDS);
  const items = [];
  for (const [tableName, tableEntries] of Object.entries(groupBy(entries, (entry) => entry.tableName))) {
    const rows = await repositories[tableName].listByIds(tableEntries.map((entry) => entry.recordId));
    const rowById = new Map(rows.map((row) => [row.id, row]));
    items.push(...tableEntries.map((entry) => ({ entry, record: buildRecord(entry, rowById.get(entry.recordId)) })));
  }
  let totalLength = 0;
  return takeWhile(items, ({ record }, index) => {
    totalLength += JSON.stringify(record).length;
    return index === 0 || totalLength <= MAX_RECORD_LENGTH;
  });
}

function buildRecord({ tableName, recordId, version, unknownFields }, row) {
  const updatedAt = new Date(version).toISOString();
  return toSyncRecord(tableName, {
    ...unknownFields,
    ...row,
    id: recordId,
    updatedAt,
    deletedAt: row ? null : updatedAt,
  });
}

/** An oversized record is alone in its batch. It is rejected here, since the server would refuse the whole request. */
async function sendRecords(apiClient, { householdId }, records) {
  if (JSON.stringify(records[0]).length > MAX_RECORD_LENGTH) {
    return [{ index: 0, code: 'invalid_record' }];
  }
  return (await apiClient.post('/sync/push', { householdId, records })).rejected;
}

function getStatusAfterPush(rejection) {
  if (!rejection) {
    return 'synced';
  }
  return STATUS_BY_REJECTION_CODE[rejection.code] ?? 'rejected';
}

/** A row that was edited during the request has a new version, and stays queued. */
async function saveStatuses({ syncEntries }, batch, statuses) {
  const pushedEntries = batch.map(({ entry }, index) => ({ ...entry, status: statuses[index] }));
  const currentEntries = await syncEntries.listByKeys(pushedEntries);
  await syncEntries.saveEntries(
    pushedEntries.filter((entry, index) => entry.version === currentEntries[index].version),
  );
}
