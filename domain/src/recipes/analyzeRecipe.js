import { uniq } from 'es-toolkit';
import { getFoodById } from '../foods/catalog.js';
import { getFoodContents } from '../foods/getFoodContents.js';
import { analyzeIngredient } from './analyzeIngredient.js';
import { DIETARY_FILTERS } from './dietaryFilters.js';
import { findRecipeMentions } from './findRecipeMentions.js';
import { calculateNutritionPerServing, findMainProtein } from './recipeNutrition.js';

const analysisByRecipe = new WeakMap();

/** Returns the nutrition that the author of recipe stated, or null. */
export function getGivenNutrition({ nutritionPerServing, isNutritionEstimated }) {
  return !isNutritionEstimated && Number.isFinite(nutritionPerServing?.kcal) ? nutritionPerServing : null;
}

function createAnalysis(recipe) {
  const ingredients = (recipe.ingredients ?? []).map(analyzeIngredient);
  const foods = ingredients.map((ingredient) => getFoodById(ingredient.foodId)).filter(Boolean);
  // Tests verify that the text of a built-in recipe adds no allergen, which saves scanning it at startup.
  const contents = getFoodContents(foods, recipe.source === 'builtin' ? [] : findRecipeMentions(recipe, ingredients));
  const givenNutrition = getGivenNutrition(recipe);
  const knownServings = recipe.tags?.includes('unknown_yield') ? null : recipe.servings;
  const calculatedNutrition = calculateNutritionPerServing(ingredients, knownServings);
  const facts = {
    traits: contents.traits,
    isFullyRecognized: foods.length > 0 && foods.length === ingredients.length,
    nutrition: { ...calculatedNutrition, ...givenNutrition },
  };

  const analyzedRecipe = {
    ...recipe,
    ingredients,
    nutritionPerServing: givenNutrition ?? calculatedNutrition,
    isNutritionEstimated: givenNutrition === null,
    allergens: contents.allergens,
    diets: DIETARY_FILTERS.filter((filter) => filter.isMet(facts)).map((filter) => filter.id),
    unrecognizedIngredients: uniq(ingredients.filter(({ foodId }) => !foodId).map(({ name }) => name)),
    mainProtein: findMainProtein(ingredients, recipe.servings),
  };
  return { analyzedRecipe, contents };
}

/** Returns { analyzedRecipe, contents }, cached by the identity of both recipe and analyzedRecipe. */
export function getRecipeAnalysis(recipe) {
  if (!analysisByRecipe.has(recipe)) {
    const analysis = createAnalysis(recipe);
    analysisByRecipe.set(recipe, analysis).set(analysis.analyzedRecipe, analysis);
  }
  return analysisByRecipe.get(recipe);
}

/**
 * Returns recipe with resolved ingredients, nutrition, allergens and diets. An analyzed recipe is returned as it is.
 */
export function analyzeRecipe(recipe) {
  return getRecipeAnalysis(recipe).analyzedRecipe;
}
