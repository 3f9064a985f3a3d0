import { classifyMeals, expandDozens, parseIngredientLines, parseStepLines } from '@thyme-left/domain/online';
import {
  MAX_CALORIES,
  MAX_INGREDIENT_COUNT,
  MAX_INGREDIENT_LENGTH,
  MAX_MACRO_GRAMS,
  MAX_MINUTES,
  MAX_SERVINGS,
  MAX_STEP_COUNT,
  MAX_STEP_LENGTH,
  MAX_TITLE_LENGTH,
  MAX_TOTAL_STEP_LENGTH,
} from '@thyme-left/domain/recipes';
import { sumBy } from 'es-toolkit';
import { classifyCuisine } from './classifyCuisine.js';
import { RecipeImportError } from './RecipeImportError.js';
import { readLines, readMinutes, readNumber, readText, readUrl, toArray } from './schemaValues.js';

const MAX_CREDIT_LENGTH = 200;
const KILOJOULES_PER_KCAL = 4.184;
/** Matches a yield whose first number is a size, not a count: "500 g", "2 cups", "a 9-inch pie". */
const MEASURED_YIELD =
  /^\D*[\d.,/ ½–-]+(?:k?g|grams?|ml|l|lit(?:er|re)s?|oz|ounces?|lbs?|cups?|pints?|quarts?|inch|cm)\b/i;

function rejectAboveMaximum(value, maximum) {
  return value !== null && value <= maximum ? value : null;
}

function assertLineLimits(lines, { property, maxCount, maxLength }) {
  if (lines.length > maxCount) {
    throw new RecipeImportError(`${property} has ${lines.length} lines, more than maxCount=${maxCount}`);
  }
  if (lines.some((line) => line.length > maxLength)) {
    throw new RecipeImportError(`${property} has a line longer than maxLength=${maxLength}`);
  }
  if (sumBy(lines, (line) => line.length) > MAX_TOTAL_STEP_LENGTH) {
    throw new RecipeImportError(`${property} is longer than maxTotalLength=${MAX_TOTAL_STEP_LENGTH}`);
  }
}

function readIngredients(recipeIngredient) {
  const lines = readLines(recipeIngredient);
  assertLineLimits(lines, {
    property: 'recipeIngredient',
    maxCount: MAX_INGREDIENT_COUNT,
    maxLength: MAX_INGREDIENT_LENGTH,
  });
  return parseIngredientLines(lines);
}

function readSteps(recipeInstructions) {
  const steps = parseStepLines(readLines(recipeInstructions));
  assertLineLimits(steps, { property: 'recipeInstructions', maxCount: MAX_STEP_COUNT, maxLength: MAX_STEP_LENGTH });
  return steps;
}

function readServings(recipeYield) {
  const lines = readLines(recipeYield).map((line) => line.slice(0, MAX_TITLE_LENGTH));
  // Publishers repeat a yield without its noun: ["2", "2 dozen"].
  const text = lines.find((line) => expandDozens(line) !== line) ?? lines.find((line) => /\d/.test(line));
  if (!text || MEASURED_YIELD.test(text)) {
    return null;
  }
  const count = readNumber(expandDozens(text));
  return rejectAboveMaximum(Math.round(count) || null, MAX_SERVINGS);
}

export function readTotalMinutes({ totalTime, prepTime, cookTime }) {
  const minutes = readMinutes(totalTime) ?? sumBy([prepTime, cookTime], (time) => readMinutes(time) ?? 0);
  return rejectAboveMaximum(minutes || null, MAX_MINUTES);
}

/** Returns the stated nutrition of a serving, or null unless the energy and all three macronutrients are stated. */
function readNutrition(nutrition) {
  const [{ calories, proteinContent, carbohydrateContent, fatContent } = {}] = toArray(nutrition);
  const energyPerKcal = /^[\d., ]+kj/i.test(readText(calories)) ? KILOJOULES_PER_KCAL : 1;
  const readGrams = (content) => rejectAboveMaximum(readNumber(content), MAX_MACRO_GRAMS);
  const values = {
    kcal: rejectAboveMaximum(Math.round(readNumber(calories) / energyPerKcal) || null, MAX_CALORIES),
    protein: readGrams(proteinContent),
    carbs: readGrams(carbohydrateContent),
    fat: readGrams(fatContent),
  };
  return Object.values(values).includes(null) ? null : values;
}

function readSource(recipe) {
  const creditText = readText(recipe.creditText) ?? readText(recipe.publisher) ?? readText(recipe.author);
  return {
    sourceUrl: readUrl(recipe.url),
    creditText: creditText?.slice(0, MAX_CREDIT_LENGTH).toWellFormed() ?? null,
    license: (readUrl(recipe.license) ?? readText(recipe.license))?.slice(0, MAX_CREDIT_LENGTH).toWellFormed() ?? null,
  };
}

/**
 * Maps a schema.org Recipe to a Recipe draft, for URL import and the catalog alike. A value that the source does not
 * state is null. Throws RecipeImportError when the name or the ingredients are missing, or a limit is exceeded.
 */
export function mapSchemaRecipe(recipe) {
  const title = readText(recipe.name)?.slice(0, MAX_TITLE_LENGTH).toWellFormed();
  const ingredients = readIngredients(recipe.recipeIngredient);
  if (!title || ingredients.length === 0) {
    throw new RecipeImportError(`${title ? 'recipeIngredient' : 'name'} is missing or empty`);
  }
  const source = readSource(recipe);
  const category = readLines(recipe.recipeCategory).join(', ');

  return {
    source: 'imported',
    title,
    minutes: readTotalMinutes(recipe),
    servings: readServings(recipe.recipeYield),
    cuisine: classifyCuisine(readLines(recipe.recipeCuisine).join(', ') || category),
    meals: classifyMeals({ category, title, ingredients }),
    imageUrl: readUrl(recipe.image, source.sourceUrl ?? undefined),
    ingredients,
    steps: readSteps(recipe.recipeInstructions),
    nutritionPerServing: readNutrition(recipe.nutrition),
    ...source,
  };
}
