import { useQueries } from '@tanstack/react-query';
import { listExpiringFoodNames } from '@thyme-left/domain/online';
import { analyzeRecipe, isRecipeAllowed } from '@thyme-left/domain/recipes';
import { uniqBy } from 'es-toolkit';
import { useCallback, useMemo } from 'react';
import { useHasFeature, useIsSignedIn } from './useAccount';
import { SEARCH_QUERY_OPTIONS } from './useOnlineRecipeSearch';
import { usePantryItems } from './usePantry';
import { useActions } from './useRuntime';
import { useIsOnline, useProfile, useToday } from './useStoreValue';

/**
 * Returns the analyzed online recipes for meal that use an expiring food and that the profile allows. It never makes
 * its caller wait: the list is empty while it loads, after a failure, and unless the user has turned it on.
 */
export function useOnlineSurpriseCandidates(meal) {
  const actions = useActions();
  const profile = useProfile();
  const pantryItems = usePantryItems();
  const today = useToday();
  const isUnlocked = useHasFeature('onlineSurprises');
  const isSignedIn = useIsSignedIn();
  const isOnline = useIsOnline();
  const isEnabled = profile.hasOnlineSurprises && isUnlocked && isSignedIn && isOnline;
  const foodNames = useMemo(
    () => (isEnabled ? listExpiringFoodNames(pantryItems, today) : []),
    [isEnabled, pantryItems, today],
  );

  const combineResults = useCallback(
    (results) => {
      const recipes = uniqBy(
        results.flatMap((result) => result.data?.recipes ?? []),
        (recipe) => recipe.id,
      );
      return recipes.filter((recipe) => isRecipeAllowed(recipe, profile));
    },
    [profile],
  );
  const recipes = useQueries({
    queries: foodNames.map((query) => ({
      ...SEARCH_QUERY_OPTIONS,
      queryKey: ['onlineSurprises', query, meal],
      queryFn: ({ signal }) => actions.online.searchRecipes({ query, filters: { meals: [meal] }, signal }),
    })),
    combine: combineResults,
  });

  return useMemo(() => recipes.map(analyzeRecipe), [recipes]);
}
