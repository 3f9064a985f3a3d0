import { importRequestSchema } from '@thyme-left/domain/online';
import { importRecipe } from '../handler/importHandler.js';
import { createRecipeExtractor } from '../importer/createRecipeExtractor.js';
import { requireFeature } from './guards.js';

export const IMPORTS_PER_MINUTE = 20;

export function registerImportRoutes(server, services) {
  const extractor = createRecipeExtractor();
  server.addHook('onClose', extractor.close);

  const options = {
    preParsing: requireFeature('recipeImport'),
    schema: { body: importRequestSchema },
    config: { rateLimit: { max: IMPORTS_PER_MINUTE } },
  };
  server.post('/import', options, (request) => importRecipe({ ...services, extractor }, request.body));
}
