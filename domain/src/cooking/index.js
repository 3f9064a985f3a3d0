export { analyzeSteps } from './analyzeSteps.js';
export { createCookDraft, findPlannedSlot, getMealInstant } from './cookDraft.js';
export { addCookToFeedback, createCookEvent, createServingLog, isCookRecorded } from './cookRecords.js';
export { findUnmeasuredDeduction, listDeductions, toStockUses } from './deductions.js';
export { createLeftoverDraft, listLeftoverUses } from './leftovers.js';
export { COOKING_RECORD_SCHEMAS } from './recordSchemas.js';
export {
  createTimer,
  extendTimer,
  formatCountdown,
  getRemainingSeconds,
  getTimerStatus,
  pauseTimer,
  resumeTimer,
} from './timers.js';
