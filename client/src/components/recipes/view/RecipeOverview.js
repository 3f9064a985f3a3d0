import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecipeCommands } from '../../../hooks/useRecipeCommands';
import { Button } from '../../common/Button';
import { Notice } from '../../common/Notice';
import { ConflictNotice } from '../ConflictNotice';
import { NutritionStats } from '../NutritionStats';
import { RecipeHeading } from './RecipeHeading';

/** The title, warnings and nutrition of a recipe, none of which depends on the chosen servings. */
export const RecipeOverview = memo(function RecipeOverview({ recipe }) {
  const { t } = useTranslation();
  const { isHidden, toggleHidden, saveToMyRecipes } = useRecipeCommands(recipe);
  const canBeSaved = recipe.source !== 'builtin' && !recipe.isInMyRecipes;
  const notes = [
    recipe.tags?.includes('make_ahead') && t('recipes.view.makeAhead'),
    recipe.tags?.includes('unknown_yield') && t('recipes.view.unknownYield', { count: recipe.servings }),
    !recipe.nutritionPerServing && t('recipes.nutrition.unknown'),
  ].filter(Boolean);

  return (
    <>
      <RecipeHeading recipe={recipe} />
      <ConflictNotice recipe={recipe} />
      {isHidden && (
        <Notice
          icon="eye-off"
          message={t('recipes.view.hiddenNotice')}
          actionLabel={t('recipes.menu.unhide')}
          onAction={toggleHidden}
        />
      )}
      {recipe.nutritionPerServing && <NutritionStats nutrition={recipe.nutritionPerServing} />}
      {notes.length > 0 && <Notice message={notes.join(' ')} />}
      {canBeSaved && (
        <Button variant="secondary" icon="bookmark-outline" label={t('recipes.menu.save')} onPress={saveToMyRecipes} />
      )}
    </>
  );
});
