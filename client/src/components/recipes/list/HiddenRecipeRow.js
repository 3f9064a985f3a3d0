import { useTranslation } from 'react-i18next';
import { useRecipeCommands } from '../../../hooks/useRecipeCommands';
import { Button } from '../../common/Button';
import { RecipeRow } from '../RecipeRow';

export function HiddenRecipeRow({ recipe }) {
  const { t } = useTranslation();
  const { toggleHidden } = useRecipeCommands(recipe);
  const showButton = (
    <Button
      isSmall
      variant="tonal"
      label={t('recipes.hidden.show')}
      aria-label={t('recipes.hidden.showNamed', { title: recipe.title })}
      onPress={toggleHidden}
    />
  );

  return <RecipeRow recipe={recipe} detail={showButton} />;
}
