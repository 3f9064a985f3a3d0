import { ACCOUNT_ROUTES } from './accountRoutes';
import { COOKING_ROUTES } from './cookingRoutes';
import { NUTRITION_ROUTES } from './nutritionRoutes';
import { ONLINE_ROUTES } from './onlineRoutes';
import { PANTRY_ROUTES } from './pantryRoutes';
import { PLANNER_ROUTES } from './plannerRoutes';
import { PRIVACY_ROUTES } from './privacyRoutes';
import { PROGRESS_ROUTES } from './progressRoutes';
import { RECIPE_ROUTES } from './recipeRoutes';
import { SETTINGS_ROUTES } from './settingsRoutes';
import { SHOPPING_ROUTES } from './shoppingRoutes';
import { WORKOUT_ROUTES } from './workoutRoutes';

/**
 * The screens above the tabs. A route is { name, getComponent, path?, options? }, where path is its deep link.
 * Metro inlines imports at their use, so a screen's modules load when getComponent is first called.
 */
export const STACK_ROUTES = [
  ...ACCOUNT_ROUTES,
  ...COOKING_ROUTES,
  ...NUTRITION_ROUTES,
  ...ONLINE_ROUTES,
  ...PANTRY_ROUTES,
  ...PLANNER_ROUTES,
  ...PRIVACY_ROUTES,
  ...PROGRESS_ROUTES,
  ...RECIPE_ROUTES,
  ...SETTINGS_ROUTES,
  ...SHOPPING_ROUTES,
  ...WORKOUT_ROUTES,
];
