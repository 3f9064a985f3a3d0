import { z } from 'zod';
import { DAYS_PER_WEEK } from '../dates/calendarDate.js';
import { MEALS } from '../recipes/constants.js';
import { shortTextSchema } from '../sync/fieldSchemas.js';
import { ROTATION_INTERVALS } from './rotations.js';

const planSlotSchema = z.object({
  id: shortTextSchema,
  date: z.iso.date(),
  meal: z.enum(MEALS),
  kind: z.enum(['recipe', 'leftovers', 'eating_out']),
  recipeId: shortTextSchema.nullable(),
  servings: z.int().nonnegative(),
  sourceSlotId: shortTextSchema.nullable(),
  rotationId: shortTextSchema.nullable(),
  isLocked: z.boolean(),
  status: z.enum(['planned', 'cooked', 'skipped']),
  feedback: z.enum(['like', 'pass', 'none']),
});

const savedCellSchema = z.object({ weekday: z.int().min(0).max(6), meal: z.enum(MEALS) });

const savedSlotSchema = savedCellSchema.extend({
  kind: planSlotSchema.shape.kind,
  recipeId: planSlotSchema.shape.recipeId,
  source: savedCellSchema.nullable(),
});

export const PLANNER_RECORD_SCHEMAS = {
  mealPlans: z.object({
    id: shortTextSchema,
    status: z.enum(['draft', 'active', 'saved']),
    weekStart: z.iso.date().nullable(),
    name: shortTextSchema.nullable(),
    rating: z.int().min(1).max(5).nullable(),
    shoppingDate: z.iso.date().nullable(),
    generatedAt: z.iso.datetime().nullable(),
    savedSlots: z
      .array(savedSlotSchema)
      .max(DAYS_PER_WEEK * MEALS.length)
      .nullable(),
  }),
  planSlots: planSlotSchema,
  rotations: z.object({
    id: shortTextSchema,
    recipeId: shortTextSchema,
    meal: z.enum(MEALS),
    every: z.enum(ROTATION_INTERVALS),
    nextDate: z.iso.date(),
  }),
};
