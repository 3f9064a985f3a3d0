import { z } from 'zod';
import { amountSchema, longTextSchema, shortTextSchema } from '../sync/fieldSchemas.js';
import { MAX_PHOTO_DATA_URI_LENGTH, MEALS } from './constants.js';

const webUrlSchema = longTextSchema.regex(/^https?:\/\//i);

export const photoDataUriSchema = z
  .string()
  .startsWith('data:image/', 'recipes.errors.photoUnreadable')
  .max(MAX_PHOTO_DATA_URI_LENGTH, 'recipes.errors.photoTooLarge');

const ingredientSchema = z.object({
  name: longTextSchema,
  amount: amountSchema.nullish(),
  unit: shortTextSchema.nullish(),
  optional: z.boolean().optional(),
  note: longTextSchema.nullish(),
  line: longTextSchema.nullish(),
});

export const RECIPE_RECORD_SCHEMAS = {
  recipes: z.object({
    id: shortTextSchema,
    source: z.enum(['user', 'imported', 'online']),
    externalId: longTextSchema.nullable(),
    isInMyRecipes: z.boolean(),
    title: shortTextSchema,
    minutes: z.int().nonnegative().nullable(),
    servings: z.int().positive(),
    minimumServings: z.int().positive().nullable(),
    meals: z.array(z.enum(MEALS)),
    cuisine: shortTextSchema.nullable(),
    dishType: shortTextSchema.nullable(),
    tags: z.array(shortTextSchema),
    picture: shortTextSchema.nullable(),
    imageUrl: webUrlSchema.nullable(),
    ingredients: z.array(ingredientSchema),
    steps: z.array(longTextSchema),
    nutritionPerServing: z.record(shortTextSchema, amountSchema.nullable()).nullable(),
    sourceUrl: webUrlSchema.nullable(),
    creditText: longTextSchema.nullable(),
    license: longTextSchema.nullable(),
  }),
  recipeFeedback: z.object({
    id: shortTextSchema,
    cooked: z.int().nonnegative(),
    skipped: z.int().nonnegative(),
    lastCookedOn: z.iso.date().nullable(),
    lastSkippedOn: z.iso.date().nullable(),
    isFavorite: z.boolean(),
    isHidden: z.boolean(),
  }),
  recipePhotos: z.object({ id: shortTextSchema, dataUri: photoDataUriSchema }),
};
