import { useNavigation } from '@react-navigation/native';
import { matchRecipe } from '@thyme-left/domain/recipes';
import { useTranslation } from 'react-i18next';
import { openTab } from '../../navigation/openTab';
import { Column } from '../common/Column';
import { RowGroup } from '../common/RowGroup';
import { SectionHeading } from '../common/SectionHeading';
import { PantryMatchRing } from '../recipes/PantryMatchRing';
import { RecipeRow } from '../recipes/RecipeRow';

/** A section of recipes with their pantry match. Its link searches the built-in recipes for query. */
export function RecipeMatchList({ title, recipes, matchContext, query = '' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (recipes.length === 0) {
    return null;
  }
  return (
    <Column gap="md">
      <SectionHeading
        title={title}
        actionLabel={t('pantry.item.moreRecipes')}
        onAction={() => openTab(navigation, 'Recipes', { tab: 'builtin', query })}
      />
      <RowGroup>
        {recipes.map((recipe) => (
          <RecipeRow
            key={recipe.id}
            recipe={recipe}
            trailing={<PantryMatchRing matchRatio={matchRecipe(recipe, matchContext).matchRatio} />}
            onPress={() => navigation.navigate('RecipeView', { recipeId: recipe.id })}
          />
        ))}
      </RowGroup>
    </Column>
  );
}
