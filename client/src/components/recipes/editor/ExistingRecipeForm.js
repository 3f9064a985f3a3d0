import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecipePhoto } from '../../../hooks/useRecipePhoto';
import { useRecipe } from '../../../hooks/useRecipes';
import { QueryPlaceholder } from '../../common/QueryPlaceholder';
import { Screen } from '../../common/Screen';
import { RecipeNotFound } from '../RecipeNotFound';
import { RecipeForm } from './RecipeForm';

/** Opens the form once the recipe's photo has loaded. */
export function ExistingRecipeForm({ recipeId }) {
  const { t } = useTranslation();
  // The first value is retained, so that a deletion by another household member does not discard the form.
  const [recipe] = useState(useRecipe(recipeId));
  const photoQuery = useRecipePhoto(recipeId);
  if (!recipe) {
    return <RecipeNotFound />;
  }

  const title = t(recipe.source === 'builtin' ? 'recipes.editor.copyTitle' : 'recipes.editor.editTitle');
  if (photoQuery.data === undefined) {
    return (
      <Screen title={title}>
        <QueryPlaceholder query={photoQuery} />
      </Screen>
    );
  }
  return <RecipeForm title={title} baseRecipe={{ ...recipe, photoDataUri: photoQuery.data }} />;
}
