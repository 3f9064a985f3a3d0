import { toLocalInstant } from '@thyme-left/domain/dates';
import { saveRows } from '../support/testRuntime';

/**
 * Stores a finished workout, whose id is its date, for each entry of setsByDate.
 * A set is a bench press of 5 reps in pounds unless it says otherwise, and its id is '<date>/<position>'.
 */
export function saveWorkouts(runtime, setsByDate) {
  const workouts = Object.keys(setsByDate).map((date) => ({
    id: date,
    name: 'Morning lift',
    date,
    performedAt: toLocalInstant(date, '09:00').toISOString(),
    durationSeconds: 1800,
  }));
  const setLogs = workouts.flatMap(({ date, performedAt }) =>
    setsByDate[date].map((set, position) => ({
      id: `${date}/${position}`,
      workoutId: date,
      exerciseId: 'bench_press',
      date,
      performedAt,
      position,
      weightUnit: 'lb',
      reps: 5,
      ...set,
    })),
  );
  return saveRows(runtime, { workouts, setLogs });
}

export function listRows({ database }, tableName) {
  return database.runQuery((repositories) => repositories[tableName].listAll());
}

export function getActiveWorkout({ stores }) {
  return stores.device.getState().activeWorkout;
}

export function listTimers({ stores }) {
  return stores.device.getState().timers ?? [];
}
