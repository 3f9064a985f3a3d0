import { z } from 'zod';
import { AISLES, CATEGORIES } from '../foods/constants.js';
import { amountSchema, longTextSchema, shortTextSchema } from '../sync/fieldSchemas.js';
import { UNITS } from '../units/units.js';

const unitSchema = z.enum(UNITS);
const quantitiesSchema = z.array(z.object({ amount: z.number().positive(), unit: unitSchema }));

const packSchema = z.object({
  name: unitSchema,
  size: z.number().positive(),
  unit: unitSchema,
  price: amountSchema.nullable(),
});

const needSchema = z.object({
  amount: amountSchema.nullable(),
  unit: unitSchema.nullable(),
  recipeId: shortTextSchema.nullable(),
  title: shortTextSchema.nullable(),
  slotId: shortTextSchema.nullable(),
  date: z.iso.date().nullable(),
});

export const SHOPPING_RECORD_SCHEMAS = {
  shoppingLists: z.object({
    id: shortTextSchema,
    name: shortTextSchema.nullable(),
    isTemplate: z.boolean(),
    budget: amountSchema.nullable(),
    planDates: z.array(z.iso.date()),
    dismissedNeedIds: z.array(longTextSchema),
  }),
  listItems: z.object({
    id: shortTextSchema,
    listId: shortTextSchema,
    name: shortTextSchema,
    foodId: shortTextSchema.nullable(),
    aisle: z.enum(AISLES),
    note: shortTextSchema.nullable(),
    pack: packSchema.nullable(),
    needs: z.array(needSchema),
    amounts: quantitiesSchema,
    cartAmounts: quantitiesSchema,
    batchId: shortTextSchema,
    qty: amountSchema.nullable(),
    unit: unitSchema.nullable(),
    packs: z.int().nonnegative().nullable(),
    estPrice: amountSchema.nullable(),
    checked: z.boolean(),
    sourceRecipeIds: z.array(shortTextSchema),
  }),
  packSizes: packSchema.extend({ id: shortTextSchema }),
  purchases: z.object({
    id: shortTextSchema,
    runId: shortTextSchema,
    date: z.iso.date(),
    category: z.enum(CATEGORIES),
    total: amountSchema,
  }),
};
