import { WORKOUT_RECORD_SCHEMAS, applySetInput } from '@thyme-left/domain/workouts';
import { getWeightUnit } from './activeWorkoutWrites';

/** Returns the actions on finished workouts. The refreshPersonalRecords commit hook follows their changes. */
export function createHistoryActions({ database, services, stores }) {
  function saveSetLog(setLogs, set, input) {
    return setLogs.save(WORKOUT_RECORD_SCHEMAS.setLogs.parse(applySetInput(set, input, getWeightUnit(stores))));
  }

  function correctSetLog(setId, input) {
    return database.runTransaction(async ({ setLogs }) => saveSetLog(setLogs, await setLogs.getById(setId), input));
  }

  /** Appends a copy of the set sourceSetId, with input applied, to the same workout. */
  function copySetLog(sourceSetId, input) {
    return database.runTransaction(async ({ setLogs }) => {
      const sourceSet = await setLogs.getById(sourceSetId);
      const workoutSets = await setLogs.listByWorkoutIds([sourceSet.workoutId]);
      const position = workoutSets.at(-1).position + 1;
      await saveSetLog(setLogs, { ...sourceSet, id: services.createId(), position }, input);
    });
  }

  /** Deleting the only set of a workout deletes the workout too. */
  function deleteSetLog(setId) {
    return database.runTransaction(async ({ setLogs, workouts }) => {
      const { workoutId } = await setLogs.getById(setId);
      await setLogs.remove(setId);
      const remainingSets = await setLogs.listByWorkoutIds([workoutId]);
      if (remainingSets.length === 0) {
        await workouts.remove(workoutId);
      }
    });
  }

  function deleteWorkout(workoutId) {
    return database.runTransaction(async ({ setLogs, workouts }) => {
      const workoutSets = await setLogs.listByWorkoutIds([workoutId]);
      await setLogs.removeAll(workoutSets.map((set) => set.id));
      await workouts.remove(workoutId);
    });
  }

  return {
    correctSetLog,
    copySetLog,
    deleteSetLog,
    deleteWorkout,
    renameWorkout: (id, name) => database.runTransaction(({ workouts }) => workouts.save({ id, name })),
  };
}
