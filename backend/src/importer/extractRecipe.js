import { pickBy } from 'es-toolkit';
import { mapSchemaRecipe, readTotalMinutes } from './mapSchemaRecipe.js';
import { parseHtml } from './parseHtml.js';
import { readHeadedRecipe } from './readHeadedRecipe.js';
import { readJsonLdRecipes } from './readJsonLd.js';
import { readMicrodataRecipes } from './readMicrodata.js';
import { readPageMetadata } from './readPageMetadata.js';
import { readLines, toArray } from './schemaValues.js';

/** The properties that are read from the visible text of a page when its markup lacks them. */
const VISIBLE_PROPERTIES = ['recipeIngredient', 'recipeInstructions', 'recipeYield', 'totalTime'];

/** Returns the properties of recipe that have a value, so that an empty one does not hide another source's. */
function pickStatedProperties(recipe) {
  const properties = {
    ...recipe,
    totalTime: readTotalMinutes(recipe),
    recipeIngredient: readLines(recipe.recipeIngredient ?? recipe.ingredients),
    recipeInstructions: readLines(recipe.recipeInstructions).filter((line) => /\p{L}/u.test(line)),
  };
  return pickBy(properties, (value) => toArray(value).some((entry) => entry !== ''));
}

/** Returns the first recipe with ingredients, since a page may also describe the recipes that it links to. */
function selectMainRecipe(recipes) {
  const candidates = recipes.map(pickStatedProperties);
  return candidates.find((candidate) => candidate.recipeIngredient) ?? candidates[0];
}

/**
 * Returns the Recipe draft of a page. Each property comes from JSON-LD, else from microdata, else from the page's
 * headings and metadata. Throws RecipeImportError when the page holds no recipe.
 */
export function extractRecipe(html, url) {
  const page = parseHtml(html);
  const markedUpRecipe = {
    ...selectMainRecipe(readMicrodataRecipes(page)),
    ...selectMainRecipe(readJsonLdRecipes(page)),
  };
  const isComplete = VISIBLE_PROPERTIES.every((property) => property in markedUpRecipe);
  const headedRecipe = isComplete ? {} : readHeadedRecipe(page);
  return mapSchemaRecipe({ ...readPageMetadata(page), ...headedRecipe, ...markedUpRecipe, url });
}

/** The task of a worker thread in createRecipeExtractor. */
export function extractPageRecipe({ html, url }) {
  return extractRecipe(html, url);
}
