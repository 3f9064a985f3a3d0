import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRecipeCommands } from '../../hooks/useRecipeCommands';
import { MenuSheet } from '../common/MenuSheet';

export function RecipeMenuSheet({ recipe, onDelete, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isFavorite, isHidden, toggleFavorite, toggleHidden, saveToMyRecipes } = useRecipeCommands(recipe);
  const isBuiltIn = recipe.source === 'builtin';
  const openEditor = () => navigation.navigate('RecipeEditor', { recipeId: recipe.id });

  const favoriteItem = {
    icon: isFavorite ? 'heart-dislike-outline' : 'heart-outline',
    label: t(isFavorite ? 'recipes.menu.unfavorite' : 'recipes.menu.favorite'),
    onPress: toggleFavorite,
  };
  const builtInItems = [
    {
      icon: 'create-outline',
      label: t('recipes.menu.editCopy'),
      subtitle: t('recipes.menu.editCopyHint'),
      onPress: openEditor,
    },
    {
      icon: isHidden ? 'eye-outline' : 'eye-off-outline',
      label: t(isHidden ? 'recipes.menu.unhide' : 'recipes.menu.hide'),
      subtitle: isHidden ? null : t('recipes.menu.hideHint'),
      onPress: toggleHidden,
    },
  ];
  const savedItems = [
    { icon: 'create-outline', label: t('common.edit'), onPress: openEditor },
    { icon: 'trash-outline', label: t('common.delete'), isDestructive: true, onPress: () => onDelete(recipe) },
  ];
  const unsavedItems = [{ icon: 'bookmark-outline', label: t('recipes.menu.save'), onPress: saveToMyRecipes }];
  const otherItems = recipe.isInMyRecipes ? savedItems : unsavedItems;

  return (
    <MenuSheet
      title={recipe.title}
      items={[favoriteItem, ...(isBuiltIn ? builtInItems : otherItems)]}
      onClose={onClose}
    />
  );
}
