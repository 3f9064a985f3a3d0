import { useTranslation } from 'react-i18next';
import { ExistingRecipeForm } from '../components/recipes/editor/ExistingRecipeForm';
import { RecipeForm } from '../components/recipes/editor/RecipeForm';
import { useProfile } from '../hooks/useStoreValue';

/** Edits the recipe that has recipeId, or creates one from draft or from an empty form. */
export function RecipeEditorScreen({ route }) {
  const { t } = useTranslation();
  const { recipeId, draft } = route.params ?? {};
  const householdSize = useProfile((profile) => profile.householdSize);

  if (recipeId) {
    return <ExistingRecipeForm key={recipeId} recipeId={recipeId} />;
  }
  return (
    <RecipeForm
      title={t(draft ? 'recipes.editor.importTitle' : 'recipes.newRecipe')}
      baseRecipe={draft ?? { servings: householdSize }}
    />
  );
}
