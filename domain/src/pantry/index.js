export { addBatches } from './addBatches.js';
export {
  canExtendExpiry,
  canOpenBatch,
  consumeBatch,
  extendExpiry,
  getThawLocation,
  isCountedInPacks,
  moveBatch,
  openBatch,
  thawBatchPart,
  toOpenedBatch,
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
export { getItemKey, getItemPicture, listBatches, resolveItemFood } from './itemFood.js';
export { createItemFormSchema, createQuantityTextSchema, createThresholdTextSchema } from './itemFormSchema.js';
export { findRecipesUsingItem, listMealsNeedingItem } from './itemRecipes.js';
export { listQuickAddItems, suggestItems } from './itemSuggestions.js';
export { findCorrections, findEditCorrections, learnFoodDefaults } from './learnDefaults.js';
export { copyLowThreshold, findLowStockBatches, listLowStockUpdates } from './lowStock.js';
export { createPantryEvent } from './pantryEvent.js';
export {
  buildExpiringStrip,
  buildPantryList,
  findCurrentBatch,
  findNextExpiringItem,
  listExpiredItems,
  searchSections,
} from './pantryViews.js';
export { assignPackUnit, MAX_LIST_ROWS, parseItemList } from './parseItemList.js';
export { PANTRY_RECORD_SCHEMAS } from './recordSchemas.js';
export { createStockIndex } from './stockIndex.js';
export { updatePantryItem } from './updateItem.js';
