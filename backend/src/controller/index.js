import { registerAccountRoutes } from './accountController.js';
import { registerAuthRoutes } from './authController.js';
import { registerBarcodeRoutes } from './barcodeController.js';
import { registerDeletionPageRoutes } from './deletionPageController.js';
import { registerHealthRoutes } from './healthController.js';
import { registerHouseholdRoutes } from './householdController.js';
import { registerImportRoutes } from './importController.js';
import { registerRecipeSearchRoutes } from './recipeSearchController.js';
import { registerSyncRoutes } from './syncController.js';

export const CONTROLLERS = [
  registerHealthRoutes,
  registerAuthRoutes,
  registerAccountRoutes,
  registerDeletionPageRoutes,
  registerHouseholdRoutes,
  registerSyncRoutes,
  registerRecipeSearchRoutes,
  registerImportRoutes,
  registerBarcodeRoutes,
];
