import { createTableRepository } from '../createTableRepository';

const LATEST_FIRST = 'date DESC, rowid DESC';

const IS_IN_RECENT_WORKOUT = `exerciseId = ? AND performedAt IN (
  SELECT DISTINCT performedAt FROM setLogs WHERE exerciseId = ? ORDER BY performedAt DESC LIMIT ?
)`;

const IS_CURRENT_RECORD = `id IN (
  SELECT (SELECT id FROM personalRecords WHERE exerciseId = entry.value ORDER BY ordinal DESC LIMIT 1)
  FROM json_each(?) AS entry
)`;

export function createWorkoutRepository(session) {
  return {
    workoutPrograms: createTableRepository(session, 'workoutPrograms'),
    workouts: addWorkoutQueries(createTableRepository(session, 'workouts')),
    setLogs: addSetLogQueries(createTableRepository(session, 'setLogs')),
    personalRecords: addRecordQueries(createTableRepository(session, 'personalRecords')),
  };
}

function addWorkoutQueries(table) {
  async function findLatestOfProgram(programId) {
    const [workout = null] = await table.listWhere('programId = ?', [programId], { orderBy: LATEST_FIRST, limit: 1 });
    return workout;
  }

  return {
    ...table,
    findLatestOfProgram,
    listLatest: (limit) => table.listWhere('true', [], { orderBy: LATEST_FIRST, limit }),
  };
}

/** Every list of sets is in chronological order. */
function addSetLogQueries(table) {
  const order = { orderBy: 'performedAt, position' };
  return {
    ...table,
    listByWorkoutIds: (workoutIds) => listByWorkoutIds(table, workoutIds, order),
    listSince: (exerciseId, performedAt) =>
      table.listWhere('exerciseId = ? AND performedAt >= ?', [exerciseId, performedAt], order),
    /** Returns the sets of exerciseId in the latest workoutCount workouts that included it. */
    listRecent: (exerciseId, workoutCount) =>
      table.listWhere(IS_IN_RECENT_WORKOUT, [exerciseId, exerciseId, workoutCount], order),
  };
}

function addRecordQueries(table) {
  /** Returns the latest records of exerciseId, all of them without limit, in chronological order. */
  async function listByExercise(exerciseId, limit) {
    const records = await table.listWhere('exerciseId = ?', [exerciseId], { orderBy: 'ordinal DESC', limit });
    return records.reverse();
  }

  return {
    ...table,
    listByExercise,
    listByWorkoutIds: (workoutIds) => listByWorkoutIds(table, workoutIds),
    /** Returns the unbeaten record of each of exerciseIds that has one, latest first. */
    listCurrent: (exerciseIds) =>
      table.listWhere(IS_CURRENT_RECORD, [JSON.stringify(exerciseIds)], { orderBy: 'performedAt DESC, exerciseId' }),
  };
}

function listByWorkoutIds(table, workoutIds, options) {
  const condition = 'workoutId IN (SELECT entry.value FROM json_each(?) AS entry)';
  return table.listWhere(condition, [JSON.stringify(workoutIds)], options);
}
