import { omit } from 'es-toolkit';
import { findBestSet, groupSetsByWorkout, isBetterSet } from './sets.js';

/**
 * Returns a record for each workout whose best set beats every earlier one. setLogs are the sets of one exercise in
 * chronological order, and previousRecord is the record that stood before them. A record has the id of its set, and
 * its ordinal counts the records before it.
 */
export function listPersonalRecords(setLogs, previousRecord = null) {
  const records = [];
  for (const bestSet of groupSetsByWorkout(setLogs).map(findBestSet)) {
    const currentRecord = records.at(-1) ?? previousRecord;
    if (currentRecord === null || isBetterSet(bestSet, currentRecord)) {
      records.push({ ...omit(bestSet, ['position']), ordinal: currentRecord ? currentRecord.ordinal + 1 : 0 });
    }
  }
  return records;
}

/** The first record of an exercise is only a baseline. */
export function isImprovement(record) {
  return record.ordinal > 0;
}

/** Returns the best logged one of sets if it beats record, and null otherwise or when record is absent. */
export function findRecordSet(sets, record) {
  const bestSet = findBestSet(sets.filter((set) => set.isLogged));
  return bestSet && record && isBetterSet(bestSet, record) ? bestSet : null;
}
