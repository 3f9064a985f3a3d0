import { analyzeRecipe } from './analyzeRecipe.js';
import { BREAKFASTS_AND_LUNCHES } from './data/breakfastsAndLunches.js';
import { MAIN_DISHES } from './data/mainDishes.js';

function toIngredients(rows, { optional }) {
  return rows.map(([amount, unit, name, note]) => ({ name, amount, unit, note, optional }));
}

function createBuiltInRecipe({ ingredients, optionalIngredients = [], tags = [], ...fields }) {
  return analyzeRecipe({
    ...fields,
    source: 'builtin',
    tags,
    ingredients: [
      ...toIngredients(ingredients, { optional: false }),
      ...toIngredients(optionalIngredients, { optional: true }),
    ],
  });
}

export const BUILT_IN_RECIPES = [...BREAKFASTS_AND_LUNCHES, ...MAIN_DISHES].map(createBuiltInRecipe);
