import { pick, upperFirst } from 'es-toolkit';
import { getNutrientAmount } from '../recipes/recipeNutrition.js';
import { getPortionGrams } from './portions.js';
import { mapNutrients } from './totals.js';

/** A draft has the fields of a foodLogs row that say what was eaten, without id, date, meal and slotId. */
const EMPTY_DRAFT = {
  name: '',
  recipeId: null,
  foodId: null,
  servings: 1,
  servingUnit: null,
  ...mapNutrients(() => null),
};

export function createPlainDraft(name) {
  return { ...EMPTY_DRAFT, name: upperFirst(name.trim()) };
}

export function createRecipeDraft(recipe) {
  const nutrients = mapNutrients((nutrient) => recipe.nutritionPerServing?.[nutrient] ?? null);
  return { ...EMPTY_DRAFT, name: recipe.title, recipeId: recipe.id, ...nutrients };
}

/** One serving of a catalog food is one servingUnit of it. */
export function createFoodDraft(food, { servings, servingUnit }) {
  const grams = getPortionGrams({ servings: 1, servingUnit }, food);
  const nutrients = mapNutrients((nutrient) => getNutrientAmount({ food, grams }, nutrient));
  return { ...EMPTY_DRAFT, name: upperFirst(food.name), foodId: food.id, servings, servingUnit, ...nutrients };
}

export function createDraftFromLog(log) {
  return pick(log, Object.keys(EMPTY_DRAFT));
}

/** Returns the identity of what draft names, whatever its portion. */
export function getDraftKey({ recipeId, foodId, name, kcal }) {
  if (recipeId) {
    return `recipe:${recipeId}`;
  }
  return foodId ? `food:${foodId}` : `plain:${name.toLowerCase()}:${kcal}`;
}
