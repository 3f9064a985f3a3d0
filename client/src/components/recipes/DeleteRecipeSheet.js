import { useTranslation } from 'react-i18next';
import { useRunAction } from '../../hooks/useRunAction';
import { ConfirmSheet } from '../common/ConfirmSheet';

export function DeleteRecipeSheet({ recipe, onDeleted, onClose }) {
  const { t } = useTranslation();
  const runAction = useRunAction();

  async function deleteRecipe() {
    const isDeleted = await runAction((actions) => actions.recipes.deleteRecipe(recipe.id), {
      message: t('recipes.toasts.deleted'),
      canUndo: true,
    });
    if (isDeleted) {
      onDeleted?.();
    }
    return isDeleted;
  }

  return (
    <ConfirmSheet
      isDestructive
      title={t('recipes.delete.title')}
      message={t('recipes.delete.message', { title: recipe.title })}
      confirmLabel={t('common.delete')}
      onConfirm={deleteRecipe}
      onClose={onClose}
    />
  );
}
