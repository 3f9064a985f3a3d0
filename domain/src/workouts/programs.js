import { z } from 'zod';
import { MAX_COUNT_BY_FIELD, MAX_EXERCISE_COUNT, MAX_PROGRAM_DAY_COUNT, MAX_SET_COUNT } from './constants.js';
import { EXERCISE_IDS, getCountField } from './exercises.js';

const MAX_NAME_LENGTH = 80;
const DEFAULT_SET_COUNT = 3;
const DEFAULT_COUNT_BY_FIELD = { reps: 10, seconds: 30 };

const nameSchema = z.string().trim().min(1, 'common.nameRequired').max(MAX_NAME_LENGTH, 'common.nameTooLong');

export const exerciseIdSchema = z.enum(EXERCISE_IDS);

const targetSchema = z
  .object({
    exerciseId: exerciseIdSchema,
    setCount: z.int().positive().max(MAX_SET_COUNT),
    targetCount: z.int().positive(),
  })
  .refine(({ exerciseId, targetCount }) => targetCount <= MAX_COUNT_BY_FIELD[getCountField(exerciseId)]);

const daySchema = z.object({
  name: nameSchema,
  targets: z.array(targetSchema).min(1, 'workouts.errors.exerciseRequired').max(MAX_EXERCISE_COUNT),
});

export const programFormSchema = z.object({
  name: nameSchema,
  days: z.array(daySchema).min(1).max(MAX_PROGRAM_DAY_COUNT),
});

export function createDefaultTarget(exerciseId) {
  return { exerciseId, setCount: DEFAULT_SET_COUNT, targetCount: DEFAULT_COUNT_BY_FIELD[getCountField(exerciseId)] };
}

/** Returns the index of the day that follows lastWorkout, the latest workout of program or null. */
export function getNextDayIndex(program, lastWorkout) {
  const nextIndex = lastWorkout ? lastWorkout.dayIndex + 1 : 0;
  return nextIndex < program.days.length ? nextIndex : 0;
}

/** Returns items, each of which has an exerciseId, with that of exerciseId moved by offset positions. */
export function moveExercise(items, exerciseId, offset) {
  const index = items.findIndex((item) => item.exerciseId === exerciseId);
  const movedItems = items.filter((item) => item !== items[index]);
  movedItems.splice(Math.max(0, index + offset), 0, items[index]);
  return movedItems;
}
