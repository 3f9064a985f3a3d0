import { useDatabaseQuery } from './useDatabaseQuery';

/** Returns the query whose data is the data URI of the user's photo of a recipe, or null. */
export function useRecipePhoto(recipeId) {
  return useDatabaseQuery({
    key: ['recipePhoto', recipeId],
    tableNames: ['recipePhotos'],
    read: async (repositories) => (await repositories.recipePhotos.getById(recipeId))?.dataUri ?? null,
  });
}
