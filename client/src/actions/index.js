import { createAccountActions } from './accountActions';
import { createCookingActions } from './cookingActions';
import { createHouseholdActions } from './householdActions';
import { createNutritionActions } from './nutritionActions';
import { createOnlineActions } from './onlineActions';
import { createPantryActions } from './pantryActions';
import { createPlannerActions } from './plannerActions';
import { createPrivacyActions } from './privacyActions';
import { createProgressActions } from './progressActions';
import { createRecipeActions } from './recipeActions';
import { createSettingsActions } from './settingsActions';
import { createShoppingActions } from './shoppingActions';
import { createTimerActions } from './timerActions';
import { createWorkoutActions } from './workoutActions';

/** context is { database, stores, services, queryClient, t }. */
export function createActions(context) {
  return {
    account: createAccountActions(context),
    cooking: createCookingActions(context),
    household: createHouseholdActions(context),
    nutrition: createNutritionActions(context),
    online: createOnlineActions(context),
    pantry: createPantryActions(context),
    planner: createPlannerActions(context),
    privacy: createPrivacyActions(context),
    progress: createProgressActions(context),
    recipes: createRecipeActions(context),
    settings: createSettingsActions(context),
    shopping: createShoppingActions(context),
    timers: createTimerActions(context),
    workouts: createWorkoutActions(context),
  };
}
