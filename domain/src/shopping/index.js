export { buildShoppingList } from './buildShoppingList.js';
export {
  createPackFormSchema,
  createPriceTextSchema,
  inferPack,
  listPackOptions,
  noteTextSchema,
} from './formSchemas.js';
export { isDiscreteUnit } from './itemAmounts.js';
export { planLineStorage, toPantryDrafts } from './lineStorage.js';
export { addEntries, applyEntries, toEntries } from './listEntries.js';
export { getPluralName, isEmptyItem, setItemChecked, setItemPack } from './listItem.js';
export {
  estimateTotal,
  getItemLine,
  groupLinesByAisle,
  listLines,
  listRemainingLines,
  removeLine,
  setLineAmount,
  sortAisles,
} from './listLines.js';
export {
  countRemainingItems,
  getList,
  getRemainingBudget,
  getWeeklyBudget,
  listActiveLists,
  MAIN_LIST_ID,
} from './lists.js';
export {
  countListChanges,
  listPlanNeedIds,
  listPlanShortages,
  listPlanStock,
  replacePlanNeeds,
  replaceRecipeNeeds,
} from './mealNeeds.js';
export { mergeAmounts } from './mergeAmounts.js';
export { groupNeedsByMeal, isManualNeed, listMealNeeds } from './needs.js';
export { isNonFoodItem, isUnrecognizedItem, listNonFoodItemIds } from './nonFoodItems.js';
export { applySuggestion, parseEntries } from './parseEntries.js';
export { addPlanDates, getShoppingDate, listUnshoppedWeeks } from './planDates.js';
export { createPurchases } from './purchases.js';
export { SHOPPING_RECORD_SCHEMAS } from './recordSchemas.js';
export { listRequiredStock } from './requiredStock.js';
export { listPeriodStarts, listRuns, SPENDING_PERIODS, summarizeSpending, sumPurchases } from './spending.js';
export { listStarterTemplates } from './starterTemplates.js';
export { listStaplesToRestock, listUnstockedBasics, omitListedFoods } from './staples.js';
