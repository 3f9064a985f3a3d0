import { z } from 'zod';
import { MEALS } from '../recipes/constants.js';
import { shortTextSchema } from '../sync/fieldSchemas.js';

export const COOKING_RECORD_SCHEMAS = {
  cookEvents: z.object({
    id: shortTextSchema,
    date: z.iso.date(),
    meal: z.enum(MEALS),
    cookedAt: z.iso.datetime(),
    recipeId: shortTextSchema,
    title: shortTextSchema,
    cuisine: shortTextSchema.nullable(),
    servings: z.int().positive(),
    slotId: shortTextSchema.nullable(),
    rescuedCount: z.int().nonnegative(),
  }),
};
