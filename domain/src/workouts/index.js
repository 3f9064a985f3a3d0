export {
  createActiveWorkout,
  findNextSet,
  getElapsedSeconds,
  listLoggedSets,
  listSets,
  recordActivity,
  toWorkoutRows,
} from './activeWorkout.js';
export {
  EQUIPMENT,
  MAX_COUNT_BY_FIELD,
  MAX_EXERCISE_COUNT,
  MAX_PROGRAM_DAY_COUNT,
  MAX_SET_COUNT,
  MUSCLES,
  MUSCLE_GROUPS,
  WEIGHT_UNITS,
} from './constants.js';
export { BUILT_IN_PROGRAMS } from './data/builtInPrograms.js';
export { EXERCISES, EXERCISE_IDS, getCountField, getExerciseById, getWorkedMuscles } from './exercises.js';
export { findRecordSet, isImprovement, listPersonalRecords } from './personalRecords.js';
export { createDefaultTarget, getNextDayIndex, moveExercise, programFormSchema } from './programs.js';
export { listProgressSeries } from './progressSeries.js';
export { WORKOUT_RECORD_SCHEMAS } from './recordSchemas.js';
export { searchExercises } from './searchExercises.js';
export { WEIGHT_PRECISION, createSetFormSchema, toSetFormValues } from './setFormSchema.js';
export { calculateVolume, groupSetsByExercise, groupSetsByWorkout, toTargets } from './sets.js';
export { applySetInput, fromKilograms, getDisplayWeight } from './weight.js';
export { appendSet, createEntry, editSet, markSetLogged, markSetUnlogged, removeLastSet } from './workoutEntries.js';
