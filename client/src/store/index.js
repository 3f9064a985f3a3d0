import { toCalendarDate } from '@thyme-left/domain/dates';
import { createStore } from 'zustand';
import { createAccountStore } from './accountStore';
import { createDeviceStore } from './deviceStore';
import { createPantryStore } from './pantryStore';
import { createPlannerStore } from './plannerStore';
import { createProfileStore } from './profileStore';
import { createProgressStore } from './progressStore';
import { createRecipeStore } from './recipeStore';
import { createShoppingStore } from './shoppingStore';

export async function createStores(context) {
  const { clock } = context.services;
  return {
    account: await createAccountStore(context),
    device: await createDeviceStore(context),
    pantry: await createPantryStore(context),
    planner: await createPlannerStore(context),
    profile: await createProfileStore(context),
    progress: await createProgressStore(context),
    recipes: await createRecipeStore(context),
    shopping: await createShoppingStore(context),
    clock: createStore(() => ({ today: toCalendarDate(clock.now()), refreshedAt: clock.now() })),
    network: createStore(() => ({ isOnline: true })),
    toast: createStore(() => ({ toast: null })),
    overlays: createStore(() => ({ elementById: {} })),
  };
}
