import { z } from 'zod';
import { CATEGORIES, LOCATIONS } from '../foods/index.js';
import { parseAmount, UNITS } from '../units/index.js';

export const MAX_NAME_LENGTH = 80;
const MAX_QUANTITY = 1_000_000;

export const itemNameSchema = z
  .string()
  .trim()
  .min(1, 'pantry.errors.nameRequired')
  .max(MAX_NAME_LENGTH, 'pantry.errors.nameTooLong');

export const quantitySchema = z
  .number('pantry.errors.quantityInvalid')
  .positive('pantry.errors.quantityInvalid')
  .max(MAX_QUANTITY, 'pantry.errors.quantityTooLarge');

const thresholdSchema = z.number('pantry.errors.thresholdInvalid').max(MAX_QUANTITY, 'pantry.errors.quantityTooLarge');

/** Returns the schema that parses a typed quantity, such as '1,5' or '1½', into a number above 0. */
export function createQuantityTextSchema({ decimalSeparator }) {
  return z
    .string()
    .transform((text) => parseAmount(text, { decimalSeparator }))
    .pipe(quantitySchema);
}

/** Returns the schema that parses a typed low-stock threshold. Empty text turns the alert off and yields null. */
export function createThresholdTextSchema({ decimalSeparator }) {
  return z
    .string()
    .trim()
    .transform((text) => (text === '' ? null : (parseAmount(text, { decimalSeparator }) ?? NaN)))
    .pipe(thresholdSchema.nullable());
}

/**
 * Returns the schema that turns the item form's values into a draft. A field that the user did not edit is undefined.
 */
export function createItemFormSchema({ decimalSeparator } = {}) {
  return z.object({
    name: itemNameSchema,
    qty: createQuantityTextSchema({ decimalSeparator }).optional(),
    unit: z.enum(UNITS).optional(),
    category: z.enum(CATEGORIES).optional(),
    location: z.enum(LOCATIONS).optional(),
    expiresOn: z.iso.date().nullish(),
    isUndated: z.boolean().optional(),
    purchasedOn: z.iso.date().optional(),
    lowThreshold: thresholdSchema.nullish(),
  });
}
