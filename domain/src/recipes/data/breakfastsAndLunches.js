import { BREAKFAST_TOASTS_AND_WRAPS } from './breakfastToastsAndWraps.js';
import { CANNED_TUNA_LUNCHES } from './cannedTunaLunches.js';
import { EGG_BREAKFASTS } from './eggBreakfasts.js';
import { FRITTATAS_AND_HASHES } from './frittatasAndHashes.js';
import { LIGHT_SOUPS } from './lightSoups.js';
import { LUNCH_SALADS } from './lunchSalads.js';
import { PANCAKES_AND_BAKES } from './pancakesAndBakes.js';
import { SANDWICHES } from './sandwiches.js';
import { SAVORY_VEGAN_BREAKFASTS } from './savoryVeganBreakfasts.js';
import { VEGAN_PORRIDGES_AND_SMOOTHIES } from './veganPorridgesAndSmoothies.js';
import { VEGAN_SALADS_AND_BOWLS } from './veganSaladsAndBowls.js';
import { VEGAN_TOASTS_AND_BAKES } from './veganToastsAndBakes.js';
import { WRAPS } from './wraps.js';
import { YOGURT_BOWLS_AND_PORRIDGES } from './yogurtBowlsAndPorridges.js';

export const BREAKFASTS_AND_LUNCHES = [
  ...BREAKFAST_TOASTS_AND_WRAPS,
  ...CANNED_TUNA_LUNCHES,
  ...EGG_BREAKFASTS,
  ...FRITTATAS_AND_HASHES,
  ...LIGHT_SOUPS,
  ...LUNCH_SALADS,
  ...PANCAKES_AND_BAKES,
  ...SANDWICHES,
  ...SAVORY_VEGAN_BREAKFASTS,
  ...VEGAN_PORRIDGES_AND_SMOOTHIES,
  ...VEGAN_SALADS_AND_BOWLS,
  ...VEGAN_TOASTS_AND_BAKES,
  ...WRAPS,
  ...YOGURT_BOWLS_AND_PORRIDGES,
];
