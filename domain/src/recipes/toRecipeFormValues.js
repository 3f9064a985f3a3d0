import { resolveFood } from '../foods/resolveFood.js';
import { toDisplayQuantity } from '../units/toDisplayQuantity.js';
import { getGivenNutrition } from './analyzeRecipe.js';
import { MACROS, MEALS } from './constants.js';
import { fitsMeal } from './filterRecipes.js';
import { formatNumberInput } from '../units/formatNumberInput.js';
import { EMPTY_INGREDIENT_ROW, toIngredientRow } from './ingredientRows.js';

/**
 * Returns the editor's values for a recipe or for a draft, in which any field may be absent.
 * locale is { decimalSeparator, measurementSystem }.
 */
export function toRecipeFormValues(recipe, locale) {
  const ingredientRows = listEditableIngredients(recipe, locale).map((entry) => toIngredientRow(entry, locale));

  return {
    title: recipe.title ?? '',
    minutes: formatNumberInput(recipe.minutes || null, locale),
    servings: recipe.tags?.includes('unknown_yield') ? '' : formatNumberInput(recipe.servings, locale),
    meals: MEALS.filter((meal) => fitsMeal(recipe, meal)),
    cuisine: recipe.cuisine ?? null,
    imageUrl: recipe.imageUrl ?? null,
    photoDataUri: recipe.photoDataUri ?? null,
    ingredients: ingredientRows.length > 0 ? ingredientRows : [EMPTY_INGREDIENT_ROW],
    steps: (recipe.steps?.length > 0 ? recipe.steps : ['']).map((text) => ({ text })),
    nutritionPerServing: toNutritionFormValues(getGivenNutrition(recipe), locale),
  };
}

export function toNutritionFormValues(nutrition, locale) {
  const entries = ['kcal', ...MACROS].map((nutrient) => [nutrient, formatNumberInput(nutrition?.[nutrient], locale)]);
  return { isOverridden: nutrition !== null, ...Object.fromEntries(entries) };
}

/** Built-in recipes are written in US units, and a user's recipe is displayed in the units that it stores. */
function listEditableIngredients({ source, ingredients = [] }, { measurementSystem }) {
  if (source !== 'builtin' || measurementSystem !== 'metric') {
    return ingredients;
  }
  return ingredients.map((ingredient) => ({
    ...ingredient,
    ...toDisplayQuantity(ingredient, { food: resolveFood(ingredient), measurementSystem }),
  }));
}
