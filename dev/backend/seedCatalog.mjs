import { loadProductCatalog } from '@thyme-left/backend/src/catalog/loadProductCatalog.js';
import { loadRecipeCatalog } from '@thyme-left/backend/src/catalog/loadRecipeCatalog.js';
import { countSearchableRecipes } from '@thyme-left/backend/src/repository/recipeSearchRepository.js';
import { SAMPLE_PRODUCTS } from './sampleProducts.mjs';
import { SAMPLE_RECIPES } from './sampleRecipes.mjs';

/** Loads the sample recipes and products through the production loaders, unless the catalog has recipes already. */
export async function seedCatalog({ pool }) {
  if ((await countSearchableRecipes(pool)) > 0) {
    return;
  }
  const productRows = [Object.keys(SAMPLE_PRODUCTS[0]), ...SAMPLE_PRODUCTS.map(Object.values)];
  const productLines = productRows.map((fields) => fields.join('\t'));
  const recipeLines = SAMPLE_RECIPES.map((recipe) => JSON.stringify({ ...recipe, creditText: 'Thyme Left' }));
  await loadProductCatalog(pool, productLines);
  await loadRecipeCatalog(pool, recipeLines);
}
