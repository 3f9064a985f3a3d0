import { pick, without } from 'es-toolkit';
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

/** Returns the My Recipes record for fields, which the editor produced from baseRecipe (a recipe or a draft). */
export function applyRecipeEdit(baseRecipe, fields, { createId }) {
  const isCopy = baseRecipe.source === 'builtin';
  const nutrition = fields.nutritionPerServing;

  return toRecipeRecord({
    ...baseRecipe,
    ...fields,
    id: isCopy ? createId() : (baseRecipe.id ?? createId()),
    source: isCopy ? 'user' : (baseRecipe.source ?? 'user'),
    isInMyRecipes: true,
    minimumServings: fields.servings === baseRecipe.servings ? (baseRecipe.minimumServings ?? null) : null,
    tags: without(baseRecipe.tags ?? [], 'unknown_yield'),
    // The editor has no fields for the other nutrients that a publisher may state, such as fiber.
    nutritionPerServing: nutrition && { ...getGivenNutrition(baseRecipe), ...nutrition },
    isNutritionEstimated: false,
  });
}
