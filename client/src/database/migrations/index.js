import { CREATE_SETTINGS_TABLES } from './001_settings';
import { CREATE_PANTRY_TABLES } from './002_pantry';
import { CREATE_RECIPE_TABLES } from './003_recipes';
import { CREATE_PLANNER_TABLES } from './004_planner';
import { CREATE_SHOPPING_TABLES } from './005_shopping';
import { CREATE_COOKING_TABLES } from './006_cooking';
import { CREATE_NUTRITION_TABLES } from './007_nutrition';
import { CREATE_PROGRESS_TABLES } from './008_progress';
import { CREATE_WORKOUT_TABLES } from './009_workouts';
import { CREATE_SYNC_TABLES } from './010_sync';
import { CREATE_BARCODE_TABLES } from './011_barcodes';

/** The migration at index N upgrades the database to version N + 1. Append only: a released one never changes. */
export const MIGRATIONS = [
  CREATE_SETTINGS_TABLES,
  CREATE_PANTRY_TABLES,
  CREATE_RECIPE_TABLES,
  CREATE_PLANNER_TABLES,
  CREATE_SHOPPING_TABLES,
  CREATE_COOKING_TABLES,
  CREATE_NUTRITION_TABLES,
  CREATE_PROGRESS_TABLES,
  CREATE_WORKOUT_TABLES,
  CREATE_SYNC_TABLES,
  CREATE_BARCODE_TABLES,
];
