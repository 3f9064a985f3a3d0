import { findRecipesUsingItem, isUsableOn, resolveItemFood } from '@thyme-left/domain/pantry';
import { rankRecipes } from '@thyme-left/domain/recipes';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useLibraryRecipes, useMatchContext } from '../../../hooks/useRecipes';
import { useProfile, useToday } from '../../../hooks/useStoreValue';
import { RecipeMatchList } from '../RecipeMatchList';

const MAX_RECIPE_COUNT = 4;

/** The recipes for item that need the least shopping, among them the one that its reminder names. */
export function ItemRecipes({ item }) {
  const { t } = useTranslation();
  const today = useToday();
  const profile = useProfile();
  const recipes = useLibraryRecipes();
  const matchContext = useMatchContext();
  const rankedRecipes = useMemo(() => {
    const candidates = findRecipesUsingItem(item, {
      recipes,
      profile,
      stockIndex: matchContext.stockIndex,
      date: today,
    });
    return rankRecipes(candidates.slice(0, MAX_RECIPE_COUNT), matchContext, 'match');
  }, [item, recipes, profile, matchContext, today]);

  if (!isUsableOn(item, today)) {
    return null;
  }
  return (
    <RecipeMatchList
      title={t('pantry.item.recipes')}
      recipes={rankedRecipes}
      matchContext={matchContext}
      query={resolveItemFood(item)?.name ?? item.name}
    />
  );
}
