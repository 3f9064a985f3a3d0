import { z } from 'zod';
import { parseAmount } from './parseAmount.js';

const NUTRIENT_UNIT_SUFFIX = /\s*(?:g|k?cal)$/i;

/** Parses trimmed text with parseText and validates the number with schema. Empty text is null. */
export function createNumberTextSchema(parseText, schema) {
  return z
    .string()
    .trim()
    .transform((text) => (text === '' ? null : (parseText(text) ?? NaN)))
    .pipe(schema);
}

export function createRangeSchema(baseSchema, { min, max, message }) {
  return baseSchema(message).min(min, message).max(max, message);
}

/** Accepts '420', '420 kcal' and '12,5 g', and validates the number with schema. */
export function createNutrientTextSchema(schema, locale) {
  return createNumberTextSchema((text) => parseAmount(text.replace(NUTRIENT_UNIT_SUFFIX, ''), locale), schema);
}
