import { z } from 'zod';
import { CATEGORIES } from '../foods/constants.js';
import { amountSchema, shortTextSchema } from '../sync/fieldSchemas.js';
import { UNITS } from '../units/units.js';

export const SHOPPING_RECORD_SCHEMAS = {
  shoppingLists: z.object({
    id: shortTextSchema,
    name: shortTextSchema.nullable(),
    isTemplate: z.boolean(),
    budget: amountSchema.nullable(),
  }),
  listItems: z.object({
    id: shortTextSchema,
    listId: shortTextSchema,
    name: shortTextSchema,
    foodId: shortTextSchema.nullable(),
    qty: amountSchema.nullable(),
    unit: z.enum(UNITS).nullable(),
    packs: z.int().nonnegative().nullable(),
    estPrice: amountSchema.nullable(),
    checked: z.boolean(),
    sourceRecipeIds: z.array(shortTextSchema),
  }),
  packSizes: z.object({
    id: shortTextSchema,
    name: shortTextSchema,
    size: z.number().positive(),
    unit: z.enum(UNITS),
    price: amountSchema.nullable(),
  }),
  purchases: z.object({
    id: shortTextSchema,
    runId: shortTextSchema,
    date: z.iso.date(),
    category: z.enum(CATEGORIES),
    total: amountSchema,
  }),
};
