import { ApiError } from '../ApiError.js';
import { RecipeImportError } from '../importer/RecipeImportError.js';

/** Responds to every failed fetch alike, because the cause would reveal which private hosts exist. */
async function fetchPublicPage(fetchPage, url) {
  try {
    return await fetchPage(url);
  } catch (error) {
    throw new RecipeImportError('url is not a public page that loads within the limits', { cause: error });
  }
}

/** Returns the Recipe draft of the page at url. Nothing is stored. */
export async function importRecipe({ fetchPage, extractor }, { url }) {
  try {
    const page = await fetchPublicPage(fetchPage, url);
    return await extractor.extractPageRecipe(page);
  } catch (error) {
    if (error instanceof RecipeImportError) {
      throw new ApiError(422, 'import_failed', error.message, { cause: error });
    }
    throw error;
  }
}
