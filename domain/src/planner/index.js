export { allocateStock } from './allocateStock.js';
export { explainPlan, explainSlot } from './explainSlot.js';
export { generateWeekPlan } from './generateWeekPlan.js';
export { learnPreferences, LIKED_WEIGHT } from './preferences.js';
export { rankSwapAlternatives } from './rankSwapAlternatives.js';
export { getNextRotationDate, listDueRotations, ROTATION_INTERVALS } from './rotations.js';
export {
  compareSlots,
  createSlot,
  getCookedServings,
  getSlotId,
  isPendingSlot,
  keepsWell,
  listLeftoverSlots,
} from './slots.js';
export { summarizePlan } from './summarizePlan.js';
export { listThawNeeds } from './thawNeeds.js';
