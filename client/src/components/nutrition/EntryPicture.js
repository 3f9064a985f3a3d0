import { getFoodPicture } from '@thyme-left/domain/foods';
import { useRecipe } from '../../hooks/useRecipes';
import { PictureTile } from '../common/PictureTile';
import { RecipeThumbnail } from '../recipes/RecipeThumbnail';

export function EntryPicture({ entry, size = 44 }) {
  const recipe = useRecipe(entry.recipeId);

  if (recipe) {
    return <RecipeThumbnail recipe={recipe} size={size} />;
  }
  return <PictureTile emoji={entry.foodId ? getFoodPicture(entry) : '🍽️'} size={size} />;
}
