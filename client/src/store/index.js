import { toCalendarDate } from '@thyme-left/domain/dates';
import { allKeyed } from 'es-toolkit';
import { createStore } from 'zustand';
import { createAccountStore } from './accountStore';
import { createDeviceStore } from './deviceStore';
import { createPantryStore } from './pantryStore';
import { createPlannerStore } from './plannerStore';
import { createProfileStore } from './profileStore';
import { createProgressStore } from './progressStore';
import { createRecipeStore } from './recipeStore';
import { createShoppingStore } from './shoppingStore';

export async function createStores({ database, services }) {
  const { clock } = services;
  // The stores subscribe inside the query, which leaves no gap in which a commit could be missed.
  const mirrorStores = await database.runQuery((repositories) =>
    createMirrorStores({ database, repositories, services }),
  );
  return {
    ...mirrorStores,
    account: createAccountStore(),
    clock: createStore(() => ({ today: toCalendarDate(clock.now()), refreshedAt: clock.now() })),
    network: createStore(() => ({ isOnline: true })),
    toast: createStore(() => ({ toast: null, height: 0 })),
    overlays: createStore(() => ({ elementById: {} })),
  };
}

function createMirrorStores(context) {
  return allKeyed({
    device: createDeviceStore(context),
    pantry: createPantryStore(context),
    planner: createPlannerStore(context),
    profile: createProfileStore(context),
    progress: createProgressStore(context),
    recipes: createRecipeStore(context),
    shopping: createShoppingStore(context),
  });
}
