import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStoreValue } from '../../../hooks/useStoreValue';
import { listHiddenRecipes } from '../../../store/recipeSelectors';
import { Chip } from '../../common/Chip';
import { Sheet } from '../../common/Sheet';
import { HiddenRecipeRow } from './HiddenRecipeRow';

/** Opens the list of hidden built-in recipes, when there are any. */
export function HiddenRecipesChip() {
  const { t } = useTranslation();
  const hiddenRecipes = useStoreValue('recipes', listHiddenRecipes);
  const [isOpen, setIsOpen] = useState(false);
  if (isOpen && hiddenRecipes.length === 0) {
    setIsOpen(false);
  }
  if (hiddenRecipes.length === 0) {
    return null;
  }

  return (
    <>
      <Chip
        icon="eye-off-outline"
        label={t('recipes.list.hidden', { count: hiddenRecipes.length })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          isFlush
          title={t('recipes.hidden.title')}
          subtitle={t('recipes.hidden.subtitle')}
          onClose={() => setIsOpen(false)}
        >
          {hiddenRecipes.map((recipe) => (
            <HiddenRecipeRow key={recipe.id} recipe={recipe} />
          ))}
        </Sheet>
      )}
    </>
  );
}
