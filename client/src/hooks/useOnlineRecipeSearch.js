import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { MAX_QUERY_LENGTH } from '@thyme-left/domain/online';
import { isRecipeAllowed } from '@thyme-left/domain/recipes';
import { uniqBy } from 'es-toolkit';
import { useEffect, useMemo } from 'react';
import { useDebouncedValue } from './useDebouncedValue';
import { useActions } from './useRuntime';
import { useIsOnline, useProfile } from './useStoreValue';

const DEBOUNCE_MS = 250;
const MIN_VISIBLE_RECIPE_COUNT = 8;
const MAX_AUTOMATIC_PAGE_COUNT = 5;

/** Results stay fresh for 10 minutes. Only a request that got no answer is retried, once. */
export const SEARCH_QUERY_OPTIONS = {
  staleTime: 10 * 60_000,
  retry: (failureCount, error) => failureCount === 0 && error.code === 'unreachable',
};

/**
 * Returns the infinite query as request, and its recipes. allowedRecipes omits those that the profile's diet and
 * allergies exclude; that filter runs on the phone, so further pages load until it leaves enough to fill the screen.
 */
export function useOnlineRecipeSearch(typedQuery, filters) {
  const actions = useActions();
  const profile = useProfile();
  const isOnline = useIsOnline();
  const query = useDebouncedValue(typedQuery.trim().slice(0, MAX_QUERY_LENGTH), DEBOUNCE_MS);
  const request = useInfiniteQuery({
    ...SEARCH_QUERY_OPTIONS,
    queryKey: ['onlineRecipes', query, filters],
    queryFn: ({ pageParam, signal }) => actions.online.searchRecipes({ query, filters, cursor: pageParam, signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: isOnline ? keepPreviousData : undefined,
    enabled: isOnline,
  });
  const { data, fetchNextPage } = request;
  // A catalog load between two pages can repeat a recipe.
  const recipes = useMemo(
    () => uniqBy(data?.pages.flatMap((page) => page.recipes) ?? [], (recipe) => recipe.id),
    [data],
  );
  const allowedRecipes = useMemo(
    () => recipes.filter((recipe) => isRecipeAllowed(recipe, profile)),
    [recipes, profile],
  );
  const canLoadMore = isOnline && request.hasNextPage && !request.isFetching && !request.isFetchNextPageError;
  const pageCount = data?.pages.length ?? 0;

  useEffect(() => {
    if (canLoadMore && allowedRecipes.length < MIN_VISIBLE_RECIPE_COUNT && pageCount < MAX_AUTOMATIC_PAGE_COUNT) {
      fetchNextPage();
    }
  }, [canLoadMore, allowedRecipes.length, pageCount, fetchNextPage]);

  return { request, recipes, allowedRecipes, canLoadMore };
}
