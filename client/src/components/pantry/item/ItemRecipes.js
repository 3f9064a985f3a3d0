import { useNavigation } from '@react-navigation/native';
import { findRecipesUsingItem, isUsableOn, resolveItemFood } from '@thyme-left/domain/pantry';
import { matchRecipe, rankRecipes } from '@thyme-left/domain/recipes';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useLibraryRecipes, useMatchContext } from '../../../hooks/useRecipes';
import { useProfile, useToday } from '../../../hooks/useStoreValue';
import { openTab } from '../../../navigation/openTab';
import { RowGroup } from '../../common/RowGroup';
import { SectionHeader } from '../../common/SectionHeader';
import { PantryMatchRing } from '../../recipes/PantryMatchRing';
import { RecipeRow } from '../../recipes/RecipeRow';

const MAX_RECIPE_COUNT = 4;
const CANDIDATE_COUNT = 24;

/** Recipes that use item, those that need the least shopping first. */
export function ItemRecipes({ item }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const profile = useProfile();
  const libraryRecipes = useLibraryRecipes();
  const matchContext = useMatchContext();
  const recipes = useMemo(() => {
    const candidates = findRecipesUsingItem(item, { recipes: libraryRecipes, profile, limit: CANDIDATE_COUNT });
    return rankRecipes(candidates, matchContext, 'match').slice(0, MAX_RECIPE_COUNT);
  }, [item, libraryRecipes, profile, matchContext]);

  if (recipes.length === 0 || !isUsableOn(item, today)) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={t('pantry.item.recipes')}
        actionLabel={t('pantry.item.moreRecipes')}
        onAction={() =>
          openTab(navigation, 'Recipes', { tab: 'builtin', query: resolveItemFood(item)?.name ?? item.name })
        }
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
    </>
  );
}
