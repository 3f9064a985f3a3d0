export { allocateStock } from './allocateStock.js';
export { explainPlan, explainSlot } from './explainSlot.js';
export { generateWeekPlan } from './generateWeekPlan.js';
export { rankSwapAlternatives } from './rankSwapAlternatives.js';
export { getNextRotationDate, ROTATION_INTERVALS } from './rotations.js';
export {
  compareSlots,
  createSlot,
  getCookedServings,
  getSlotId,
  isPendingSlot,
  isSuitableForLeftovers,
  listLeftoverSlots,
} from './slots.js';
export { summarizePlan } from './summarizePlan.js';
export { getPartialThawQty, listThawNeeds, requiresThawing } from './thawNeeds.js';
export { isRatableSlot, listRatableSlots, listUnconfirmedSlots } from './mealHistory.js';
export { planRemainingWeek } from './planRemainingWeek.js';
export { createExclusionLookup, hasKnownConflict } from './recipeExclusion.js';
export { PLANNER_RECORD_SCHEMAS } from './recordSchemas.js';
export { listMissingRotationSlots } from './rotationSlots.js';
export { resolveSavedPlan, toSavedSlots } from './savedPlans.js';
export {
  canSupplyLeftovers,
  exchangeSlots,
  findSlot,
  getLeftoverDays,
  isCellEditable,
  isSameCell,
  putSlot,
  reconcileLeftovers,
  removeSlot,
  skipSlot,
  updateSlot,
} from './slotEdits.js';
export { createWeekPlan, getWeekPlan, listWeekPlans } from './weekPlans.js';
export { listCellMarks, listLeftoverOptions, listWeekDays, parseSlotId } from './weekCells.js';
export { listLearnedSignals } from './learnedSignals.js';
