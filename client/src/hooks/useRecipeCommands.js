import { useTranslation } from 'react-i18next';
import { findRecipeFeedback } from '../store/recipeSelectors';
import { playSelectionHaptic } from '../utils/haptics';
import { useRunAction } from './useRunAction';
import { useStoreValue } from './useStoreValue';

/** Returns whether recipe is a favorite or hidden, and the one-tap commands that its page, menu and rows share. */
export function useRecipeCommands(recipe) {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const feedback = useStoreValue('recipes', (state) => findRecipeFeedback(state, recipe.id));
  const { isFavorite = false, isHidden = false } = feedback ?? {};

  function toggleFavorite() {
    playSelectionHaptic();
    return runAction((actions) => actions.recipes.setFavorite(recipe, !isFavorite));
  }

  function toggleHidden() {
    return runAction((actions) => actions.recipes.setHidden(recipe.id, !isHidden), {
      message: t(isHidden ? 'recipes.toasts.shown' : 'recipes.toasts.hidden'),
      canUndo: true,
    });
  }

  function saveToMyRecipes() {
    return runAction((actions) => actions.recipes.saveToMyRecipes(recipe), { message: t('recipes.toasts.saved') });
  }

  return { isFavorite, isHidden, toggleFavorite, toggleHidden, saveToMyRecipes };
}
