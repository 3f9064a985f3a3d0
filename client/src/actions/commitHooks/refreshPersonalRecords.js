import { groupSetsByExercise, listPersonalRecords } from '@thyme-left/domain/workouts';
import { differenceBy, partition, sortBy } from 'es-toolkit';

/** Recomputes the records of each exercise whose sets changed, from the earliest changed workout on. */
export async function refreshPersonalRecords(repositories, { changes }) {
  const changedSets = changes
    .filter((change) => change.tableName === 'setLogs')
    .map(({ before, after }) => after ?? before);

  for (const { exerciseId, sets } of groupSetsByExercise(sortBy(changedSets, ['performedAt']))) {
    await recomputeRecords(repositories, exerciseId, sets[0].performedAt);
  }
}

async function recomputeRecords({ personalRecords, setLogs }, exerciseId, startInstant) {
  const storedRecords = await personalRecords.listByExercise(exerciseId);
  const [earlierRecords, staleRecords] = partition(storedRecords, (record) => record.performedAt < startInstant);
  const records = listPersonalRecords(await setLogs.listSince(exerciseId, startInstant), earlierRecords.at(-1));
  const obsoleteRecords = differenceBy(staleRecords, records, (record) => record.id);
  await personalRecords.removeAll(obsoleteRecords.map((record) => record.id));
  await personalRecords.saveAll(records);
}
