import { createTableRepository } from '../createTableRepository';

export function createRecipeRepository(session) {
  return {
    recipes: createTableRepository(session, 'recipes'),
    recipeFeedback: createTableRepository(session, 'recipeFeedback'),
    recipePhotos: createTableRepository(session, 'recipePhotos'),
  };
}
