import { useRecipePhoto } from '../../hooks/useRecipePhoto';
import { CoverImage } from './CoverImage';

export function StoredRecipePhoto({ recipe }) {
  const { data: dataUri, isPending } = useRecipePhoto(recipe.id);

  return isPending ? null : <CoverImage uri={dataUri ?? recipe.imageUrl} recyclingKey={recipe.id} />;
}
