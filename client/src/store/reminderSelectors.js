import { toCalendarDate } from '@thyme-left/domain/dates';
import { listThawNeeds } from '@thyme-left/domain/planner';
import { buildReminderSchedule } from '@thyme-left/domain/reminders';
import { shallow } from 'zustand/shallow';
import { listLibraryRecipes, listRecipes } from './recipeSelectors';

const INPUT_STORE_NAMES = ['clock', 'device', 'pantry', 'planner', 'profile', 'progress', 'recipes'];

/** Returns the reminders that the stored state requires now. */
export function readReminderSchedule({ stores, services }) {
  const inputs = readInputs(stores);
  const { pantryItems, profile, slots, recipeState } = inputs;
  const now = services.clock.now();
  const today = toCalendarDate(now);
  const thawNeeds = listThawNeeds({ slots, today, recipes: listRecipes(recipeState), pantryItems, profile });

  return buildReminderSchedule({ ...inputs, now, thawNeeds, recipes: listLibraryRecipes(recipeState) });
}

/** Calls listener after each change that can affect the schedule, and returns the unsubscribe function. */
export function subscribeToReminderInputs(stores, listener) {
  let previousInputs = readInputs(stores);

  function reportChange() {
    const inputs = readInputs(stores);
    if (!shallow(inputs, previousInputs)) {
      previousInputs = inputs;
      listener();
    }
  }

  const unsubscribeFunctions = INPUT_STORE_NAMES.map((storeName) => stores[storeName].subscribe(reportChange));
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}

function readInputs(stores) {
  const { entitlement, groceryRun, timers } = stores.device.getState();
  return {
    refreshedAt: stores.clock.getState().refreshedAt,
    pantryItems: stores.pantry.getState().pantryItems,
    slots: stores.planner.getState().planSlots,
    profile: stores.profile.getState().profile,
    streak: stores.progress.getState().streak,
    recipeState: stores.recipes.getState(),
    entitlement,
    groceryRun,
    timers,
  };
}
