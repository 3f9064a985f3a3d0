import { NO_RECIPE_FILTERS } from '@thyme-left/domain/recipes';
import { useCallback, useMemo, useState } from 'react';
import { useHasFeature } from './useAccount';

const UNRESTRICTED_CRITERIA = { query: '', filters: NO_RECIPE_FILTERS, isFavoritesOnly: false };
const DEFAULT_CRITERIA = { ...UNRESTRICTED_CRITERIA, tab: 'builtin', order: 'useItUp', showsConflicts: false };

export const RECIPE_TABS = ['mine', 'builtin', 'online'];

/** Holds what the recipe list shows. Each navigation with routeParams { tab?, query? } replaces the current search. */
export function useRecipeCriteria(routeParams) {
  const hasDietaryFilters = useHasFeature('dietaryFilters');
  const [state, setState] = useState(() => applyRouteParams(DEFAULT_CRITERIA, routeParams));
  if (state.routeParams !== routeParams) {
    setState(applyRouteParams(state, routeParams));
  }

  const filters = useMemo(
    () => (hasDietaryFilters ? state.filters : { ...state.filters, diets: [] }),
    [hasDietaryFilters, state.filters],
  );
  const criteria = useMemo(() => ({ ...state, filters }), [state, filters]);
  const updateCriteria = useCallback((changes) => setState((current) => ({ ...current, ...changes })), []);
  const clearCriteria = useCallback(() => updateCriteria(UNRESTRICTED_CRITERIA), [updateCriteria]);

  return { criteria, updateCriteria, clearCriteria };
}

function applyRouteParams(state, routeParams) {
  const { tab, query } = routeParams ?? {};
  if (!tab && !query) {
    return { ...state, routeParams };
  }
  const knownTab = RECIPE_TABS.includes(tab) ? tab : DEFAULT_CRITERIA.tab;
  return { ...state, ...UNRESTRICTED_CRITERIA, tab: knownTab, query: query ?? '', routeParams };
}
