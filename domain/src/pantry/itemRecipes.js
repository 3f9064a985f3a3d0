import { uniq } from 'es-toolkit';
import { compareSlots, isPendingSlot } from '../planner/slots.js';
import { analyzeRecipe } from '../recipes/analyzeRecipe.js';
import { isRecipeAllowed } from '../recipes/recipeConflicts.js';
import { indexByKeys } from './indexByKeys.js';
import { listSatisfiedFoodKeys } from './stockIndex.js';

const usagesByRecipeList = new WeakMap();

/**
 * Returns up to limit recipes that require item and that profile allows. Recipes list their main ingredients
 * first, so those that list the food earliest come first, then the quickest.
 */
export function findRecipesUsingItem(item, { recipes, profile, limit }) {
  const usagesByFoodKey = getUsageIndex(recipes);
  const matchingRecipes = new Set();
  for (const foodKey of listSatisfiedFoodKeys(item, profile)) {
    for (const { recipe } of usagesByFoodKey.get(foodKey) ?? []) {
      if (matchingRecipes.size === limit) {
        break;
      }
      if (isRecipeAllowed(recipe, profile)) {
        matchingRecipes.add(recipe);
      }
    }
  }
  return [...matchingRecipes];
}

/** Returns { slot, recipe } for each meal still to be cooked whose recipe requires the food of item, in date order. */
export function listMealsNeedingItem(item, { slots, recipes, profile, today }) {
  const usages = listSatisfiedFoodKeys(item, profile).flatMap((foodKey) => getUsageIndex(recipes).get(foodKey) ?? []);
  const recipeById = new Map(usages.map(({ recipe }) => [recipe.id, recipe]));

  return slots
    .filter((slot) => slot.kind === 'recipe' && isPendingSlot(slot, today) && recipeById.has(slot.recipeId))
    .sort(compareSlots)
    .map((slot) => ({ slot, recipe: recipeById.get(slot.recipeId) }));
}

/** Returns a Map from food key to its usages in recipes, best first. It is cached by the array's identity. */
function getUsageIndex(recipes) {
  if (!usagesByRecipeList.has(recipes)) {
    const usages = recipes
      .flatMap((recipe) => listUsages(analyzeRecipe(recipe)))
      .sort((first, second) => first.ingredientIndex - second.ingredientIndex || first.minutes - second.minutes);
    usagesByRecipeList.set(
      recipes,
      indexByKeys(usages, (usage) => [usage.foodKey]),
    );
  }
  return usagesByRecipeList.get(recipes);
}

function listUsages(recipe) {
  const foodKeys = uniq(recipe.ingredients.filter(({ optional }) => !optional).map(({ foodKey }) => foodKey));
  return foodKeys.map((foodKey, ingredientIndex) => ({ recipe, minutes: recipe.minutes, foodKey, ingredientIndex }));
}
