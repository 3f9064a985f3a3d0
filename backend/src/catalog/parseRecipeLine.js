import { createHash } from 'node:crypto';
import { analyzeRecipe } from '@thyme-left/domain/recipes';
import { attempt } from 'es-toolkit';
import { mapSchemaRecipe } from '../importer/mapSchemaRecipe.js';
import { hasSchemaType, readText } from '../importer/schemaValues.js';
import { InvalidRowError } from './InvalidRowError.js';
import { listRecipeTerms } from './searchTerms.js';

const ID_HASH_LENGTH = 20;
const MIN_TYPICAL_INGREDIENT_COUNT = 4;
/** Scaling needs a number of servings. The tag marks it as assumed, so no nutrition is calculated from it. */
const UNKNOWN_YIELD = { servings: 4, tags: ['unknown_yield'] };

function parseSchemaRecipe(line) {
  const [syntaxError, schemaRecipe] = attempt(() => JSON.parse(line));
  if (syntaxError) {
    throw new InvalidRowError(`invalid JSON, expected one object on each line: ${syntaxError.message}`);
  }
  if (typeof schemaRecipe !== 'object' || schemaRecipe === null || Array.isArray(schemaRecipe)) {
    throw new InvalidRowError('expected one JSON object on each line');
  }
  if (schemaRecipe['@type'] && !hasSchemaType(schemaRecipe, 'Recipe')) {
    throw new InvalidRowError('@type is not Recipe');
  }
  return schemaRecipe;
}

function mapCompleteRecipe(schemaRecipe) {
  const [mappingError, draft] = attempt(() => mapSchemaRecipe(schemaRecipe));
  if (mappingError) {
    throw new InvalidRowError(mappingError.message, { cause: mappingError });
  }
  if (draft.steps.length === 0) {
    throw new InvalidRowError('recipeInstructions is missing or empty');
  }
  return draft;
}

/** Returns what identifies a recipe across loads: its URL and identifier, or else its title and ingredients. */
function getIdentity(schemaRecipe, { sourceUrl, title, ingredients }) {
  const identifiers = [sourceUrl, readText(schemaRecipe.identifier ?? schemaRecipe['@id'])].filter(Boolean);
  return identifiers.length > 0 ? identifiers : [title, ...ingredients.map((ingredient) => ingredient.line)];
}

/** Counts the properties that let the app rank, filter and show a recipe. Higher scores are listed first. */
function scoreQuality(recipe) {
  return [
    recipe.unrecognizedIngredients.length === 0,
    recipe.ingredients.length >= MIN_TYPICAL_INGREDIENT_COUNT,
    recipe.steps.length > 1,
    recipe.meals.length > 0,
    recipe.tags !== UNKNOWN_YIELD.tags,
    recipe.minutes,
    recipe.nutritionPerServing,
    recipe.imageUrl,
  ].filter(Boolean).length;
}

/** Returns the catalog_recipes row for one line of schema.org Recipe JSON Lines, or throws InvalidRowError. */
export function parseRecipeLine(line) {
  const schemaRecipe = parseSchemaRecipe(line);
  const draft = mapCompleteRecipe(schemaRecipe);
  const identity = JSON.stringify(getIdentity(schemaRecipe, draft));
  const externalId = createHash('sha256').update(identity).digest('hex').slice(0, ID_HASH_LENGTH);
  const recipe = {
    id: `online_${externalId}`,
    externalId,
    ...draft,
    source: 'online',
    meals: draft.meals ?? [],
    ...(draft.servings === null ? UNKNOWN_YIELD : { tags: [] }),
  };
  const analyzedRecipe = analyzeRecipe(recipe);

  return {
    id: recipe.id,
    quality: scoreQuality(analyzedRecipe),
    minutes: recipe.minutes,
    kcal: analyzedRecipe.nutritionPerServing?.kcal,
    protein: analyzedRecipe.nutritionPerServing?.protein,
    terms: listRecipeTerms(analyzedRecipe),
    recipe: JSON.stringify(recipe),
  };
}
