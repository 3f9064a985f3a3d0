import { z } from 'zod';
import { AISLES, ALLERGENS } from '../foods/constants.js';
import { MEALS, PROFILE_DIETS } from '../recipes/constants.js';
import { amountSchema, shortTextSchema } from '../sync/fieldSchemas.js';

/** The value of each profile field that stays on the phone. */
const SETTING_VALUE_SCHEMAS = {
  isOnboarded: z.boolean(),
  diets: z.array(z.enum(PROFILE_DIETS)),
  allergies: z.array(z.enum(ALLERGENS)),
  avoidedFoods: z.array(shortTextSchema),
  mealTimes: z.record(z.enum(MEALS), z.iso.time({ precision: z.TimePrecision.Minute })),
  kcalGoal: z.number().positive(),
  macroGoals: z.object({ protein: amountSchema, carbs: amountSchema, fat: amountSchema }),
  reminderExpiry: z.boolean(),
  reminderLowStock: z.boolean(),
  reminderThaw: z.boolean(),
  reminderRecap: z.boolean(),
  reminder7pm: z.boolean(),
  plannedMeals: z.array(z.enum(MEALS)),
  hasLeftoverLunches: z.boolean(),
  weeknightMaxMinutes: z.int().positive().nullable(),
  hasOnlineSurprises: z.boolean(),
  aisleOrder: z.array(z.enum(AISLES)),
  workoutProgramId: shortTextSchema.nullable(),
  weightUnit: z.enum(['kg', 'lb']),
  restSeconds: z.int().nonnegative(),
  theme: z.enum(['system', 'light', 'dark']),
  textScale: z.number().min(1).max(2),
  measurementSystem: z.enum(['us', 'metric']),
  isErrorLogEnabled: z.boolean(),
};

/** A row of the settings table. */
export const settingSchema = z.discriminatedUnion(
  'id',
  Object.entries(SETTING_VALUE_SCHEMAS).map(([field, value]) => z.object({ id: z.literal(field), value })),
);
