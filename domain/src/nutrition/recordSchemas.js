import { z } from 'zod';
import { amountSchema, shortTextSchema } from '../sync/fieldSchemas.js';
import { UNITS } from '../units/units.js';
import { LOG_MEALS } from './constants.js';
import { mapNutrients } from './totals.js';

const servingSchema = z.object({
  id: shortTextSchema,
  date: z.iso.date(),
  meal: z.enum(LOG_MEALS),
  servings: amountSchema,
});

export const NUTRITION_RECORD_SCHEMAS = {
  foodLogs: servingSchema.extend({
    name: shortTextSchema,
    recipeId: shortTextSchema.nullable(),
    foodId: shortTextSchema.nullable(),
    slotId: shortTextSchema.nullable(),
    servingUnit: z.enum(UNITS).nullable(),
    ...mapNutrients(() => amountSchema.nullable()),
  }),
  slotOverrides: servingSchema.extend({ recipeId: shortTextSchema }),
};
