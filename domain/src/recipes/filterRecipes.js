import { analyzeRecipe } from './analyzeRecipe.js';

const DEFAULT_MEALS = ['lunch', 'dinner'];

export const NO_RECIPE_FILTERS = {
  meals: [],
  cuisines: [],
  diets: [],
  maxMinutes: null,
  maxCalories: null,
  minProtein: null,
};

export function countActiveFilters(filters) {
  return Object.values(filters).flatMap((value) => value ?? []).length;
}

/** A recipe whose meals are unknown fits DEFAULT_MEALS. An empty list, as a dessert or drink has, fits no meal. */
export function fitsMeal(recipe, meal) {
  return (recipe.meals ?? DEFAULT_MEALS).includes(meal);
}

/**
 * Returns the recipes that fit one of meals, have one of cuisines, meet all diets and are within every limit.
 * An unknown time or nutrient is not within its limit.
 */
export function filterRecipes(recipes, filters) {
  return recipes.filter((recipe) => meetsFilters(analyzeRecipe(recipe), filters));
}

function meetsFilters(recipe, { meals, cuisines, diets, maxMinutes, maxCalories, minProtein }) {
  return (
    (meals.length === 0 || meals.some((meal) => fitsMeal(recipe, meal))) &&
    (cuisines.length === 0 || cuisines.includes(recipe.cuisine)) &&
    diets.every((diet) => recipe.diets.includes(diet)) &&
    (maxMinutes === null || (recipe.minutes || Infinity) <= maxMinutes) &&
    (maxCalories === null || (recipe.nutritionPerServing?.kcal ?? Infinity) <= maxCalories) &&
    (minProtein === null || (recipe.nutritionPerServing?.protein ?? -Infinity) >= minProtein)
  );
}
