export { buildShoppingList } from './buildShoppingList.js';
export { mergeAmounts } from './mergeAmounts.js';
export { calculatePackCount, getPack } from './packs.js';
export { listRequiredStock } from './requiredStock.js';
