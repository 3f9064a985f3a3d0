import { groupBy, pick, sumBy } from 'es-toolkit';
import { toKilograms } from './weight.js';

// The largest rounding error of a converted weight. 220.5 lb typed for 100 kg is not a heavier lift.
const WEIGHT_TOLERANCE_KILOGRAMS = 0.05;
const EPLEY_DIVISOR = 30;

export function getRepsOrSeconds(set) {
  return set.reps ?? set.seconds;
}

export function getSetResult(set) {
  return pick(set, ['weight', 'weightUnit', 'reps', 'seconds']);
}

/** A set is better when it is heavier, or equally heavy with more reps or seconds. */
export function isBetterSet(set, otherSet) {
  const weightDifference = toKilograms(set) - toKilograms(otherSet);
  const isSameWeight = Math.abs(weightDifference) <= WEIGHT_TOLERANCE_KILOGRAMS;
  return isSameWeight ? getRepsOrSeconds(set) > getRepsOrSeconds(otherSet) : weightDifference > 0;
}

/** Returns the first of the best sets, or null when sets is empty. */
export function findBestSet(sets) {
  return sets.reduce((bestSet, set) => (bestSet === null || isBetterSet(set, bestSet) ? set : bestSet), null);
}

/** Returns the sum of weight × reps in kilograms. Body weight and timed sets add nothing. */
export function calculateVolume(sets) {
  return sumBy(sets, (set) => toKilograms(set) * (set.reps ?? 0));
}

/** Returns the one-rep maximum in kilograms by the Epley formula. */
export function estimateOneRepMax(set) {
  return set.reps === 1 ? toKilograms(set) : toKilograms(set) * (1 + set.reps / EPLEY_DIVISOR);
}

/** Returns [{ exerciseId, sets }] in the order in which the exercises first appear in setLogs. */
export function groupSetsByExercise(setLogs) {
  const setsByExerciseId = groupBy(setLogs, (set) => set.exerciseId);
  return Object.entries(setsByExerciseId).map(([exerciseId, sets]) => ({ exerciseId, sets }));
}

/** Returns one array of sets for each workout, in the order in which the workouts first appear in setLogs. */
export function groupSetsByWorkout(setLogs) {
  return Object.values(groupBy(setLogs, (set) => set.workoutId));
}

/** Returns the targets that repeat setLogs, the sets of one workout. */
export function toTargets(setLogs) {
  return groupSetsByExercise(setLogs).map(({ exerciseId, sets }) => ({
    exerciseId,
    setCount: sets.length,
    targetCount: getRepsOrSeconds(sets[0]),
  }));
}
