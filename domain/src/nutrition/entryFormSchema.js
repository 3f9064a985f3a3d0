import { z } from 'zod';
import { getFoodById } from '../foods/catalog.js';
import { MAX_CALORIES, MAX_MACRO_GRAMS } from '../recipes/constants.js';
import { formatNumberInput } from '../units/formatNumberInput.js';
import { createNumberTextSchema, createNutrientTextSchema, createRangeSchema } from '../units/numberTextSchema.js';
import { parseAmount } from '../units/parseAmount.js';
import { UNITS } from '../units/units.js';
import { LOG_MEALS } from './constants.js';
import { createFoodDraft } from './entryDrafts.js';
import { getPortionGrams } from './portions.js';
import { calculateEntryNutrients, mapNutrients } from './totals.js';

const MAX_NAME_LENGTH = 80;
const MAX_ENTRY_SERVINGS = 20;
const MAX_ENTRY_GRAMS = 5000;
const KCAL_RANGE = { min: 0, max: MAX_CALORIES, message: 'nutrition.errors.kcalInvalid' };
const MACRO_RANGE = { min: 0, max: MAX_MACRO_GRAMS, message: 'nutrition.errors.macroInvalid' };

/** Returns true for an entry that is only a name and its nutrients. */
export function isPlainEntry({ recipeId, foodId }) {
  return !recipeId && !foodId;
}

export function toEntryFormValues(entry, locale) {
  const { name, meal, servingUnit } = entry;
  const nutrientTexts = mapNutrients((nutrient) => formatNumberInput(entry[nutrient], locale));
  return { name, meal, servingUnit, servings: formatNumberInput(entry.servings, locale), ...nutrientTexts };
}

/** Returns the schema that applies the form's values to entry. It reads typed nutrients only with hasNutrientFields. */
export function createEntryFormSchema(entry, { hasNutrientFields, locale }) {
  const amountSchema = z.number('nutrition.errors.amountInvalid').positive('nutrition.errors.amountInvalid');
  return z
    .object({
      meal: z.enum(LOG_MEALS),
      servings: createNumberTextSchema((text) => parseAmount(text, locale), amountSchema),
      servingUnit: z.enum(UNITS).nullable(),
      ...(isPlainEntry(entry) && { name: z.string().trim().max(MAX_NAME_LENGTH, 'common.nameTooLong') }),
      ...(hasNutrientFields && createNutrientShape(entry, locale)),
    })
    .transform((fields) => applyFields(entry, fields))
    .refine(isAmountPlausible, { path: ['servings'], error: 'nutrition.errors.amountTooLarge' });
}

/** The calories of a recipe or a stored entry may stay unknown. A macro that is left empty is unknown. */
function createNutrientShape(entry, locale) {
  const kcalSchema = createRangeSchema(z.number, KCAL_RANGE);
  const isKcalOptional = entry.kcal === null && Boolean(entry.id ?? entry.recipeId);
  return {
    ...mapNutrients(() => createNutrientTextSchema(createRangeSchema(z.number, MACRO_RANGE).nullable(), locale)),
    kcal: createNutrientTextSchema(isKcalOptional ? kcalSchema.nullable() : kcalSchema, locale),
  };
}

function applyFields(entry, fields) {
  const food = getFoodById(entry.foodId);
  return { ...entry, ...fields, ...(food && createFoodDraft(food, fields)) };
}

function isAmountPlausible(entry) {
  const food = getFoodById(entry.foodId);
  const isWithinLimit = food ? getPortionGrams(entry, food) <= MAX_ENTRY_GRAMS : entry.servings <= MAX_ENTRY_SERVINGS;
  return isWithinLimit && (calculateEntryNutrients(entry).kcal ?? 0) <= MAX_CALORIES;
}
