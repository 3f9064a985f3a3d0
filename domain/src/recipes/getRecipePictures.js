import { uniq } from 'es-toolkit';
import { isAssumedOnHand } from '../foods/catalog.js';
import { resolveFood } from '../foods/resolveFood.js';
import { findDishPicture } from './findDishPicture.js';

const DEFAULT_DISH_PICTURE = '🍽️';
const MAX_INGREDIENT_PICTURE_COUNT = 4;
const SEASONING_CATEGORIES = ['spices', 'condiments', 'baking'];

const isMainFood = (food) => !isAssumedOnHand(food) && !SEASONING_CATEGORIES.includes(food.category);

/** Returns the emoji of the dish and of up to 4 distinct main ingredients. */
export function getRecipePictures(recipe) {
  const dish = recipe.picture ?? findDishPicture(recipe.title ?? '') ?? DEFAULT_DISH_PICTURE;
  const pictures = (recipe.ingredients ?? [])
    .map(resolveFood)
    .filter((food) => food?.picture && food.picture !== dish && isMainFood(food))
    .map((food) => food.picture);
  return { dish, ingredients: uniq(pictures).slice(0, MAX_INGREDIENT_PICTURE_COUNT) };
}
