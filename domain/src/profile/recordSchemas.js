import { z } from 'zod';
import { ALLERGENS } from '../foods/constants.js';
import { shortTextSchema } from '../sync/fieldSchemas.js';
import { HOUSEHOLD_PROFILE_FIELDS, MAX_HOUSEHOLD_SIZE, MIN_HOUSEHOLD_SIZE } from './defaultProfile.js';

const HOUSEHOLD_VALUE_SCHEMAS = {
  householdSize: z.int().min(MIN_HOUSEHOLD_SIZE).max(MAX_HOUSEHOLD_SIZE),
  currency: z.string().regex(/^[A-Z]{3}$/),
  weekStartsOn: z.int().min(0).max(6),
};

export const PROFILE_RECORD_SCHEMAS = {
  householdSettings: z
    .object({ id: z.enum(HOUSEHOLD_PROFILE_FIELDS), value: z.unknown() })
    .refine(({ id, value }) => HOUSEHOLD_VALUE_SCHEMAS[id].safeParse(value).success),
  sharedAllergies: z.object({
    id: shortTextSchema,
    allergies: z.array(z.enum(ALLERGENS)),
    avoidedFoods: z.array(shortTextSchema),
  }),
};
