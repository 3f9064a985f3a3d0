import { uniqBy } from 'es-toolkit';
import { listCommonFoods } from '../foods/commonFoods.js';
import { getFoodKey } from '../foods/resolveFood.js';
import { getItemRisk } from '../pantry/expiry.js';
import { buildPantryList } from '../pantry/pantryViews.js';

/** Returns { name, foodId } for each staple that is low or out. */
export function listStaplesToRestock(pantryItems, today) {
  const lowItems = buildPantryList({ pantryItems, today, view: 'low' }).sections.flatMap((section) => section.items);
  return uniqBy(lowItems.filter(isStaple), getFoodKey).map(({ name, foodId }) => ({ name, foodId }));
}

export function omitListedFoods(foods, lines) {
  const listedFoodKeys = new Set(lines.map((line) => getFoodKey(line.item)));
  return foods.filter((food) => !listedFoodKeys.has(getFoodKey(food)));
}

/** A perishable that was bought for one recipe and used up is not a staple. */
function isStaple(item) {
  const isCommon = listCommonFoods().some((food) => food.id === item.foodId);
  return !item.recipeId && (item.lowThreshold !== null || isCommon || getItemRisk(item) === 'stable');
}
