import { filterRecipes, rankRecipes, searchRecipes } from '@thyme-left/domain/recipes';
import { partition } from 'es-toolkit';
import { useMemo } from 'react';
import { getFavoriteIds, listLibraryRecipes, listRecipes, listSuggestibleRecipes } from '../store/recipeSelectors';
import { useMatchContext } from './useRecipes';
import { useProfile, useStoreValue } from './useStoreValue';

/**
 * Returns the ranked recipes of tab ('mine' or 'builtin') that meet the other criteria. Those that the profile does not
 * allow come last, and built-in ones only with showsConflicts. Nothing changes while the screen is unfocused.
 */
export function useRecipeResults({ tab, query, filters, order, isFavoritesOnly, showsConflicts }) {
  const recipeState = useStoreValue('recipes');
  const profile = useProfile();
  const matchContext = useMatchContext();

  const rankedRecipes = useMemo(() => {
    const favoriteIds = getFavoriteIds(recipeState);
    const recipes = listLibraryRecipes(recipeState)
      .filter((recipe) => getRecipeTab(recipe) === tab)
      .filter((recipe) => !isFavoritesOnly || favoriteIds.has(recipe.id));
    return rankRecipes(filterRecipes(recipes, filters), matchContext, order);
  }, [recipeState, matchContext, tab, filters, order, isFavoritesOnly]);

  return useMemo(() => {
    const suggestibleRecipes = new Set(listSuggestibleRecipes(recipeState, profile));
    const results = searchRecipes(rankedRecipes, query, listRecipes(recipeState));
    const [allowedRecipes, conflictingRecipes] = partition(results, (recipe) => suggestibleRecipes.has(recipe));
    const recipes = showsConflicts || tab === 'mine' ? [...allowedRecipes, ...conflictingRecipes] : allowedRecipes;
    return { recipes, conflictCount: conflictingRecipes.length, matchContext };
  }, [recipeState, profile, matchContext, rankedRecipes, tab, query, showsConflicts]);
}

function getRecipeTab(recipe) {
  return recipe.source === 'builtin' ? 'builtin' : 'mine';
}
