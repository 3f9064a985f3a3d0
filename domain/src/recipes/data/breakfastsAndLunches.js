import { BREAKFAST_TOASTS_AND_WRAPS } from './breakfastToastsAndWraps.js';
import { EGG_BREAKFASTS } from './eggBreakfasts.js';
import { FRITTATAS_AND_HASHES } from './frittatasAndHashes.js';
import { PANCAKES_AND_BAKES } from './pancakesAndBakes.js';
import { SAVORY_VEGAN_BREAKFASTS } from './savoryVeganBreakfasts.js';
import { VEGAN_PORRIDGES_AND_SMOOTHIES } from './veganPorridgesAndSmoothies.js';
import { VEGAN_TOASTS_AND_BAKES } from './veganToastsAndBakes.js';
import { YOGURT_BOWLS_AND_PORRIDGES } from './yogurtBowlsAndPorridges.js';

export const BREAKFASTS_AND_LUNCHES = [
  ...BREAKFAST_TOASTS_AND_WRAPS,
  ...EGG_BREAKFASTS,
  ...FRITTATAS_AND_HASHES,
  ...PANCAKES_AND_BAKES,
  ...SAVORY_VEGAN_BREAKFASTS,
  ...VEGAN_PORRIDGES_AND_SMOOTHIES,
  ...VEGAN_TOASTS_AND_BAKES,
  ...YOGURT_BOWLS_AND_PORRIDGES,
];
