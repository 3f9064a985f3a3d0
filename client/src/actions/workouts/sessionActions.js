import { MAX_EXERCISE_COUNT, createActiveWorkout, moveExercise, toWorkoutRows } from '@thyme-left/domain/workouts';
import { uniqBy } from 'es-toolkit';
import {
  clearActiveWorkout,
  createPrefilledEntries,
  editEntries,
  editEntry,
  readActiveWorkout,
  saveActiveWorkout,
} from './activeWorkoutWrites';

/** Returns the actions that start and end the active workout and change its exercises. */
export function createSessionActions(context) {
  const { database, services } = context;

  /** fields is { name, date?, programId?, dayIndex? }. A workout that is in progress is kept instead. */
  function startWorkout({ targets = [], ...fields }) {
    return database.runTransaction(async (repositories) => {
      if (await readActiveWorkout(repositories)) {
        return;
      }
      const entries = await createPrefilledEntries(repositories, targets, context);
      const workout = createActiveWorkout({ ...fields, id: services.createId(), entries }, services.clock.now());
      await saveActiveWorkout(repositories, workout);
    });
  }

  /** Moves the logged sets into the history. A workout without any is not stored. */
  function finishWorkout() {
    return database.runTransaction(async (repositories) => {
      const activeWorkout = await readActiveWorkout(repositories);
      if (!activeWorkout) {
        return;
      }
      const { workout, setLogs } = toWorkoutRows(activeWorkout);
      if (setLogs.length > 0) {
        await repositories.workouts.save(workout);
        await repositories.setLogs.saveAll(setLogs);
      }
      await clearActiveWorkout(repositories);
    });
  }

  function addExercises(exerciseIds) {
    return database.runTransaction(async (repositories) => {
      const targets = exerciseIds.map((exerciseId) => ({ exerciseId }));
      const addedEntries = await createPrefilledEntries(repositories, targets, context);
      await editEntries(repositories, (entries) =>
        uniqBy([...entries, ...addedEntries], (entry) => entry.exerciseId).slice(0, MAX_EXERCISE_COUNT),
      );
    });
  }

  function replaceExercise(exerciseId, replacementId) {
    return database.runTransaction(async (repositories) => {
      const [replacement] = await createPrefilledEntries(repositories, [{ exerciseId: replacementId }], context);
      await editEntry(repositories, exerciseId, () => replacement);
    });
  }

  function updateEntries(edit) {
    return database.runTransaction((repositories) => editEntries(repositories, edit));
  }

  return {
    startWorkout,
    finishWorkout,
    discardWorkout: () => database.runTransaction(clearActiveWorkout),
    addExercises,
    replaceExercise,
    moveExercise: (exerciseId, offset) => updateEntries((entries) => moveExercise(entries, exerciseId, offset)),
    removeExercise: (exerciseId) =>
      updateEntries((entries) => entries.filter((entry) => entry.exerciseId !== exerciseId)),
  };
}
