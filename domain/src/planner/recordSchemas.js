import { z } from 'zod';
import { MEALS } from '../recipes/constants.js';
import { shortTextSchema } from '../sync/fieldSchemas.js';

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

const savedSlotSchema = planSlotSchema.partial().extend({ day: z.int().min(0).max(6), meal: z.enum(MEALS) });

export const PLANNER_RECORD_SCHEMAS = {
  mealPlans: z.object({
    id: shortTextSchema,
    status: z.enum(['draft', 'active', 'saved']),
    weekStart: z.iso.date().nullable(),
    name: shortTextSchema.nullable(),
    rating: z.int().min(1).max(5).nullable(),
    shoppingDate: z.iso.date().nullable(),
    generatedAt: z.iso.datetime().nullable(),
    generationCount: z.int().nonnegative(),
    savedSlots: z.array(savedSlotSchema).nullable(),
  }),
  planSlots: planSlotSchema,
  rotations: z.object({
    id: shortTextSchema,
    recipeId: shortTextSchema,
    meal: z.enum(MEALS),
    every: z.enum(['week', 'two_weeks', 'month']),
    nextDate: z.iso.date(),
  }),
};
