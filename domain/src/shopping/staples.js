import { sortBy, uniqBy } from 'es-toolkit';
import { getFoodById } from '../foods/catalog.js';
import { getPopularityRank, listCommonFoods } from '../foods/commonFoods.js';
import { getFoodKey } from '../foods/resolveFood.js';
import { getItemRisk } from '../pantry/expiry.js';
import { buildPantryList } from '../pantry/pantryViews.js';
import { isManualNeed } from './needs.js';

const BASIC_CATEGORIES = ['baking', 'condiments', 'grains', 'spices'];

/** Returns { name, foodId } for each staple that is low or out. */
export function listStaplesToRestock(pantryItems, today) {
  const lowItems = buildPantryList({ pantryItems, today, view: 'low' }).sections.flatMap((section) => section.items);
  return uniqBy(lowItems.filter(isStaple), getFoodKey).map(({ name, foodId }) => ({ name, foodId }));
}

export function omitListedFoods(foods, lines) {
  const listedFoodKeys = new Set(lines.map((line) => getFoodKey(line.item)));
  return foods.filter((food) => !listedFoodKeys.has(getFoodKey(food)));
}

/**
 * Returns the unchecked lines that recipes need of oils, spices and other shelf-stable basics, most common first.
 * A food that the pantry has a row for is omitted, since its stock is known.
 */
export function listUnstockedBasics(lines, pantryItems) {
  const stockedFoodIds = new Set(pantryItems.map((item) => item.foodId));
  const getFood = (line) => getFoodById(line.item.foodId);
  const basicLines = lines
    .filter(({ checked, item }) => !checked && !item.needs.some(isManualNeed) && !stockedFoodIds.has(item.foodId))
    .filter((line) => isBasic(getFood(line)));
  return sortBy(basicLines, [(line) => getPopularityRank(getFood(line)), (line) => line.item.name.toLowerCase()]);
}

function isBasic(food) {
  return food?.risk === 'stable' && BASIC_CATEGORIES.includes(food.category);
}

/** A perishable that was bought for one recipe and used up is not a staple. */
function isStaple(item) {
  const isCommon = listCommonFoods().some((food) => food.id === item.foodId);
  return !item.recipeId && (item.lowThreshold !== null || isCommon || getItemRisk(item) === 'stable');
}
