import { sumBy } from 'es-toolkit';
import { z } from 'zod';
import { parseDurationText } from '../online/recipeFacts.js';
import { createNumberTextSchema, createNutrientTextSchema, createRangeSchema } from '../units/numberTextSchema.js';
import { parseAmount } from '../units/parseAmount.js';
import { UNITS } from '../units/units.js';
import { analyzeRecipe } from './analyzeRecipe.js';
import {
  MAX_CALORIES,
  MAX_INGREDIENT_COUNT,
  MAX_INGREDIENT_LENGTH,
  MAX_MACRO_GRAMS,
  MAX_MINUTES,
  MAX_SERVINGS,
  MAX_STEP_COUNT,
  MAX_STEP_LENGTH,
  MAX_TITLE_LENGTH,
  MAX_TOTAL_STEP_LENGTH,
  MEALS,
} from './constants.js';
import { toIngredient } from './ingredientRows.js';
import { photoDataUriSchema } from './recordSchemas.js';

const MAX_AMOUNT = 100_000;

function createServingsTextSchema(locale) {
  const schema = createRangeSchema(z.int, { min: 1, max: MAX_SERVINGS, message: 'recipes.errors.servingsInvalid' });
  return createNumberTextSchema((text) => parseAmount(text, locale), schema);
}

/** Accepts '45' and '1 hr 15 min'. */
function createMinutesTextSchema(locale) {
  const schema = createRangeSchema(z.int, { min: 1, max: MAX_MINUTES, message: 'recipes.errors.minutesInvalid' });
  return createNumberTextSchema((text) => parseAmount(text, locale) ?? parseDurationText(text), schema.nullable());
}

/** Converts the editor's rows to ingredients and drops the empty ones. */
function createIngredientRowsSchema(locale) {
  const amountSchema = z
    .number('recipes.errors.amountInvalid')
    .positive('recipes.errors.amountInvalid')
    .max(MAX_AMOUNT, 'recipes.errors.amountTooLarge');
  const isEmpty = ({ amount, line, name }) => amount === null && !line && !name;
  const rowSchema = z
    .looseObject({
      amount: createNumberTextSchema((text) => parseAmount(text, locale), amountSchema.nullable()),
      unit: z.enum(UNITS).nullable(),
      text: z.string().trim().max(MAX_INGREDIENT_LENGTH, 'recipes.errors.nameTooLong'),
    })
    .transform(toIngredient)
    .refine((ingredient) => ingredient.name !== '' || isEmpty(ingredient), {
      path: ['text'],
      error: 'recipes.errors.nameRequired',
    });

  return z
    .array(rowSchema)
    .transform((ingredients) => ingredients.filter((ingredient) => !isEmpty(ingredient)))
    .refine((ingredients) => ingredients.length > 0, 'recipes.errors.ingredientRequired')
    .refine((ingredients) => ingredients.length <= MAX_INGREDIENT_COUNT, 'recipes.errors.tooManyIngredients');
}

const stepRowsSchema = z
  .array(z.object({ text: z.string().trim().max(MAX_STEP_LENGTH, 'recipes.errors.stepTooLong') }))
  .transform((rows) => rows.map((row) => row.text).filter(Boolean))
  .refine((steps) => steps.length <= MAX_STEP_COUNT, 'recipes.errors.tooManySteps')
  .refine((steps) => sumBy(steps, (step) => step.length) <= MAX_TOTAL_STEP_LENGTH, 'recipes.errors.stepsTooLong');

/** Yields null unless the user overrides the estimate. A macro that is left empty stays unknown. */
function createNutritionSchema(locale) {
  const caloriesRange = { min: 0, max: MAX_CALORIES, message: 'recipes.errors.caloriesInvalid' };
  const macroRange = { min: 0, max: MAX_MACRO_GRAMS, message: 'recipes.errors.macroInvalid' };
  const macroSchema = createNutrientTextSchema(createRangeSchema(z.number, macroRange).nullable(), locale);

  return z
    .discriminatedUnion('isOverridden', [
      z.object({ isOverridden: z.literal(false) }),
      z.object({
        isOverridden: z.literal(true),
        kcal: createNutrientTextSchema(createRangeSchema(z.number, caloriesRange), locale),
        protein: macroSchema,
        carbs: macroSchema,
        fat: macroSchema,
      }),
    ])
    .transform(({ isOverridden, ...nutrition }) => (isOverridden ? nutrition : null));
}

/** Returns the schema that converts the editor's values to recipe fields. locale is { decimalSeparator }. */
export function createRecipeFormSchema(locale) {
  return z.object({
    title: z
      .string()
      .trim()
      .min(1, 'recipes.errors.titleRequired')
      .max(MAX_TITLE_LENGTH, 'recipes.errors.titleTooLong'),
    minutes: createMinutesTextSchema(locale),
    servings: createServingsTextSchema(locale),
    meals: z.array(z.enum(MEALS)),
    cuisine: z.string().nullable(),
    imageUrl: z.string().nullable(),
    photoDataUri: photoDataUriSchema.nullable(),
    ingredients: createIngredientRowsSchema(locale),
    steps: stepRowsSchema,
    nutritionPerServing: createNutritionSchema(locale),
  });
}

/** Returns the analysis of the editor's current ingredients and servings, or null while the ingredients are invalid. */
export function analyzeFormValues({ ingredients, servings }, locale) {
  const schema = z.object({
    ingredients: createIngredientRowsSchema(locale),
    servings: createServingsTextSchema(locale).catch(null),
  });
  const { success, data } = schema.safeParse({ ingredients, servings });
  return success ? analyzeRecipe(data) : null;
}
