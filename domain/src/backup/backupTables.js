import { BARCODE_RECORD_SCHEMAS } from '../barcodes/recordSchemas.js';
import { COOKING_RECORD_SCHEMAS } from '../cooking/recordSchemas.js';
import { NUTRITION_RECORD_SCHEMAS } from '../nutrition/recordSchemas.js';
import { PANTRY_RECORD_SCHEMAS } from '../pantry/recordSchemas.js';
import { PLANNER_RECORD_SCHEMAS } from '../planner/recordSchemas.js';
import { PROFILE_RECORD_SCHEMAS } from '../profile/recordSchemas.js';
import { settingSchema } from '../profile/settingSchema.js';
import { PROGRESS_RECORD_SCHEMAS } from '../progress/recordSchemas.js';
import { RECIPE_RECORD_SCHEMAS } from '../recipes/recordSchemas.js';
import { SHOPPING_RECORD_SCHEMAS } from '../shopping/recordSchemas.js';
import { WORKOUT_RECORD_SCHEMAS } from '../workouts/recordSchemas.js';

/** The row schema of each table in a backup. Sign-in, sync state and other members' allergies are not backed up. */
export const BACKUP_RECORD_SCHEMAS = {
  settings: settingSchema,
  householdSettings: PROFILE_RECORD_SCHEMAS.householdSettings,
  ...PANTRY_RECORD_SCHEMAS,
  ...BARCODE_RECORD_SCHEMAS,
  ...RECIPE_RECORD_SCHEMAS,
  ...PLANNER_RECORD_SCHEMAS,
  ...SHOPPING_RECORD_SCHEMAS,
  ...COOKING_RECORD_SCHEMAS,
  ...NUTRITION_RECORD_SCHEMAS,
  ...PROGRESS_RECORD_SCHEMAS,
  ...WORKOUT_RECORD_SCHEMAS,
};

export const BACKUP_TABLES = Object.keys(BACKUP_RECORD_SCHEMAS);
