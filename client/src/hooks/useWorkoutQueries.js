import { getWeekEnd } from '@thyme-left/domain/dates';
import { BUILT_IN_PROGRAMS, getNextDayIndex, isImprovement } from '@thyme-left/domain/workouts';
import { groupBy } from 'es-toolkit';
import { useDatabaseQuery } from './useDatabaseQuery';

const HISTORY_TABLES = ['workouts', 'setLogs', 'personalRecords'];
const CHART_POINT_COUNT = 12;

export function useWeekWorkouts(weekStart) {
  return useWorkoutList(['week', weekStart], (workouts) => workouts.listBetween(weekStart, getWeekEnd(weekStart)));
}

export function useLatestWorkouts(limit) {
  return useWorkoutList(['latest', limit], (workouts) => workouts.listLatest(limit));
}

/** The data is null when workoutId does not exist. */
export function useWorkout(workoutId) {
  return useDatabaseQuery({
    key: ['workout', workoutId],
    tableNames: HISTORY_TABLES,
    async read(repositories) {
      const [workout = null] = await attachSets(repositories, await repositories.workouts.listByIds([workoutId]));
      return workout;
    },
  });
}

export function useCurrentRecords(exerciseIds) {
  return useDatabaseQuery({
    key: ['currentRecords', exerciseIds],
    tableNames: ['personalRecords'],
    keepsPreviousData: true,
    read: ({ personalRecords }) => personalRecords.listCurrent(exerciseIds),
  });
}

/** The data is { records, setLogs }: the latest records of exerciseId and its sets in the latest workouts. */
export function useExerciseHistory(exerciseId) {
  return useDatabaseQuery({
    key: ['exerciseHistory', exerciseId],
    tableNames: HISTORY_TABLES,
    read: async ({ personalRecords, setLogs }) => ({
      records: await personalRecords.listByExercise(exerciseId, CHART_POINT_COUNT),
      setLogs: await setLogs.listRecent(exerciseId, CHART_POINT_COUNT),
    }),
  });
}

export function useCustomPrograms() {
  return useDatabaseQuery({
    key: ['workoutPrograms'],
    tableNames: ['workoutPrograms'],
    read: ({ workoutPrograms }) => workoutPrograms.listAll(),
  });
}

/**
 * The data is the built-in or custom program with isBuiltIn and nextDayIndex, or null when programId does not exist.
 */
export function useProgram(programId) {
  return useDatabaseQuery({
    key: ['workoutProgram', programId],
    tableNames: ['workoutPrograms', 'workouts'],
    async read({ workoutPrograms, workouts }) {
      const builtInProgram = BUILT_IN_PROGRAMS.find((program) => program.id === programId);
      const program = builtInProgram ?? (await workoutPrograms.getById(programId));
      if (!program) {
        return null;
      }
      const nextDayIndex = getNextDayIndex(program, await workouts.findLatestOfProgram(programId));
      return { ...program, isBuiltIn: Boolean(builtInProgram), nextDayIndex };
    },
  });
}

function useWorkoutList(key, listWorkouts) {
  return useDatabaseQuery({
    key: ['workouts', ...key],
    tableNames: HISTORY_TABLES,
    keepsPreviousData: true,
    read: async (repositories) => attachSets(repositories, await listWorkouts(repositories.workouts)),
  });
}

/** Adds to each workout its sets, and recordSetIds, the ids of those that beat an earlier record. */
async function attachSets({ personalRecords, setLogs }, workouts) {
  const workoutIds = workouts.map((workout) => workout.id);
  const sets = await setLogs.listByWorkoutIds(workoutIds);
  const records = (await personalRecords.listByWorkoutIds(workoutIds)).filter(isImprovement);
  const setsByWorkoutId = groupBy(sets, (set) => set.workoutId);
  const recordsByWorkoutId = groupBy(records, (record) => record.workoutId);
  return workouts.map((workout) => ({
    ...workout,
    sets: setsByWorkoutId[workout.id] ?? [],
    recordSetIds: (recordsByWorkoutId[workout.id] ?? []).map((record) => record.id),
  }));
}
