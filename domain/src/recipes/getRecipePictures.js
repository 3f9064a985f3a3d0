import { uniq } from 'es-toolkit';
import { isSeasoning } from '../foods/isSeasoning.js';
import { resolveFood } from '../foods/resolveFood.js';
import { findDishPicture } from './findDishPicture.js';

const DEFAULT_DISH_PICTURE = '🍽️';
const MAX_INGREDIENT_PICTURE_COUNT = 4;

/** Returns the emoji of the dish and of up to 4 distinct main ingredients. */
export function getRecipePictures(recipe) {
  const dish = recipe.picture ?? findDishPicture(recipe.title ?? '') ?? DEFAULT_DISH_PICTURE;
  const pictures = (recipe.ingredients ?? [])
    .map(resolveFood)
    .filter((food) => food?.picture && food.picture !== dish && !isSeasoning(food))
    .map((food) => food.picture);
  return { dish, ingredients: uniq(pictures).slice(0, MAX_INGREDIENT_PICTURE_COUNT) };
}
