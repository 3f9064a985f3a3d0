import { getNextRotationDate } from '@thyme-left/domain/planner';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useLayout } from '../../hooks/useLayout';
import { usePlanEdits } from '../../hooks/usePlanEdits';
import { usePlannerText } from '../../hooks/usePlannerText';
import { useRecipe } from '../../hooks/useRecipes';
import { useToday } from '../../hooks/useStoreValue';
import { Badge } from '../common/Badge';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { RecipeRow } from '../recipes/RecipeRow';

/** isPaused says that the rotation's recipe cannot be planned now. onEdit receives the recipe. */
export function RotationRow({ rotation, isPaused, onEdit }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { isNarrow } = useLayout();
  const { formatRotation } = usePlannerText();
  const { stopRotation } = usePlanEdits();
  const today = useToday();
  const recipe = useRecipe(rotation.recipeId);

  if (!recipe) {
    return (
      <ListRow
        emoji="🗑️"
        title={t('planner.cell.deletedRecipe')}
        subtitle={formatRotation(rotation)}
        trailing={
          <IconButton icon="close" label={t('planner.rotations.stop')} onPress={() => stopRotation(rotation)} />
        }
      />
    );
  }

  const status = isPaused ? (
    <Badge tone="warning" label={t('planner.rotations.paused')} />
  ) : (
    <Badge tone="success" label={formatDate(getNextRotationDate(rotation, today))} />
  );
  return (
    <RecipeRow
      recipe={recipe}
      title={(isNarrow && recipe.shortTitle) || recipe.title}
      subtitle={formatRotation(rotation)}
      detail={status}
      trailing={null}
      onPress={() => onEdit(recipe)}
    />
  );
}
