import { useRecipeFormat } from '../../hooks/useRecipeFormat';
import { ListRow } from '../common/ListRow';
import { RecipeThumbnail } from './RecipeThumbnail';

/** A compact ListRow for recipe. */
export function RecipeRow({ recipe, subtitle, ...rowProps }) {
  const { formatRecipeFacts } = useRecipeFormat();

  return (
    <ListRow
      leading={<RecipeThumbnail recipe={recipe} />}
      title={recipe.title}
      subtitle={subtitle ?? formatRecipeFacts(recipe)}
      {...rowProps}
    />
  );
}
