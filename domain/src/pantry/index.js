export {
  canExtendExpiry,
  canOpenBatch,
  consumeBatch,
  extendExpiry,
  getThawLocation,
  moveBatch,
  openBatch,
} from './batchTransitions.js';
export {
  compareByExpiry,
  EXPIRING_DAYS,
  getDaysLeft,
  getExpiryStatus,
  getItemRisk,
  getLastUsableDate,
  getUrgency,
  isExpired,
  isUsableOn,
} from './expiry.js';
export { createPantryItem, resolveItemDefaults } from './itemDefaults.js';
export { getItemKey, listBatches, resolveItemFood } from './itemFood.js';
export { createStockIndex, listSatisfiedFoodKeys } from './stockIndex.js';
