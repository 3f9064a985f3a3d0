import { createBarcodeActions } from './barcodeActions';

/** Longer than the backend's own limits for fetching and parsing a page. */
const IMPORT_TIMEOUT_MS = 20_000;

export function createOnlineActions(context) {
  const { services } = context;

  /**
   * Resolves to one page of GET /recipes. filters has fields of NO_RECIPE_FILTERS. Nothing from the profile is sent.
   */
  function searchRecipes({ query, filters: { cuisines, diets, meals, ...limits }, cursor, signal }) {
    const params = { q: query, cuisine: cuisines?.join(), diet: diets?.join(), meal: meals?.join(), ...limits, cursor };
    return services.apiClient.get('/recipes', { params, signal });
  }

  return {
    ...createBarcodeActions(context),
    searchRecipes,
    importRecipe: (url) => services.apiClient.post('/import', { url }, { timeout: IMPORT_TIMEOUT_MS }),
  };
}
