import { createI18n } from '@thyme-left/client/src/locales/createI18n';
import { createRuntime } from '@thyme-left/client/src/runtime/createRuntime';
import { seedCooking } from './seedCooking';
import { seedNutrition } from './seedNutrition';
import { seedPantry } from './seedPantry';
import { seedPlanner } from './seedPlanner';
import { seedProgress } from './seedProgress';
import { seedRecipes } from './seedRecipes';
import { seedShopping } from './seedShopping';
import { seedWorkouts } from './seedWorkouts';

/** scale multiplies the sample kitchen's data, and 0 stores none. */
export const SCENARIOS = {
  fresh: { label: 'Fresh install', isOnboarded: false, scale: 0 },
  empty: { label: 'Empty kitchen', isOnboarded: true, scale: 0 },
  sample: { label: 'Sample kitchen', isOnboarded: true, scale: 1 },
  large: { label: 'Large kitchen', isOnboarded: true, scale: 10 },
};

// Each step may read what the earlier ones stored.
const SEED_STEPS = [
  seedPantry,
  seedRecipes,
  seedPlanner,
  seedShopping,
  seedCooking,
  seedNutrition,
  seedWorkouts,
  seedProgress,
];

/** Fills the empty database of services with a scenario. */
export async function seedScenario(scenarioName, services, { now, hasPlus = false, profile } = {}) {
  const { isOnboarded, scale } = SCENARIOS[scenarioName];
  if (now) {
    services.clock.setNow(now);
  }
  if (hasPlus) {
    await services.billing.purchase('yearly');
  }
  const runtime = await createRuntime({ services, t: createI18n().t });
  await runtime.actions.settings.updateProfile({ isOnboarded, ...profile });
  const { today } = runtime.stores.clock.getState();
  for (const seed of scale > 0 ? SEED_STEPS : []) {
    await seed(runtime, { today, scale });
  }
  runtime.stop();
  await runtime.database.waitUntilIdle();
}
