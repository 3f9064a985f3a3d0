import { getMetricValue } from '@thyme-left/domain/progress';
import { BUILT_IN_RECIPES } from '@thyme-left/domain/recipes';

/** Returns to the foreground on each of the next dayCount days. */
export async function openAppDaily({ services, database }, dayCount) {
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
    services.clock.advance({ days: 1 });
    await database.waitUntilIdle();
  }
}

/** Adds an item for each of names, with that name as its id, and advances to the next day, on which they expire. */
export async function addExpiringItems(runtime, names) {
  await runtime.actions.pantry.addItems(names.map((name) => ({ id: name, name, expiresOn: '2027-01-12' })));
  await openAppDaily(runtime, 1);
}

export function cookRecipe({ actions }, recipeIndex = 0) {
  return actions.cooking.finishCook({ recipe: BUILT_IN_RECIPES[recipeIndex] });
}

export function getProgressState({ stores }) {
  return stores.progress.getState();
}

export function getXp(runtime) {
  return getMetricValue(getProgressState(runtime).totals, 'xp');
}
