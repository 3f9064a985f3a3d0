import { z } from 'zod';
import { ALLERGENS, CATEGORIES, LOCATIONS } from '../foods/constants.js';
import { UNITS } from '../units/units.js';
import { PANTRY_EVENT_TYPES } from './pantryEvent.js';

/** Longer than the form's limit: leftovers take a recipe's title, and Unicode decomposition can triple a key. */
const MAX_TEXT_LENGTH = 300;

const textSchema = z.string().min(1).max(MAX_TEXT_LENGTH);

export const PANTRY_RECORD_SCHEMAS = {
  pantryItems: z.object({
    id: textSchema,
    name: textSchema,
    foodId: textSchema.nullable(),
    barcode: textSchema.nullable(),
    qty: z.number().nonnegative(),
    unit: z.enum(UNITS),
    category: z.enum(CATEGORIES),
    location: z.enum(LOCATIONS),
    expiresOn: z.iso.date().nullable(),
    isExpiryEstimated: z.boolean(),
    openedOn: z.iso.date().nullable(),
    thawedOn: z.iso.date().nullable(),
    daysLeftWhenFrozen: z.int().nullish(),
    lowThreshold: z.number().nonnegative().nullable(),
    lowStockNotifiedAt: z.iso.datetime().nullable(),
    labelAllergens: z.array(z.enum(ALLERGENS)).max(ALLERGENS.length),
    recipeId: textSchema.nullable(),
    addedAt: z.iso.datetime(),
  }),
  foodDefaults: z.object({
    id: textSchema,
    name: textSchema,
    category: z.enum(CATEGORIES).nullable(),
    unit: z.enum(UNITS).nullable(),
    qty: z.number().positive().nullable(),
    location: z.enum(LOCATIONS).nullable(),
    shelfDays: z.int().positive().nullable(),
  }),
  pantryEvents: z.object({
    id: textSchema,
    date: z.iso.date(),
    type: z.enum(PANTRY_EVENT_TYPES),
    itemId: textSchema,
    name: textSchema,
    foodKey: textSchema,
    category: z.enum(CATEGORIES),
    qty: z.number().nonnegative(),
    unit: z.enum(UNITS),
    value: z.number().nonnegative().nullable(),
    daysLeft: z.int().nullable(),
    daysHeld: z.int().nonnegative(),
  }),
};
