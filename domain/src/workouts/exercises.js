import { difference, keyBy, uniq } from 'es-toolkit';
import { ARM_EXERCISES } from './data/armExercises.js';
import { BACK_EXERCISES } from './data/backExercises.js';
import { CHEST_EXERCISES } from './data/chestExercises.js';
import { CORE_EXERCISES } from './data/coreExercises.js';
import { LEG_EXERCISES } from './data/legExercises.js';
import { SHOULDER_EXERCISES } from './data/shoulderExercises.js';

/** kind is 'weighted' (weight and reps), 'bodyweight' (reps) or 'timed' (seconds). The last two allow added weight. */
export const EXERCISES = [
  ...CHEST_EXERCISES,
  ...BACK_EXERCISES,
  ...SHOULDER_EXERCISES,
  ...ARM_EXERCISES,
  ...LEG_EXERCISES,
  ...CORE_EXERCISES,
];

const EXERCISE_BY_ID = keyBy(EXERCISES, (exercise) => exercise.id);

export const EXERCISE_IDS = Object.keys(EXERCISE_BY_ID);

export function getExerciseById(exerciseId) {
  return EXERCISE_BY_ID[exerciseId] ?? null;
}

/** Returns the field of a set that the exercise counts: 'seconds' or 'reps'. */
export function getCountField(exerciseId) {
  return getExerciseById(exerciseId).kind === 'timed' ? 'seconds' : 'reps';
}

/** Returns { muscles, secondaryMuscles } of items, each of which has an exerciseId. No muscle is in both lists. */
export function getWorkedMuscles(items) {
  const exercises = items.map((item) => getExerciseById(item.exerciseId));
  const muscles = uniq(exercises.map((exercise) => exercise.muscle));
  const secondaryMuscles = uniq(exercises.flatMap((exercise) => exercise.secondaryMuscles));
  return { muscles, secondaryMuscles: difference(secondaryMuscles, muscles) };
}
