import {
  appendSet,
  editSet,
  findNextSet,
  findRecordSet,
  getExerciseById,
  markSetLogged,
  markSetUnlogged,
  recordActivity,
  removeLastSet,
} from '@thyme-left/domain/workouts';
import { addTimer, removeTimers } from '../timerWrites';
import { editEntry, getWeightUnit, removeRestTimer, saveActiveWorkout } from './activeWorkoutWrites';

/**
 * Returns the actions on the sets of the active workout. input is { weight?, reps?, seconds? } in the profile's unit.
 */
export function createSetActions(context) {
  const { database, services, stores, t } = context;

  function updateEntry(exerciseId, edit) {
    return database.runTransaction((repositories) => editEntry(repositories, exerciseId, edit));
  }

  function applyInput(entry, setId, input) {
    return editSet(entry, { setId, input, weightUnit: getWeightUnit(stores) });
  }

  /** The timer has the id of the set that it follows. The last set of a workout has none. */
  async function restartRestTimer(repositories, workout, setId) {
    const { restSeconds } = stores.profile.getState().profile;
    const nextSet = findNextSet(workout, setId);
    await removeRestTimer(repositories);
    if (nextSet && restSeconds > 0 && !workout.isBackdated) {
      const label = t('workouts.rest.next', { name: getExerciseById(nextSet.exerciseId).name });
      await addTimer(repositories, { id: setId, kind: 'rest', label, durationSeconds: restSeconds }, context);
    }
  }

  /** The result is { isRecord }. */
  function logSet({ exerciseId, setId, input = {} }) {
    return database.runTransaction(async (repositories) => {
      const workout = await editEntry(repositories, exerciseId, (entry) =>
        markSetLogged(applyInput(entry, setId, input), setId),
      );
      await saveActiveWorkout(repositories, recordActivity(workout, services.clock.now()));
      await restartRestTimer(repositories, workout, setId);

      const { sets } = workout.entries.find((entry) => entry.exerciseId === exerciseId);
      const [record] = await repositories.personalRecords.listCurrent([exerciseId]);
      return { isRecord: findRecordSet(sets, record)?.id === setId };
    });
  }

  function unlogSet({ exerciseId, setId }) {
    return database.runTransaction(async (repositories) => {
      await editEntry(repositories, exerciseId, (entry) => markSetUnlogged(entry, setId));
      await removeTimers(repositories, (timer) => timer.id === setId);
    });
  }

  return {
    logSet,
    unlogSet,
    editSet: ({ exerciseId, setId, input }) => updateEntry(exerciseId, (entry) => applyInput(entry, setId, input)),
    addSet: (exerciseId) => updateEntry(exerciseId, (entry) => appendSet(entry, services.createId())),
    removeLastSet: (exerciseId) => updateEntry(exerciseId, removeLastSet),
  };
}
