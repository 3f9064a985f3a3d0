import { createEntry } from '@thyme-left/domain/workouts';
import { readDeviceValue, saveDeviceValue } from '../deviceValues';
import { removeTimers } from '../timerWrites';

const DEVICE_VALUE_ID = 'activeWorkout';

export function readActiveWorkout(repositories) {
  return readDeviceValue(repositories, DEVICE_VALUE_ID);
}

export function saveActiveWorkout(repositories, workout) {
  return saveDeviceValue(repositories, DEVICE_VALUE_ID, workout);
}

export async function clearActiveWorkout(repositories) {
  await repositories.deviceState.remove(DEVICE_VALUE_ID);
  await removeRestTimer(repositories);
}

export function removeRestTimer(repositories) {
  return removeTimers(repositories, (timer) => timer.kind === 'rest');
}

/** Stores edit(entries) as the entries of the active workout, and resolves to the edited workout. */
export async function editEntries(repositories, edit) {
  const workout = await readActiveWorkout(repositories);
  const editedWorkout = { ...workout, entries: edit(workout.entries) };
  await saveActiveWorkout(repositories, editedWorkout);
  return editedWorkout;
}

export function editEntry(repositories, exerciseId, edit) {
  return editEntries(repositories, (entries) =>
    entries.map((entry) => (entry.exerciseId === exerciseId ? edit(entry) : entry)),
  );
}

/** Resolves to an entry for each of targets, prefilled from the latest workout that included its exercise. */
export async function createPrefilledEntries(repositories, targets, { services, stores }) {
  const entries = [];
  for (const target of targets) {
    const previousSets = await repositories.setLogs.listRecent(target.exerciseId, 1);
    entries.push(createEntry({ target, previousSets, weightUnit: getWeightUnit(stores), createId: services.createId }));
  }
  return entries;
}

export function getWeightUnit(stores) {
  return stores.profile.getState().profile.weightUnit;
}
