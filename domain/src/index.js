// The entry for benchmarks and scripts. The app and the server import a directory, such as '@thyme-left/domain/pantry'.
export { normalizeBarcode } from './barcodes/index.js';
export { FOODS, detectAllergens, findFood, getShelfDays } from './foods/index.js';
export { getDaysLeft } from './pantry/index.js';
export { generateWeekPlan } from './planner/index.js';
export { BUILT_IN_RECIPES } from './recipes/index.js';
export { buildShoppingList } from './shopping/index.js';
export { convertToGrams, formatFraction, parseIngredientLine } from './units/index.js';
