import { parseSyncRecord } from '@thyme-left/domain/sync';
import { compact, groupBy, omit, partition } from 'es-toolkit';
import { INITIAL_VERSION } from './syncLink';

/** Writes the records of one pulled page. Resolves to the number that this release cannot parse and so skips. */
export async function applyPulledRecords(repositories, wireRecords, clockOffsetMs) {
  const records = compact(wireRecords.map(parsePulledRecord));
  const entries = await repositories.syncEntries.listByKeys(records.map(toSyncedEntry));

  await writeRecords(
    repositories,
    records.filter((record, index) => canOverwrite(record, entries[index])),
  );
  for (const [index, record] of records.entries()) {
    if (record.fields === null && isInitialUpload(entries[index])) {
      await overrideOlderTombstone(repositories, { entry: entries[index], tombstone: record, clockOffsetMs });
    }
  }
  return wireRecords.length - records.length;
}

/** unknownFields holds the fields that a newer release added. */
function parsePulledRecord(wireRecord) {
  const record = parseSyncRecord(wireRecord);
  if (!record) {
    return null;
  }
  return { ...record, unknownFields: record.fields && omit(wireRecord.fields, Object.keys(record.fields)) };
}

function toSyncedEntry({ table, id, updatedAt, unknownFields }) {
  return { tableName: table, recordId: id, version: Date.parse(updatedAt), status: 'synced', unknownFields };
}

/** A queued change is never overwritten. If its push loses, the server delivers the winning record again. */
function canOverwrite(record, entry) {
  if (entry?.status === 'rejected' || entry?.status === 'deferred') {
    return Date.parse(record.updatedAt) > entry.version;
  }
  return entry?.status !== 'queued';
}

async function writeRecords(repositories, records) {
  for (const [tableName, tableRecords] of Object.entries(groupBy(records, (record) => record.table))) {
    const [liveRecords, tombstones] = partition(tableRecords, (record) => record.fields !== null);
    await repositories[tableName].saveAll(liveRecords.map(({ id, fields }) => ({ ...fields, id })));
    await repositories[tableName].removeAll(tombstones.map(({ id }) => id));
  }
  await repositories.syncEntries.saveEntries(records.map(toSyncedEntry));
}

function isInitialUpload(entry) {
  return entry?.status === 'queued' && entry.version === INITIAL_VERSION;
}

/**
 * List items and plan slots have deterministic ids, so a household may hold a tombstone for a row that a joining
 * phone uploads. The row wins if it was written after the deletion.
 */
async function overrideOlderTombstone(repositories, { entry, tombstone, clockOffsetMs }) {
  const row = await repositories[entry.tableName].getById(entry.recordId);
  const deletionTime = Date.parse(tombstone.updatedAt);
  if (Date.parse(row.updatedAt) + clockOffsetMs > deletionTime) {
    await repositories.syncEntries.saveEntries([{ ...entry, version: deletionTime + 1 }]);
  }
}
