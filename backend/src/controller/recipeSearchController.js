import { recipeSearchSchema } from '@thyme-left/domain/online';
import { searchRecipes } from '../handler/recipeSearchHandler.js';
import { requireFeature } from './guards.js';

export function registerRecipeSearchRoutes(server, services) {
  server.get(
    '/recipes',
    { preParsing: requireFeature('onlineRecipes'), schema: { querystring: recipeSearchSchema } },
    (request) => searchRecipes(services, request.query),
  );
}
