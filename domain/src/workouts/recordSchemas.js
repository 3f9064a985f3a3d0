import { z } from 'zod';
import { amountSchema, shortTextSchema } from '../sync/fieldSchemas.js';
import { MAX_COUNT_BY_FIELD, WEIGHT_UNITS } from './constants.js';
import { exerciseIdSchema, programFormSchema } from './programs.js';

/** What one set measured. weight is stored in the unit in which it was typed. */
export const setResultSchema = z.object({
  weight: amountSchema,
  weightUnit: z.enum(WEIGHT_UNITS),
  reps: z.int().positive().max(MAX_COUNT_BY_FIELD.reps).nullable(),
  seconds: z.int().positive().max(MAX_COUNT_BY_FIELD.seconds).nullable(),
});

const loggedSetSchema = setResultSchema.extend({
  id: shortTextSchema,
  workoutId: shortTextSchema,
  exerciseId: exerciseIdSchema,
  date: z.iso.date(),
  performedAt: z.iso.datetime(),
});

export const WORKOUT_RECORD_SCHEMAS = {
  workoutPrograms: programFormSchema.extend({ id: shortTextSchema }),
  workouts: z.object({
    id: shortTextSchema,
    name: shortTextSchema,
    date: z.iso.date(),
    performedAt: z.iso.datetime(),
    durationSeconds: z.int().nonnegative().nullable(),
    programId: shortTextSchema.nullable(),
    dayIndex: z.int().nonnegative().nullable(),
  }),
  setLogs: loggedSetSchema.extend({ position: z.int().nonnegative() }),
  personalRecords: loggedSetSchema.extend({ ordinal: z.int().nonnegative() }),
};
