import { CoverImage } from './CoverImage';
import { StoredRecipePhoto } from './StoredRecipePhoto';

/** The user's photo of recipe, or else its publisher's. Only a recipe in My Recipes needs a database query. */
export function RecipePhoto({ recipe }) {
  if (recipe.isInMyRecipes) {
    return <StoredRecipePhoto recipe={recipe} />;
  }
  return <CoverImage uri={recipe.imageUrl} recyclingKey={recipe.id} />;
}
