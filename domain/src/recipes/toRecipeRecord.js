import { pick } from 'es-toolkit';
import { getGivenNutrition } from './analyzeRecipe.js';
import { RECIPE_RECORD_SCHEMAS } from './recordSchemas.js';

const RECIPE_SHAPE = RECIPE_RECORD_SCHEMAS.recipes.shape;
const INGREDIENT_FIELDS = Object.keys(RECIPE_SHAPE.ingredients.element.shape);

/** Returns the stored fields of recipe, without anything that analyzeRecipe derives. */
export function toRecipeRecord(recipe) {
  return {
    ...pick(recipe, Object.keys(RECIPE_SHAPE)),
    ingredients: recipe.ingredients.map((ingredient) => pick(ingredient, INGREDIENT_FIELDS)),
    nutritionPerServing: getGivenNutrition(recipe),
  };
}
