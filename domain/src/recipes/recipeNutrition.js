import { maxBy, round } from 'es-toolkit';
import { getFoodById, isAssumedOnHand } from '../foods/catalog.js';

const NUTRIENTS = [
  'kcal',
  'protein',
  'carbs',
  'fat',
  'fiber',
  'sugar',
  'saturatedFat',
  'sodium',
  'cholesterol',
  'potassium',
  'iron',
  'calcium',
];
const REFERENCE_GRAMS = 100;
const TRACE_UNITS = ['pinch', 'dash'];
const PROTEIN_SOURCES = ['beef', 'pork', 'lamb', 'game', 'poultry', 'fish', 'shellfish', 'egg', 'legume', 'dairy'];
const MIN_MAIN_PROTEIN_GRAMS = 5;

function listPortions(ingredients) {
  return ingredients
    .filter((ingredient) => !ingredient.optional)
    .map(({ foodId, amount, unit, grams }) => ({ food: getFoodById(foodId), amount, unit, grams }));
}

/**
 * Returns true for a seasoning, whose missing weight does not invalidate the totals: "salt to taste", "oil for the
 * pan".
 */
function isNegligible({ food, amount, unit }) {
  const isSeasoning = food.category === 'spices' || food.attributes.includes('herb') || isAssumedOnHand(food);
  return isSeasoning || TRACE_UNITS.includes(unit) || (amount === null && food.category === 'condiments');
}

export function getNutrientAmount({ food, grams }, nutrient) {
  return ((food.nutrition[nutrient] ?? 0) * (grams ?? 0)) / REFERENCE_GRAMS;
}

/** Sums the required ingredients. Returns null when servings, a food or a significant weight is unknown. */
export function calculateNutritionPerServing(ingredients, servings) {
  const portions = listPortions(ingredients);
  const isComplete = portions.every((portion) => portion.food && (portion.grams !== null || isNegligible(portion)));
  if (!isComplete || !(servings > 0) || !portions.some((portion) => portion.grams > 0)) {
    return null;
  }

  const nutrition = {};
  for (const nutrient of NUTRIENTS) {
    let total = 0;
    for (const portion of portions) {
      total += getNutrientAmount(portion, nutrient);
    }
    nutrition[nutrient] = round(total / servings, nutrient === 'kcal' ? 0 : 1);
  }
  return nutrition;
}

const findProteinSource = (food) => food?.attributes.find((attribute) => PROTEIN_SOURCES.includes(attribute));

/** Returns the attribute of the ingredient that supplies the most protein, or null when it supplies little. */
export function findMainProtein(ingredients, servings) {
  const portions = listPortions(ingredients).filter((portion) => findProteinSource(portion.food));
  const mainPortion = maxBy(portions, (portion) => getNutrientAmount(portion, 'protein'));
  if (!mainPortion) {
    return null;
  }

  const gramsPerServing = getNutrientAmount(mainPortion, 'protein') / (servings || 1);
  return gramsPerServing >= MIN_MAIN_PROTEIN_GRAMS ? findProteinSource(mainPortion.food) : null;
}
