import { createBackupRepository } from './backupRepository';
import { createBarcodeRepository } from './barcodeRepository';
import { createCookingRepository } from './cookingRepository';
import { createNutritionRepository } from './nutritionRepository';
import { createPantryRepository } from './pantryRepository';
import { createPlannerRepository } from './plannerRepository';
import { createProgressRepository } from './progressRepository';
import { createRecipeRepository } from './recipeRepository';
import { createSettingsRepository } from './settingsRepository';
import { createShoppingRepository } from './shoppingRepository';
import { createSyncRepository } from './syncRepository';
import { createWorkoutRepository } from './workoutRepository';

/** Returns the repositories of all aggregates, keyed by table name. */
export function createRepositories(session) {
  return {
    ...createBackupRepository(session),
    ...createBarcodeRepository(session),
    ...createCookingRepository(session),
    ...createNutritionRepository(session),
    ...createPantryRepository(session),
    ...createPlannerRepository(session),
    ...createProgressRepository(session),
    ...createRecipeRepository(session),
    ...createSettingsRepository(session),
    ...createShoppingRepository(session),
    ...createSyncRepository(session),
    ...createWorkoutRepository(session),
  };
}
