/** A page that cannot be fetched, or content that holds no usable recipe. */
export class RecipeImportError extends Error {
  name = 'RecipeImportError';
}
