import { z } from 'zod';
import { CUISINES, MEALS } from '../recipes/constants.js';
import { DIETARY_FILTER_IDS } from '../recipes/dietaryFilters.js';

export const MAX_QUERY_LENGTH = 100;

const DEFAULT_PAGE_SIZE = 20;
const MAX_PAGE_SIZE = 50;
const MAX_FILTER_VALUE = 100_000;

/** Treats an empty parameter, as in "?q=&cuisine=", as absent. */
function createOptionalSchema(schema) {
  return z.preprocess((value) => (value === '' ? undefined : value), schema.optional());
}

/** Accepts a repeated or comma-separated parameter, and "Gluten-free" for "gluten_free". */
function createIdListSchema(ids) {
  const splitIds = (value) =>
    String(value ?? '')
      .split(',')
      .map((id) => id.trim().toLowerCase().replace(/[ -]/g, '_'))
      .filter(Boolean);
  return z.preprocess(splitIds, z.array(z.enum(ids)).max(ids.length)).default([]);
}

const filterValueSchema = createOptionalSchema(z.coerce.number().min(0).max(MAX_FILTER_VALUE));

/** The query string of GET /recipes. */
export const recipeSearchSchema = z.object({
  q: z.string().max(MAX_QUERY_LENGTH).default(''),
  cuisine: createIdListSchema(CUISINES),
  diet: createIdListSchema(DIETARY_FILTER_IDS),
  meal: createIdListSchema(MEALS),
  maxMinutes: filterValueSchema,
  maxCalories: filterValueSchema,
  minProtein: filterValueSchema,
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
  cursor: createOptionalSchema(z.string().regex(/^[01]-\d{1,9}$/)),
});
